export interface VibrationService {
  /** One short vibration. */
  vibrate(): void;
}
