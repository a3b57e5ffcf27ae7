import { useQueryClient } from '@tanstack/react-query';

/** For pull to refresh on a screen whose sections each have their own query. */
export function useRefreshQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
