import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipGroup,
  Column,
  IconButton,
  Row,
  Screen,
  SectionTitle,
  TabHeader,
} from '@/components/ui';
import { useApproximatePosition } from '@/features/location';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import { MARKETS, type Market } from './countries';
import { openCourse } from './CourseRow';
import { DownloadsRow } from './DownloadsRow';
import { useCourseSearch, type CourseSummary } from './queries';
import { useRecentSearches } from './recent-searches';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useDebouncedText } from './use-debounced-text';

export function CourseSearchScreen() {
  const { t } = useTranslation(['courses', 'common']);
  const [input, setInput] = useState('');
  const [country, setCountry] = useState<Market | null>(null);
  const text = useDebouncedText(input);
  const position = useApproximatePosition();
  const filter = { text, country, position };
  const query = useCourseSearch(filter);
  const { searches, addSearch, clearSearches } = useRecentSearches();

  const openResult = useCallback(
    (course: CourseSummary) => {
      addSearch(text);
      openCourse(course);
    },
    [addSearch, text],
  );

  const recentSearches = searches.length > 0 && (
    <Column style={styles.recent}>
      <SectionTitle
        title={t('search.recent')}
        action={{ label: t('search.clearRecent'), onPress: clearSearches }}
      />
      <Row wrap gap="sm" style={styles.chips}>
        {searches.map((search) => (
          <Chip key={search} icon="time-outline" label={search} onPress={() => setInput(search)} />
        ))}
      </Row>
      <SectionTitle title={t(position ? 'nearYou' : 'search.allCourses')} />
    </Column>
  );
  const emptyAction = country
    ? { label: t('search.searchEverywhere'), onPress: () => setCountry(null) }
    : { label: t('search.showAll'), onPress: () => setInput('') };

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.courses')}
        actions={
          <IconButton
            icon="heart-outline"
            variant="round"
            label={t('favourites.title')}
            onPress={() => router.push('/favourites')}
          />
        }
      />
      <Column gap="md" style={styles.filters}>
        <SearchField
          value={input}
          onChange={setInput}
          isSearching={query.isPlaceholderData}
          onSubmit={() => addSearch(input.trim())}
        />
        <ChipGroup label={t('search.country')}>
          {[null, ...MARKETS].map((market) => (
            <Chip
              key={market ?? 'all'}
              label={market ? t(`countries.${market}`) : t('search.allCountries')}
              selected={market === country}
              onPress={() => setCountry(market)}
            />
          ))}
        </ChipGroup>
      </Column>
      <SearchResults
        filter={filter}
        query={query}
        header={query.isLoadingError ? <DownloadsRow /> : text === '' && recentSearches}
        emptyAction={country || text ? emptyAction : undefined}
        onSelect={openResult}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The section title already includes the space that the list adds below its header.
  recent: { marginBottom: -spacing.md },
  chips: { marginBottom: spacing.md },
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
