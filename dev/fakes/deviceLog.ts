import type {SharedFile} from '@/services';

/** What the app has asked the simulated device to do. */
export interface DeviceLog {
  sharedFiles: SharedFile[];
  openedUrls: string[];
  openedSettings: ('app' | 'location')[];
  crashReports: unknown[];
  vibrationCount: number;
  clipboardText: string;
  isScreenKeptAwake: boolean;
  isCrashReportingEnabled: boolean;
}

export function createDeviceLog(): DeviceLog {
  return {
    sharedFiles: [],
    openedUrls: [],
    openedSettings: [],
    crashReports: [],
    vibrationCount: 0,
    clipboardText: '',
    isScreenKeptAwake: false,
    isCrashReportingEnabled: false,
  };
}
