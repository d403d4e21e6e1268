import {useAtomValue} from 'jotai';

import {draftStoreAtom} from '@/atoms/drafts';

import {useObservable} from './useObservable';

/** The account's unfinished measurements, newest first. */
export function useDrafts() {
  const store = useAtomValue(draftStoreAtom);
  const drafts = useObservable(store);

  return {drafts, discardDraft: (id: string) => store.remove(id)};
}
