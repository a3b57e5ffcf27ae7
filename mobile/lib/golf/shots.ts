import { measureDistanceM } from './distance';
import { classifyFix, type Fix } from './fix';
import { isNearHole } from './origin';
import type { HoleGeometry, Position } from './types';

/** Stricter than for a displayed distance, which the next fix corrects: a mark is permanent. */
const MAX_MARK_FIX_AGE_MS = 5000;
const TEE_AREA_RADIUS_M = 30;
const REPEAT_INTERVAL_MS = 5000;
const REPEAT_DISTANCE_M = 2;
const ORDER_STEP_MS = 10_000;

export interface Mark extends Position {
  recordedAt: string;
}

export type MarkProblem = 'noFix' | 'lowAccuracy' | 'farFromHole';

/** Returns why `fix` must not be stored without asking. `geometry` is null on an unmapped hole. */
export function findMarkProblem(
  fix: Fix | null,
  geometry: HoleGeometry | null,
  nowMs: number,
): MarkProblem | null {
  if (!fix || nowMs - fix.timestampMs > MAX_MARK_FIX_AGE_MS) return 'noFix';
  if (classifyFix(fix, nowMs) !== 'good') return 'lowAccuracy';
  return geometry && !isNearHole(fix, geometry) ? 'farFromHole' : null;
}

export function isOnTee(position: Position, { tees }: Pick<HoleGeometry, 'tees'>): boolean {
  return tees.some((tee) => measureDistanceM(position, tee) <= TEE_AREA_RADIUS_M);
}

/** True for a second tap on the same ball. */
export function isRepeatedMark(last: Mark | undefined, position: Position, nowMs: number): boolean {
  return (
    !!last &&
    nowMs - Date.parse(last.recordedAt) < REPEAT_INTERVAL_MS &&
    measureDistanceM(last, position) < REPEAT_DISTANCE_M
  );
}

/** Returns a `recordedAt` that orders a mark between two others. Either can be absent. */
export function chooseTimeBetween(
  previous: Mark | undefined,
  next: Mark | undefined,
  fallbackTime: string,
): string {
  const previousMs = previous && Date.parse(previous.recordedAt);
  const nextMs = next && Date.parse(next.recordedAt);
  if (previousMs && nextMs) return new Date((previousMs + nextMs) / 2).toISOString();
  if (previousMs) return new Date(previousMs + ORDER_STEP_MS).toISOString();
  return nextMs ? new Date(nextMs - ORDER_STEP_MS).toISOString() : fallbackTime;
}

/** Returns now, unless `last` is later: it can come from the editor or another device's clock. */
export function chooseTimeAfter(last: Mark | undefined, nowMs: number): string {
  const now = new Date(nowMs).toISOString();
  return last && Date.parse(last.recordedAt) >= nowMs
    ? chooseTimeBetween(last, undefined, now)
    : now;
}
