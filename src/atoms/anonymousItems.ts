import {atom} from 'jotai';

import {accountAtom, runtimeAtom, sessionAtom} from './runtime';

/** The items that a signed-in user declined to move into the account. */
export const anonymousItemCountAtom = atom(get => {
  // The count changes only by a move, which reopens the account.
  get(accountAtom);
  return get(sessionAtom).user ? get(runtimeAtom).countAnonymousItems() : 0;
});
