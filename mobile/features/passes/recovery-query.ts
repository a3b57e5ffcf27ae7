import { queryOptions } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';

import { deliverPurchases } from './purchases';

/** Delivers the store's unfinished purchases. `isDelayed`: a paid one has not reached the server. */
export function describeRecovery(services: Services, userId: string) {
  return queryOptions({
    queryKey: ['purchase-recovery'],
    queryFn: async () => {
      const purchases = await services.billing.listUnfinishedPurchases();
      const outcomes = await deliverPurchases(services, userId, purchases);
      if (outcomes.some(({ kind }) => kind === 'added')) {
        showToast({ message: i18n.t('outcomes.added.title', { ns: 'passes' }), tone: 'success' });
      }
      return { isDelayed: outcomes.some(({ kind }) => kind === 'deliveryDelayed') };
    },
  });
}
