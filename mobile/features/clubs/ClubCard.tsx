import { View } from 'react-native';

import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import type { Schemas } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, createStyles, radii, spacing } from '@/lib/theme';

import { useClubNames } from './use-club-names';

interface ClubCardProps {
  club: Schemas['ClubDetail'];
  minShotCount: number;
  /** The distance that fills the bar. The bars together show the gaps between clubs. */
  longestDistanceM: number;
  onPress: () => void;
}

export function ClubCard({ club, minShotCount, longestDistanceM, onPress }: ClubCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('clubs');
  const name = useClubNames().getClubName(club.id);
  const distance = useDistanceFormat().formatDistance(club.distanceM);
  const { isMeasured, shotCount } = club;
  const source = isMeasured
    ? t('measured', { shotCount })
    : t('typed', { shotCount, minShotCount });
  const width = `${(100 * club.distanceM) / longestDistanceM}%` as const;
  return (
    <Card label={[name, distance, source].join(', ')} onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Column fill>
          <Text variant="bodyStrong">{name}</Text>
          <Row gap="xs">
            {isMeasured && <Icon name="checkmark-circle" size="iconSmall" color="success" />}
            <Text
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.source}
            >
              {source}
            </Text>
          </Row>
        </Column>
        <Text
          variant="numeral"
          color={isMeasured ? 'accent' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {distance}
        </Text>
      </Row>
      <View style={[styles.bar, isMeasured && styles.measuredBar, { width }]} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  source: { flexShrink: 1 },
  bar: { height: spacing.xs, backgroundColor: colors.textTertiary, borderRadius: radii.full },
  measuredBar: { backgroundColor: colors.accent },
}));
