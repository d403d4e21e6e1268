import type {ApiClient} from '@/api/client';

import {useRuntime} from './useRuntime';

export function useApiClient(): ApiClient {
  return useRuntime().api;
}
