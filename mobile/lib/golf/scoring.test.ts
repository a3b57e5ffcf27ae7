import fc from 'fast-check';

import {
  applyScoreChange,
  classifyScore,
  EMPTY_SCORE,
  formatHoleRanges,
  formatToPar,
  listPlayOrder,
} from './scoring';

test.each([
  [1, 3, 'holeInOne'],
  [2, 5, 'albatross'],
  [2, 4, 'eagle'],
  [4, 4, 'par'],
  [7, 4, 'tripleBogey'],
  [8, 4, 'worse'],
])('%i strokes on a par %i is %s', (strokes, par, expected) => {
  expect(classifyScore(strokes, par)).toBe(expected);
});

test('level par is E and other results have a sign', () => {
  expect([-2, 0, 3].map(formatToPar)).toEqual(['−2', 'E', '+3']);
});

test('putts that no longer fit the strokes become unrecorded', () => {
  const entry = { ...EMPTY_SCORE, strokes: 5, putts: 3 };

  expect(applyScoreChange(entry, { strokes: 3 }).putts).toBeNull();
});

test('a fairway hit clears the miss direction', () => {
  const entry = { ...EMPTY_SCORE, fairwayHit: 'no', missDirection: 'left' } as const;

  expect(applyScoreChange(entry, { fairwayHit: 'yes' }).missDirection).toBeNull();
});

test('after any changes, putts plus penalties are fewer than strokes', () => {
  const change = fc.oneof(
    fc.record({ strokes: fc.integer({ min: 1, max: 15 }) }),
    fc.record({ putts: fc.integer({ min: 0, max: 10 }) }),
    fc.record({ penalties: fc.integer({ min: 0, max: 5 }) }),
  );
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const { strokes, putts, penalties } = changes.reduce(applyScoreChange, EMPTY_SCORE);
      expect((putts ?? 0) + penalties).toBeLessThan(strokes ?? Infinity);
    }),
    { seed: 1 },
  );
});

test('the playing order wraps around after the last hole', () => {
  expect(listPlayOrder(7, 9)).toEqual([7, 8, 9, 1, 2, 3, 4, 5, 6]);
});

test('three or more consecutive holes become a range', () => {
  expect(formatHoleRanges([2, 3, 5, 10, 11, 12])).toBe('2, 3, 5, 10–12');
});
