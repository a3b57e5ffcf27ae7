import { EMPTY_SCORE } from '@/lib/golf/scoring';

import { mergeRound, mergeUpdate } from './merge';
import type { ServerRound } from './types';

function createScore(strokes: number, revision: number) {
  return { ...EMPTY_SCORE, playerId: 'mina', hole: 1, strokes, gir: null, revision };
}

function createRound(revision: number, parts: Partial<ServerRound> = {}) {
  return { revision, scores: [], shots: [], ...parts } as ServerRound;
}

test('an older score that arrives late is ignored', () => {
  const round = createRound(1, { scores: [createScore(5, 3)] });

  expect(mergeUpdate(round, { scores: [createScore(4, 2)] })).toEqual(round);
});

test('a round read before a score was saved keeps that score', () => {
  const stored = createRound(1, { scores: [createScore(5, 3)] });

  expect(mergeRound(stored, createRound(2)).scores).toEqual(stored.scores);
});

test('an older copy of the round does not replace a newer one', () => {
  const stored = createRound(3, { state: 'finished' });

  expect(mergeRound(stored, createRound(2, { state: 'active' }))).toBe(stored);
});

test('a late event does not restore a shot that a newer round omits', () => {
  const shots = [{ id: 'shot-1', revision: 2 }] as ServerRound['shots'];

  expect(mergeUpdate(createRound(3), { shots }).shots).toEqual([]);
});
