import type { Schemas } from '@/lib/api';
import { calculateRate } from '@/lib/golf/statistics';

type CardTotals = Schemas['CardTotals'];

export const METRICS = ['score', 'fairways', 'greens', 'putts', 'scrambling'] as const;
export type Metric = (typeof METRICS)[number];

export type TrendPoint = Pick<Schemas['TrendRound'], 'courseName' | 'startedAt' | 'timeZone'> & {
  value: number;
};

const RATE_FIELDS = {
  fairways: ['fairwayHitCount', 'fairwayAttemptCount'],
  greens: ['greenHitCount', 'puttedHoleCount'],
  putts: ['putts', 'puttedHoleCount'],
  scrambling: ['scrambleCount', 'scrambleAttemptCount'],
} as const;

/** Strokes, putts a hole, or a percentage. Null where nothing was recorded. */
export function calculateMetric(metric: Metric, totals: CardTotals): number | null {
  if (metric === 'score') return totals.strokes;
  const [countField, totalField] = RATE_FIELDS[metric];
  const scale = metric === 'putts' ? 1 : 100;
  return calculateRate(scale * totals[countField], totals[totalField]);
}

export function listTrendPoints(metric: Metric, rounds: Schemas['TrendRound'][]): TrendPoint[] {
  return rounds.flatMap((round) => {
    const value = calculateMetric(metric, round.totals);
    return value === null ? [] : { ...round, value };
  });
}

export function listHandicapPoints({ rounds }: Schemas['HandicapEstimate']): TrendPoint[] {
  return rounds.flatMap((round) => (round.index === null ? [] : { ...round, value: round.index }));
}

/** Golfers write an index below zero with a plus sign. */
export function formatHandicap(index: number): string {
  return index < 0 ? `+${(-index).toFixed(1)}` : index.toFixed(1);
}

/** At least `minSpan` wide, so that nearly equal values do not give an axis repeated labels. */
export function calculateAxisRange(
  points: TrendPoint[],
  minSpan: number,
): { min: number; max: number } {
  const values = points.map(({ value }) => value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const min = Math.min(lowest, Math.max(highest - minSpan, 0));
  return { min, max: Math.max(highest, min + minSpan) };
}
