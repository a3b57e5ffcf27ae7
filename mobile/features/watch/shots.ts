import { addShot, getRound } from '@/features/rounds';

import type { LinkContext } from './link-context';
import type { WatchShot } from './protocol';

/** Stores each shot once, and only then tells the watch that it may delete it. */
export async function storeShots(context: LinkContext, shots: WatchShot[]): Promise<void> {
  if (shots.length === 0) return;
  const storedIds = (await context.storedShotIds.read()) ?? [];
  const watchRoundIds = (await context.watchRoundIds.read()) ?? [];
  // The shots of another account's round stay on the watch until that account signs in again.
  const ownShots = shots.filter(
    ({ roundId }) => watchRoundIds.includes(roundId) || getRound(roundId),
  );
  // A shot that was stored and then deleted on the phone must not come back.
  const newShots = ownShots.filter(({ id }) => !storedIds.includes(id));
  for (const { id, roundId, hole, lat, lng, recordedAtMs } of newShots) {
    const recordedAt = new Date(recordedAtMs).toISOString();
    await addShot(roundId, { id, hole, lat, lng, recordedAt, source: 'watch' });
  }
  const shotIds = ownShots.map(({ id }) => id);
  await context.storedShotIds.write(shotIds);
  await context.publish('shotReceipt', { shotIds });
}
