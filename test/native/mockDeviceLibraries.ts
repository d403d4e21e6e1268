/** Import this first in a test of `src/native/`. */
import {phone as mockPhone} from './mockPhone';

export * from './mockPhone';

jest.mock('react-native-permissions', () =>
  jest.requireActual('./permissionsMock'),
);
jest.mock('react-native-maps', () => jest.requireActual('./mapsMock'));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fileSystemMock'),
);
jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('./fileSystemMock'),
);
jest.mock('react-native-config', () => ({}));

// Under Jest the library itself returns an empty in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
  deleteMMKV: jest.fn(),
}));

jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (mockPhone.isShareCancelled && failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: !mockPhone.isShareCancelled};
  }),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: (listener: () => void) =>
    mockPhone.networkListeners.push(listener),
}));

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: async () => mockPhone.clipboardText,
  setString: (text: string) => (mockPhone.clipboardText = text),
}));

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockPhone.isScreenKeptAwake = true),
  deactivateKeepAwake: () => (mockPhone.isScreenKeptAwake = false),
}));

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: mockPhone.languageCode}],
}));

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn(() => [{}])}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({isCrashlyticsCollectionEnabled: false})),
  setCrashlyticsCollectionEnabled: jest.fn((crashlytics, isEnabled) => {
    crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  }),
  deleteUnsentReports: jest.fn(),
  recordError: jest.fn(),
}));
