import type { TextStyle } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE } from '@/lib/theme';

import { useHole } from './hole-context';
import type { OriginReadings } from './use-origin';
import { useReadingFormat } from './use-reading-format';

interface TargetDistanceProps {
  readings: OriginReadings | null;
  numeralStyle: TextStyle;
  size: 'compact' | 'regular' | 'hero';
}

const ADJUSTED_VARIANTS = {
  compact: 'numeralSmall',
  regular: 'numeral',
  hero: 'numeralLarge',
} as const;

/** The main figure, labelled with what it is measured to. */
export function TargetDistance({ readings, numeralStyle, size }: TargetDistanceProps) {
  const { t } = useTranslation('holeView');
  const { pin } = useHole();
  const { unitLabel } = useDistanceFormat();
  const name = t(pin ? 'pin' : 'centre');
  const { raw, adjusted, slopeChange, description } = useReadingFormat()(name, readings?.target);
  const originNotice = readings?.isFromTee && t('fromTee');
  const isHero = size === 'hero';

  return (
    <Column
      accessible
      role="group"
      aria-label={joinDetails(description, originNotice)}
      align={isHero ? 'center' : undefined}
    >
      <Row gap="xs">
        <Icon name={pin ? 'flag' : 'radio-button-on'} size="iconSmall" color="accent" />
        <Text variant="label" color="accent" allowFontScaling={isHero}>
          {joinDetails(name, unitLabel)}
        </Text>
      </Row>
      {originNotice && (
        <Text
          variant={isHero ? 'subheading' : 'smallStrong'}
          color="warning"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {originNotice}
        </Text>
      )}
      <Text
        testID="distance-target"
        variant="display"
        allowFontScaling={false}
        style={numeralStyle}
      >
        {raw}
      </Text>
      {adjusted && (
        <Row gap="xs" align="baseline">
          <Text
            testID="distance-target-adjusted"
            variant={ADJUSTED_VARIANTS[size]}
            color="accent"
            allowFontScaling={false}
          >
            {adjusted}
          </Text>
          <Text
            variant={isHero ? 'subheading' : 'smallStrong'}
            color="accent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {slopeChange}
          </Text>
        </Row>
      )}
    </Column>
  );
}
