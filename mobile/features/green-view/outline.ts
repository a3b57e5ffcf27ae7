import { measureDistanceM } from '@/lib/golf/distance';
import { listConsecutivePairs } from '@/lib/golf/plane';
import type { Position } from '@/lib/golf/types';

/** Limits how far the drawn edge deviates from the mapped one. */
const MAX_CUT_M = 1;

function cutCorners(ring: Position[]): Position[] {
  return listConsecutivePairs([...ring, ...ring.slice(0, 1)]).flatMap(([start, end]) => {
    const cutFraction = Math.min(0.25, MAX_CUT_M / measureDistanceM(start, end));
    return [cutFraction, 1 - cutFraction].map((fraction) => ({
      lat: start.lat + (end.lat - start.lat) * fraction,
      lng: start.lng + (end.lng - start.lng) * fraction,
    }));
  });
}

/** Rounds the corners of a mapped outline for drawing, by Chaikin's method. */
export function smoothOutline(outline: Position[]): Position[] {
  return cutCorners(cutCorners(outline));
}
