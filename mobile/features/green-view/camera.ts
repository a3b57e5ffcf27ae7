/** Projects vertices to SVG paths. The `format` functions are worklets, so a drag needs no render. */

import { listRingSegments, measureBounds, type Point } from '@/lib/golf/plane';

import type { Vertex } from './slope-map';

export const HEIGHT_EXAGGERATION = 6;
const SIDE_DEPTH_M = 1.6;
const ARROW_HEAD_SIZE = 5;

/** An orthographic camera. With both angles at 0 it looks straight down, approach at the bottom. */
export interface Camera {
  turnRad: number;
  tiltRad: number;
  pointsPerMetre: number;
  /** The point of the green that appears at `screenCentre`. */
  focus: Point;
  screenCentre: Point;
}

/** The scales that fit `outline` in `size`: from above, and at any turn. */
export function fitOutline(outline: readonly Point[], size: Point) {
  const { minX, maxX, minY, maxY } = measureBounds(outline);
  const focus = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  const radiusM = Math.max(...outline.map(({ x, y }) => Math.hypot(x - focus.x, y - focus.y)));
  return {
    focus,
    topScale: Math.min(size.x / (maxX - minX), size.y / (maxY - minY)),
    turningScale: Math.min(size.x, size.y) / (2 * radiusM),
  };
}

export function projectVertex(vertex: Vertex, camera: Camera): Point {
  'worklet';
  const { turnRad, tiltRad, pointsPerMetre, focus, screenCentre } = camera;
  const x = vertex.x - focus.x;
  const y = vertex.y - focus.y;
  const rightM = x * Math.cos(turnRad) - y * Math.sin(turnRad);
  const awayM = x * Math.sin(turnRad) + y * Math.cos(turnRad);
  const upM = awayM * Math.cos(tiltRad) + vertex.z * HEIGHT_EXAGGERATION * Math.sin(tiltRad);
  return { x: screenCentre.x + rightM * pointsPerMetre, y: screenCentre.y - upM * pointsPerMetre };
}

export function formatPolygon(points: readonly Point[]): string {
  'worklet';
  const pairs = points.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
  return `M${pairs.join('L')}Z`;
}

export function formatRings(rings: readonly Vertex[][], camera: Camera): string {
  'worklet';
  return rings
    .map((ring) => formatPolygon(ring.map((vertex) => projectVertex(vertex, camera))))
    .join('');
}

export function formatArrows(arrows: readonly [Vertex, Vertex][], camera: Camera): string {
  'worklet';
  const paths = arrows.map(([tailVertex, tipVertex]) => {
    const tail = projectVertex(tailVertex, camera);
    const tip = projectVertex(tipVertex, camera);
    const angle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
    const barbs = [angle - 0.45, angle + 0.45].map((barbAngle) => ({
      x: tip.x + ARROW_HEAD_SIZE * Math.cos(barbAngle),
      y: tip.y + ARROW_HEAD_SIZE * Math.sin(barbAngle),
    }));
    return formatPolygon([tail, tip]) + formatPolygon([tip, ...barbs]);
  });
  return paths.join('');
}

/** Returns the wall below each edge of `outline`, which makes the tilted green a solid. */
export function listSideFaces(outline: readonly Vertex[]): Vertex[][] {
  const floorZ = Math.min(...outline.map(({ z }) => z)) - SIDE_DEPTH_M / HEIGHT_EXAGGERATION;
  const edges = listRingSegments(outline) as [Vertex, Vertex][];
  const doubleArea = edges.reduce(
    (sum, [start, end]) => sum + start.x * end.y - end.x * start.y,
    0,
  );
  return edges.map((edge) => {
    const [start, end] = doubleArea > 0 ? edge : [edge[1], edge[0]];
    return [start, end, { ...end, z: floorZ }, { ...start, z: floorZ }];
  });
}

/** Draws the walls that face the viewer, whose top edge then runs from left to right. */
export function formatSideFaces(faces: readonly Vertex[][], camera: Camera): string {
  'worklet';
  return faces
    .map((face) => face.map((vertex) => projectVertex(vertex, camera)))
    .filter(([start, end]) => start && end && end.x > start.x)
    .map((face) => formatPolygon(face))
    .join('');
}
