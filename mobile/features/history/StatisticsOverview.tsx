import { router } from 'expo-router';

import { Card, Chip, ChipGroup, Column, Divider, Row, StatTile, Text } from '@/components/ui';
import { ScoreDistribution } from '@/features/round-review';
import type { Schemas } from '@/lib/api';
import { MISSING_VALUE, useFormat, useTranslation } from '@/lib/i18n';

import { TrendChart } from './TrendChart';
import { calculateMetric, formatHandicap, listTrendPoints, METRICS, type Metric } from './trends';

interface StatisticsProps {
  statistics: Schemas['Statistics'];
  /** The 18-hole or the nine-hole rounds. */
  group: Schemas['RoundLengthStatistics'];
}

function OverviewTiles({ statistics, group }: StatisticsProps) {
  const { t } = useTranslation(['history', 'roundReview']);
  const { formatNumber } = useFormat();
  const { index, missingRoundCount } = statistics.handicap;
  return (
    <Row gap="sm">
      <StatTile
        label={t('average')}
        value={
          group.averageStrokes === null ? MISSING_VALUE : formatNumber(group.averageStrokes, 1)
        }
        caption={t('roundCount', { count: group.roundCount })}
      />
      <StatTile
        label={t('best')}
        value={group.bestStrokes ?? MISSING_VALUE}
        caption={t('roundReview:holeCount', { count: group.holeCount })}
      />
      <StatTile
        label={t('handicap.short')}
        value={index === null ? MISSING_VALUE : formatHandicap(index)}
        caption={
          index === null
            ? t('handicap.missingShort', { count: missingRoundCount })
            : t('handicap.open')
        }
        onPress={() => router.push('/handicap')}
      />
    </Row>
  );
}

function TrendCard({ statistics, group, metric }: StatisticsProps & { metric: Metric }) {
  const { t } = useTranslation('history');
  const { formatNumber } = useFormat();
  const overallRate = metric === 'score' ? null : calculateMetric(metric, statistics.totals);

  function formatValue(value: number): string {
    if (metric === 'putts') return formatNumber(value, 2);
    return metric === 'score' ? formatNumber(value) : `${formatNumber(value)}%`;
  }

  return (
    <Card>
      <Column gap="md">
        <TrendChart
          key={`${metric}:${group.holeCount}`}
          label={t(`metrics.${metric}`)}
          points={listTrendPoints(metric, group.trend)}
          formatValue={formatValue}
          minSpan={metric === 'putts' ? 0.2 : 5}
        />
        <Divider />
        {metric === 'score' ? (
          <ScoreDistribution summary={statistics.totals} hidesCounts />
        ) : (
          <Row accessible gap="md">
            <Column fill>
              <Text variant="captionStrong">{t(`descriptions.${metric}`)}</Text>
              <Text variant="small" color="textSecondary">
                {t('allRounds', { count: statistics.roundCount })}
              </Text>
            </Column>
            <Text variant="numeral" color="accent">
              {overallRate === null ? MISSING_VALUE : formatValue(overallRate)}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

interface StatisticsOverviewProps extends StatisticsProps {
  metric: Metric;
  onMetricChange: (metric: Metric) => void;
}

export function StatisticsOverview({ metric, onMetricChange, ...props }: StatisticsOverviewProps) {
  const { t } = useTranslation('history');
  return (
    <Column gap="md">
      <OverviewTiles {...props} />
      <ChipGroup label={t('trend.label')}>
        {METRICS.map((item) => (
          <Chip
            key={item}
            label={t(`metrics.${item}`)}
            selected={item === metric}
            onPress={() => onMetricChange(item)}
          />
        ))}
      </ChipGroup>
      <TrendCard {...props} metric={metric} />
    </Column>
  );
}
