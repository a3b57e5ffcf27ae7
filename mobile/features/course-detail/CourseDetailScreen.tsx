import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  CachedNotice,
  Column,
  Header,
  QueryView,
  Row,
  Screen,
  ScreenScroll,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui';
import { DOMESTIC_COUNTRY, useCourse, type CourseDetail } from '@/features/courses';
import { CourseDownloadRow, useDownloadedCourse } from '@/features/downloads';
import { ReviewsSection } from '@/features/reviews';
import { ForecastCard } from '@/features/weather';
import { useRefreshQueries } from '@/lib/api/use-refresh-queries';
import { useTranslation } from '@/lib/i18n';
import { sizes, spacing } from '@/lib/theme';

import { CourseActions } from './CourseActions';
import { CourseFeatures } from './CourseFeatures';
import { CourseHero, HERO_HEIGHT } from './CourseHero';
import { CourseToolbar } from './CourseToolbar';
import { LayoutsSection } from './LayoutsSection';
import { RestaurantsSection } from './RestaurantsSection';
import { TripSection } from './TripSection';

/** The scroll offset at which the course name reaches the toolbar. */
const SOLID_TOOLBAR_OFFSET = HERO_HEIGHT / 2;
const SCROLL_THROTTLE_MS = 32;

export function CourseDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourse(id);
  const downloadedCourse = useDownloadedCourse(id);
  const cachedAt = query.isRefetchError ? query.dataUpdatedAt : null;
  return (
    <QueryView
      query={query}
      fallbackData={downloadedCourse}
      skeleton={<CourseSkeleton />}
      renderFrame={(state) => <Screen header={<Header />}>{state}</Screen>}
    >
      {(course) => <Course course={course} cachedAt={cachedAt} />}
    </QueryView>
  );
}

function Course({ course, cachedAt }: { course: CourseDetail; cachedAt: number | null }) {
  const { t } = useTranslation('courseDetail');
  const refresh = useRefreshQueries();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen edgeToEdge footer={<CourseActions course={course} />}>
      <CourseToolbar course={course} isSolid={isScrolled} />
      <ScreenScroll
        onRefresh={refresh}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > SOLID_TOOLBAR_OFFSET)
        }
      >
        <CourseHero course={course} />
        {cachedAt !== null && <CachedNotice updatedAt={cachedAt} />}
        <CourseFeatures course={course} />
        <LayoutsSection course={course} />
        {course.hasGpsMaps && <CourseDownloadRow courseId={course.id} />}
        {course.country !== DOMESTIC_COUNTRY && <TripSection course={course} />}
        <Column>
          <SectionTitle title={t('forecast')} />
          <ForecastCard course={course} />
        </Column>
        <ReviewsSection course={course} />
        <RestaurantsSection courseId={course.id} />
        <Text variant="small" color="textTertiary" align="center">
          {t('attribution', { attribution: course.attribution })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

function CourseSkeleton() {
  return (
    <ScreenScroll>
      <SkeletonGroup>
        <Skeleton height={HERO_HEIGHT / 2} />
        <Skeleton height={spacing.xxl} width="60%" />
        <Skeleton width="80%" />
        <Skeleton height={sizes.control} />
        <Skeleton width="30%" />
        <Row justify="space-between">
          <Skeleton height={2 * sizes.control} width="31%" />
          <Skeleton height={2 * sizes.control} width="31%" />
          <Skeleton height={2 * sizes.control} width="31%" />
        </Row>
        <Skeleton width="40%" />
        <Skeleton height={3 * sizes.control} />
      </SkeletonGroup>
    </ScreenScroll>
  );
}
