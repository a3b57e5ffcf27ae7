import { measureDistanceM } from '@/lib/golf/distance';
import type { Position } from '@/lib/golf/types';

/** An 18-hole course extends about this far from its centre. */
const COURSE_RADIUS_M = 800;

/** For lists, which have no boundaries. Starting a round checks the boundary itself. */
export function isAtCourse(position: Position, course: Position): boolean {
  return measureDistanceM(position, course) < COURSE_RADIUS_M;
}
