import { summarizeCard } from '@/lib/golf/statistics';

import { calculateAxisRange, calculateMetric, formatHandicap, listTrendPoints } from './trends';

const EMPTY_TOTALS = summarizeCard([]);

test('putts are an average over the holes that have them', () => {
  expect(calculateMetric('putts', { ...EMPTY_TOTALS, putts: 9, puttedHoleCount: 5 })).toBe(1.8);
});

test('a round without recorded fairways has no point on the fairway trend', () => {
  const round = { roundId: 'a', courseName: 'Cedar Hill', startedAt: '', timeZone: 'UTC' };
  const recorded = { ...EMPTY_TOTALS, fairwayHitCount: 7, fairwayAttemptCount: 14 };

  const points = listTrendPoints('fairways', [
    { ...round, totals: EMPTY_TOTALS },
    { ...round, totals: recorded },
  ]);

  expect(points.map(({ value }) => value)).toEqual([50]);
});

test.each([
  [11, '11.0'],
  [0, '0.0'],
  [-1.2, '+1.2'],
])('an index of %d is written %s', (index, expectedText) => {
  expect(formatHandicap(index)).toBe(expectedText);
});

test.each([
  [[82, 104], { min: 82, max: 104 }],
  [[100, 100], { min: 95, max: 100 }],
  [[0, 0], { min: 0, max: 5 }],
])('the axis for %j spans at least 5 and adds no negative values', (values, expectedRange) => {
  const points = values.map((value) => ({ value, courseName: '', startedAt: '', timeZone: 'UTC' }));

  expect(calculateAxisRange(points, 5)).toEqual(expectedRange);
});
