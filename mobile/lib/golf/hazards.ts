import { measureDistanceM } from './distance';
import {
  containsOrigin,
  findYAxisCrossings,
  interpolatePoint,
  listConsecutivePairs,
  listRingSegments,
  measureDistanceToSegments,
  measureLength,
  ORIGIN,
  type Point,
} from './plane';
import { createProjection, createProjectionAlong } from './projection';
import type { Hazard, HoleGeometry, Position } from './types';

const CORRIDOR_HALF_WIDTH_M = 50;
const CROSSING_HALF_WIDTH_M = 10;
const MIN_DOGLEG_DISTANCE_M = 40;
const OUTLINE_SAMPLE_STEP_M = 2;

export interface HazardReading {
  /** The hazard's index in `HoleGeometry.hazards`. */
  index: number;
  type: Hazard['type'];
  /** `across` when the route crosses the hazard. */
  side: 'left' | 'right' | 'across';
  reachM: number;
  /** Null for a hazard that is stored as a point. */
  carryM: number | null;
  /** The measured parts of the hazard. */
  positions: Position[];
}

/** Returns the route from `origin` through the doglegs that are still ahead to `target`. */
export function buildRemainingRoute(
  origin: Position,
  target: Position,
  lineOfPlay: readonly Position[],
): Position[] {
  const maxDistanceM = measureDistanceM(origin, target) - MIN_DOGLEG_DISTANCE_M;
  const doglegs = lineOfPlay
    .slice(1, -1)
    .filter((position) => measureDistanceM(position, target) < maxDistanceM);
  return [origin, ...doglegs, target];
}

function isCrossedByRoute(route: readonly Position[], outline: readonly Position[]): boolean {
  return listConsecutivePairs(route).some(([start, end]) => {
    const { project } = createProjectionAlong(start, end);
    return findYAxisCrossings(outline.map(project)).some((y) => y >= 0 && y < project(end).y);
  });
}

function sampleRing(ring: readonly Point[]): Point[] {
  return listRingSegments(ring).flatMap(([start, end]) => {
    const sampleCount = Math.ceil(measureLength(start, end) / OUTLINE_SAMPLE_STEP_M);
    return Array.from({ length: sampleCount }, (_, index) =>
      interpolatePoint(start, end, index / sampleCount),
    );
  });
}

/** Returns the part of the hazard's edge that is ahead and within `halfWidthM` of `route`. */
function findEdgeInPlay(
  origin: Position,
  route: readonly Position[],
  hazard: Hazard,
  halfWidthM: number,
): Position[] {
  const { project, unproject } = createProjection(origin);
  const path = route.map(project);
  const target = path.at(-1) ?? ORIGIN;
  const segments = listConsecutivePairs(path);
  const maxTargetDistanceM = measureLength(ORIGIN, target);
  const edge = hazard.outline ? sampleRing(hazard.outline.map(project)) : [project(hazard)];
  const edgeAhead = edge.filter((point) => measureLength(point, target) < maxTargetDistanceM);
  const edgeInCorridor = edgeAhead.filter(
    (point) => measureDistanceToSegments(point, segments) <= halfWidthM,
  );
  // A bunker is measured whole. A lake can extend across the course.
  const isWhole = hazard.type === 'bunker' && edgeInCorridor.length > 0;
  return (isWhole ? edgeAhead : edgeInCorridor).map(unproject);
}

/** Returns the side of the route's nearest leg on which `position` lies. */
function findSide(route: readonly Position[], position: Position): 'left' | 'right' {
  const legs = listConsecutivePairs(route).map(([start, end]) => {
    const { project } = createProjectionAlong(start, end);
    const point = project(position);
    return { x: point.x, distanceM: measureDistanceToSegments(point, [[ORIGIN, project(end)]]) };
  });
  const [nearestLeg] = legs.sort((first, second) => first.distanceM - second.distanceM);
  return nearestLeg && nearestLeg.x < 0 ? 'left' : 'right';
}

function measureHazard(
  origin: Position,
  route: readonly Position[],
  hazard: Hazard,
): Omit<HazardReading, 'index'> | null {
  const outline = hazard.outline ?? [];
  if (containsOrigin(outline.map(createProjection(origin).project))) return null;

  const isAcross = isCrossedByRoute(route, outline);
  const halfWidthM = isAcross ? CROSSING_HALF_WIDTH_M : CORRIDOR_HALF_WIDTH_M;
  const positions = findEdgeInPlay(origin, route, hazard, halfWidthM);
  const middle = positions[Math.floor(positions.length / 2)];
  if (!middle) return null;

  const distancesM = positions.map((position) => measureDistanceM(origin, position));
  return {
    type: hazard.type,
    side: isAcross ? 'across' : findSide(route, middle),
    reachM: Math.min(...distancesM),
    carryM: hazard.outline ? Math.max(...distancesM) : null,
    positions,
  };
}

/** Returns the distances to reach and to carry each hazard ahead of `origin`, nearest first. */
export function measureHazards(
  origin: Position,
  target: Position,
  { hazards, lineOfPlay }: Pick<HoleGeometry, 'hazards' | 'lineOfPlay'>,
): HazardReading[] {
  const route = buildRemainingRoute(origin, target, lineOfPlay);
  return hazards
    .flatMap((hazard, index) => {
      const reading = measureHazard(origin, route, hazard);
      return reading ? [{ ...reading, index }] : [];
    })
    .sort((first, second) => first.reachM - second.reachM);
}
