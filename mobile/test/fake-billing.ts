import { createStore, type StoreApi } from 'zustand';

import type { Billing, ProductId, StorePurchase, StoreResult } from '@/lib/services';

export interface FakeBillingState {
  /** The store's answer to the next purchase. `unavailable` fails every call. */
  storeAnswer: StoreResult['status'] | 'unavailable';
  pendingPurchases: StorePurchase[];
  unfinishedPurchases: StorePurchase[];
}

export const INITIAL_BILLING_STATE: FakeBillingState = {
  storeAnswer: 'purchased',
  pendingPurchases: [],
  unfinishedPurchases: [],
};

const PRICES: Record<ProductId, string> = {
  watch_pass_annual: '₩39,000',
  watch_pass_day: '₩3,300',
};

interface StateStore extends Pick<StoreApi<FakeBillingState>, 'getState'> {
  setState(changes: Partial<FakeBillingState>): void;
}

type IssueReceipt = (productId: ProductId, accountId: string) => Promise<string>;

/** Also the dev app's store, which passes a persisted `store` and signed receipts. */
export class FakeBilling implements Billing {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly issueReceipt: IssueReceipt = async () => `receipt-${Math.random()}`,
    readonly store: StateStore = createStore(() => INITIAL_BILLING_STATE),
  ) {}

  async listProducts(productIds: ProductId[]) {
    this.readState();
    return productIds.map((id) => ({ id, displayPrice: PRICES[id] }));
  }

  async purchase(productId: ProductId, accountId: string): Promise<StoreResult> {
    const { storeAnswer: status, pendingPurchases, unfinishedPurchases } = this.readState();
    if (status === 'cancelled' || status === 'refused') return { status };
    const receipt = await this.issueReceipt(productId, accountId);
    const purchase = { store: 'appStore', productId, receipt, transactionId: receipt } as const;
    if (status === 'pending') {
      this.store.setState({ pendingPurchases: [...pendingPurchases, purchase] });
      return { status };
    }
    this.store.setState({ unfinishedPurchases: [...unfinishedPurchases, purchase] });
    return { status: 'purchased', purchase };
  }

  async listUnfinishedPurchases() {
    return this.readState().unfinishedPurchases;
  }

  restore() {
    return this.listUnfinishedPurchases();
  }

  async finishPurchase(transactionId: string) {
    const { unfinishedPurchases } = this.readState();
    this.store.setState({
      unfinishedPurchases: unfinishedPurchases.filter(
        (item) => item.transactionId !== transactionId,
      ),
    });
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  approvePendingPurchases(): void {
    const { pendingPurchases, unfinishedPurchases } = this.store.getState();
    this.store.setState({
      pendingPurchases: [],
      unfinishedPurchases: [...unfinishedPurchases, ...pendingPurchases],
    });
    this.listeners.forEach((listener) => listener());
  }

  private readState(): FakeBillingState {
    const state = this.store.getState();
    if (state.storeAnswer === 'unavailable') throw new Error('storeAnswer is "unavailable"');
    return state;
  }
}
