import type { ProductId } from '@/lib/services';
import { FakeBilling } from '@/test/fake-billing';

import { useSimulator } from '../simulator';

/** The dev server's fake store signs the receipts, so the real verification accepts them. */
export function createDevBilling(apiUrl: string): FakeBilling {
  async function issueReceipt(productId: ProductId, accountId: string): Promise<string> {
    const response = await fetch(`${apiUrl}/dev/store/receipts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ productId, accountId }),
    });
    return ((await response.json()) as { receipt: string }).receipt;
  }
  return new FakeBilling(issueReceipt, useSimulator);
}
