import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import {
  Chip,
  Column,
  EmptyState,
  PagedList,
  QueryView,
  Row,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  TabHeader,
} from '@/components/ui';
import { useRefreshQueries } from '@/lib/api/use-refresh-queries';
import { useFormat, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { findMonthStartIds, type HistoryRound } from './history-items';
import { HistoryRow } from './HistoryRow';
import { useHistory, useUnsentRoundIds } from './hooks';
import { useStatistics } from './queries';
import { StatisticsOverview } from './StatisticsOverview';
import { CHART_HEIGHT } from './TrendChart';
import type { Metric } from './trends';

const ROUND_LENGTHS = ['eighteenHoles', 'nineHoles'] as const;
type RoundLength = (typeof ROUND_LENGTHS)[number];

function StatisticsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.emblem} />
      <Skeleton height={sizes.touchTarget} />
      <Skeleton height={2 * CHART_HEIGHT} />
    </SkeletonGroup>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const { formatDate } = useFormat();
  const { query, items } = useHistory();
  const monthStartIds = useMemo(() => findMonthStartIds(items), [items]);
  const unsentRoundIds = useUnsentRoundIds();
  const statistics = useStatistics();
  const [metric, setMetric] = useState<Metric>('score');
  const [chosenLength, setChosenLength] = useState<RoundLength>('eighteenHoles');
  const playedLengths = ROUND_LENGTHS.filter((item) => statistics.data?.[item].roundCount);
  const length = playedLengths.length === 1 ? (playedLengths[0] ?? chosenLength) : chosenLength;

  const lengthChips = playedLengths.length > 1 && (
    <Row role="radiogroup" aria-label={t('lengths.label')} gap="xs">
      {ROUND_LENGTHS.map((item) => (
        <Chip
          key={item}
          label={t(`lengths.${item}`)}
          selected={item === length}
          onPress={() => setChosenLength(item)}
        />
      ))}
    </Row>
  );
  const overview = (items.length > 0 || query.isPending) && (
    <QueryView compact query={statistics} skeleton={<StatisticsSkeleton />}>
      {(data) =>
        data.roundCount > 0 && (
          <StatisticsOverview
            statistics={data}
            group={data[length]}
            metric={metric}
            onMetricChange={setMetric}
          />
        )
      }
    </QueryView>
  );
  const renderItem = (item: HistoryRound) => (
    <Column>
      {monthStartIds.has(item.id) && (
        <SectionTitle title={formatDate(item.startedAt, 'month', item.timeZone)} />
      )}
      <HistoryRow round={item} isUnsent={unsentRoundIds.includes(item.id)} />
    </Column>
  );

  return (
    <Screen header={<TabHeader title={t('title')} actions={lengthChips} />}>
      <PagedList
        // Returns to the top, where the figures that the choice changes are.
        key={chosenLength}
        query={query}
        items={items}
        onRefresh={useRefreshQueries()}
        header={overview}
        renderItem={renderItem}
        skeletonHeight={sizes.emblem}
        empty={
          <EmptyState
            icon="stats-chart-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.navigate('/courses') }}
          />
        }
      />
    </Screen>
  );
}
