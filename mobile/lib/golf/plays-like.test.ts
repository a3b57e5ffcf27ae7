import fc from 'fast-check';

import { calculatePlaysLike, convertPlaysLike, measureHeadwindMs } from './plays-like';
import { convertToMetres } from './units';

const SIX_IRON_YD = 153;
const LEVEL_100_M = { distanceM: 100, elevationChangeM: 0 };

test.each([
  [4.5, -12],
  [-4.5, 8],
  [8.9, -39],
  [-8.9, 23],
])(
  'in a headwind of %d m/s, a 6-iron reaches a target %d yd from its carry',
  (headwindMs, changeYd) => {
    const distanceM = convertToMetres(SIX_IRON_YD + changeYd, 'yards');

    const playsLike = calculatePlaysLike(
      { distanceM, elevationChangeM: 0 },
      { headwindMs, tempC: 21 },
    );

    expect(convertPlaysLike(playsLike, 'yards')).toMatchObject({
      wind: -changeYd,
      total: SIX_IRON_YD,
    });
  },
);

test.each([
  [1, 97.3],
  [21, 100],
  [31, 101.35],
])('at %d °C, a 100 m shot carries %d m', (tempC, distanceM) => {
  const { totalM } = calculatePlaysLike(
    { distanceM, elevationChangeM: 0 },
    { headwindMs: 0, tempC },
  );

  expect(totalM).toBeCloseTo(100);
});

test.each([
  [0, 6],
  [60, 3],
  [90, 0],
  [180, -6],
])('a 6 m/s wind from %d° off the line is a headwind of %d m/s', (relativeDeg, expectedMs) => {
  expect(measureHeadwindMs(6, relativeDeg)).toBeCloseTo(expectedMs);
});

test('a wind above 11 m/s has the effect of 11 m/s', () => {
  const playsLike = calculatePlaysLike(LEVEL_100_M, { headwindMs: 40, tempC: 21 });

  expect(playsLike).toEqual(calculatePlaysLike(LEVEL_100_M, { headwindMs: 11, tempC: 21 }));
});

test('without a forecast, the total is the slope-adjusted distance', () => {
  expect(calculatePlaysLike({ distanceM: 100, elevationChangeM: 6 }, null).totalM).toBe(106);
});

test('the displayed rows add up to the displayed total', () => {
  const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const readings = fc.record({
    distanceM: createNumber(0, 600),
    elevationChangeM: createNumber(-40, 40),
  });
  const forecasts = fc.record({ headwindMs: createNumber(-20, 20), tempC: createNumber(-10, 42) });
  fc.assert(
    fc.property(readings, forecasts, (reading, conditions) => {
      const rows = convertPlaysLike(calculatePlaysLike(reading, conditions), 'yards');

      expect(rows.distance + rows.slope + rows.wind + rows.temperature).toBe(rows.total);
    }),
  );
});
