import type {KeyValueStorage} from '@/services';

/** A namespace of `localStorage`. Nothing in it is encrypted. */
export function createBrowserStorage(name: string): KeyValueStorage {
  const prefix = `hotar.${name}.`;
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
