import { createGreen, createHoleGeometry, createPosition } from '@/test/factories/geometry';
import { simulateRounds } from '@/test/round-simulation';

import { createAdvanceState, updateAdvanceState } from './hole-advance';

const COURSE = { greens: [createGreen()], nextTees: [createPosition(45, 300)] };
const GREEN = createPosition(0, 300);
const NEXT_TEE = createPosition(45, 300);

type Stop = [position: typeof GREEN, seconds: number, accuracyM?: number];

/** Stops start `intervalS` apart, so that no position is averaged with the previous one. */
function shouldAdvanceAfter(stops: Stop[], isManualChoice = false, intervalS = 60): boolean {
  const fixes = stops.flatMap(([position, seconds, accuracyM = 5], stopIndex) =>
    Array.from({ length: seconds + 1 }, (_, second) => ({
      ...position,
      accuracyM,
      timestampMs: (stopIndex * intervalS + second) * 1000,
    })),
  );
  return fixes.reduce(
    (state, fix) => updateAdvanceState(state, fix, COURSE),
    createAdvanceState(isManualChoice),
  ).shouldAdvance;
}

describe('updateAdvanceState', () => {
  const onGreen: Stop = [GREEN, 20];

  it.each([
    [5, false],
    [6, true],
  ])('after the green and %d s on the next tee returns %s', (seconds, expected) => {
    expect(shouldAdvanceAfter([onGreen, [NEXT_TEE, seconds]])).toBe(expected);
  });

  it('does not advance after a stop 9 m from the green', () => {
    const besideGreen: Stop = [createPosition(19, 300), 30];
    expect(shouldAdvanceAfter([besideGreen, [NEXT_TEE, 30]])).toBe(false);
  });

  it('does not advance when the golfer passed the green without a stop of 20 s', () => {
    expect(
      shouldAdvanceAfter([
        [GREEN, 19],
        [NEXT_TEE, 30],
      ]),
    ).toBe(false);
  });

  it('does not advance when the golfer walks away from the next tee', () => {
    expect(shouldAdvanceAfter([onGreen, [createPosition(-50, 300), 30]])).toBe(false);
  });

  it.each([
    ['3 min, on the next tee', 180, NEXT_TEE, true],
    ['under 3 min, on the next tee', 179, NEXT_TEE, false],
    ['3 min, 16 m from the next tee', 180, createPosition(61, 300), false],
  ])(
    'counts a gap in the fixes as a stop only if it is long and ends on the next tee: %s',
    (_, gapS, position, expected) => {
      const onFairway: Stop = [createPosition(0, 180), 0];
      expect(shouldAdvanceAfter([onFairway, [position, 10]], false, gapS)).toBe(expected);
    },
  );

  it('ignores fixes worse than 40 m', () => {
    expect(shouldAdvanceAfter([onGreen, [NEXT_TEE, 30, 41]])).toBe(false);
  });

  it('restarts the 6 s when the golfer returns to the green', () => {
    expect(shouldAdvanceAfter([onGreen, [NEXT_TEE, 4], onGreen, [NEXT_TEE, 4]])).toBe(false);
  });

  it.each([
    [38, false],
    [42, true],
  ])('%d m from a manual choice returns %s', (x, expected) => {
    expect(shouldAdvanceAfter([onGreen, [createPosition(x, 300), 30]], true)).toBe(expected);
  });
});

describe('simulated rounds on parallel holes', () => {
  const holes = Array.from({ length: 6 }, (_, index) => {
    const [teeY, greenY] = index % 2 === 0 ? [0, 300] : [300, 0];
    const tee = { ...createPosition(index * 50, teeY), name: 'White', elevM: null };
    return createHoleGeometry({ tees: [tee], greens: [createGreen(index * 50, greenY)] });
  });
  const result = simulateRounds(holes, 20);

  it('never advance before the green is left', () => {
    expect(result.earlyCount).toBe(0);
  });

  it('advance within 20 s of reaching the next tee on at least 95% of holes', () => {
    expect(result.onTimeRate).toBeGreaterThanOrEqual(0.95);
  });
});
