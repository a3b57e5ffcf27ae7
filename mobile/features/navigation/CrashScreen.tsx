import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState, Screen, ScreenScroll } from '@/components/ui';
import { SettingsProvider } from '@/features/settings';
import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/lib/services';

/** Replaces the app after a rendering error. The round's store is outside React and unaffected. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  // The same screen with the same cached data would fail again. Offline, the cache is all there is.
  function returnHome(): void {
    if (onlineManager.isOnline()) queryClient.removeQueries();
    router.replace('/');
    void retry();
  }

  return (
    <SettingsProvider>
      <Screen>
        <ScreenScroll>
          <EmptyState
            icon="warning-outline"
            title={t('crash.title')}
            message={t('crash.message')}
            action={{ label: t('notFound.action'), onPress: returnHome }}
          />
        </ScreenScroll>
      </Screen>
    </SettingsProvider>
  );
}
