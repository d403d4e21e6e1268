import {useAtomValue} from 'jotai';

import {sessionAtom} from '@/atoms/runtime';
import type {Session} from '@/sync/session';

export function useSession(): Session {
  return useAtomValue(sessionAtom);
}
