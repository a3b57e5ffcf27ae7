import { Card, Column, Row, SectionTitle, StatTile } from '@/components/ui';
import {
  calculateParAverages,
  countFairwayMisses,
  summarizeCard,
  type CardHole,
} from '@/lib/golf/statistics';
import { MISSING_VALUE, useFormat, useTranslation } from '@/lib/i18n';

import { DistributionBar, type BarSegment } from './DistributionBar';
import { ScoreDistribution } from './ScoreDistribution';
import { RateTile } from './SummaryTiles';

function ParAverageTiles({ card }: { card: CardHole[] }) {
  const { t } = useTranslation('roundReview');
  const { formatNumber } = useFormat();
  const averages = calculateParAverages(card);
  const pars = [...new Set(card.map(({ par }) => par))].sort((a, b) => a - b);
  return (
    <Row gap="sm">
      {pars.map((par) => {
        const average = averages.find((item) => item.par === par);
        return (
          <StatTile
            key={par}
            label={t('parAverage', { par })}
            value={average ? formatNumber(average.averageStrokes, 1) : MISSING_VALUE}
            caption={t('holeCount', { count: average?.holeCount ?? 0 })}
          />
        );
      })}
    </Row>
  );
}

function TeeShotBar({ card, hitCount }: { card: CardHole[]; hitCount: number }) {
  const { t } = useTranslation('roundReview');
  const { left, right, other } = countFairwayMisses(card);
  const segments: BarSegment[] = [
    { label: t('teeShots.left'), count: left, color: 'info' },
    { label: t('teeShots.hit'), count: hitCount, color: 'success' },
    { label: t('teeShots.right'), count: right, color: 'warning' },
  ];
  if (other > 0)
    segments.push({ label: t('teeShots.other'), count: other, color: 'textSecondary' });
  return <DistributionBar segments={segments} />;
}

export function RoundStatistics({ card }: { card: CardHole[] }) {
  const { t } = useTranslation('roundReview');
  const summary = summarizeCard(card);
  const holeCaption = t('holeCount', { count: summary.scoredHoleCount });
  return (
    <>
      <Column>
        <SectionTitle title={t('scoring')} />
        <Column gap="sm">
          <Card>
            <ScoreDistribution summary={summary} />
          </Card>
          <ParAverageTiles card={card} />
          <Row gap="sm">
            <RateTile
              label={t('scrambling')}
              count={summary.scrambleCount}
              total={summary.scrambleAttemptCount}
            />
            <StatTile
              label={t('penalties')}
              value={summary.scoredHoleCount > 0 ? summary.penalties : MISSING_VALUE}
              caption={holeCaption}
            />
          </Row>
        </Column>
      </Column>
      <Column>
        <SectionTitle title={t('teeShots.title')} />
        <Card>
          <TeeShotBar card={card} hitCount={summary.fairwayHitCount} />
        </Card>
      </Column>
    </>
  );
}
