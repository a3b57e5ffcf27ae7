import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { Camera } from './camera';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CameraPathProps<Shape> extends Omit<PathProps, 'd'> {
  camera: DerivedValue<Camera>;
  shape: Shape;
  /** A worklet. */
  formatShape: (shape: Shape, camera: Camera) => string;
}

/** A path that follows the camera on the UI thread. */
export function CameraPath<Shape>(props: CameraPathProps<Shape>) {
  const { camera, shape, formatShape, ...pathProps } = props;
  const animatedProps = useAnimatedProps(() => ({ d: formatShape(shape, camera.get()) }));
  return <AnimatedPath animatedProps={animatedProps} strokeLinejoin="round" {...pathProps} />;
}
