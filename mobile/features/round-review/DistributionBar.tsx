import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE, radii, spacing, useTheme, type ForegroundColor } from '@/lib/theme';

import { formatPercent } from './format-percent';

export interface BarSegment {
  label: string;
  count: number;
  color: ForegroundColor;
}

interface DistributionBarProps {
  segments: BarSegment[];
  /** For the counts of many rounds, which do not fit beside their labels. */
  hidesCounts?: boolean;
}

/** One bar divided by the counts of `segments`, over a legend with each share and count. */
export function DistributionBar({ segments, hidesCounts }: DistributionBarProps) {
  const { colors } = useTheme();
  const total = segments.reduce((sum, { count }) => sum + count, 0);
  const textProps = { align: 'center', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <Column gap="md">
      <Row
        aria-hidden
        gap="xxs"
        style={total === 0 && [styles.bar, { backgroundColor: colors.border }]}
      >
        {segments
          .filter(({ count }) => count > 0)
          .map(({ label, count, color }) => (
            <View
              key={label}
              style={[styles.bar, { flex: count, backgroundColor: colors[color] }]}
            />
          ))}
      </Row>
      <Row gap="xs" align="flex-start">
        {segments.map(({ label, count, color }) => {
          const percent = formatPercent(count, total);
          return (
            <Column
              key={label}
              fill
              accessible
              role="group"
              aria-label={`${label}, ${percent}, ${count}`}
            >
              <Text variant="numeralSmall" color={color} {...textProps}>
                {percent}
              </Text>
              <Text variant="small" color="textSecondary" {...textProps}>
                {hidesCounts ? label : `${label} (${count})`}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.md, minWidth: spacing.xs, borderRadius: radii.sm / 2 },
});
