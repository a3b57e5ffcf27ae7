import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Size } from '@/lib/golf/label-layout';
import type { Position } from '@/lib/golf/types';
import { durations } from '@/lib/theme';

import type { Camera, MapPlane } from './camera';
import { frameBetweenOverlays, type CornerSizes } from './framing';
import type { MapContextValue } from './map-context';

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
    frameBetweenOverlays(positions.map(plane.convertToPoint), viewport, cornerSizes);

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
