import { createGreen, createHoleGeometry, createPosition } from '@/test/factories/geometry';
import { simulateRounds } from '@/test/round-simulation';

import { createAdvanceState, updateAdvanceState } from './hole-advance';

const COURSE = { greens: [createGreen()], nextTees: [createPosition(45, 300)] };
const GREEN = createPosition(0, 300);
const NEXT_TEE = createPosition(45, 300);

type Stop = [position: typeof GREEN, seconds: number];

/** Stops start `intervalS` apart, so that no position is averaged with the previous one. */
function shouldAdvanceAfter(stops: Stop[], intervalS = 60): boolean {
  const fixes = stops.flatMap(([position, seconds], stopIndex) =>
    Array.from({ length: seconds + 1 }, (_, second) => ({
      ...position,
      accuracyM: 5,
      timestampMs: (stopIndex * intervalS + second) * 1000,
    })),
  );
  return fixes.reduce(
    (state, fix) => updateAdvanceState(state, fix, COURSE),
    createAdvanceState(false),
  ).shouldAdvance;
}

describe('updateAdvanceState', () => {
  const onGreen: Stop = [GREEN, 20];

  it.each([
    ['3 min, on the next tee', 180, NEXT_TEE, true],
    ['under 3 min, on the next tee', 179, NEXT_TEE, false],
    ['3 min, 16 m from the next tee', 180, createPosition(61, 300), false],
  ])(
    'counts a gap in the fixes as a stop only if it is long and ends on the next tee: %s',
    (_, gapS, position, expected) => {
      const onFairway: Stop = [createPosition(0, 180), 0];
      expect(shouldAdvanceAfter([onFairway, [position, 10]], gapS)).toBe(expected);
    },
  );

  it('restarts the 6 s when the golfer returns to the green', () => {
    expect(shouldAdvanceAfter([onGreen, [NEXT_TEE, 4], onGreen, [NEXT_TEE, 4]])).toBe(false);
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
