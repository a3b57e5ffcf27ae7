import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Rectangle, Size } from '@/lib/golf/label-layout';
import type { Position } from '@/lib/golf/types';
import { durations, mapSizes, spacing } from '@/lib/theme';

import { fitCamera, type Camera, type MapPlane } from './camera';
import type { MapContextValue } from './map-context';
import { OVERLAY_MARGIN, type CornerSizes } from './MapOverlays';

const SIDE_MARGIN = spacing.xl;
const MIN_AREA_RATIO = 0.3;

/** Returns the screen area that the overlays leave for the hole. */
function findFreeArea(viewport: Size, { topLeft, topRight, bottomLeft }: CornerSizes): Rectangle {
  const x = (topLeft?.width ? OVERLAY_MARGIN + topLeft.width : 0) + SIDE_MARGIN;
  const y = OVERLAY_MARGIN + (topRight?.height ?? 0) + mapSizes.flagHeight;
  const bottom = OVERLAY_MARGIN + (bottomLeft?.height ?? 0) + mapSizes.player;
  return {
    x,
    y,
    width: Math.max(viewport.width - x - SIDE_MARGIN, viewport.width * MIN_AREA_RATIO),
    height: Math.max(viewport.height - y - bottom, viewport.height * MIN_AREA_RATIO),
  };
}

interface CameraOptions {
  plane: MapPlane;
  viewport: Size;
  cornerSizes: CornerSizes;
  framedPositions: readonly Position[];
}

interface MapCamera extends Pick<MapContextValue, 'camera' | 'liveCamera' | 'isGestureActive'> {
  /** False once the user has moved the camera. It then ignores `framedPositions`. */
  isFitted: boolean;
  /** Null returns to framing `framedPositions`. */
  setUserCamera: (camera: Camera | null) => void;
  zoomTo: (positions: readonly Position[]) => void;
}

export function useMapCamera(options: CameraOptions): MapCamera {
  const { plane, viewport, cornerSizes, framedPositions } = options;
  const [userCamera, setUserCamera] = useState<Camera | null>(null);
  const fitPositions = (positions: readonly Position[]): Camera =>
    fitCamera(
      positions.map(plane.convertToPoint),
      findFreeArea(viewport, cornerSizes),
      viewport.width / 2,
    );

  const { x, y, scale } = userCamera ?? fitPositions(framedPositions);
  const camera = useMemo(() => ({ x, y, scale }), [x, y, scale]);
  const liveCamera = useSharedValue(camera);
  const isGestureActive = useSharedValue(false);
  useEffect(() => {
    if (!isGestureActive.get()) liveCamera.set(withTiming(camera, { duration: durations.normal }));
  }, [camera, isGestureActive, liveCamera]);

  return {
    camera,
    liveCamera,
    isGestureActive,
    isFitted: userCamera === null,
    setUserCamera,
    zoomTo: (positions) => setUserCamera(fitPositions(positions)),
  };
}
