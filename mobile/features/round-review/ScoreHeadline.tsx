import { Badge, Column, Row, Text } from '@/components/ui';
import type { Round } from '@/features/rounds';
import { formatToPar } from '@/lib/golf/scoring';
import type { CardSummary } from '@/lib/golf/statistics';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE } from '@/lib/theme';

export function ScoreHeadline({ round, summary }: { round: Round; summary: CardSummary }) {
  const { t } = useTranslation('roundReview');
  const { strokes, scoredHoleCount } = summary;
  const toPar = formatToPar(summary.toPar);
  const hasScore = scoredHoleCount > 0;
  const isPartial = scoredHoleCount < round.holes.length;
  return (
    <Column align="center" gap="xs">
      <Row
        accessible
        role="group"
        aria-label={hasScore ? t('score', { strokes, toPar }) : t('noScore')}
        align="baseline"
        gap="md"
      >
        <Text variant="display" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {hasScore ? strokes : MISSING_VALUE}
        </Text>
        {hasScore && <Text variant="numeral">{toPar}</Text>}
      </Row>
      {(isPartial || round.isCompetition) && (
        <Row wrap gap="sm" justify="center">
          {isPartial && (
            <Badge
              tone="neutral"
              label={t('partial', { scoredHoleCount, holeCount: round.holes.length })}
            />
          )}
          {round.isCompetition && <Badge icon="trophy-outline" label={t('competition')} />}
        </Row>
      )}
    </Column>
  );
}
