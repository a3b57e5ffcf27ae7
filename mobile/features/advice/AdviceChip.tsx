import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text, Touchable } from '@/components/ui';
import { useClubNames } from '@/features/clubs';
import { MapPanel } from '@/features/hole-map';
import { useDistanceFormat } from '@/features/settings';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, sizes, spacing, ThemeProvider } from '@/lib/theme';

import { AdviceSheet } from './AdviceSheet';
import { useAdvice, type PlannedShot } from './use-advice';

interface AdviceChipProps extends PlannedShot {
  /** A panel is drawn over the map; a card is part of a page. */
  variant: 'panel' | 'card';
}

/** The plays-like distance and the suggested club. It must not be mounted in competition mode. */
export function AdviceChip({ variant, ...shot }: AdviceChipProps) {
  const { t } = useTranslation('advice');
  const { unitLabel } = useDistanceFormat();
  const { getClubName, getShortClubName } = useClubNames();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const advice = useAdvice(shot);
  const { breakdown, suggestedClub } = advice;
  const description = [
    `${t('playsLike')} ${breakdown.total} ${unitLabel}`,
    suggestedClub && getClubName(suggestedClub.id),
  ];

  const renderPanel = () => (
    <ThemeProvider mode="dark">
      <MapPanel style={styles.chip}>
        <Row gap="xs" justify="space-between">
          <Text variant="label" color="textSecondary" allowFontScaling={false}>
            {t('playsLike')}
          </Text>
          <Icon name="chevron-forward" size="iconSmall" color="textSecondary" />
        </Row>
        <Row gap="sm" justify="space-between" align="baseline">
          <Text variant="numeralSmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {breakdown.total}
          </Text>
          {suggestedClub && (
            <Text variant="subheading" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {getShortClubName(suggestedClub.id)}
            </Text>
          )}
        </Row>
      </MapPanel>
    </ThemeProvider>
  );

  const renderCard = () => (
    <Card style={styles.card}>
      <Row gap="md" wrap>
        <Text variant="label" color="textSecondary">
          {t('playsLike')}
        </Text>
        <Text variant="numeralLarge" allowFontScaling={false}>
          {breakdown.total}
        </Text>
        <Text variant="heading" color="accent" align="right" style={styles.club}>
          {suggestedClub && getShortClubName(suggestedClub.id)}
        </Text>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
    </Card>
  );

  return (
    <>
      <Touchable
        label={description.filter(Boolean).join(', ')}
        onPress={() => setIsSheetVisible(true)}
      >
        {variant === 'panel' ? renderPanel() : renderCard()}
      </Touchable>
      {isSheetVisible && <AdviceSheet advice={advice} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  club: { flexGrow: 1 },
  chip: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
  },
});
