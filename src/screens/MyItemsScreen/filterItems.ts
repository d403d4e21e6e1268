import {
  createSearchMatcher,
  foldSearchText,
  formatParcelId,
  type ItemKind,
} from '@hotar/core';

import {formatCity} from '@/i18n/formatCity';
import type {Draft} from '@/sync/draft';
import type {LocalItem, SyncState} from '@/sync/item';

export interface ItemFilter {
  kind: ItemKind | 'all';
  syncState: SyncState | 'all';
  query: string;
}

export const EMPTY_FILTER: ItemFilter = {
  kind: 'all',
  syncState: 'all',
  query: '',
};

/** Folding thousands of items on each keystroke would delay typing. */
const searchTextCache = new WeakMap<LocalItem, string>();

function getSearchText(item: LocalItem): string {
  let searchText = searchTextCache.get(item);
  if (searchText === undefined) {
    const fields = [
      item.name,
      item.note,
      item.ownerNames,
      item.blockNumber,
      item.plotNumber,
      item.cadastralNumber,
      formatCity(item),
      formatParcelId(item.id),
    ];
    searchText = foldSearchText(fields.join(' '));
    searchTextCache.set(item, searchText);
  }
  return searchText;
}

export function filterItems(
  items: readonly LocalItem[],
  {kind, syncState, query}: ItemFilter,
): LocalItem[] {
  const isMatch = createSearchMatcher(query);
  return items.filter(
    item =>
      (kind === 'all' || item.kind === kind) &&
      (syncState === 'all' || item.syncState === syncState) &&
      (query === '' || isMatch(getSearchText(item))),
  );
}

/** A draft exists only on the phone, so it counts as `local`. */
export function filterDrafts(
  drafts: readonly Draft[],
  {kind, syncState, query}: ItemFilter,
): Draft[] {
  const isMatch = createSearchMatcher(query);
  return drafts.filter(
    draft =>
      (kind === 'all' || draft.kind === kind) &&
      (syncState === 'all' || syncState === 'local') &&
      isMatch(foldSearchText(draft.details.name)),
  );
}
