import {useAtomValue} from 'jotai';

import {coordinateListStoreAtom} from '@/atoms/find';
import type {CoordinateList} from '@/sync/coordinateListStore';

import {useObservable} from './useObservable';

/** `addList` and `removeList` throw when the storage fails. */
export function useCoordinateLists() {
  const store = useAtomValue(coordinateListStoreAtom);
  return {
    lists: useObservable(store),
    addList: (list: CoordinateList) => store.add(list),
    removeList: (id: string) => store.remove(id),
  };
}
