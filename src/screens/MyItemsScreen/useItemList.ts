import {useDeferredValue, useMemo, useState} from 'react';

import type {DeliveryStatus} from '@/generated';
import {useDeliveryHistory} from '@/hooks/useDeliveryHistory';
import {useDrafts} from '@/hooks/useDrafts';
import {useItems} from '@/hooks/useItems';
import type {Draft} from '@/sync/draft';
import type {LocalItem} from '@/sync/item';

import {
  EMPTY_FILTER,
  filterDrafts,
  filterItems,
  type ItemFilter,
} from './filterItems';

export type ItemListEntry =
  | {type: 'draft'; draft: Draft}
  | {
      type: 'item';
      item: LocalItem;
      submissionStatus: DeliveryStatus | undefined;
      hasFailedMail: boolean;
    };

/** The drafts, then the items, that pass the user's filter. */
export function useItemList() {
  const items = useItems();
  const {drafts} = useDrafts();
  const history = useDeliveryHistory();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = useDeferredValue(filter);

  const entries = useMemo(() => {
    // Oldest first, so that each map keeps an item's latest record.
    const records = [...history].reverse();
    const submissionStatuses = new Map(
      records
        .filter(({type}) => type === 'submission')
        .map(({itemId, status}) => [itemId, status]),
    );
    const latestStatuses = new Map(
      records.map(({itemId, status}) => [itemId, status]),
    );
    return [
      ...filterDrafts(drafts, appliedFilter).map((draft): ItemListEntry => ({
        type: 'draft',
        draft,
      })),
      ...filterItems(items, appliedFilter).map((item): ItemListEntry => ({
        type: 'item',
        item,
        submissionStatus: submissionStatuses.get(item.id),
        hasFailedMail: latestStatuses.get(item.id) === 'failed',
      })),
    ];
  }, [items, drafts, history, appliedFilter]);

  return {
    entries,
    isAccountEmpty: items.length === 0 && drafts.length === 0,
    filter,
    updateFilter: (changes: Partial<ItemFilter>) =>
      setFilter(previous => ({...previous, ...changes})),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
