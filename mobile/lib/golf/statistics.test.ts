import cases from '../../../test-vectors/card-summary.json';
import { EMPTY_SCORE } from './scoring';
import {
  calculateParAverages,
  calculateRate,
  countFairwayMisses,
  summarizeCard,
  type CardHole,
} from './statistics';

function createHole(par: number, entry: Partial<CardHole>) {
  return { ...EMPTY_SCORE, par, ...entry };
}

test.each(cases)('$name', ({ card, expected }) => {
  expect(summarizeCard(card as CardHole[])).toEqual(expected);
});

test('a rate with a zero denominator is null', () => {
  expect([calculateRate(0, 0), calculateRate(0, 2)]).toEqual([null, 0]);
});

test('averages by par leave out unscored holes', () => {
  const card = [createHole(5, {}), createHole(4, { strokes: 4 }), createHole(4, { strokes: 7 })];

  expect(calculateParAverages(card)).toEqual([{ par: 4, holeCount: 2, averageStrokes: 5.5 }]);
});

test('fairway misses are counted by direction, except on a par 3', () => {
  const left = { fairwayHit: 'no', missDirection: 'left' } as const;
  const card = [createHole(4, left), createHole(3, left), createHole(5, { fairwayHit: 'no' })];

  expect(countFairwayMisses(card)).toEqual({ left: 1, right: 0, other: 1 });
});
