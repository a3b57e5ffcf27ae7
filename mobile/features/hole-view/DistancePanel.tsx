import { StyleSheet, View } from 'react-native';

import { Divider, Row, Text } from '@/components/ui';
import { MapPanel } from '@/features/hole-map';
import type { Reading } from '@/lib/golf/reading';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, distancePanelSizes, spacing } from '@/lib/theme';

import { TargetDistance } from './TargetDistance';
import { useIsCompact } from './use-is-compact';
import { createNumeralStyle } from './use-numeral-sizes';
import { useGreenReadings } from './use-origin';
import { useReadingFormat } from './use-reading-format';

function EdgeDistance({ edge, reading }: { edge: 'front' | 'back'; reading?: Reading | null }) {
  const { t } = useTranslation('holeView');
  const { raw, slope, description } = useReadingFormat()(t(edge), reading);
  return (
    <View accessible role="group" aria-label={description}>
      <Row justify="space-between" gap="xs">
        <Text variant="label" color="textSecondary" allowFontScaling={false}>
          {t(edge)}
        </Text>
        <Text
          testID={`distance-${edge}`}
          variant={useIsCompact() ? 'numeralSmall' : 'numeral'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {raw}
        </Text>
      </Row>
      {slope && (
        <Text
          variant="small"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {slope}
        </Text>
      )}
    </View>
  );
}

/** Back is above front, as on the map. */
export function DistancePanel() {
  const readings = useGreenReadings();
  const size = useIsCompact() ? 'compact' : 'regular';
  const { width, fontSize } = distancePanelSizes[size];
  return (
    <MapPanel style={[styles[size], { minWidth: width }]}>
      <EdgeDistance edge="back" reading={readings?.back} />
      <Divider />
      <TargetDistance readings={readings} numeralStyle={createNumeralStyle(fontSize)} size={size} />
      <Divider />
      <EdgeDistance edge="front" reading={readings?.front} />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  regular: { gap: spacing.sm, paddingHorizontal: spacing.sm + spacing.xxs },
  compact: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
