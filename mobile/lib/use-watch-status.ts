import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices, type WatchStatus } from '@/lib/services';

export function useWatchStatus(): UseQueryResult<WatchStatus> {
  const { watchTransport } = useServices();
  const query = useQuery({
    queryKey: ['watch-status'],
    queryFn: () => watchTransport.getStatus(),
    staleTime: 0,
  });
  const { refetch } = query;
  useEffect(() => watchTransport.subscribe(() => void refetch()), [watchTransport, refetch]);
  return query;
}
