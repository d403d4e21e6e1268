import {atom} from 'jotai';

import {DraftStore} from '@/sync/draftStore';

import {accountAtom} from './runtime';

export const draftStoreAtom = atom(
  get => new DraftStore(get(accountAtom).storage),
);
