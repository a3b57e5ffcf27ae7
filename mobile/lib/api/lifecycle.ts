import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Services } from '@/lib/services';

import { getConnection, type Connection } from './connection';
import { ApiError } from './errors';
import { persistQueries } from './query-client';
import { selectUserId } from './session';

/** Picks up profile changes. The request also extends the session, as every request does. */
async function refreshSession({ api, session }: Connection): Promise<void> {
  await session.restore();
  const stateBefore = session.getState();
  if (stateBefore.status !== 'signedIn') return;
  try {
    const user = await api.get('/me');
    if (session.getState() === stateBefore) await session.updateUser(user);
  } catch (error) {
    // The client has handled a 401. After any other failure the stored profile stays in use.
    if (!(error instanceof ApiError)) throw error;
  }
}

/** Keeps the query cache to the signed-in user's data. */
function bindQueryCacheToSession(services: Services): () => void {
  const { queryClient, session } = getConnection(services);
  const startPersisting = (userId: string | null): (() => void) | undefined =>
    userId ? persistQueries(queryClient, services.fileStore, userId) : undefined;
  let stopPersisting = startPersisting(selectUserId(session.getState()));
  const unsubscribe = session.subscribe((state, previousState) => {
    if (selectUserId(state) === selectUserId(previousState)) return;
    stopPersisting?.();
    // Also at sign-in: a mutation of the previous user can have completed since they signed out.
    if (previousState.status !== 'restoring') queryClient.clear();
    stopPersisting = startPersisting(selectUserId(state));
  });
  return () => {
    unsubscribe();
    stopPersisting?.();
  };
}

/** Restores the session and follows the network and app state until the result is called. */
export function startConnection(services: Services): () => void {
  const connection = getConnection(services);

  function refresh(): void {
    refreshSession(connection).catch(services.crashReporter.recordError);
  }

  function resume(isAvailable: boolean): void {
    if (!isAvailable) return;
    refresh();
    connection.socket.reconnect();
  }

  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  const cleanups = [
    () => appStateSubscription.remove(),
    bindQueryCacheToSession(services),
    services.networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    onlineManager.subscribe(resume),
    focusManager.subscribe(resume),
  ];
  refresh();
  return () => cleanups.forEach((cleanup) => cleanup());
}
