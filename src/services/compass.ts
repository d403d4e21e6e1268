import type {Subscribe} from './subscription';

export interface CompassService {
  /**
   * Reports the heading in degrees clockwise from magnetic north, in [0, 360).
   * It reports changes only, and nothing on a device without a magnetometer.
   */
  watchHeading: Subscribe<number>;
}
