import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';

import {
  CachedNotice,
  Column,
  IconButton,
  Note,
  QueryView,
  Screen,
  ScreenScroll,
  SectionTitle,
  SkeletonList,
  TabHeader,
} from '@/components/ui';
import { ArticlesSection } from '@/features/articles';
import {
  COURSE_ROW_HEIGHT,
  CourseRow,
  DownloadsRow,
  isAtCourse,
  useNearbyCourses,
} from '@/features/courses';
import { useIsRestoringRound } from '@/features/hole-view';
import { JoinRoundRow } from '@/features/invitations';
import { LocationPrompt, useApproximatePosition } from '@/features/location';
import { SyncStatus, useActiveRoundCourse, useAreRoundsLoaded } from '@/features/rounds';
import { ForecastCard, ForecastSkeleton } from '@/features/weather';
import { useCurrentUser } from '@/lib/api';
import { useRefreshQueries } from '@/lib/api/use-refresh-queries';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { useNow } from '@/lib/use-now';

import { ActiveRoundCard } from './ActiveRoundCard';
import { ArrivalCard } from './ArrivalCard';
import { getTimeOfDay } from './greeting';
import { useWeatherCourse, type WeatherCourse } from './weather-course';

function openCourseSearch(): void {
  router.navigate('/courses');
}

/** A launch that reopens Hole View does not render Home beneath it before the distances. */
export function HomeScreen() {
  const isFocused = useIsFocused();
  const isRestoringRound = useIsRestoringRound();
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  if (isFocused && !isRestoringRound && !hasBeenVisible) setHasBeenVisible(true);
  return hasBeenVisible ? <HomeContent /> : null;
}

function HomeContent() {
  const { t } = useTranslation(['home', 'courses', 'common']);
  const refresh = useRefreshQueries();
  const roundCourse = useActiveRoundCourse();
  const areRoundsLoaded = useAreRoundsLoaded();
  const position = useApproximatePosition();
  const { query, isNearby } = useNearbyCourses(position);
  const [chosenCourse] = useWeatherCourse();
  const weatherCourse = chosenCourse ?? roundCourse ?? query.data?.[0];
  const currentCourse = position && query.data?.find((course) => isAtCourse(position, course));

  return (
    <Screen header={<HomeHeader isPlaying={roundCourse !== null} />}>
      <ScreenScroll onRefresh={refresh}>
        {query.isRefetchError && <CachedNotice updatedAt={query.dataUpdatedAt} />}
        <ActiveRoundCard />
        <SyncStatus />
        {areRoundsLoaded && !roundCourse && currentCourse && <ArrivalCard course={currentCourse} />}
        <LocationPrompt purpose="nearby" />
        {(weatherCourse || query.isPending) && <WeatherSection course={weatherCourse} />}
        <Column>
          <SectionTitle
            title={t(isNearby ? 'courses:nearYou' : 'common:tabs.courses')}
            action={{
              label: t('common:seeAll'),
              accessibilityLabel: t('seeAllCourses'),
              onPress: openCourseSearch,
            }}
          />
          <QueryView
            compact
            query={query}
            skeleton={<SkeletonList count={3} height={COURSE_ROW_HEIGHT} />}
          >
            {(courses) => (
              <Column gap="sm">
                {courses.length === 0 && <Note message={t('courses:search.noCourses')} />}
                {courses.map((course) => (
                  <CourseRow key={course.id} course={course} position={position} />
                ))}
              </Column>
            )}
          </QueryView>
        </Column>
        {query.isError && <DownloadsRow />}
        <JoinRoundRow />
        <ArticlesSection />
      </ScreenScroll>
    </Screen>
  );
}

function HomeHeader({ isPlaying }: { isPlaying: boolean }) {
  const { t } = useTranslation(['home', 'courses']);
  const { displayName } = useCurrentUser();
  const greeting = t(`greetings.${getTimeOfDay(new Date(useNow()).getHours())}`);
  return (
    <TabHeader
      title={t(isPlaying ? 'titlePlaying' : 'title')}
      subtitle={displayName ? t('namedGreeting', { greeting, name: displayName }) : greeting}
      actions={
        <IconButton
          icon="search"
          variant="round"
          label={t('courses:findCourse')}
          onPress={openCourseSearch}
        />
      }
    />
  );
}

function WeatherSection({ course }: { course: WeatherCourse | undefined }) {
  const { t } = useTranslation('home');
  return (
    <Column>
      <SectionTitle
        title={joinDetails(t('weather.title'), course?.name)}
        action={{
          label: t('weather.change'),
          accessibilityLabel: t('weather.changeLabel'),
          onPress: () => router.push('/weather-course'),
        }}
      />
      {course ? <ForecastCard key={course.id} course={course} /> : <ForecastSkeleton />}
    </Column>
  );
}
