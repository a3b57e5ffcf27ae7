import type { Rectangle, Size } from '@/lib/golf/label-layout';
import { clampNumber, measureBounds, type Point } from '@/lib/golf/plane';
import { createProjection } from '@/lib/golf/projection';
import type { Frame, Position } from '@/lib/golf/types';

const MAX_SCALE = 16;
const MAX_FITTED_SCALE = 7;

/** The hole image's plane: metres from its centre, with y toward the bottom of the screen. */
export interface MapPlane {
  convertToPoint: (position: Position) => Point;
  convertToPosition: (point: Point) => Position;
}

/** (`x`, `y`) is the screen position of the plane's origin, and `scale` is points per metre. */
// Reanimated animates an object only if its type has an index signature, which an interface lacks.
export type Camera = { x: number; y: number; scale: number };

export function createMapPlane({
  centre,
  bearingDeg,
}: Pick<Frame, 'centre' | 'bearingDeg'>): MapPlane {
  const { project, unproject } = createProjection(centre, bearingDeg);
  return {
    convertToPoint: (position) => {
      const { x, y } = project(position);
      return { x, y: -y };
    },
    convertToPosition: ({ x, y }) => unproject({ x, y: -y }),
  };
}

export function projectToScreen(camera: Camera, point: Point): Point {
  'worklet';
  return { x: camera.x + point.x * camera.scale, y: camera.y + point.y * camera.scale };
}

export function unprojectFromScreen(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - camera.x) / camera.scale,
    y: (screenPoint.y - camera.y) / camera.scale,
  };
}

/** Centres `points` in `area`, as large as they fit. */
export function fitCamera(
  points: readonly Point[],
  area: Rectangle,
  maxScale = MAX_FITTED_SCALE,
): Camera {
  const { minX, maxX, minY, maxY } = measureBounds(points);
  const scale = Math.min(area.width / (maxX - minX), area.height / (maxY - minY), maxScale);
  return {
    x: area.x + area.width / 2 - ((minX + maxX) / 2) * scale,
    y: area.y + area.height / 2 - ((minY + maxY) / 2) * scale,
    scale,
  };
}

/** Zooms around the screen position `focus`. */
export function zoomCamera(camera: Camera, focus: Point, factor: number, minScale: number): Camera {
  'worklet';
  const scale = clampNumber(camera.scale * factor, Math.min(minScale, camera.scale), MAX_SCALE);
  const point = unprojectFromScreen(camera, focus);
  return { x: focus.x - point.x * scale, y: focus.y - point.y * scale, scale };
}

/** Moves by `offset`, but not so as to show more of what lies outside `frame`. */
export function panCamera(camera: Camera, offset: Point, frame: Frame, viewport: Size): Camera {
  'worklet';
  const panAxis = (current: number, change: number, lengthM: number, extent: number): number => {
    const halfLength = (lengthM * camera.scale) / 2;
    const limits = [current, halfLength, extent - halfLength];
    return clampNumber(current + change, Math.min(...limits), Math.max(...limits));
  };
  return {
    x: panAxis(camera.x, offset.x, frame.widthM, viewport.width),
    y: panAxis(camera.y, offset.y, frame.heightM, viewport.height),
    scale: camera.scale,
  };
}
