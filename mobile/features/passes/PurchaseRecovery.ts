import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/lib/api';
import { useServices } from '@/lib/services';

import { usePasses } from './hooks';
import { describeRecovery } from './recovery-query';

const RETRY_INTERVAL_MS = 2 * 60_000;

/**
 * Delivers purchases that were interrupted or approved later: at launch, in the foreground, on
 * reconnection and on the store's signal. It also keeps the stored passes current.
 */
export function PurchaseRecovery(): null {
  const services = useServices();
  const userId = useCurrentUser().id;
  usePasses();
  const { refetch } = useQuery({
    ...describeRecovery(services, userId),
    staleTime: 0,
    refetchOnReconnect: false,
    refetchInterval: ({ state }) => (state.data?.isDelayed ? RETRY_INTERVAL_MS : false),
  });
  useEffect(() => services.billing.subscribe(() => void refetch()), [services, refetch]);
  // `refetchOnReconnect` would join an attempt that began offline, where `refetch` replaces it.
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && void refetch()), [refetch]);
  return null;
}
