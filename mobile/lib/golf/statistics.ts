import type { components } from '@/lib/api/schema';

import { isGreenInRegulation, type ScoreEntry } from './scoring';

/** A planned hole with one player's entry for it. */
export interface CardHole extends ScoreEntry {
  par: number;
}

type ScoredHole = CardHole & { strokes: number };

/**
 * The server stores the same figures; test-vectors/card-summary.json checks both. `puttedHoleCount`
 * is the denominator of putts per hole and of the GIR rate. A scramble is par or better after
 * missing the green in regulation.
 */
export type CardSummary = components['schemas']['CardTotals'] & {
  scoredHoleCount: number;
  toPar: number;
  penalties: number;
};

export interface ParAverage {
  par: number;
  holeCount: number;
  averageStrokes: number;
}

const FAIRWAY_RATE_PARS = [4, 5];

function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function listScoredHoles(card: CardHole[]): ScoredHole[] {
  return card.filter((hole): hole is ScoredHole => hole.strokes !== null);
}

function listFairwayAttempts(card: CardHole[]): CardHole[] {
  return card.filter((hole) => FAIRWAY_RATE_PARS.includes(hole.par) && hole.fairwayHit !== 'na');
}

export function summarizeCard(card: CardHole[]): CardSummary {
  const scored = listScoredHoles(card);
  const putted = scored.filter((hole) => hole.putts !== null);
  const missedGreens = putted.filter((hole) => !isGreenInRegulation(hole, hole.par));
  const fairways = listFairwayAttempts(card);
  return {
    scoredHoleCount: scored.length,
    strokes: sumBy(scored, (hole) => hole.strokes),
    toPar: sumBy(scored, (hole) => hole.strokes - hole.par),
    putts: sumBy(putted, (hole) => hole.putts ?? 0),
    puttedHoleCount: putted.length,
    penalties: sumBy(scored, (hole) => hole.penalties),
    fairwayHitCount: fairways.filter((hole) => hole.fairwayHit === 'yes').length,
    fairwayAttemptCount: fairways.length,
    greenHitCount: putted.length - missedGreens.length,
    scrambleCount: missedGreens.filter((hole) => hole.strokes <= hole.par).length,
    scrambleAttemptCount: missedGreens.length,
    underParCount: scored.filter((hole) => hole.strokes < hole.par).length,
    parCount: scored.filter((hole) => hole.strokes === hole.par).length,
    bogeyCount: scored.filter((hole) => hole.strokes === hole.par + 1).length,
    overBogeyCount: scored.filter((hole) => hole.strokes > hole.par + 1).length,
  };
}

/** Null for a zero denominator, which screens show as "—". */
export function calculateRate(count: number, total: number): number | null {
  return total === 0 ? null : count / total;
}

/** One item for each par that has a scored hole, in ascending order of par. */
export function calculateParAverages(card: CardHole[]): ParAverage[] {
  const scored = listScoredHoles(card);
  const pars = [...new Set(scored.map((hole) => hole.par))].sort((a, b) => a - b);
  return pars.map((par) => {
    const holes = scored.filter((hole) => hole.par === par);
    const averageStrokes = sumBy(holes, (hole) => hole.strokes) / holes.length;
    return { par, holeCount: holes.length, averageStrokes };
  });
}

export function countFairwayMisses(card: CardHole[]): Record<'left' | 'right' | 'other', number> {
  const counts = { left: 0, right: 0, other: 0 };
  for (const hole of listFairwayAttempts(card)) {
    if (hole.fairwayHit === 'no') counts[hole.missDirection ?? 'other'] += 1;
  }
  return counts;
}
