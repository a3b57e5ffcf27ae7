import { findYAxisCrossings, measureBounds } from './plane';
import { createProjection, measureBearingDeg } from './projection';
import type { Green, Position } from './types';

export interface GreenSize {
  depthM: number;
  widthM: number;
}

export interface PinSheetPosition {
  fromFrontM: number;
  side: 'left' | 'right';
  fromSideM: number;
}

/** The stored front and back lie on the line from which the green is approached. */
export function measureApproachBearingDeg(green: Green): number {
  return measureBearingDeg(green.front, green.back);
}

/** Returns the green's extent along and across the approach, or null without an outline. */
export function measureGreenSize(green: Green): GreenSize | null {
  if (!green.outline) return null;
  const { project } = createProjection(green.centre, measureApproachBearingDeg(green));
  const { minX, maxX, minY, maxY } = measureBounds(green.outline.map(project));
  return { depthM: maxY - minY, widthM: maxX - minX };
}

/** Returns null without an outline, and for a pin that has no edge on both sides of it. */
export function measurePinSheetPosition(green: Green, pin: Position): PinSheetPosition | null {
  const { project } = createProjection(pin, measureApproachBearingDeg(green));
  const ring = (green.outline ?? []).map(project);
  const sideOffsets = findYAxisCrossings(ring.map(({ x, y }) => ({ x: y, y: x })));
  const leftOffset = sideOffsets.filter((offset) => offset <= 0).at(-1);
  const rightOffset = sideOffsets.find((offset) => offset > 0);
  if (leftOffset === undefined || rightOffset === undefined) return null;
  return {
    fromFrontM: -measureBounds(ring).minY,
    side: -leftOffset <= rightOffset ? 'left' : 'right',
    fromSideM: Math.min(-leftOffset, rightOffset),
  };
}
