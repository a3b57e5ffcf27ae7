import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Header, PagedList, Screen } from '@/components/ui';
import { useApproximatePosition } from '@/features/location';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import { COURSE_ROW_HEIGHT, CourseRow } from './CourseRow';
import { useCourseSearch, type CourseSummary } from './queries';
import { SearchField, useDebouncedText } from './SearchField';

interface CoursePickerScreenProps {
  title: string;
  onSelect: (course: CourseSummary) => void;
}

export function CoursePickerScreen({ title, onSelect }: CoursePickerScreenProps) {
  const { t } = useTranslation('courses');
  const [input, setInput] = useState('');
  const text = useDebouncedText(input);
  const position = useApproximatePosition();
  const query = useCourseSearch({ text, country: null, position });
  return (
    <Screen header={<Header title={title} />}>
      <View style={styles.search}>
        <SearchField value={input} onChange={setInput} />
      </View>
      <PagedList
        key={text}
        query={query}
        skeletonHeight={COURSE_ROW_HEIGHT}
        renderItem={(course) => (
          <CourseRow course={course} position={position} onPress={onSelect} />
        )}
        empty={
          <EmptyState
            icon="search"
            title={t('search.emptyTitle')}
            message={text ? t('search.noMatch', { text }) : t('search.noCourses')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
