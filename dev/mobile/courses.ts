import { measureDistanceM } from '@/lib/golf/distance';
import { listConsecutivePairs } from '@/lib/golf/plane';
import type { HoleGeometry, Position } from '@/lib/golf/types';

/** The responses of `dev/backend/routes.py`, which are not part of the API. */
export interface DevHole {
  layoutId: string;
  layoutName: string;
  number: number;
  par: number;
  geometry: HoleGeometry;
}

export interface DevCourse {
  id: string;
  name: string;
  holes: DevHole[];
}

export type Spot = 'tee' | 'fairway' | 'green' | 'offCourse';

const FAIRWAY_FRACTION = 0.6;
/** About 5.5 km. */
const OFF_COURSE_LATITUDE_OFFSET = 0.05;

/** The mapped courses, with the main demo course first. */
export async function fetchCourses(apiUrl: string): Promise<DevCourse[]> {
  const response = await fetch(`${apiUrl}/dev/courses`);
  if (!response.ok) throw new Error(`GET /dev/courses returned status ${response.status}`);
  return (await response.json()) as DevCourse[];
}

export function measurePathM(path: Position[]): number {
  return listConsecutivePairs(path).reduce((sum, pair) => sum + measureDistanceM(...pair), 0);
}

/** Returns the position `distanceM` along `path`, or its end if the path is shorter. */
export function getPositionAlong(path: Position[], distanceM: number): Position {
  let remainingM = distanceM;
  for (const [start, end] of listConsecutivePairs(path)) {
    const lengthM = measureDistanceM(start, end);
    if (remainingM < lengthM) {
      const fraction = remainingM / lengthM;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      };
    }
    remainingM -= lengthM;
  }
  return path.at(-1) as Position;
}

/** The line of play from the back tee to the centre of the first green. */
export function getWalkingPath({ tees, lineOfPlay, greens }: HoleGeometry): Position[] {
  const path = [...tees.slice(0, 1), ...lineOfPlay.slice(1, -1), greens[0]?.centre];
  return path.flatMap((point) => (point ? { lat: point.lat, lng: point.lng } : []));
}

export function getSpotPosition(geometry: HoleGeometry, spot: Spot): Position {
  const path = getWalkingPath(geometry);
  if (spot === 'green') return getPositionAlong(path, Infinity);
  if (spot === 'fairway') return getPositionAlong(path, measurePathM(path) * FAIRWAY_FRACTION);
  const tee = getPositionAlong(path, 0);
  return spot === 'tee' ? tee : { ...tee, lat: tee.lat + OFF_COURSE_LATITUDE_OFFSET };
}
