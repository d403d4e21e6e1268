import {atom, type Getter, type WritableAtom} from 'jotai';
import type {ZodType} from 'zod';

import type {JsonStorage} from '@/sync/storage';

import {accountAtom, runtimeAtom} from './runtime';

type Update<Value> = Value | ((previous: Value) => Value);

/** Reads synchronously. A failed write throws and leaves the value unchanged. */
export type PersistedAtom<Value> = WritableAtom<Value, [Update<Value>], void>;

/** A value of this phone, whoever is signed in. */
export function createDeviceAtom<Value>(
  key: string,
  defaultValue: Value,
  schema?: ZodType<Value>,
): PersistedAtom<Value> {
  const getStorage = (get: Getter) => get(runtimeAtom).deviceStorage;
  return createPersistedAtom(getStorage, key, defaultValue, schema);
}

/** A value of the open account, which is moved and erased with its items. */
export function createAccountAtom<Value>(
  key: string,
  defaultValue: Value,
  schema?: ZodType<Value>,
): PersistedAtom<Value> {
  const getStorage = (get: Getter) => get(accountAtom).storage;
  return createPersistedAtom(getStorage, key, defaultValue, schema);
}

function createPersistedAtom<Value>(
  getStorage: (get: Getter) => JsonStorage,
  key: string,
  defaultValue: Value,
  schema: ZodType<Value> | undefined,
): PersistedAtom<Value> {
  // A new value atom for each storage, so that accounts share no state.
  const valueAtomAtom = atom(get => {
    const storedValue = getStorage(get).read(key, schema);
    return atom(storedValue === undefined ? defaultValue : storedValue);
  });

  return atom(
    get => get(get(valueAtomAtom)),
    (get, set, update: Update<Value>) => {
      const valueAtom = get(valueAtomAtom);
      const value =
        update instanceof Function ? update(get(valueAtom)) : update;
      getStorage(get).write(key, value);
      set(valueAtom, value);
    },
  );
}
