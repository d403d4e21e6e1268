import type {GpsFix} from '@hotar/core';

import type {Unsubscribe} from './subscription';

export interface LocationFix extends GpsFix {
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
}

export type LocationErrorCode =
  'permission_denied' | 'location_disabled' | 'position_unavailable';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  onError(code: LocationErrorCode): void;
}

export interface LocationService {
  /**
   * Delivers about one fix a second. Any number of watches can coexist, and a
   * watch resumes by itself after an error. It never times out, so callers
   * check `timestampMs` for staleness.
   */
  watch(listener: LocationListener): Unsubscribe;
}
