import { measureDistanceM } from './distance';
import { measureDistanceToPolygon } from './plane';
import { createProjection } from './projection';
import type { MultiPolygon, Position } from './types';

const BOUNDARY_TOLERANCE_M = 30;
const RADIUS_WITHOUT_BOUNDARY_M = 1500;

export interface CourseArea extends Position {
  boundary: MultiPolygon | null;
}

/** Returns whether a round may start at `position`. */
export function isOnCourse(position: Position, course: CourseArea): boolean {
  if (!course.boundary) return measureDistanceM(position, course) <= RADIUS_WITHOUT_BOUNDARY_M;
  const { project } = createProjection(position);
  return course.boundary.coordinates.some((polygon) => {
    const rings = polygon.map((ring) =>
      ring.map(([lng = NaN, lat = NaN]) => project({ lat, lng })),
    );
    return measureDistanceToPolygon(rings) <= BOUNDARY_TOLERANCE_M;
  });
}
