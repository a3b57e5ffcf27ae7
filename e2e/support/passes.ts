import axios from 'axios';

import type { ProductId, StorePurchase } from '@/lib/services';

import { API_URL, type Account } from './server';

/** A paid purchase of the fake store, which the server has not seen. */
export async function createPurchase(
  { user }: Account,
  productId: ProductId,
): Promise<StorePurchase> {
  const { data } = await axios.post(`${API_URL}/dev/store/receipts`, {
    productId,
    accountId: user.id,
  });
  return { store: 'appStore', productId, receipt: data.receipt, transactionId: data.receipt };
}

export async function addPass(account: Account, productId: ProductId): Promise<void> {
  await account.api.post('/passes/verify', { body: await createPurchase(account, productId) });
}
