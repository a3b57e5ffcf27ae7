import type { WatchTransport } from '@/lib/services';

import { encodeMessage, type PhoneMessages } from './protocol';

export type Publish = <Topic extends keyof PhoneMessages>(
  topic: Topic,
  body: PhoneMessages[Topic],
) => Promise<void>;

/** The returned function skips a value that its topic already holds. */
export function createPublisher(transport: WatchTransport): Publish {
  const payloads = new Map<string, string>();
  return async (topic, body) => {
    const payload = encodeMessage(body);
    if (payloads.get(topic) === payload) return;
    payloads.set(topic, payload);
    try {
      await transport.publish(topic, payload);
    } catch (error) {
      payloads.delete(topic);
      throw error;
    }
  };
}
