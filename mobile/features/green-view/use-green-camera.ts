import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { clampNumber, type Point } from '@/lib/golf/plane';
import { durations, spacing } from '@/lib/theme';

import { fitOutline, type Camera } from './camera';

const INITIAL_TILT_RAD = 0.95;
const MIN_TILT_RAD = 0.3;
const MAX_TILT_RAD = 1.25;
const RADIANS_PER_POINT = 0.008;
const TURN_STEP_RAD = Math.PI / 4;
const TIMING = { duration: 2 * durations.normal };

/** A camera that looks down on the green, or that the golfer turns and tilts if `isTilted`. */
export function useGreenCamera(outline: readonly Point[], size: Point, isTilted: boolean) {
  const turnRad = useSharedValue(0);
  const tiltRad = useSharedValue(0);
  useEffect(() => {
    turnRad.set(withTiming(0, TIMING));
    tiltRad.set(withTiming(isTilted ? INITIAL_TILT_RAD : 0, TIMING));
  }, [isTilted, tiltRad, turnRad]);

  const innerSize = { x: size.x - spacing.lg, y: size.y - 2 * spacing.xl };
  const { focus, topScale, turningScale } = fitOutline(outline, innerSize);
  const camera = useDerivedValue<Camera>(() => {
    const tiltFraction = clampNumber(tiltRad.get() / MIN_TILT_RAD, 0, 1);
    return {
      turnRad: turnRad.get(),
      tiltRad: tiltRad.get(),
      pointsPerMetre: topScale + (turningScale - topScale) * tiltFraction,
      focus,
      screenCentre: { x: size.x / 2, y: size.y / 2 },
    };
  });

  const gesture = Gesture.Pan()
    .enabled(isTilted)
    .minDistance(spacing.xs)
    .onChange(({ changeX, changeY }) => {
      turnRad.set(turnRad.get() + changeX * RADIANS_PER_POINT);
      tiltRad.set(
        clampNumber(tiltRad.get() - changeY * RADIANS_PER_POINT, MIN_TILT_RAD, MAX_TILT_RAD),
      );
    });
  const turnCamera = (direction: 1 | -1) =>
    turnRad.set(withTiming(turnRad.get() + direction * TURN_STEP_RAD, TIMING));

  return { camera, gesture, turnCamera };
}
