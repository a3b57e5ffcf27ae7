import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';

import { projectToScreen, useMap } from '@/features/hole-map';
import { imageryColors, mapSizes } from '@/lib/theme';

import { buildArcPath, findArcPoint, measureProgress, type Flight } from './timeline';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface TracerProps {
  flight: Flight;
  timeMs: SharedValue<number>;
}

/** One shot's ball, trail and shadow, drawn on the UI thread. It must be inside `MapShapes`. */
export function Tracer({ flight, timeMs }: TracerProps) {
  const { plane, liveCamera } = useMap();
  const isMotionReduced = useReducedMotion();
  const { isPutt, startMs, endMs } = flight;
  const startPoint = plane.convertToPoint(flight.start);
  const endPoint = plane.convertToPoint(flight.end);

  const progress = useDerivedValue(() => {
    const share = measureProgress(startMs, endMs, timeMs.get());
    return isMotionReduced ? Math.floor(share) : share;
  });
  const shape = useDerivedValue(() => {
    const start = projectToScreen(liveCamera.get(), startPoint);
    const end = projectToScreen(liveCamera.get(), endPoint);
    const ground = findArcPoint(start, end, true, progress.get());
    return {
      trail: buildArcPath(start, end, isPutt, progress.get()),
      shadow: `M${start.x} ${start.y}L${ground.x} ${ground.y}`,
      ball: findArcPoint(start, end, isPutt, progress.get()),
    };
  });
  const shadowProps = useAnimatedProps(() => ({ d: shape.get().shadow }));
  const glowProps = useAnimatedProps(() => ({ d: shape.get().trail }));
  const trailProps = useAnimatedProps(() => ({ d: shape.get().trail }));
  const ballProps = useAnimatedProps(() => {
    const { x, y } = shape.get().ball;
    const isMoving = progress.get() > 0 && progress.get() < 1;
    return { cx: x, cy: y, r: isMoving ? mapSizes.ball / 2 : 0 };
  });

  const color = isPutt ? imageryColors.line : imageryColors.target;
  return (
    <G {...STROKE}>
      <AnimatedPath
        animatedProps={shadowProps}
        stroke={imageryColors.shadow}
        strokeWidth={mapSizes.line}
      />
      {!isPutt && (
        <AnimatedPath
          animatedProps={glowProps}
          stroke={imageryColors.glow}
          strokeWidth={mapSizes.ball}
        />
      )}
      <AnimatedPath
        testID="replay-trail"
        animatedProps={trailProps}
        stroke={color}
        strokeWidth={mapSizes.trail}
      />
      <AnimatedCircle
        testID="replay-ball"
        animatedProps={ballProps}
        fill={imageryColors.line}
        stroke={imageryColors.shadow}
      />
    </G>
  );
}
