import {useEffect} from 'react';

import {useServices} from '@/services';

import {useIsScreenActive} from './useIsScreenActive';

export function useKeepAwake(isEnabled = true): void {
  const {keepAwake} = useServices();
  const isRequired = useIsScreenActive() && isEnabled;

  useEffect(
    () => (isRequired ? keepAwake.acquire() : undefined),
    [isRequired, keepAwake],
  );
}
