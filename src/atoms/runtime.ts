import {atom, createStore, type Atom} from 'jotai';

import type {Observable} from '@/sync/observable';
import type {Runtime} from '@/sync/runtime';

const providedRuntimeAtom = atom<Runtime | null>(null);
/** Incremented at each change of the runtime's session, account or prompt. */
const runtimeRevisionAtom = atom(0);

export const runtimeAtom = atom(get => {
  const runtime = get(providedRuntimeAtom);
  if (!runtime) {
    throw new Error('runtimeAtom requires a store from createAtomStore');
  }
  return runtime;
});

function createObserverAtom<Value>(
  select: (runtime: Runtime) => Observable<Value>,
): Atom<Value> {
  return atom(get => {
    get(runtimeRevisionAtom);
    return select(get(runtimeAtom)).get();
  });
}

export const accountAtom = createObserverAtom(runtime => runtime.account);
export const accountPromptAtom = createObserverAtom(runtime => runtime.prompt);
export const sessionAtom = createObserverAtom(runtime => runtime.session);

/** The store observes `runtime` for as long as either exists. */
export function createAtomStore(runtime: Runtime) {
  const store = createStore();
  store.set(providedRuntimeAtom, runtime);
  for (const observable of [runtime.account, runtime.prompt, runtime.session]) {
    observable.subscribe(() =>
      store.set(runtimeRevisionAtom, revision => revision + 1),
    );
  }
  return store;
}
