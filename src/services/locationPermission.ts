/**
 * `denied` can be requested again; `blocked` changes only in the system
 * settings. `approximate` is a grant without precise location.
 */
export type LocationPermissionStatus =
  'undetermined' | 'denied' | 'blocked' | 'approximate' | 'granted';

export interface LocationPermissionService {
  /** Shows no dialog. Call it again when the app returns to the foreground. */
  getStatus(): Promise<LocationPermissionStatus>;
  /** Requests precise location, also as an upgrade from `approximate`. */
  request(): Promise<LocationPermissionStatus>;
  /** Opens the app's system settings page, and resolves when it is launched. */
  openSettings(): Promise<void>;
  /** Opens the system's location switch, or the nearest page that the OS allows. */
  openLocationSettings(): Promise<void>;
}
