import {Vibration} from 'react-native';

import type {VibrationService} from '@/services';

/** iOS ignores the duration. */
const DURATION_MS = 300;

export const vibration: VibrationService = {
  vibrate: () => Vibration.vibrate(DURATION_MS),
};
