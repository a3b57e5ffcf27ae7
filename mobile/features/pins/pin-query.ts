import { queryOptions } from '@tanstack/react-query';

import { PERSISTED_QUERY, type ApiClient, type Connection, type SocketEvent } from '@/lib/api';
import type { Pin } from '@/lib/golf/types';

export interface StoredPins {
  pins: Pin[];
  /** The server's clock minus the device's. Pins take effect by the server's clock. */
  clockOffsetMs: number;
}

type PinEvent = Extract<SocketEvent, { type: 'pin.updated' | 'pin.cancelled' }>;

export function createPinQuery(api: ApiClient, courseId: string) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: ['pins', courseId],
    queryFn: async ({ signal }): Promise<StoredPins> => {
      const path = { course_id: courseId };
      const { pins, serverTime } = await api.get('/courses/{course_id}/pins', { path, signal });
      return { pins, clockOffsetMs: Date.parse(serverTime) - Date.now() };
    },
  });
}

function mergePinEvent({ pins, clockOffsetMs }: StoredPins, event: PinEvent): StoredPins {
  const otherPins = pins.filter(({ id }) => id !== event.id);
  if (event.type === 'pin.cancelled') return { pins: otherPins, clockOffsetMs };
  // The server's clock has passed `publishedAt`, which corrects the offset of a slow response.
  const minOffsetMs = Date.parse(event.publishedAt) - Date.now();
  return { pins: [...otherPins, event], clockOffsetMs: Math.max(clockOffsetMs, minOffsetMs) };
}

export async function applyPinEvent(
  { api, queryClient }: Connection,
  event: PinEvent,
): Promise<void> {
  const { queryKey } = createPinQuery(api, event.courseId);
  // A response on its way can predate the event, and after a failure other pins can be stale.
  const state = queryClient.getQueryState(queryKey);
  const isComplete = state?.status === 'success' && state.fetchStatus === 'idle';
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (stored = { pins: [], clockOffsetMs: 0 }) =>
    mergePinEvent(stored, event),
  );
  if (!isComplete) await queryClient.invalidateQueries({ queryKey });
}
