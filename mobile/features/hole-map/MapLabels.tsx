import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import {
  layOutLabels,
  type LabelRequest,
  type Rectangle,
  type Size,
} from '@/lib/golf/label-layout';
import {
  durations,
  imageryColors,
  radii,
  spacing,
  typography,
  type TextVariant,
} from '@/lib/theme';

import { unprojectFromScreen } from './camera';
import { OVERLAY_BOTTOM_MARGIN } from './framing';
import { useMap } from './map-context';
import { MapMarker } from './MapMarker';

/** Upper limits, in em, of the character widths in our fonts. */
const NARROW_CHARACTER_WIDTH = 0.3;
const CHARACTER_WIDTH = 0.66;
const WIDE_CHARACTER_WIDTH = 1;

export interface MapLabel extends Pick<LabelRequest, 'key' | 'listCandidates'> {
  lines: { text: string; variant: TextVariant; color: string }[];
  /** Without it, screen readers skip the label. */
  accessibilityLabel?: string;
}

function measureCharacterWidth(character: string): number {
  if (/[ ·]/.test(character)) return NARROW_CHARACTER_WIDTH;
  return /[가-힣mW]/.test(character) ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH;
}

/** Sizes are calculated, not measured, so that a label never appears before it has a free area. */
function measureLabel({ lines }: MapLabel): Size {
  const widths = lines.map(
    ({ text, variant }) =>
      [...text].reduce((sum, character) => sum + measureCharacterWidth(character), 0) *
      typography[variant].fontSize,
  );
  const height = lines.reduce((sum, { variant }) => sum + typography[variant].lineHeight, 0);
  return { width: Math.ceil(Math.max(...widths)) + spacing.sm, height: height + spacing.xs };
}

interface MapLabelsProps {
  /** In order of priority. A label that has no free candidate is not shown. */
  labels: readonly MapLabel[];
  /** The screen areas of markers that labels must not cover. */
  markers: readonly Rectangle[];
}

export function MapLabels({ labels, markers }: MapLabelsProps) {
  const { plane, camera, viewport, obstacles, isGestureActive } = useMap();
  // The layout holds only for the camera at rest.
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isGestureActive.get() ? 0 : 1, { duration: durations.fast }),
  }));
  const requests = labels.map((label) => ({ ...label, ...measureLabel(label) }));
  const bounds = {
    x: spacing.xs,
    y: spacing.xs,
    width: viewport.width - 2 * spacing.xs,
    height: viewport.height - spacing.xs - OVERLAY_BOTTOM_MARGIN,
  };

  return (
    <Animated.View style={[styles.layer, viewport, fadeStyle]}>
      {layOutLabels(requests, bounds, [...obstacles, ...markers], spacing.xs).map((label) => (
        <MapMarker
          key={label.key}
          testID={`label-${label.key}`}
          label={label.accessibilityLabel}
          position={plane.convertToPosition(unprojectFromScreen(camera, label.centre))}
          width={label.width}
          height={label.height}
        >
          <View style={styles.background} />
          {label.lines.map(({ text, variant, color }, index) => (
            <Text key={index} variant={variant} allowFontScaling={false} style={{ color }}>
              {text}
            </Text>
          ))}
        </MapMarker>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  background: {
    ...StyleSheet.absoluteFill,
    backgroundColor: imageryColors.overlay,
    borderRadius: radii.sm,
  },
});
