/** Hand-made watch messages. The watch's own checks are in watch/core, and none is repeated here. */
import { randomUUID } from 'expo-crypto';

import {
  decodeMessage,
  encodeMessage,
  type PhoneMessages,
  type WatchMessages,
  type WatchShot,
} from '@/features/watch/protocol';
import type { Position } from '@/lib/golf/types';

import { simulatedWatch } from '../services/watch';

const markedShots: WatchShot[] = [];

function send<Topic extends keyof WatchMessages>(topic: Topic, body: WatchMessages[Topic]): void {
  simulatedWatch.publishFromWatch(topic, encodeMessage(body));
}

export function readPhoneMessage<Topic extends keyof PhoneMessages>(
  payloads: Record<string, string>,
  topic: Topic,
): PhoneMessages[Topic] | null {
  return decodeMessage(payloads[topic]);
}

/** Asks for the course at `position`, and starts on its first two layouts and its first tee. */
export function requestStart(position: Position): void {
  const id = randomUUID();
  const unsubscribe = simulatedWatch.watchInbox.subscribe((payloads) => {
    const offer = readPhoneMessage(payloads, 'offer');
    if (offer?.requestId !== id) return;
    unsubscribe();
    if (!offer.course) return;
    const layouts = offer.course.layouts.slice(0, 2);
    const layoutIds = layouts.map((layout) => layout.id);
    const choice = { courseId: offer.course.id, layoutIds, tee: layouts[0]?.tees[0] ?? null };
    send('startRequest', { id: randomUUID(), sentAtMs: Date.now(), position, choice });
  });
  send('courseRequest', { id, sentAtMs: Date.now(), position });
}

export function markShot(roundId: string, hole: number, { lat, lng }: Position): void {
  markedShots.push({ id: randomUUID(), roundId, hole, lat, lng, recordedAtMs: Date.now() });
  send('shots', { shots: markedShots });
}
