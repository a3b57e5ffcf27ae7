import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAssetUri } from '@/features/downloads';
import type { Schemas } from '@/lib/api';
import { durations, mapSizes } from '@/lib/theme';

import { projectToScreen } from './camera';
import { useMap } from './map-context';

/** Layout rounds to whole pixels, so a larger view is positioned more exactly when scaled. */
const LAYOUT_SCALE = 4;

interface MapImageProps {
  image: Schemas['HoleImage'];
  /** The compass direction of the screen's top edge. */
  mapBearingDeg: number;
  testID: string;
  onLoad?: () => void;
  onError?: () => void;
}

export function MapImage({
  image: { url, frame },
  mapBearingDeg,
  testID,
  ...listeners
}: MapImageProps) {
  const { plane, liveCamera } = useMap();
  const uri = useAssetUri(url);
  const centre = plane.convertToPoint(frame.centre);
  const width = frame.widthM * LAYOUT_SCALE;
  const height = frame.heightM * LAYOUT_SCALE;
  const rotate = `${frame.bearingDeg - mapBearingDeg}deg`;
  const cameraStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const { x, y } = projectToScreen(camera, centre);
    const scale = camera.scale / LAYOUT_SCALE;
    return { transform: [{ translateX: x }, { translateY: y }, { rotate }, { scale }] };
  });
  const bounds = { left: -width / 2, top: -height / 2, width, height };

  return (
    <Animated.View testID={testID} style={[styles.layer, bounds, cameraStyle]}>
      <Image
        source={uri}
        alt=""
        contentFit="fill"
        allowDownscaling={false}
        transition={durations.fast}
        style={StyleSheet.absoluteFill}
        {...listeners}
      />
    </Animated.View>
  );
}

/** Fills the screen where the image does not reach, with its colours but none of its features. */
export function MapBackdrop({ url }: { url: string }) {
  return (
    <Image
      source={useAssetUri(url)}
      alt=""
      blurRadius={mapSizes.backdropBlur}
      style={[styles.layer, StyleSheet.absoluteFill]}
    />
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
