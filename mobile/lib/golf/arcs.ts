import { convertToMetres, type DistanceUnit } from './units';

const ARC_STEP = 50;
const MAX_ARC_RADIUS_M = 300;

export interface Arc {
  /** In the display unit. */
  distance: number;
  radiusM: number;
}

export function listArcs(unit: DistanceUnit): Arc[] {
  const arcCount = Math.floor(MAX_ARC_RADIUS_M / convertToMetres(ARC_STEP, unit));
  return Array.from({ length: arcCount }, (_, index) => {
    const distance = (index + 1) * ARC_STEP;
    return { distance, radiusM: convertToMetres(distance, unit) };
  });
}
