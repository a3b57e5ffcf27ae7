import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Line, Path, type CircleProps, type LineProps } from 'react-native-svg';

import type { Position } from '@/lib/golf/types';

import { projectToScreen } from './camera';
import { useMap } from './map-context';
import { useAnimatedPoint } from './MapMarker';

const AnimatedLine = Animated.createAnimatedComponent(Line);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

type Stroke = Pick<LineProps, 'stroke' | 'strokeWidth' | 'strokeDasharray'>;

/** The parent of lines and circles. They are drawn in screen space, so strokes keep their width. */
export function MapShapes({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...useMap().viewport}>{children}</Svg>
    </View>
  );
}

export function MapLine({ start, end, ...stroke }: { start: Position; end: Position } & Stroke) {
  const { liveCamera } = useMap();
  const startPoint = useAnimatedPoint(start);
  const endPoint = useAnimatedPoint(end);
  const animatedProps = useAnimatedProps(() => {
    const from = projectToScreen(liveCamera.get(), startPoint.get());
    const to = projectToScreen(liveCamera.get(), endPoint.get());
    return { x1: from.x, y1: from.y, x2: to.x, y2: to.y };
  });
  return <AnimatedLine animatedProps={animatedProps} strokeLinecap="round" {...stroke} />;
}

interface MapCircleProps extends Stroke, Pick<CircleProps, 'fill'> {
  centre: Position;
  radiusM: number;
}

export function MapCircle({ centre, radiusM, fill = 'none', ...stroke }: MapCircleProps) {
  const { liveCamera } = useMap();
  const point = useAnimatedPoint(centre);
  const animatedProps = useAnimatedProps(() => {
    const camera = liveCamera.get();
    const { x, y } = projectToScreen(camera, point.get());
    return { cx: x, cy: y, r: radiusM * camera.scale };
  });
  return <AnimatedCircle animatedProps={animatedProps} fill={fill} {...stroke} />;
}

export function MapPolygon({ outline, fill }: { outline: readonly Position[]; fill: string }) {
  const { plane, liveCamera } = useMap();
  const points = outline.map(plane.convertToPoint);
  const animatedProps = useAnimatedProps(() => {
    const screenPoints = points.map((point) => projectToScreen(liveCamera.get(), point));
    return { d: `M${screenPoints.map(({ x, y }) => `${x} ${y}`).join('L')}Z` };
  });
  return <AnimatedPath animatedProps={animatedProps} fill={fill} />;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
