/** Plane geometry. A ring is a closed sequence of points; a path is an open one. */

export interface Point {
  x: number;
  y: number;
}

export type Segment = readonly [Point, Point];

export const ORIGIN: Point = { x: 0, y: 0 };

export function listConsecutivePairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function listRingSegments(ring: readonly Point[]): Segment[] {
  return listConsecutivePairs([...ring, ...ring.slice(0, 1)]);
}

export function measureLength(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

function measureDistanceToSegment(point: Point, [start, end]: Segment): number {
  const squaredLength = measureLength(start, end) ** 2;
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = squaredLength === 0 ? 0 : clampNumber(dotProduct / squaredLength, 0, 1);
  return measureLength(point, interpolatePoint(start, end, fraction));
}

export function measureDistanceToSegments(point: Point, segments: readonly Segment[]): number {
  return segments.reduce(
    (minimum, segment) => Math.min(minimum, measureDistanceToSegment(point, segment)),
    Infinity,
  );
}

/** Returns the y values at which `ring` crosses the y axis, in ascending order. */
export function findYAxisCrossings(ring: readonly Point[]): number[] {
  return listRingSegments(ring)
    .filter(([start, end]) => start.x > 0 !== end.x > 0)
    .map(([start, end]) => interpolatePoint(start, end, start.x / (start.x - end.x)).y)
    .sort((first, second) => first - second);
}

export function containsOrigin(ring: readonly Point[]): boolean {
  return findYAxisCrossings(ring).filter((y) => y > 0).length % 2 === 1;
}

/** Returns the distance from the origin to a polygon, or 0 inside it. Inner rings are holes. */
export function measureDistanceToPolygon(rings: readonly (readonly Point[])[]): number {
  const isInside = rings.filter(containsOrigin).length % 2 === 1;
  return isInside ? 0 : measureDistanceToSegments(ORIGIN, rings.flatMap(listRingSegments));
}

export interface Bounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function measureBounds(points: readonly Point[]): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    minX: Math.min(...xValues),
    maxX: Math.max(...xValues),
    minY: Math.min(...yValues),
    maxY: Math.max(...yValues),
  };
}
