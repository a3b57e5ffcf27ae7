import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/lib/api';
import { useServices, type ProductId } from '@/lib/services';

import type { PassStatus } from './coverage';
import { getPassStore } from './pass-store';
import { RECOVERY_QUERY_KEY } from './PurchaseRecovery';
import { buyPass, restorePasses, type RestoreOutcome } from './purchases';

export type CheckoutAction = ProductId | 'restore';

/** Runs one purchase or restore at a time, and keeps the outcome of the last. */
export function useCheckout(status: PassStatus | null) {
  const services = useServices();
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const { mutate, data, error, isPending, variables } = useMutation({
    mutationFn: async (action: CheckoutAction) => {
      const outcome: RestoreOutcome = await (action === 'restore'
        ? restorePasses(services, userId)
        : buyPass(services, userId, action));
      return { outcome, statusAfter: getPassStore(services, userId).state.getState().status };
    },
    onSuccess: ({ outcome }) => {
      if (outcome.kind !== 'deliveryDelayed') return;
      void queryClient.invalidateQueries({ queryKey: RECOVERY_QUERY_KEY });
    },
  });
  // A pass that arrives later ends the wait that a pending or delayed outcome announces.
  const isSuperseded = JSON.stringify(data?.statusAfter) !== JSON.stringify(status);
  return {
    run: mutate,
    runningAction: isPending ? variables : null,
    outcome: data && !isSuperseded ? data.outcome : null,
    error,
  };
}
