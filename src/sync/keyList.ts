import type {KeyValueStorage} from '@/services';

/**
 * A view of `storage` whose `getAllKeys` reads a list stored under `listKey`,
 * instead of scanning the keys of thousands of items. It suits a few dozen keys.
 */
export function addKeyList(
  storage: KeyValueStorage,
  listKey: string,
): KeyValueStorage {
  const readKeys = () => storage.getString(listKey)?.split('\n') ?? [];
  // A removed key stays listed until the next key is added.
  const getAllKeys = () =>
    readKeys().filter(key => storage.getString(key) !== undefined);

  return {
    getString: storage.getString,
    remove: storage.remove,
    getAllKeys,
    set(key, value) {
      if (!readKeys().includes(key)) {
        storage.set(listKey, [...getAllKeys(), key].join('\n'));
      }
      storage.set(key, value);
    },
  };
}
