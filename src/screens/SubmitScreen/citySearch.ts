import {createSearchMatcher, foldSearchText, getCountyName} from '@hotar/core';

import type {City} from '@/generated';

/**
 * Returns a search over city and county names. Cities whose name starts with
 * the query come first; without a query, those of `preferredCountyCode` do.
 */
export function createCitySearch(
  cities: readonly City[],
  preferredCountyCode: string | null,
): (query: string) => City[] {
  const entries = cities.map(city => ({
    city,
    searchText: foldSearchText(
      `${city.name} ${getCountyName(city.countyCode)}`,
    ),
  }));
  return query => {
    const foldedQuery = foldSearchText(query);
    const isMatch = createSearchMatcher(query);
    const isPreferred = ({city, searchText}: (typeof entries)[number]) =>
      foldedQuery
        ? searchText.startsWith(foldedQuery)
        : city.countyCode === preferredCountyCode;
    const matches = entries.filter(({searchText}) => isMatch(searchText));
    return [
      ...matches.filter(isPreferred),
      ...matches.filter(entry => !isPreferred(entry)),
    ].map(({city}) => city);
  };
}
