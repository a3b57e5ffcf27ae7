import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/lib/theme';

import { listCornerRectangles, type CornerSizes } from './framing';
import { MapContext, type MapContextValue } from './map-context';
import { useMapGestures, type GestureOptions } from './use-map-gestures';

interface MapCanvasProps
  extends Omit<GestureOptions, 'map'>, Pick<MapContextValue, 'plane' | 'viewport' | 'camera'> {
  cornerSizes: CornerSizes;
  children: ReactNode;
}

/** The part of a map that moves: it animates to `camera`, and follows the user's gestures. */
export function MapCanvas({ plane, viewport, cornerSizes, children, ...props }: MapCanvasProps) {
  const { x, y, scale } = props.camera;
  const camera = useMemo(() => ({ x, y, scale }), [x, y, scale]);
  const liveCamera = useSharedValue(camera);
  const isGestureActive = useSharedValue(false);
  useEffect(() => {
    if (!isGestureActive.get()) liveCamera.set(withTiming(camera, { duration: durations.normal }));
  }, [camera, isGestureActive, liveCamera]);

  const map = useMemo(() => {
    const obstacles = listCornerRectangles(cornerSizes, viewport);
    return { plane, viewport, camera, liveCamera, isGestureActive, obstacles };
  }, [camera, cornerSizes, isGestureActive, liveCamera, plane, viewport]);
  const gesture = useMapGestures({ ...props, map });

  return (
    <MapContext value={map}>
      <GestureDetector gesture={gesture}>
        <View testID="hole-map" collapsable={false} style={styles.canvas}>
          {children}
        </View>
      </GestureDetector>
    </MapContext>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
