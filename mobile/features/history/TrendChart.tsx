import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { Column, Row, Text } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/lib/i18n';
import { sizes, typography, useTheme } from '@/lib/theme';

import { calculateAxisRange, type TrendPoint } from './trends';

export const CHART_HEIGHT = 150;

interface TrendChartProps {
  label: string;
  /** Oldest first. */
  points: TrendPoint[];
  formatValue: (value: number) => string;
  /** The least range of the value axis. */
  minSpan: number;
}

function useChartTheme() {
  const { colors } = useTheme();
  return {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    series: [colors.accent],
    typography: {
      fontFamily: typography.small.fontFamily,
      axisLabelSize: typography.small.fontSize,
    },
  };
}

/** A line over rounds. A tap selects the round that the caption above it describes. */
export function TrendChart({ label, points, formatValue, minSpan }: TrendChartProps) {
  const { t } = useTranslation('history');
  const { formatDate } = useFormat();
  const { colors } = useTheme();
  const theme = useChartTheme();
  const [width, setWidth] = useState(0);
  const [tappedIndex, setTappedIndex] = useState(Infinity);
  const selectedIndex = Math.min(tappedIndex, points.length - 1);
  const [first, last, selected] = [points[0], points.at(-1), points[selectedIndex]];
  const formatDay = (point: TrendPoint) => formatDate(point.startedAt, 'date', point.timeZone);

  if (!first || !last || !selected || points.length < 2) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('trend.tooFewRounds')}
      </Text>
    );
  }
  return (
    <Column gap="xs">
      <Row accessible role="status" gap="sm" align="baseline">
        <Text variant="numeral">{formatValue(selected.value)}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
          {joinDetails(formatDay(selected), selected.courseName)}
        </Text>
      </Row>
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <LineChart
            accessibilityLabel={`${label}: ${points.map(({ value }) => formatValue(value)).join(', ')}`}
            data={points.map(({ value }, index) => ({ index, value }))}
            xKey="index"
            series={[{ yKey: 'value', strokeWidth: sizes.borderStrong, area: true }]}
            width={width}
            height={CHART_HEIGHT}
            theme={theme}
            showDots={false}
            showHorizontalGridLines
            labelStrategy="hide"
            yDomain={{ ...calculateAxisRange(points, minSpan), nice: true }}
            formatYLabel={formatValue}
            selectedIndex={selectedIndex}
            activeDot={{ fill: colors.accent, stroke: colors.card }}
            interaction={{ mode: 'tap', onSelect: ({ index }) => setTappedIndex(index) }}
          />
        )}
      </View>
      <Row aria-hidden justify="space-between">
        <Text variant="small" color="textSecondary">
          {formatDay(first)}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatDay(last)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  chart: { height: CHART_HEIGHT },
});
