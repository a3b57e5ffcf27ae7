import { useCallback, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { EmptyState, PagedList } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { COURSE_ROW_HEIGHT, CourseRow } from './CourseRow';
import type { CourseFilter, CourseSummary, useCourseSearch } from './queries';

interface SearchResultsProps {
  filter: CourseFilter;
  query: ReturnType<typeof useCourseSearch>;
  onSelect: (course: CourseSummary) => void;
  header?: ReactNode;
  emptyAction?: { label: string; onPress: () => void };
}

export function SearchResults({
  filter,
  query,
  onSelect,
  header,
  emptyAction,
}: SearchResultsProps) {
  const { t } = useTranslation('courses');
  const { text, country, position } = filter;

  const selectCourse = useCallback(
    (course: CourseSummary) => {
      Keyboard.dismiss();
      onSelect(course);
    },
    [onSelect],
  );

  return (
    <PagedList
      // A new filter starts at the top of its results.
      key={`${country}/${text}`}
      query={query}
      header={header}
      skeletonHeight={COURSE_ROW_HEIGHT}
      renderItem={(course) => (
        <CourseRow course={course} position={position} onPress={selectCourse} />
      )}
      empty={
        <EmptyState
          icon="search"
          title={t('search.emptyTitle')}
          message={text ? t('search.noMatch', { text }) : t('search.noCourses')}
          action={emptyAction}
        />
      }
    />
  );
}
