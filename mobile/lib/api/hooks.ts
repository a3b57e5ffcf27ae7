import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/lib/services';

import type { ApiClient } from './client';
import { getConnection, type Connection } from './connection';
import type { SessionState } from './session';
import type { Topic, TopicListener } from './socket';
import type { SocketEvent, User } from './types';

export function useConnection(): Connection {
  return getConnection(useServices());
}

export function useApi(): ApiClient {
  return useConnection().api;
}

export function useSessionStatus(): SessionState['status'] {
  return useStore(useConnection().session, (state) => state.status);
}

/** The signed-in user. Only for components behind the sign-in guard. */
export function useCurrentUser(): User {
  const user = useStore(useConnection().session, (state) => state.user);
  if (!user) throw new Error('useCurrentUser() was called before sign-in');
  return user;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Subscribes to `topic` while mounted; null subscribes to nothing. `listener` may be inline. */
export function useTopic(topic: Topic | null, listener: TopicListener): void {
  const { socket } = useConnection();
  const onEvent = useEffectEvent((event: SocketEvent) => listener.onEvent(event));
  const onSubscribed = useEffectEvent(() => listener.onSubscribed?.());
  useEffect(() => {
    if (topic) return socket.subscribe(topic, { onEvent, onSubscribed });
  }, [socket, topic]);
}
