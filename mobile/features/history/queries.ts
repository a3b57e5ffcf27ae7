import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi } from '@/lib/api';
import { PAGED_QUERY } from '@/lib/api/pagination';

export const HISTORY_QUERY_KEY = ['history'] as const;

export function useHistoryPages() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGED_QUERY,
    ...PERSISTED_QUERY,
    queryKey: [...HISTORY_QUERY_KEY, 'rounds'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/rounds', { query: { cursor: pageParam }, signal }),
  });
}

export function useStatistics() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...HISTORY_QUERY_KEY, 'statistics'],
    queryFn: ({ signal }) => api.get('/me/statistics', { signal }),
  });
}
