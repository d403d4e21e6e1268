import {MAX_FIX_ACCURACY_M} from '@hotar/core';

const GOOD_ACCURACY_M = 5;

export type GpsQuality = 'good' | 'fair' | 'poor';

export const GPS_QUALITY_DOT_CLASSES: Record<GpsQuality, string> = {
  good: 'bg-success-60',
  fair: 'bg-warning-40',
  poor: 'bg-error-60',
};

export function getGpsQuality(accuracyM: number): GpsQuality {
  if (accuracyM <= GOOD_ACCURACY_M) {
    return 'good';
  }
  return accuracyM <= MAX_FIX_ACCURACY_M ? 'fair' : 'poor';
}
