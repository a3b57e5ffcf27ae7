import type { CardSummary } from '@/lib/golf/statistics';
import { useTranslation } from '@/lib/i18n';

import { DistributionBar } from './DistributionBar';

type ResultCounts = Pick<
  CardSummary,
  'underParCount' | 'parCount' | 'bogeyCount' | 'overBogeyCount'
>;

interface ScoreDistributionProps {
  summary: ResultCounts;
  hidesCounts?: boolean;
}

export function ScoreDistribution({ summary, hidesCounts }: ScoreDistributionProps) {
  const { t } = useTranslation('roundReview');
  return (
    <DistributionBar
      hidesCounts={hidesCounts}
      segments={[
        { label: t('distribution.underPar'), count: summary.underParCount, color: 'scoreBirdie' },
        { label: t('distribution.par'), count: summary.parCount, color: 'scorePar' },
        { label: t('distribution.bogey'), count: summary.bogeyCount, color: 'scoreBogey' },
        {
          label: t('distribution.overBogey'),
          count: summary.overBogeyCount,
          color: 'scoreDoubleBogey',
        },
      ]}
    />
  );
}
