import type { Position } from './types';

export const MAX_FIX_AGE_MS = 15_000;
const MAX_GOOD_ACCURACY_M = 15;

/** A GPS reading. It has no altitude, because elevations come only from the course. */
export interface Fix extends Position {
  accuracyM: number | null;
  timestampMs: number;
}

/** Distances are shown for `good` and `low-accuracy` only. */
export type FixQuality = 'good' | 'low-accuracy' | 'stale' | 'none';

export function isValidFix({ lat, lng, accuracyM, timestampMs }: Fix): boolean {
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  const hasAccuracy = accuracyM === null || (Number.isFinite(accuracyM) && accuracyM >= 0);
  return hasPosition && hasAccuracy && Number.isFinite(timestampMs);
}

export function classifyFix(fix: Fix | null, nowMs: number): FixQuality {
  if (!fix || !isValidFix(fix)) return 'none';
  if (nowMs - fix.timestampMs > MAX_FIX_AGE_MS) return 'stale';
  return fix.accuracyM === null || fix.accuracyM > MAX_GOOD_ACCURACY_M ? 'low-accuracy' : 'good';
}
