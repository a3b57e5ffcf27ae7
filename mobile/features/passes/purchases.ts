import { ApiError, hasErrorCode } from '@/lib/api';
import type { ProductId, Services, StorePurchase } from '@/lib/services';

import { canCoverRound } from './coverage';
import { getPassStore } from './pass-store';

type PurchaseOutcome =
  | { kind: 'added' | 'pending' | 'cancelled' | 'refused' | 'storeUnavailable' | 'deliveryDelayed' }
  | { kind: 'rejected'; error: ApiError };

/** No submission of such a receipt can ever make a pass. */
const SETTLED_ERROR_CODES = ['receipt_used', 'purchase_refunded'];

/** The store keeps an unfinished purchase, so it is finished only once the server has settled it. */
async function deliverPurchase(
  services: Services,
  userId: string,
  purchase: StorePurchase,
): Promise<PurchaseOutcome> {
  // If this fails, the next recovery submits the receipt again without effect.
  const finishPurchase = () =>
    services.billing
      .finishPurchase(purchase.transactionId)
      .catch(services.crashReporter.recordError);
  try {
    await getPassStore(services, userId).redeemReceipt(purchase);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.isRetryable) return { kind: 'deliveryDelayed' };
    if (hasErrorCode(error, 'purchase_pending')) return { kind: 'pending' };
    if (SETTLED_ERROR_CODES.some((code) => hasErrorCode(error, code))) await finishPurchase();
    return { kind: 'rejected', error };
  }
  await finishPurchase();
  return { kind: 'added' };
}

export function deliverPurchases(
  services: Services,
  userId: string,
  purchases: StorePurchase[],
): Promise<PurchaseOutcome[]> {
  return Promise.all(purchases.map((purchase) => deliverPurchase(services, userId, purchase)));
}

export async function buyPass(
  services: Services,
  userId: string,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const result = await services.billing.purchase(productId, userId).catch(() => null);
  if (!result) return { kind: 'storeUnavailable' };
  if (result.status !== 'purchased') return { kind: result.status };
  return deliverPurchase(services, userId, result.purchase);
}

export type RestoreOutcome = PurchaseOutcome | { kind: 'restored' | 'nothingToRestore' };

/** The stores forget consumed purchases, so the account's passes come from the server. */
export async function restorePasses(services: Services, userId: string): Promise<RestoreOutcome> {
  const purchases = await services.billing.restore().catch(() => null);
  const outcomes = await deliverPurchases(services, userId, purchases ?? []);
  const status = await getPassStore(services, userId).refresh();
  if (!purchases) return { kind: 'storeUnavailable' };
  const failure = outcomes.find(({ kind }) => kind !== 'added');
  return failure ?? { kind: canCoverRound(status, Date.now()) ? 'restored' : 'nothingToRestore' };
}
