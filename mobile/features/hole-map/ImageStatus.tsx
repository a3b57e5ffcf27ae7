import { ActivityIndicator } from 'react-native';

import { Button, Row, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, useTheme } from '@/lib/theme';

import { MapPanel } from './MapPanel';

export type ImageState = 'loading' | 'loaded' | 'failed';

/** Explains a missing image. Distances do not depend on it. */
export function ImageStatus({ state, onRetry }: { state: ImageState; onRetry: () => void }) {
  const { t } = useTranslation('holeMap');
  const { colors } = useTheme();
  if (state === 'loaded') return null;
  if (state === 'failed') {
    return (
      <Button compact variant="neutral" icon="refresh" label={t('reloadImage')} onPress={onRetry} />
    );
  }
  return (
    <MapPanel>
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="smallStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('loadingImage')}
        </Text>
      </Row>
    </MapPanel>
  );
}
