/** Where the overlays are, and the camera that shows a hole between them. */

import {
  areOverlapping,
  createCentredRectangle,
  type Rectangle,
  type Size,
} from '@/lib/golf/label-layout';
import type { Point } from '@/lib/golf/plane';
import { mapSizes, spacing } from '@/lib/theme';

import { fitCamera, projectToScreen, type Camera } from './camera';

export const OVERLAY_MARGIN = spacing.md;
export const OVERLAY_BOTTOM_MARGIN = mapSizes.attributionHeight + spacing.xs;

const LEFT_MARGIN = spacing.md;
const RIGHT_MARGIN = spacing.xxl;
const MIN_AREA_RATIO = 0.3;
const MARKER_SIZE = { width: mapSizes.player, height: mapSizes.player };

export type Corner = 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';

export type CornerSizes = Partial<Record<Corner, Size>>;

export function listCornerRectangles(cornerSizes: CornerSizes, viewport: Size): Rectangle[] {
  return Object.entries(cornerSizes).map(([corner, size]) => ({
    x: corner.endsWith('Left') ? OVERLAY_MARGIN : viewport.width - OVERLAY_MARGIN - size.width,
    y: corner.startsWith('top')
      ? OVERLAY_MARGIN
      : viewport.height - OVERLAY_BOTTOM_MARGIN - size.height,
    ...size,
  }));
}

/** Returns the area beside the top left overlay, below the top right one and above `bottom`. */
function findFreeArea(
  viewport: Size,
  { topLeft, topRight }: CornerSizes,
  bottom: number,
): Rectangle {
  const x = topLeft?.width ? OVERLAY_MARGIN + topLeft.width + LEFT_MARGIN : RIGHT_MARGIN;
  const y = OVERLAY_MARGIN + (topRight?.height ?? 0) + mapSizes.flagHeight;
  return {
    x,
    y,
    width: Math.max(viewport.width - x - RIGHT_MARGIN, viewport.width * MIN_AREA_RATIO),
    height: Math.max(bottom - y - mapSizes.player, viewport.height * MIN_AREA_RATIO),
  };
}

/** Lets `points` extend between the two bottom overlays when neither would cover one. */
export function frameBetweenOverlays(
  points: readonly Point[],
  viewport: Size,
  cornerSizes: CornerSizes,
): Camera {
  const bottom = viewport.height - OVERLAY_BOTTOM_MARGIN;
  const camera = fitCamera(points, findFreeArea(viewport, cornerSizes, bottom));
  const markers = points.map((point) =>
    createCentredRectangle(projectToScreen(camera, point), MARKER_SIZE),
  );
  const isCovered = listCornerRectangles(cornerSizes, viewport).some((overlay) =>
    markers.some((marker) => areOverlapping(marker, overlay, 0)),
  );
  if (!isCovered) return camera;

  const { bottomLeft, bottomRight } = cornerSizes;
  const overlayHeight = Math.max(bottomLeft?.height ?? 0, bottomRight?.height ?? 0);
  return fitCamera(points, findFreeArea(viewport, cornerSizes, bottom - overlayHeight));
}
