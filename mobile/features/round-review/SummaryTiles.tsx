import { Row, StatTile } from '@/components/ui';
import { calculateRate, type CardSummary } from '@/lib/golf/statistics';
import { MISSING_VALUE, useFormat, useTranslation } from '@/lib/i18n';

import { formatPercent } from './format-percent';

export function RateTile({ label, count, total }: { label: string; count: number; total: number }) {
  const { t } = useTranslation('roundReview');
  return (
    <StatTile
      label={label}
      value={formatPercent(count, total)}
      caption={total > 0 ? t('countOfTotal', { hitCount: count, total }) : t('notRecorded')}
    />
  );
}

export function SummaryTiles({ summary }: { summary: CardSummary }) {
  const { t } = useTranslation('roundReview');
  const { formatNumber } = useFormat();
  const puttsPerHole = calculateRate(summary.putts, summary.puttedHoleCount);
  return (
    <Row gap="sm">
      <RateTile
        label={t('fairways')}
        count={summary.fairwayHitCount}
        total={summary.fairwayAttemptCount}
      />
      <RateTile label={t('greens')} count={summary.greenHitCount} total={summary.puttedHoleCount} />
      <StatTile
        label={t('putts')}
        value={puttsPerHole === null ? MISSING_VALUE : summary.putts}
        caption={
          puttsPerHole === null
            ? t('notRecorded')
            : t('perHole', { average: formatNumber(puttsPerHole, 1) })
        }
      />
    </Row>
  );
}
