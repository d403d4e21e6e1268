import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {KeepAwakeService} from '@/services';
import {createEmitter} from '@/services/emitter';

/** The library has one switch; the emitter's subscriptions count its holders. */
export function createKeepAwake(): KeepAwakeService {
  const holders = createEmitter<never>({
    start: activateKeepAwake,
    stop: deactivateKeepAwake,
  });
  return {acquire: () => holders.subscribe(() => {})};
}
