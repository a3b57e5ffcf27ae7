import type { Schemas } from '@/lib/api';

const TOTALS: Schemas['CardTotals'] = {
  strokes: 90,
  putts: 36,
  puttedHoleCount: 18,
  fairwayHitCount: 7,
  fairwayAttemptCount: 14,
  greenHitCount: 5,
  scrambleCount: 2,
  scrambleAttemptCount: 13,
  underParCount: 1,
  parCount: 5,
  bogeyCount: 6,
  overBogeyCount: 6,
};

/** Three rounds of 18 holes, which is enough for a trend and a handicap. */
export function createStatistics(): Schemas['Statistics'] {
  const rounds = [1, 2, 3].map((day) => ({
    roundId: `round-${day}`,
    courseName: 'Cedar Hill',
    startedAt: `2026-05-0${day}T00:00:00Z`,
    timeZone: 'Asia/Seoul',
  }));
  const trend = rounds.map((round) => ({ ...round, totals: TOTALS }));
  const rating = { adjustedStrokes: 90, differential: 16, index: 14, isAveraged: true };
  return {
    roundCount: 3,
    totals: TOTALS,
    eighteenHoles: { holeCount: 18, roundCount: 3, averageStrokes: 90, bestStrokes: 90, trend },
    nineHoles: { holeCount: 9, roundCount: 0, averageStrokes: null, bestStrokes: null, trend: [] },
    handicap: {
      index: 14,
      adjustment: -2,
      missingRoundCount: 0,
      rounds: rounds.map((round) => ({ ...round, ...rating })),
    },
  };
}
