import {useAtomValue} from 'jotai';

import {runtimeAtom} from '@/atoms/runtime';
import type {Runtime} from '@/sync/runtime';

export function useRuntime(): Runtime {
  return useAtomValue(runtimeAtom);
}
