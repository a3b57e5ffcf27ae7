import { ActivityIndicator } from 'react-native';

import { Button, Row, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, useTheme } from '@/lib/theme';
import { useHasElapsed } from '@/lib/use-has-elapsed';

import { MapPanel } from './MapPanel';

export type ImageState = 'loading' | 'loaded' | 'failed';

/** A downloaded image loads sooner, so the notice does not flash at every hole change. */
const NOTICE_DELAY_MS = 1000;

/** Explains a missing image. Distances do not depend on it. */
export function ImageStatus({ state, onRetry }: { state: ImageState; onRetry: () => void }) {
  const { t } = useTranslation('holeMap');
  if (state === 'loaded') return null;
  if (state === 'loading') return <LoadingNotice />;
  return (
    <Button compact variant="neutral" icon="refresh" label={t('reloadImage')} onPress={onRetry} />
  );
}

function LoadingNotice() {
  const { t } = useTranslation('holeMap');
  const { colors } = useTheme();
  if (!useHasElapsed(NOTICE_DELAY_MS)) return null;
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
