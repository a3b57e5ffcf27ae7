import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi, type Schemas } from '@/lib/api';
import type { ClubId } from '@/lib/golf/clubs';

const BAG_QUERY_KEY = ['clubs'];

export function useBag() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: BAG_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/clubs', { signal }),
  });
}

/** Mounted while a user is signed in, so that a round started offline has the clubs. */
export function ClubsSync() {
  useBag();
  return null;
}

function useBagMutation<Variables>(mutationFn: (variables: Variables) => Promise<Schemas['Bag']>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (bag) => {
      await queryClient.cancelQueries({ queryKey: BAG_QUERY_KEY });
      queryClient.setQueryData(BAG_QUERY_KEY, bag);
    },
  });
}

export function useSaveClubs() {
  const api = useApi();
  return useBagMutation((clubs: Schemas['ClubInput'][]) =>
    api.post('/me/clubs', { body: { clubs } }),
  );
}

export function useRemoveClub() {
  const api = useApi();
  return useBagMutation((id: ClubId) =>
    api.delete('/me/clubs/{club_id}', { path: { club_id: id } }),
  );
}
