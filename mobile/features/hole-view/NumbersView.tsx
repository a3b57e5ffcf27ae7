import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import type { SwipeStep } from '@/features/hole-map';
import { SyncStatus } from '@/features/rounds';
import type { Reading } from '@/lib/golf/reading';
import type { Position } from '@/lib/golf/types';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, spacing } from '@/lib/theme';

import { CompetitionBadge } from './CompetitionBadge';
import { GreenSwitch } from './GreenSwitch';
import { HoleAdvice } from './HoleAdvice';
import { HoleStatus } from './HoleStatus';
import { SwipeArea } from './SwipeArea';
import { TargetDistance } from './TargetDistance';
import { useHazards } from './use-hazards';
import { useIsCompact } from './use-is-compact';
import { useHeroNumeralStyle } from './use-numeral-sizes';
import { useDeferredOrigin, useGreenReadings } from './use-origin';
import { useReadingFormat } from './use-reading-format';
import { HoleWeatherChip } from './WeatherChip';

function EdgeTile({ edge, reading }: { edge: 'front' | 'back'; reading?: Reading | null }) {
  const { t } = useTranslation('holeView');
  const { raw, slope, description } = useReadingFormat()(t(edge), reading);
  return (
    <Card style={styles.tile}>
      <Column accessible role="group" aria-label={description} align="center">
        <Text variant="label" color="textSecondary">
          {t(edge)}
        </Text>
        <Text
          testID={`distance-${edge}`}
          variant={useIsCompact() ? 'numeralLarge' : 'display'}
          allowFontScaling={false}
        >
          {raw}
        </Text>
        {slope && (
          <Text variant="captionStrong" color="textSecondary">
            {slope}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function GreenDistances() {
  const readings = useGreenReadings();
  const numeralStyle = useHeroNumeralStyle();
  return (
    <>
      <Column justify="center" style={styles.hero}>
        <TargetDistance readings={readings} numeralStyle={numeralStyle} size="hero" />
      </Column>
      <Row gap="sm" align="stretch">
        <EdgeTile edge="front" reading={readings?.front} />
        <EdgeTile edge="back" reading={readings?.back} />
      </Row>
    </>
  );
}

function HazardList() {
  return <MemoizedHazardCard origin={useDeferredOrigin()} />;
}

const MemoizedHazardCard = memo(HazardCard);

function HazardCard({ origin }: { origin: Position | null }) {
  const { t } = useTranslation('holeView');
  const hazards = useHazards(origin);
  if (hazards.length === 0) return null;
  return (
    <Card style={styles.hazards}>
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="label" color="textSecondary">
          {t('hazards.title')}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('hazards.columns')}
        </Text>
      </Row>
      {hazards.map(({ index, type, side, figures, description }) => (
        <Row key={index} accessible role="group" aria-label={description} justify="space-between">
          <Text
            variant="bodyStrong"
            color={type === 'water' ? 'info' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {t(`hazards.${side}`, { name: t(`hazards.${type}`) })}
          </Text>
          <Text variant="numeralSmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {joinDetails(...figures)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

/** The distances without the map: legible in sunlight, and nothing to redraw while walking. */
export function NumbersView({ onSwipe }: { onSwipe: (step: SwipeStep) => void }) {
  return (
    <SwipeArea onSwipe={onSwipe}>
      <Row gap="sm" justify="space-between">
        <Column fill gap="xs" align="flex-start">
          <HoleStatus />
          <CompetitionBadge />
          <SyncStatus />
        </Column>
        <HoleWeatherChip />
      </Row>
      <GreenDistances />
      <HoleAdvice variant="card" />
      <GreenSwitch />
      <HazardList />
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  tile: { flex: 1 },
  hazards: { gap: spacing.sm },
  name: { flexShrink: 1 },
});
