import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, radii, sizes, slopeColors } from '@/lib/theme';

import { MAX_SLOPE_PERCENT } from './slope-map';

export function SlopeLegend() {
  const { t } = useTranslation('green');
  const labels = [
    t('flat'),
    `${MAX_SLOPE_PERCENT / 3}%`,
    `${(2 * MAX_SLOPE_PERCENT) / 3}%`,
    `${MAX_SLOPE_PERCENT}%+`,
  ];
  return (
    <Column accessible role="img" aria-label={t('legend', { percent: MAX_SLOPE_PERCENT })} gap="xs">
      <LinearGradient colors={slopeColors} start={[0, 0]} end={[1, 0]} style={styles.scale} />
      <Row justify="space-between">
        {labels.map((label) => (
          <Text
            key={label}
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ scale: { height: sizes.dot, borderRadius: radii.full } });
