import { router } from 'expo-router';

import { EmptyState, Header, PagedList, Screen } from '@/components/ui';
import { useApproximatePosition } from '@/features/location';
import { useTranslation } from '@/lib/i18n';

import { COURSE_ROW_HEIGHT, CourseRow } from './CourseRow';
import { useFavouriteCourses } from './queries';

export function FavouritesScreen() {
  const { t } = useTranslation('courses');
  const query = useFavouriteCourses();
  const position = useApproximatePosition();
  return (
    <Screen header={<Header title={t('favourites.title')} />}>
      <PagedList
        query={query}
        skeletonHeight={COURSE_ROW_HEIGHT}
        renderItem={(course) => <CourseRow course={course} position={position} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t('favourites.emptyTitle')}
            message={t('favourites.emptyMessage')}
            action={{ label: t('findCourse'), onPress: () => router.dismissTo('/courses') }}
          />
        }
      />
    </Screen>
  );
}
