import { router } from 'expo-router';

import {
  Badge,
  Banner,
  CachedNotice,
  Card,
  Column,
  Header,
  ListRow,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  ScreenScroll,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui';
import type { Schemas } from '@/lib/api';
import { joinDetails, useFormat, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { useStatistics } from './queries';
import { TrendChart } from './TrendChart';
import { formatHandicap, listHandicapPoints } from './trends';

function Headline({ handicap }: { handicap: Schemas['HandicapEstimate'] }) {
  const { t } = useTranslation('history');
  const { formatNumber } = useFormat();
  const { index, adjustment, rounds, missingRoundCount } = handicap;
  const requiredCount = rounds.length + missingRoundCount;
  const basis = t('handicap.basis', {
    averagedCount: rounds.filter(({ isAveraged }) => isAveraged).length,
    roundCount: rounds.length,
  });
  const reduction = t('handicap.reduction', { strokes: formatNumber(-adjustment, 1) });
  return (
    <Column gap="sm">
      <Text variant="display" color="accent" align="center">
        {index === null ? `${rounds.length} / ${requiredCount}` : formatHandicap(index)}
      </Text>
      <Text color="textSecondary" align="center">
        {index === null ? t('handicap.missing', { count: missingRoundCount }) : basis}
        {adjustment < 0 && `\n${reduction}`}
      </Text>
      {index === null && (
        <ProgressBar label={t('handicap.record')} progress={rounds.length / requiredCount} />
      )}
    </Column>
  );
}

function RecordRow({ round }: { round: Schemas['HandicapRound'] }) {
  const { t } = useTranslation('history');
  const { formatDate, formatNumber } = useFormat();
  const differential = formatNumber(round.differential, 1);
  const details = joinDetails(
    formatDate(round.startedAt, 'date', round.timeZone),
    t('handicap.adjustedScore', { strokes: round.adjustedStrokes }),
  );
  const description = [round.courseName, details, differential];
  return (
    <Card
      label={joinDetails(...description, round.isAveraged && t('handicap.counted'))}
      onPress={() => router.push(`/rounds/${round.roundId}`)}
    >
      <Row gap="sm">
        <Column fill gap="xxs">
          <Text variant="subheading">{round.courseName}</Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </Column>
        {round.isAveraged && <Badge label={t('handicap.counted')} />}
        <Text variant="numeralSmall" color={round.isAveraged ? 'accent' : 'textSecondary'}>
          {differential}
        </Text>
      </Row>
    </Card>
  );
}

function HandicapDetails({ statistics }: { statistics: Schemas['Statistics'] }) {
  const { t } = useTranslation('history');
  const { handicap, eighteenHoles } = statistics;
  const unratedCount = eighteenHoles.roundCount - handicap.rounds.length;
  return (
    <>
      <Headline handicap={handicap} />
      {handicap.index === null && unratedCount > 0 && (
        <Banner message={t('handicap.unrated', { count: unratedCount })} />
      )}
      {handicap.index !== null && (
        <Card>
          <TrendChart
            label={t('handicap.title')}
            points={listHandicapPoints(handicap)}
            formatValue={formatHandicap}
            minSpan={1}
          />
        </Card>
      )}
      <ListRow title={t('handicap.methodTitle')} subtitle={t('handicap.method')} />
      {handicap.rounds.length > 0 && (
        <Column gap="sm">
          <SectionTitle title={t('handicap.record')} />
          {[...handicap.rounds].reverse().map((round) => (
            <RecordRow key={round.roundId} round={round} />
          ))}
        </Column>
      )}
    </>
  );
}

function HandicapSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="center">
        <Skeleton height={sizes.emblem} width={sizes.textArea} />
      </Column>
      <Skeleton height={2 * sizes.textArea} />
      <Skeleton height={sizes.textArea} />
    </SkeletonGroup>
  );
}

export function HandicapScreen() {
  const { t } = useTranslation('history');
  const query = useStatistics();
  return (
    <Screen header={<Header title={t('handicap.title')} />}>
      <ScreenScroll onRefresh={query.refetch}>
        {query.isRefetchError && <CachedNotice updatedAt={query.dataUpdatedAt} />}
        <QueryView query={query} skeleton={<HandicapSkeleton />}>
          {(statistics) => <HandicapDetails statistics={statistics} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
