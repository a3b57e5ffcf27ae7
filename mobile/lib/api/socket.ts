import { createStore, type StoreApi } from 'zustand';

import { selectUserId, type Session } from './session';
import { openSocketLink, type SocketLink } from './socket-link';
import type { ServerMessage, SocketEvent } from './types';

const SESSION_ENDED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

export type Topic = `${'course' | 'user'}:${string}`;

/** `idle`: nothing is subscribed or nobody is signed in, so no connection is needed. */
type SocketStatus = 'idle' | 'connecting' | 'connected' | 'disconnected';

export interface TopicListener {
  onEvent(event: SocketEvent): void;
  /** Called each time the subscription takes effect. Refetch here: earlier events were missed. */
  onSubscribed?(): void;
}

/** Exponential backoff with jitter, so that a server restart does not reconnect all at once. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function isEvent(message: ServerMessage): message is SocketEvent {
  return 'topic' in message && message.type !== 'subscribed' && message.type !== 'refused';
}

/** One WebSocket for all topics, open while the user is signed in and a topic has a listener. */
export class SocketClient {
  readonly status: StoreApi<SocketStatus> = createStore<SocketStatus>(() => 'idle');

  private readonly listenersByTopic = new Map<string, Set<TopicListener>>();
  private readonly confirmedTopics = new Set<string>();
  private link: SocketLink | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly url: string,
    private readonly session: Session,
  ) {
    session.subscribe((state, previousState) => {
      if (selectUserId(state) !== selectUserId(previousState)) this.reconnect();
    });
  }

  /** Delivers the events of `topic` to `listener` until the returned function is called. */
  subscribe(topic: Topic, listener: TopicListener): () => void {
    const listeners = this.listenersByTopic.get(topic) ?? new Set();
    this.listenersByTopic.set(topic, listeners.add(listener));
    const status = this.status.getState();
    if (status === 'idle') this.reconnect();
    else if (this.confirmedTopics.has(topic)) listener.onSubscribed?.();
    else if (status === 'connected') this.link?.send({ type: 'subscribe', topic });
    return () => this.unsubscribe(topic, listener);
  }

  /** Replaces the connection now. After a network change the old one is dead but not closed. */
  reconnect(): void {
    this.failureCount = 0;
    this.connect();
  }

  private unsubscribe(topic: Topic, listener: TopicListener): void {
    const listeners = this.listenersByTopic.get(topic);
    if (!listeners?.delete(listener) || listeners.size > 0) return;
    this.listenersByTopic.delete(topic);
    this.confirmedTopics.delete(topic);
    if (this.listenersByTopic.size === 0) this.disconnect('idle');
    else if (this.status.getState() === 'connected')
      this.link?.send({ type: 'unsubscribe', topic });
  }

  private connect(): void {
    const { token } = this.session.getState();
    if (!token || this.listenersByTopic.size === 0) return this.disconnect('idle');
    this.disconnect(this.failureCount === 0 ? 'connecting' : 'disconnected');
    this.link = openSocketLink(this.url, token, {
      onMessage: (message) => this.handleMessage(message),
      onClose: (code) => this.handleClose(code, token),
    });
  }

  private disconnect(status: SocketStatus): void {
    clearTimeout(this.reconnectTimer);
    this.link?.close();
    this.link = null;
    this.confirmedTopics.clear();
    this.status.setState(status, true);
  }

  private handleClose(code: number | undefined, token: string): void {
    this.disconnect('disconnected');
    this.reconnectTimer = setTimeout(() => this.connect(), getReconnectDelayMs(this.failureCount));
    this.failureCount += 1;
    if (code === SESSION_ENDED_CLOSE_CODE) void this.session.expire(token);
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'ready') this.handleReady();
    if (!('topic' in message)) return;
    const listeners = [...(this.listenersByTopic.get(message.topic) ?? [])];
    if (message.type === 'subscribed' && listeners.length > 0) {
      this.confirmedTopics.add(message.topic);
    }
    for (const listener of listeners) {
      if (isEvent(message)) listener.onEvent(message);
      else if (message.type === 'subscribed') listener.onSubscribed?.();
    }
  }

  private handleReady(): void {
    this.failureCount = 0;
    for (const topic of this.listenersByTopic.keys()) this.link?.send({ type: 'subscribe', topic });
    this.status.setState('connected', true);
  }
}
