import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns';

import { getConnection, type Connection } from '@/lib/api';
import { findNextPinChangeMs } from '@/lib/golf/pins';
import type { Pin } from '@/lib/golf/types';
import type { Services } from '@/lib/services';

import { applyPinEvent, createPinQuery } from './pin-query';

// A delay over 24.8 days overflows `setTimeout`.
const MAX_TIMER_DELAY_MS = hoursToMilliseconds(1);
const RETRY_INTERVAL_MS = 15_000;
/** An event is lost, with the socket intact, if the server fails between a commit and its event. */
export const REFETCH_INTERVAL_MS = 120_000;

export interface CoursePins {
  /** Includes scheduled pins. Pass them to `selectPin` with `serverTimeMs`. */
  pins: Pin[];
  serverTimeMs: number;
  /** `live` while changes are delivered, `offline` while these are only the last known pins. */
  status: 'loading' | 'live' | 'offline';
  /** When the pins were last known to be current. Null if they have never loaded. */
  updatedAtMs: number | null;
}

export function readCoursePins(
  { api, queryClient, socket }: Connection,
  courseId: string,
): CoursePins {
  const state = queryClient.getQueryState(createPinQuery(api, courseId).queryKey);
  const isOffline =
    !onlineManager.isOnline() ||
    socket.status.getState() === 'disconnected' ||
    state?.status === 'error';
  const isLive = socket.status.getState() === 'connected' && state?.status === 'success';
  const onlineStatus = isLive ? 'live' : 'loading';
  return {
    pins: state?.data?.pins ?? [],
    serverTimeMs: Date.now() + (state?.data?.clockOffsetMs ?? 0),
    status: isOffline ? 'offline' : onlineStatus,
    updatedAtMs: state?.data ? state.dataUpdatedAt : null,
  };
}

/** Fetches and stores the pins once, for a download or a background task. Never rejects. */
export async function refreshCoursePins(services: Services, courseId: string): Promise<void> {
  const { api, queryClient } = getConnection(services);
  await queryClient.prefetchQuery({ ...createPinQuery(api, courseId), staleTime: 0 });
}

/**
 * Calls `listener` now, after each change, and when a scheduled pin takes effect, until the
 * returned function is called.
 */
export function watchCoursePins(
  services: Services,
  courseId: string,
  listener: (coursePins: CoursePins) => void,
): () => void {
  const connection = getConnection(services);
  const { api, queryClient, socket } = connection;
  const query = createPinQuery(api, courseId);
  const observer = new QueryObserver(queryClient, {
    ...query,
    refetchInterval: ({ state }) =>
      state.status === 'error' ? RETRY_INTERVAL_MS : REFETCH_INTERVAL_MS,
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLive = false;

  function notifyListener(): void {
    const coursePins = readCoursePins(connection, courseId);
    const { pins, serverTimeMs } = coursePins;
    const nextChangeMs = findNextPinChangeMs(pins, serverTimeMs);
    clearTimeout(timer);
    if (nextChangeMs !== null) {
      timer = setTimeout(notifyListener, Math.min(nextChangeMs - serverTimeMs, MAX_TIMER_DELAY_MS));
    }
    // A suspended app receives no events, although its socket still appears to be connected.
    wasLive = coursePins.status === 'live' && focusManager.isFocused();
    listener(coursePins);
  }

  function handleConnectionChange(): void {
    // The pins were current until this moment, however long ago the last one changed.
    if (wasLive) queryClient.setQueryData(query.queryKey, (stored) => stored);
    notifyListener();
  }

  async function refetchPins(): Promise<void> {
    // `refetch` alone would reuse a first request, whose response can predate the subscription.
    await queryClient.cancelQueries({ queryKey: query.queryKey });
    await observer.refetch();
  }

  const cleanups = [
    observer.subscribe(notifyListener),
    socket.subscribe(`course:${courseId}`, {
      onSubscribed: () => void refetchPins(),
      onEvent: (event) => {
        if (event.type === 'pin.updated' || event.type === 'pin.cancelled') {
          void applyPinEvent(connection, event);
        }
      },
    }),
    socket.status.subscribe(handleConnectionChange),
    onlineManager.subscribe(handleConnectionChange),
    focusManager.subscribe((isFocused) => {
      if (!isFocused) handleConnectionChange();
    }),
  ];
  notifyListener();
  return () => {
    cleanups.forEach((cleanup) => cleanup());
    clearTimeout(timer);
  };
}
