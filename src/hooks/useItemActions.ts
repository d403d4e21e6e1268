import {useMemo} from 'react';

import type {Item, ItemContent, NewItem, PickedCity} from '@/sync/item';

import {useRuntime} from './useRuntime';

/** Each action is synchronous, and throws when the storage write fails. */
export function useItemActions() {
  const {account} = useRuntime();

  return useMemo(
    () => ({
      createItem: (item: NewItem) => account.get().items.create(item),
      /** `editedItem` is the version that the user started editing. */
      updateItem: (editedItem: Item, changes: Partial<ItemContent>) =>
        account.get().items.update(editedItem, changes),
      pickCity: (item: Item, city: PickedCity) =>
        account.get().items.pickCity(item, city),
      deleteItem: (id: string) => account.get().items.delete(id),
      retrySync: (id?: string) => account.get().sync.retry(id),
    }),
    [account],
  );
}
