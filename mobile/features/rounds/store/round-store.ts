import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { ApiError, getConnection, selectUserId } from '@/lib/api';
import type { Services } from '@/lib/services';
import { createQueueStorage } from '@/lib/sync';

import { INITIAL_ROUNDS_STATE, RoundClient, type RoundsState } from './round-client';
import { findResumeHole } from './round-view';
import type { Round } from './types';
import type { RoundWrite } from './writes';

/** The state of the signed-in user's `RoundClient`. */
export const roundStore = createStore<RoundsState>(() => INITIAL_ROUNDS_STATE);

const connectedServices = new WeakSet<Services>();
let currentClient: RoundClient | null = null;

function startClient(services: Services, userId: string): () => void {
  const { api, socket } = getConnection(services);
  const reportError = services.crashReporter.recordError;
  const queueStorage = createQueueStorage<RoundWrite>(userId);
  const client = new RoundClient({ api, userId, queueStorage, reportError });
  currentClient = client;

  // A failed request is repeated at the next reconnection.
  function reportUnlessApiError(error: unknown): void {
    if (!(error instanceof ApiError)) reportError(error);
  }

  function synchronizeRounds(isAvailable = true): void {
    if (!isAvailable) return;
    void client.queue.flush();
    client.refreshActiveRound().catch(reportUnlessApiError);
  }

  const cleanups = [
    client.state.subscribe((state) => roundStore.setState(state, true)),
    onlineManager.subscribe(synchronizeRounds),
    focusManager.subscribe(synchronizeRounds),
    socket.subscribe(`user:${userId}`, {
      onSubscribed: synchronizeRounds,
      onEvent: (event) => void client.handleEvent(event).catch(reportUnlessApiError),
    }),
  ];
  synchronizeRounds();
  return () => {
    cleanups.forEach((cleanup) => cleanup());
    client.close();
    currentClient = null;
    roundStore.setState(INITIAL_ROUNDS_STATE, true);
  };
}

/** Makes the store follow the signed-in user from now on. Further calls do nothing. */
export function connectRounds(services: Services): void {
  if (connectedServices.has(services)) return;
  connectedServices.add(services);
  const { session } = getConnection(services);
  let userId: string | null = null;
  let stopClient: (() => void) | null = null;

  function handleSessionChange(): void {
    if (selectUserId(session.getState()) === userId) return;
    userId = selectUserId(session.getState());
    stopClient?.();
    stopClient = userId ? startClient(services, userId) : null;
  }

  session.subscribe(handleSessionChange);
  handleSessionChange();
}

/** For code that runs without screens. Resolves to false if nobody is signed in. */
export async function loadRounds(services: Services): Promise<boolean> {
  await getConnection(services).session.restore();
  connectRounds(services);
  await currentClient?.loaded;
  return currentClient !== null;
}

export function getRoundClient(): RoundClient {
  if (!currentClient) throw new Error('Rounds require connectRounds() and a signed-in user');
  return currentClient;
}

export function getActiveRound(): Round | null {
  return roundStore.getState().activeRound;
}

export function getRound(roundId: string): Round | null {
  return roundStore.getState().roundsById[roundId] ?? null;
}

/** The stored hole can be on an added nine that the server has since refused. */
export function selectCurrentHole({ currentHole }: RoundsState, round: Round): number {
  const isInRound = currentHole?.roundId === round.id && round.playOrder.includes(currentHole.hole);
  return isInRound ? currentHole.hole : findResumeHole(round);
}

export function getCurrentHole(round: Round): number {
  return selectCurrentHole(roundStore.getState(), round);
}

export function subscribeToRounds(listener: () => void): () => void {
  return roundStore.subscribe(listener);
}
