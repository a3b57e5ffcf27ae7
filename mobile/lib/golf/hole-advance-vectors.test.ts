import vectors from '../../../test-vectors/hole-advance.json';
import { createAdvanceState, updateAdvanceState } from './hole-advance';
import type { Position } from './types';

const positions: Record<string, Position> = vectors.positions;
const course = { greens: [vectors.green], nextTees: [vectors.positions['next tee']] };

it.each(vectors.cases)(
  'shouldAdvance is $expected for $name',
  ({ stops, isManualChoice, expected }) => {
    const fixes = stops.flatMap(({ position, durationS, accuracyM }, stopIndex) =>
      Array.from({ length: durationS + 1 }, (_, second) => ({
        ...positions[position]!,
        accuracyM,
        timestampMs: (stopIndex * vectors.stopIntervalS + second) * 1000,
      })),
    );

    const { shouldAdvance } = fixes.reduce(
      (state, fix) => updateAdvanceState(state, fix, course),
      createAdvanceState(isManualChoice),
    );

    expect(shouldAdvance).toBe(expected);
  },
);
