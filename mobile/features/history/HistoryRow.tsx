import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Icon, Row, Text } from '@/components/ui';
import { useRoundDetails } from '@/features/rounds';
import { formatToPar, HOLES_PER_NINE } from '@/lib/golf/scoring';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import type { HistoryRound } from './history-items';

interface HistoryRowProps {
  round: HistoryRound;
  isUnsent: boolean;
}

/** Memoized, because the list renders every mounted row again for each page that it loads. */
export const HistoryRow = memo(function HistoryRow({ round, isUnsent }: HistoryRowProps) {
  const { t } = useTranslation(['history', 'roundReview']);
  const details = useRoundDetails()(round, 'date');
  const { strokes, scoredHoleCount } = round;
  const hasScore = scoredHoleCount > 0;
  const isFullRound = scoredHoleCount === 2 * HOLES_PER_NINE;
  const toPar = formatToPar(round.toPar);
  const badges = [
    round.state !== 'finished' && ({ label: t('abandoned'), tone: 'warning' } as const),
    hasScore &&
      !isFullRound &&
      ({ label: t('roundReview:holeCount', { count: scoredHoleCount }), tone: 'neutral' } as const),
    isUnsent && ({ label: t('unsent'), tone: 'info' } as const),
  ].filter((badge) => badge !== false);
  const score = hasScore ? t('roundReview:score', { strokes, toPar }) : t('roundReview:noScore');

  return (
    <Card
      label={[round.courseName, details, score, ...badges.map(({ label }) => label)].join(', ')}
      onPress={() => router.push(`/rounds/${round.id}`)}
      style={styles.card}
    >
      <Column fill gap="xxs">
        <Text variant="subheading" numberOfLines={2}>
          {round.courseName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
        {badges.length > 0 && (
          <Row wrap gap="xs" style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Column>
      <Column align="flex-end">
        <Text variant="numeral" color={isFullRound ? 'text' : 'textSecondary'}>
          {hasScore ? strokes : MISSING_VALUE}
        </Text>
        {hasScore && (
          <Text variant="caption" color={round.toPar < 0 ? 'scoreBirdie' : 'textSecondary'}>
            {toPar}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" color="textTertiary" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  badges: { marginTop: spacing.xs },
});
