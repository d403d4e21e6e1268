import {useAtom} from 'jotai';
import {useCallback} from 'react';

import {recentSearchesAtom, type FindQuery} from '@/atoms/find';

const MAX_RECENT_SEARCH_COUNT = 6;

const isSameQuery = (first: FindQuery, second: FindQuery) =>
  JSON.stringify(first) === JSON.stringify(second);

export function useRecentSearches() {
  const [recentSearches, setRecentSearches] = useAtom(recentSearchesAtom);

  const updateSearches = useCallback(
    (update: (searches: FindQuery[]) => FindQuery[]) => {
      try {
        setRecentSearches(update);
      } catch {
        // The history is a convenience, and full storage must not block a search.
      }
    },
    [setRecentSearches],
  );
  const addSearch = useCallback(
    (query: FindQuery) =>
      updateSearches(searches =>
        [
          query,
          ...searches.filter(search => !isSameQuery(search, query)),
        ].slice(0, MAX_RECENT_SEARCH_COUNT),
      ),
    [updateSearches],
  );
  const removeSearch = (query: FindQuery) =>
    updateSearches(searches =>
      searches.filter(search => !isSameQuery(search, query)),
    );

  return {recentSearches, addSearch, removeSearch};
}
