import {getApps} from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '@/services';

import {scrubError} from './scrubError';

const DISABLED_REPORTER: CrashReporter = {
  setEnabled() {},
  recordError() {},
};

/** Reports nothing in a debug build, or in one without Firebase files. */
export function createCrashReporter(isDebugBuild: boolean): CrashReporter {
  if (isDebugBuild || getApps().length === 0) {
    return DISABLED_REPORTER;
  }
  // This installs Crashlytics' handler of uncaught errors, which sends messages
  // as they are. The handler below runs before it and before the native crash.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(scrubError(error), isFatal),
  );

  return {
    setEnabled(isEnabled) {
      if (isEnabled && !crashlytics.isCrashlyticsCollectionEnabled) {
        // The SDK also stores crashes while it is disabled, without consent.
        deleteUnsentReports(crashlytics);
      }
      setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    recordError(error) {
      if (crashlytics.isCrashlyticsCollectionEnabled) {
        recordError(crashlytics, scrubError(error));
      }
    },
  };
}
