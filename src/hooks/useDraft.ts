import type {ItemKind} from '@hotar/core';
import {useAtomValue} from 'jotai';
import {useCallback, useState, useSyncExternalStore} from 'react';
import {v4 as createUuid} from 'uuid';

import {draftStoreAtom} from '@/atoms/drafts';
import type {DraftParams} from '@/navigation/routeParams';
import {createDraft, type Draft} from '@/sync/draft';

import {useAccount} from './useAccount';

export interface DraftHandle {
  draft: Draft;
  /** True while the latest change exists only in memory. */
  hasStorageFailed: boolean;
  updateDraft: (changes: Partial<Pick<Draft, 'vertices' | 'details'>>) => void;
  discardDraft: () => void;
}

/** Opens a stored draft, starts one for an existing item, or starts an empty one of `kind`. */
export function useDraft(
  kind: ItemKind,
  {draftId, itemId}: DraftParams = {},
): DraftHandle {
  const store = useAtomValue(draftStoreAtom);
  const {items} = useAccount();
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const [unchangedDraft] = useState(() => {
    const id = draftId ?? itemId ?? createUuid();
    const storedDraft = store.find(id);
    const editedItem = storedDraft ? storedDraft.editedItem : items.get(id);
    return createDraft(
      id,
      storedDraft?.kind ?? editedItem?.kind ?? kind,
      editedItem,
    );
  });
  const {id} = unchangedDraft;
  const draft = useSyncExternalStore(
    store.subscribe,
    () => store.find(id) ?? unchangedDraft,
  );

  const updateDraft = useCallback<DraftHandle['updateDraft']>(
    changes => {
      try {
        store.save({...(store.find(id) ?? unchangedDraft), ...changes});
        setHasStorageFailed(false);
      } catch {
        setHasStorageFailed(true);
      }
    },
    [store, id, unchangedDraft],
  );

  return {
    draft,
    hasStorageFailed,
    updateDraft,
    discardDraft: () => store.remove(id),
  };
}
