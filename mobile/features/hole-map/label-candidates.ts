/** Positions that a label can take. Every point is a screen position. */

import type { Size } from '@/lib/golf/label-layout';
import { interpolatePoint, measureLength, type Point } from '@/lib/golf/plane';
import { spacing } from '@/lib/theme';

const STEP = spacing.md;
const MAX_STEP_COUNT = 40;

/** Returns the positions that touch a circle around `point`, first on `side` (1 is the right). */
export function listCandidatesAround(
  point: Point,
  radius: number,
  size: Size,
  side: 1 | -1 = 1,
): Point[] {
  const offsetX = side * (radius + size.width / 2);
  const offsetY = radius + size.height / 2;
  return [offsetX, 0, -offsetX]
    .flatMap((x) => [0, -offsetY, offsetY].map((y) => ({ x, y })))
    .filter(({ x, y }) => x !== 0 || y !== 0)
    .map(({ x, y }) => ({ x: point.x + x, y: point.y + y }));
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

/** Returns positions on the upper half of a circle, right to left, except above its centre. */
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
  const minX = Math.max(0, centre.x - radius);
  const stepCount = Math.max(0, Math.ceil((maxX - minX) / STEP));
  return Array.from({ length: stepCount }, (_, index) => maxX - index * STEP)
    .filter((x) => Math.abs(x - centre.x) > size.width / 2 + spacing.sm)
    .map((x) => ({ x, y: centre.y - Math.sqrt(radius ** 2 - (x - centre.x) ** 2) }));
}
