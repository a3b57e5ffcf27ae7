import { router } from 'expo-router';

import { EmptyState, Screen, ScreenScroll } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon="compass-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      </ScreenScroll>
    </Screen>
  );
}
