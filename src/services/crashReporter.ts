export interface CrashReporter {
  /** Applies the user's consent. Nothing is reported until it is true. */
  setEnabled(isEnabled: boolean): void;
  /** Reports the error's type and stack frames, without user data. */
  recordError(error: unknown): void;
}
