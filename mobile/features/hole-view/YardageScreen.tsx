import { useLocalSearchParams } from 'expo-router';

import { EmptyState, goBack, Header, Screen, ScreenScroll } from '@/components/ui';
import { useCoursePackage } from '@/features/downloads';
import { useTranslation } from '@/lib/i18n';

import { HoleFallback } from './HoleFallback';
import { YardageBook, type YardageStart } from './YardageBook';

export function YardageScreen() {
  const { t } = useTranslation(['holeView', 'common']);
  const { id, ...start } = useLocalSearchParams<{ id: string } & YardageStart>();
  const { coursePackage, error, refetch } = useCoursePackage(id);
  if (coursePackage?.holeMaps.length) {
    return <YardageBook key={id} coursePackage={coursePackage} start={start} />;
  }
  return (
    <Screen header={<Header title={t('yardage.title')} />}>
      {coursePackage ? (
        <ScreenScroll>
          <EmptyState
            icon="map-outline"
            title={t('yardage.emptyTitle')}
            message={t('yardage.emptyMessage')}
            action={{ label: t('common:back'), onPress: goBack }}
          />
        </ScreenScroll>
      ) : (
        <HoleFallback error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}
