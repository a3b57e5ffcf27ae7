import { useState } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { BrandMark, Column, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { sizes, spacing, useTheme } from '@/lib/theme';

const MARK_SIZE = 1.5 * sizes.emblem;
const MIN_HEIGHT_FOR_MARK = 1.75 * MARK_SIZE;

// In the 100-unit view box of `BrandMark`, whose own two arcs these continue.
const CUP = { cx: 50, cy: 74.5 };
const ARC_RADII = [64, 92, 126, 166];
const ARC_FLATTENING = 0.38;
const BACKDROP_SCALE = 4;

function DistanceArcs() {
  const { colors } = useTheme();
  const size = MARK_SIZE * BACKDROP_SCALE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-150 -150 400 400" style={styles.arcs}>
      <Defs>
        <RadialGradient id="turf">
          <Stop offset={0} stopColor={colors.success} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.success} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="arc" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.45} />
          <Stop offset={0.7} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Ellipse {...CUP} rx={170} ry={170 * ARC_FLATTENING} fill="url(#turf)" />
      {ARC_RADII.map((radius) => (
        <Ellipse
          key={radius}
          {...CUP}
          rx={radius}
          ry={radius * ARC_FLATTENING}
          fill="none"
          stroke="url(#arc)"
        />
      ))}
    </Svg>
  );
}

/** Fills the space above the form, and hides the mark when the keyboard leaves too little. */
export function SignInHero() {
  const { t } = useTranslation(['auth', 'common']);
  const [isMarkVisible, setIsMarkVisible] = useState(false);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setIsMarkVisible(nativeEvent.layout.height >= MIN_HEIGHT_FOR_MARK);

  return (
    <Column onLayout={handleLayout} style={styles.hero}>
      <Column align="center" justify="center" gap="xs" style={StyleSheet.absoluteFill}>
        {isMarkVisible && (
          <Column align="center" justify="center" style={styles.mark}>
            <DistanceArcs />
            <Column>
              <BrandMark size={MARK_SIZE} />
            </Column>
          </Column>
        )}
        <Text role="heading" variant="numeralLarge" allowFontScaling={false}>
          {t('common:appName')}
        </Text>
        <Text variant="label" color="accent" allowFontScaling={false}>
          {t('tagline')}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: sizes.emblem,
    marginHorizontal: -spacing.gutter,
    overflow: 'hidden',
  },
  mark: { marginBottom: spacing.lg },
  arcs: { position: 'absolute' },
});
