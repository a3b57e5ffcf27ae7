import { StyleSheet, View } from 'react-native';

import { ErrorState, Row, Skeleton, SkeletonGroup } from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { distancePanelSizes, sizes, spacing } from '@/lib/theme';

const { width } = distancePanelSizes.regular;

/** Takes the map's place while the course loads, and if it cannot be loaded. */
export function HoleFallback({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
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
