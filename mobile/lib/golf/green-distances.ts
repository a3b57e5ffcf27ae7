import type { ElevationLookup } from './elevation';
import { containsOrigin, findYAxisCrossings, measureDistanceToPolygon } from './plane';
import { createProjection, createProjectionAlong } from './projection';
import { measureReading, type Reading } from './reading';
import { measureDistanceM } from './distance';
import type { ElevatedPosition, Green, Position } from './types';

const MIN_GREEN_DEPTH_M = 1;

/** Front and back are null for a green that is stored as a single point. */
export interface GreenReadings {
  /** Also null when the golfer stands on the green. */
  front: Reading | null;
  target: Reading;
  back: Reading | null;
}

interface GreenEdges {
  front: ElevatedPosition | null;
  back: ElevatedPosition | null;
}

/** Returns where the ray from `origin` through `target` first enters and last leaves the green. */
function findGreenEdges(origin: Position, target: Position, green: Green): GreenEdges {
  const { project, unproject } = createProjectionAlong(origin, target);
  const ring = (green.outline ?? []).map(project);
  const crossings = findYAxisCrossings(ring)
    .filter((y) => y > 0)
    .map((y) => unproject({ x: 0, y }));
  const [entry] = crossings;
  const exit = crossings.at(-1);
  if (!entry || !exit) {
    const hasDepth = measureDistanceM(green.front, green.back) >= MIN_GREEN_DEPTH_M;
    return hasDepth ? green : { front: null, back: null };
  }
  return { front: containsOrigin(ring) ? null : entry, back: exit };
}

/** `target` is the pin, or the green's centre when no pin is published. */
export function measureGreenReadings(
  origin: ElevatedPosition,
  target: ElevatedPosition,
  green: Green,
  getElevation: ElevationLookup | null,
): GreenReadings {
  const { front, back } = findGreenEdges(origin, target, green);
  return {
    front: front && measureReading(origin, front, getElevation),
    target: measureReading(origin, target, getElevation),
    back: back && measureReading(origin, back, getElevation),
  };
}

/** Returns 0 on the green. A green without an outline is a circle from its front to its back. */
export function measureDistanceToGreenM(position: Position, green: Green): number {
  if (green.outline) {
    return measureDistanceToPolygon([green.outline.map(createProjection(position).project)]);
  }
  const radiusM = measureDistanceM(green.front, green.back) / 2;
  return Math.max(0, measureDistanceM(position, green.centre) - radiusM);
}

/** Returns positions that bound the green. */
export function listGreenPositions({ front, back, outline }: Green): Position[] {
  return outline ?? [front, back];
}
