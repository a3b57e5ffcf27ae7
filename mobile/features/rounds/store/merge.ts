import type { ServerRound } from './types';
import { isSameScore, isSameShot } from './writes';

export type RoundUpdate = Partial<Pick<ServerRound, 'scores' | 'shots'>>;

/** Replaces the item that matches `item`, or appends it. */
export function upsertItem<Item>(
  items: Item[],
  item: Item,
  isSame: (a: Item, b: Item) => boolean,
): Item[] {
  return items.some((other) => isSame(other, item))
    ? items.map((other) => (isSame(other, item) ? item : other))
    : [...items, item];
}

function mergeItems<Item extends { revision: number }>(
  items: Item[],
  updates: Item[],
  roundRevision: number,
  isSame: (a: Item, b: Item) => boolean,
): Item[] {
  return updates.reduce((merged, update) => {
    const storedRevision = merged.find((item) => isSame(item, update))?.revision ?? 0;
    const isNewer = update.revision > Math.max(roundRevision, storedRevision);
    return isNewer ? upsertItem(merged, update, isSame) : merged;
  }, items);
}

/** Responses and events arrive in any order, so only a higher revision replaces an item. */
export function mergeUpdate(round: ServerRound, update: RoundUpdate): ServerRound {
  return {
    ...round,
    scores: mergeItems(round.scores, update.scores ?? [], round.revision, isSameScore),
    shots: mergeItems(round.shots, update.shots ?? [], round.revision, isSameShot),
  };
}

/** Keeps the scores and shots that changed while the response with `incoming` was in transit. */
export function mergeRound(stored: ServerRound | undefined, incoming: ServerRound): ServerRound {
  if (!stored) return incoming;
  return incoming.revision < stored.revision ? stored : mergeUpdate(incoming, stored);
}
