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
const MIN_DISTANCE_AHEAD_M = 10;
const MIN_DOGLEG_DISTANCE_M = 40;
const OUTLINE_SAMPLE_STEP_M = 2;

export interface HazardReading {
  /** The hazard's index in `HoleGeometry.hazards`. */
  index: number;
  type: Hazard['type'];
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

function findRouteCrossings(route: readonly Position[], outline: readonly Position[]): Position[] {
  return listConsecutivePairs(route).flatMap(([start, end]) => {
    const { project, unproject } = createProjectionAlong(start, end);
    const lengthM = project(end).y;
    return findYAxisCrossings(outline.map(project))
      .filter((y) => y >= 0 && y < lengthM)
      .map((y) => unproject({ x: 0, y }));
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

/** Returns the hazard's edge where the route crosses it, else its edge beside the route. */
function findEdgeInPlay(origin: Position, route: readonly Position[], hazard: Hazard): Position[] {
  const { project, unproject } = createProjection(origin);
  const ring = hazard.outline?.map(project);
  if (ring && containsOrigin(ring)) return [];

  const crossings = findRouteCrossings(route, hazard.outline ?? []);
  if (crossings.length >= 2) return crossings;

  const path = route.map(project);
  const target = path.at(-1) ?? ORIGIN;
  const segments = listConsecutivePairs(path);
  const maxTargetDistanceM = measureLength(ORIGIN, target) - MIN_DISTANCE_AHEAD_M;
  return (ring ? sampleRing(ring) : [project(hazard)])
    .filter((point) => measureLength(point, target) < maxTargetDistanceM)
    .filter((point) => measureDistanceToSegments(point, segments) <= CORRIDOR_HALF_WIDTH_M)
    .map(unproject);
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
      const positions = findEdgeInPlay(origin, route, hazard);
      if (positions.length === 0) return [];
      const distancesM = positions.map((position) => measureDistanceM(origin, position));
      const carryM = hazard.outline ? Math.max(...distancesM) : null;
      return [{ index, type: hazard.type, reachM: Math.min(...distancesM), carryM, positions }];
    })
    .sort((first, second) => first.reachM - second.reachM);
}
