import { ErrorState, ScreenScroll, Skeleton, SkeletonGroup } from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { sizes } from '@/lib/theme';

/** Replaces the editor's map while the round or its course loads, and if either cannot be loaded. */
export function EditorFallback({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  return (
    <ScreenScroll>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={sizes.dialog} />
        </SkeletonGroup>
      )}
    </ScreenScroll>
  );
}
