import {AppState} from 'react-native';

import type {AppStateService} from '@/services';
import {createEmitter} from '@/services/emitter';

export function createAppState(): AppStateService {
  // iOS is `inactive` under a system dialog, where the app is visible and the GPS runs.
  let isForeground = AppState.currentState !== 'background';
  const changes = createEmitter<boolean>();

  AppState.addEventListener('change', status => {
    if (isForeground !== (status !== 'background')) {
      isForeground = !isForeground;
      changes.emit(isForeground);
    }
  });
  return {isForeground: () => isForeground, subscribe: changes.subscribe};
}
