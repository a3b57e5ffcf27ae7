import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header, Screen } from '@/components/ui';
import { useApproximatePosition } from '@/features/location';
import { spacing } from '@/lib/theme';

import { useCourseSearch, type CourseSummary } from './queries';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useDebouncedText } from './use-debounced-text';

interface CoursePickerScreenProps {
  title: string;
  onSelect: (course: CourseSummary) => void;
}

export function CoursePickerScreen({ title, onSelect }: CoursePickerScreenProps) {
  const [input, setInput] = useState('');
  const text = useDebouncedText(input);
  const position = useApproximatePosition();
  const filter = { text, country: null, position };
  const query = useCourseSearch(filter);
  return (
    <Screen header={<Header title={title} />}>
      <View style={styles.search}>
        <SearchField value={input} onChange={setInput} isSearching={query.isPlaceholderData} />
      </View>
      <SearchResults filter={filter} query={query} onSelect={onSelect} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
