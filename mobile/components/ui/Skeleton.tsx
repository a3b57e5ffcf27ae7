import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/lib/i18n';
import { durations, opacities, radii, sizes, spacing, useTheme } from '@/lib/theme';

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
}

/** One placeholder block. Put blocks inside a `SkeletonGroup`. */
export function Skeleton({ height = spacing.lg, width = '100%' }: SkeletonProps) {
  const { colors } = useTheme();
  const borderRadius = height < sizes.touchTarget ? radii.sm : radii.md;
  return <View style={{ height, width, borderRadius, backgroundColor: colors.placeholder }} />;
}

/** Pulses its blocks together and announces them as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.disabled, { duration: durations.pulse }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonList({ count, height }: { count: number; height: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </SkeletonGroup>
  );
}
