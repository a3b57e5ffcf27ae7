import { requireNativeModule, type NativeModule } from 'expo';

import type { Schemas } from '@/lib/api';

export type ProductId = Schemas['ReceiptSubmission']['productId'];

export interface StoreProduct {
  id: ProductId;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export type StorePurchase = Schemas['ReceiptSubmission'] & { transactionId: string };

export type StoreResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The App Store or Google Play. Every method rejects when the store cannot be reached. */
export interface Billing {
  /** Omits the products that the store does not sell to this user. */
  listProducts(productIds: ProductId[]): Promise<StoreProduct[]>;
  /** The store returns `accountId` to the server with the receipt. */
  purchase(productId: ProductId, accountId: string): Promise<StoreResult>;
  /** Can ask for the store password, so only a button may call it. */
  restore(): Promise<StorePurchase[]>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** After this the store forgets the purchase. */
  finishPurchase(transactionId: string): Promise<void>;
  /** Calls `listener` when a purchase completes outside `purchase`, as a pending one does. */
  subscribe(listener: () => void): () => void;
}

type BillingModule = Omit<Billing, 'subscribe'> &
  InstanceType<typeof NativeModule<{ onPurchase: () => void }>>;

export function createDeviceBilling(): Billing {
  const native = requireNativeModule<BillingModule>('StoreBilling');
  return {
    listProducts: (productIds) => native.listProducts(productIds),
    purchase: (productId, accountId) => native.purchase(productId, accountId),
    restore: () => native.restore(),
    listUnfinishedPurchases: () => native.listUnfinishedPurchases(),
    finishPurchase: (transactionId) => native.finishPurchase(transactionId),
    subscribe(listener) {
      const subscription = native.addListener('onPurchase', listener);
      return () => subscription.remove();
    },
  };
}
