/** Positions that a label can take. Every point is a screen position. */

import { createCentredRectangle, type Size } from '@/lib/golf/label-layout';
import { clampNumber, interpolatePoint, measureLength, type Point } from '@/lib/golf/plane';
import { spacing } from '@/lib/theme';

const STEP = spacing.md;
const MAX_STEP_COUNT = 40;

/** Returns positions `radius` from `point`, to its right for a `direction` of 1, else its left. */
export function listCandidatesBeside(
  point: Point,
  radius: number,
  size: Size,
  direction: 1 | -1,
): Point[] {
  const x = point.x + direction * (radius + size.width / 2);
  return [0, -0.5, 0.5, -1, 1].map((ratio) => ({ x, y: point.y + ratio * size.height }));
}

/** Returns whether a label at `centre` is at least as near to `anchor` as to all `otherAnchors`. */
export function isNearestToAnchor(
  centre: Point,
  size: Size,
  anchor: Point,
  otherAnchors: readonly Point[],
): boolean {
  const { x, y, width, height } = createCentredRectangle(centre, size);
  const measureGap = (point: Point) =>
    measureLength(point, {
      x: clampNumber(point.x, x, x + width),
      y: clampNumber(point.y, y, y + height),
    });
  const anchorGap = measureGap(anchor);
  return otherAnchors.every((other) => measureGap(other) >= anchorGap);
}

/** Returns positions from the middle of the line toward `end`, then the same ones beside it. */
export function listCandidatesAlong(start: Point, end: Point, size: Size): Point[] {
  const length = Math.max(measureLength(start, end), STEP);
  const stepCount = Math.min(Math.floor(length / 2 / STEP), MAX_STEP_COUNT);
  const points = Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolatePoint(end, start, ((stepCount - index) * STEP) / length),
  );
  const offsetX = size.width / 2 + spacing.xl;
  return [0, offsetX, -offsetX].flatMap((x) =>
    points.map((point) => ({ ...point, x: point.x + x })),
  );
}

/** Returns positions on the top quarter of a circle, right to left, except above its centre. */
export function listCandidatesOnArc(
  centre: Point,
  radius: number,
  size: Size,
  viewport: Size,
): Point[] {
  const maxX = Math.min(
    viewport.width - size.width / 2 - spacing.sm,
    centre.x + radius * Math.SQRT1_2,
  );
  const minX = Math.max(0, centre.x - radius * Math.SQRT1_2);
  const stepCount = Math.max(0, Math.ceil((maxX - minX) / STEP));
  return Array.from({ length: stepCount }, (_, index) => maxX - index * STEP)
    .filter((x) => Math.abs(x - centre.x) > size.width / 2 + spacing.sm)
    .map((x) => ({ x, y: centre.y - Math.sqrt(radius ** 2 - (x - centre.x) ** 2) }));
}

/** Returns a grid over the viewport, nearest to `point` first, for a label that must be shown. */
export function listCandidatesNear(point: Point, viewport: Size): Point[] {
  const columnCount = Math.ceil(viewport.width / STEP);
  const rowCount = Math.ceil(viewport.height / STEP);
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const cell = { x: (index % columnCount) * STEP, y: Math.floor(index / columnCount) * STEP };
    return { cell, distance: measureLength(point, cell) };
  })
    .sort((first, second) => first.distance - second.distance)
    .map(({ cell }) => cell);
}
