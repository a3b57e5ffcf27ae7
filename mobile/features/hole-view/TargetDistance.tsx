import type { TextStyle } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import type { Reading } from '@/lib/golf/reading';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE } from '@/lib/theme';

import { useHole } from './hole-context';
import { useReadingFormat } from './use-reading-format';

interface TargetDistanceProps {
  reading: Reading | undefined;
  numeralStyle: TextStyle;
  size: 'compact' | 'regular' | 'hero';
}

const ADJUSTED_VARIANTS = {
  compact: 'numeralSmall',
  regular: 'numeral',
  hero: 'numeralLarge',
} as const;

/** The main figure: the distance to the pin, or to the green's centre when there is no pin. */
export function TargetDistance({ reading, numeralStyle, size }: TargetDistanceProps) {
  const { t } = useTranslation('holeView');
  const { pin } = useHole();
  const { unitLabel } = useDistanceFormat();
  const name = t(pin ? 'pin' : 'centre');
  const { raw, adjusted, slopeChange, description } = useReadingFormat()(name, reading);
  const isHero = size === 'hero';

  return (
    <Column accessible role="group" aria-label={description} align={isHero ? 'center' : undefined}>
      <Row gap="xs">
        <Icon name={pin ? 'flag' : 'radio-button-on'} size="iconSmall" color="accent" />
        <Text variant="label" color="accent" allowFontScaling={isHero}>
          {joinDetails(name, unitLabel)}
        </Text>
      </Row>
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
