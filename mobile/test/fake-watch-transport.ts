import { createStore } from 'zustand';

import type { WatchStatus, WatchTransport } from '@/lib/services';

type Payloads = Record<string, string>;

/** Like the Data Layer, holds each side's latest value per topic back while disconnected. */
export class FakeWatchTransport implements WatchTransport {
  /** What has reached the watch. */
  readonly watchInbox = createStore<Payloads>(() => ({}));
  relayStartCount = 0;

  private status: WatchStatus = 'notPaired';
  private readonly phonePayloads: Payloads = {};
  private readonly watchPayloads: Payloads = {};
  private phoneInbox: Payloads = {};
  private readonly listeners = new Set<() => void>();

  async getStatus() {
    return this.status;
  }

  async publish(topic: string, payload: string) {
    this.phonePayloads[topic] = payload;
    if (this.status === 'connected') this.watchInbox.setState(this.phonePayloads);
  }

  async readMessages() {
    return Object.entries(this.phoneInbox).map(([topic, payload]) => ({ topic, payload }));
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async startRelay() {
    this.relayStartCount += 1;
  }

  publishFromWatch(topic: string, payload: string): void {
    this.watchPayloads[topic] = payload;
    if (this.status === 'connected') this.setStatus('connected');
  }

  setStatus(status: WatchStatus): void {
    this.status = status;
    if (status === 'connected') {
      this.phoneInbox = { ...this.watchPayloads };
      this.watchInbox.setState(this.phonePayloads);
    }
    this.listeners.forEach((listener) => listener());
  }
}
