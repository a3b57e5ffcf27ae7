import type { Schemas } from '@/lib/api';

import { convertMetres, type DistanceUnit } from './units';

export type Layout = Schemas['LayoutSummary'];
type Hole = Schemas['HoleSummary'];

export function findTeeLengthM(hole: Hole, tee: string): number | null {
  return hole.teeLengths.find((teeLength) => teeLength.tee === tee)?.lengthM ?? null;
}

/** Returns the tees of any hole of `layout`, back tee first. */
export function listTees({ holes }: Layout): string[] {
  // The hole with the most tees gives the order, since another can lack the back tee.
  const sortedHoles = [...holes].sort((a, b) => b.teeLengths.length - a.teeLengths.length);
  return [...new Set(sortedHoles.flatMap((hole) => hole.teeLengths.map(({ tee }) => tee)))];
}

export function sumPar({ holes }: Layout): number {
  return holes.reduce((total, hole) => total + hole.par, 0);
}

/**
 * Adds the lengths as displayed, so that a scorecard column adds up in either unit.
 * Returns null when a hole lacks `tee`, because a partial total would mislead.
 */
export function sumTeeLength({ holes }: Layout, tee: string, unit: DistanceUnit): number | null {
  let total = 0;
  for (const hole of holes) {
    const lengthM = findTeeLengthM(hole, tee);
    if (lengthM === null) return null;
    total += convertMetres(lengthM, unit);
  }
  return total;
}
