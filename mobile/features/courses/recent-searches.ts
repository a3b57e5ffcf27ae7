import { useCallback } from 'react';

import { useCurrentUser } from '@/lib/api';
import { isStringArray, useStoredValue } from '@/lib/storage';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `text` first, without an earlier entry that differs only in letter case. */
export function prependSearch(searches: string[], text: string): string[] {
  const others = searches.filter((search) => search.toLowerCase() !== text.toLowerCase());
  return [text, ...others].slice(0, MAX_RECENT_SEARCH_COUNT);
}

export function useRecentSearches() {
  const userId = useCurrentUser().id;
  const [stored, store] = useStoredValue<string[]>({
    name: 'recent-searches',
    version: 1,
    userId,
    isValid: isStringArray,
  });
  const addSearch = useCallback(
    (text: string) => {
      if (text) store(prependSearch(stored ?? [], text));
    },
    [store, stored],
  );
  return { searches: stored ?? [], addSearch, clearSearches: () => store([]) };
}
