import type {KeyValueStorage, TokenStorage} from '@/services';

import type {DeviceStore} from './deviceState';

const TOKEN_KEY = 'token';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: key => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** Makes writes to `storage` throw while the device's `isStorageFull` is set. */
export function addWriteFailures(
  storage: KeyValueStorage,
  store: DeviceStore,
): KeyValueStorage {
  return {
    ...storage,
    set(key, value) {
      if (store.getState().isStorageFull) {
        throw new Error(`Storage is full: cannot write key "${key}"`);
      }
      storage.set(key, value);
    },
  };
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: async () => storage.getString(TOKEN_KEY) ?? null,
    setToken: async token => storage.set(TOKEN_KEY, token),
    removeToken: async () => storage.remove(TOKEN_KEY),
  };
}
