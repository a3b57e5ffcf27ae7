import { HOLES_PER_NINE } from '@/lib/golf/scoring';
import type { QueueEntry } from '@/lib/sync';

import { upsertItem } from './merge';
import type { Nine, RoundRecord } from './types';
import { isSameScore, isSameShot, type RoundWrite } from './writes';

function replacePar(nines: Nine[], hole: number, par: number): Nine[] {
  return nines.map((nine, nineIndex) => ({
    ...nine,
    pars: nine.pars.map((old, index) =>
      nineIndex * HOLES_PER_NINE + index + 1 === hole ? par : old,
    ),
  }));
}

/** Returns the round as it will be once the server has applied the entry's write. */
export function applyEntry(
  round: RoundRecord | null,
  { write, editedAt }: Pick<QueueEntry<RoundWrite>, 'write' | 'editedAt'>,
): RoundRecord | null {
  if (write.kind === 'start') return round ?? write.round;
  if (write.kind === 'delete' || !round) return null;
  switch (write.kind) {
    case 'score':
      return { ...round, scores: upsertItem(round.scores, write.score, isSameScore) };
    case 'shot':
      return { ...round, shots: upsertItem(round.shots, write.shot, isSameShot) };
    case 'par':
      return { ...round, nines: replacePar(round.nines, write.hole, write.par) };
    case 'nine': {
      const nines = [...round.nines];
      const replaced = nines[write.index];
      nines[write.index] = { ...write.nine, isAdded: !replaced || replaced.isAdded };
      return { ...round, nines };
    }
    case 'guest': {
      const guest = { id: write.guestId, name: write.name, isGuest: true };
      return { ...round, players: upsertItem(round.players, guest, (a, b) => a.id === b.id) };
    }
    case 'removeGuest':
      return { ...round, players: round.players.filter(({ id }) => id !== write.guestId) };
    case 'finish':
      return { ...round, state: 'finished', finishedAt: round.finishedAt ?? editedAt };
    case 'leave':
      return round.state === 'active' ? { ...round, state: 'abandoned' } : round;
  }
}

/** A round whose start was refused exists only on this phone, so it stays visible. */
export function isEntryShown({ write, refusalCode }: QueueEntry<RoundWrite>): boolean {
  return refusalCode === null || (write.kind === 'start' && refusalCode !== 'round_deleted');
}
