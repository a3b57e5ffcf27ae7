import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/lib/api';
import { useServices, type ProductId } from '@/lib/services';

import type { PassStatus } from './coverage';
import { getPassStore } from './pass-store';
import { buyPass, restorePasses, type RestoreOutcome } from './purchases';
import { describeRecovery } from './recovery-query';

type CheckoutAction = ProductId | 'restore';

const MUTATION_KEY = ['checkout'];

/**
 * Runs one purchase or restore at a time, and keeps the outcome of the last. A payment outlives
 * the screen that made it, so what prevents a second one is read from the query client.
 */
export function useCheckout(status: PassStatus | null) {
  const services = useServices();
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const recoveryQuery = describeRecovery(services, userId);
  // `PurchaseRecovery` decides when it runs.
  const recovery = useQuery({ ...recoveryQuery, enabled: false });
  const isRunning = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const isDelayed = recovery.data?.isDelayed ?? false;

  const { mutate, data, error, isPending, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (action: CheckoutAction) => {
      const outcome: RestoreOutcome = await (action === 'restore'
        ? restorePasses(services, userId)
        : buyPass(services, userId, action));
      return { outcome, statusAfter: getPassStore(services, userId).state.getState().status };
    },
    onSuccess: ({ outcome }) => {
      const { queryKey } = recoveryQuery;
      const isOutcomeDelayed = outcome.kind === 'deliveryDelayed';
      if (isOutcomeDelayed) queryClient.setQueryData(queryKey, { isDelayed: true });
      if (isOutcomeDelayed || isDelayed) void queryClient.invalidateQueries({ queryKey });
    },
  });

  function getOutcome(): RestoreOutcome | null {
    if (isDelayed) return { kind: 'deliveryDelayed' };
    if (!data || data.outcome.kind === 'deliveryDelayed') return null;
    // A pass that arrives later ends the wait that a pending outcome announces.
    return JSON.stringify(data.statusAfter) === JSON.stringify(status) ? data.outcome : null;
  }

  return {
    run: mutate,
    runningAction: isPending ? variables : null,
    isRunning,
    isPurchaseBlocked: isRunning || isDelayed || recovery.isFetching,
    outcome: getOutcome(),
    error,
  };
}
