import { useMutation, useQuery } from '@tanstack/react-query';

import { joinRound } from '@/features/rounds';
import { hasErrorCode, useApi, type Schemas } from '@/lib/api';

export type Invitation = Schemas['Invitation'];

/** Within the server's limit of 60 attempts in 10 minutes. */
const POLL_INTERVAL_MS = 15_000;

/** The data is null while no round has the code: a link can be shared before the start. */
export function useInvitation(code: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['invitation', code],
    queryFn: ({ signal }) =>
      api.get('/invitations/{code}', { path: { code }, signal }).catch((error: unknown) => {
        if (hasErrorCode(error, 'invitation_not_found')) return null;
        throw error;
      }),
    gcTime: 0,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data === null && POLL_INTERVAL_MS,
  });
}

export function useAcceptInvitation(code: string) {
  return useMutation({ mutationFn: () => joinRound(code) });
}
