import { listConsecutivePairs, measureDistanceToSegments, ORIGIN } from './plane';
import { createProjection } from './projection';
import type { HoleGeometry, Position, TeeBox } from './types';

const MAX_DISTANCE_FROM_HOLE_M = 150;

/** Returns the tee named `teeName`, or the back tee on a hole that has no such tee. */
export function selectTee({ tees }: Pick<HoleGeometry, 'tees'>, teeName: string | null): TeeBox {
  const tee = tees.find(({ name }) => name === teeName) ?? tees[0];
  if (!tee) throw new RangeError('geometry.tees is empty');
  return tee;
}

/** Returns whether distances are measured from `position` rather than from the tee. */
export function isNearHole(
  position: Position,
  { tees, lineOfPlay }: Pick<HoleGeometry, 'tees' | 'lineOfPlay'>,
): boolean {
  const path = [...tees, ...lineOfPlay].map(createProjection(position).project);
  return measureDistanceToSegments(ORIGIN, listConsecutivePairs(path)) <= MAX_DISTANCE_FROM_HOLE_M;
}
