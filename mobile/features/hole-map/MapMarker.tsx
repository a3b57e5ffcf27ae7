import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Size } from '@/lib/golf/label-layout';
import type { Point } from '@/lib/golf/plane';
import type { Position } from '@/lib/golf/types';

import { projectToScreen } from './camera';
import { useMap } from './map-context';

/** Follows `position` in the map's plane, taking `durationMs` for each change. */
export function useAnimatedPoint(position: Position, durationMs = 0): SharedValue<Point> {
  const { x, y } = useMap().plane.convertToPoint(position);
  const point = useSharedValue({ x, y });
  useEffect(() => {
    point.set(durationMs > 0 ? withTiming({ x, y }, { duration: durationMs }) : { x, y });
  }, [durationMs, point, x, y]);
  return point;
}

interface MapMarkerProps extends Size {
  position: Position;
  children: ReactNode;
  /** How long a change of `position` takes. */
  durationMs?: number;
  /** The accessible name. Without it, screen readers skip the marker. */
  label?: string;
  testID?: string;
}

/** Centres a view of a fixed size on a position. */
export function MapMarker({
  position,
  width,
  height,
  durationMs,
  label,
  ...props
}: MapMarkerProps) {
  const { liveCamera } = useMap();
  const point = useAnimatedPoint(position, durationMs);
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y } = projectToScreen(liveCamera.get(), point.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const bounds = { left: -width / 2, top: -height / 2, width, height };
  return (
    <Animated.View
      accessible={!!label}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.marker, bounds, cameraStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
