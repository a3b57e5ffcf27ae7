import { StyleSheet, View } from 'react-native';

import { ErrorState, Row, ScreenScroll, Skeleton, SkeletonGroup } from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { distancePanelSizes, sizes, spacing } from '@/lib/theme';

const { width } = distancePanelSizes.regular;

/** Replaces the map while the course loads, and if it cannot be loaded. */
export function HoleFallback({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation('holeView');
  if (error) {
    return (
      <ScreenScroll>
        <ErrorState title={t('mapError')} message={getErrorMessage(error)} onRetry={onRetry} />
      </ScreenScroll>
    );
  }
  return (
    <View style={styles.skeleton}>
      <SkeletonGroup>
        <Row justify="space-between" align="flex-start">
          <Skeleton width={width} height={2 * width} />
          <Skeleton width={width} height={sizes.control} />
        </Row>
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.md } });
