import {useAtomValue} from 'jotai';

import {accountAtom} from '@/atoms/runtime';
import type {Account} from '@/sync/account';

export function useAccount(): Account {
  return useAtomValue(accountAtom);
}
