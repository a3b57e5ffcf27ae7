import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Rectangle, Size } from '@/lib/golf/label-layout';

import type { Camera, MapPlane } from './camera';

export interface MapContextValue {
  plane: MapPlane;
  viewport: Size;
  /** Where the camera rests, or will once its animation ends. */
  camera: Camera;
  /** The camera of the current frame, for the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** True while the user moves the camera, which makes `camera` out of date. */
  isGestureActive: SharedValue<boolean>;
  /** The screen areas that overlays cover. */
  obstacles: readonly Rectangle[];
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMap(): MapContextValue {
  const map = use(MapContext);
  if (!map) throw new Error('useMap() requires a HoleMap ancestor');
  return map;
}
