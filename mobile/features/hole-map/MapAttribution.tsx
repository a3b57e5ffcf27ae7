import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import type { Schemas } from '@/lib/api';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { imageryColors, mapSizes, radii, spacing } from '@/lib/theme';

interface MapAttributionProps {
  kind: Schemas['HoleImage']['kind'];
  attribution: string | undefined;
}

export function MapAttribution({ kind, attribution }: MapAttributionProps) {
  const { t } = useTranslation('holeMap');
  return (
    <Text
      variant="small"
      allowFontScaling={false}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.attribution}
    >
      {joinDetails(t(`kinds.${kind}`), attribution)}
    </Text>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    bottom: 0,
    maxWidth: '100%',
    lineHeight: mapSizes.attributionHeight,
    paddingHorizontal: spacing.md,
    backgroundColor: imageryColors.scrim,
    borderTopRightRadius: radii.sm,
    pointerEvents: 'none',
  },
});
