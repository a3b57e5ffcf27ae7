import { convertToRadians, EARTH_RADIUS_M } from './distance';
import type { Point } from './plane';
import type { Position } from './types';

const METRES_PER_DEGREE = convertToRadians(EARTH_RADIUS_M);

export interface Projection {
  project: (position: Position) => Point;
  unproject: (point: Point) => Position;
}

/**
 * Returns an equirectangular plane in metres around `origin`, for areas the size of a course.
 * The y axis points along `bearingDeg` and the x axis to its right. It matches the server's
 * `LocalProjection`, in which every `Frame` is defined.
 */
export function createProjection(origin: Position, bearingDeg = 0): Projection {
  const metresPerLngDegree = METRES_PER_DEGREE * Math.cos(convertToRadians(origin.lat));
  const cosine = Math.cos(convertToRadians(bearingDeg));
  const sine = Math.sin(convertToRadians(bearingDeg));
  return {
    project: ({ lat, lng }) => {
      const eastM = (lng - origin.lng) * metresPerLngDegree;
      const northM = (lat - origin.lat) * METRES_PER_DEGREE;
      return { x: eastM * cosine - northM * sine, y: eastM * sine + northM * cosine };
    },
    unproject: ({ x, y }) => ({
      lat: origin.lat + (y * cosine - x * sine) / METRES_PER_DEGREE,
      lng: origin.lng + (x * cosine + y * sine) / metresPerLngDegree,
    }),
  };
}

/** Returns the compass direction from `start` to a nearby `end`, in [0, 360). */
export function measureBearingDeg(start: Position, end: Position): number {
  const { x, y } = createProjection(start).project(end);
  return ((Math.atan2(x, y) * 180) / Math.PI + 360) % 360;
}

/** Returns a projection with its origin at `start` and `end` on its positive y axis. */
export function createProjectionAlong(start: Position, end: Position): Projection {
  return createProjection(start, measureBearingDeg(start, end));
}
