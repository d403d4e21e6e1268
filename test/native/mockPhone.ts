/**
 * Replaces the native side of every device library with one scriptable phone.
 * Import it before an adapter. The behaviour follows the libraries' native
 * sources; it has not been compared with a device.
 */
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
  type AppStateStatus,
} from 'react-native';

type Permission = 'unasked' | 'denied' | 'blocked' | 'approximate' | 'precise';
interface NetworkState {
  isConnected: boolean | null;
  isInternetReachable: boolean | null;
}

function createPhoneState() {
  return {
    permission: 'precise' as Permission,
    permissionAnswer: 'precise' as Permission,
    languageCode: 'en',
    keychain: new Map<string, string>(),
    isKeychainLocked: false,
    files: new Map<string, Buffer>(),
    pickedFile: null as {
      name: string;
      content: Buffer;
      size: number | null;
    } | null,
    isShareCancelled: false,
    isScreenKeptAwake: false,
    clipboardText: '',
    appStateListeners: [] as ((status: AppStateStatus) => void)[],
    networkListeners: [] as ((state: NetworkState) => void)[],
  };
}

export const phone = createPhoneState();

export function setPlatform(platform: 'android' | 'ios') {
  Platform.OS = platform;
}

export function emitAppState(status: AppStateStatus) {
  phone.appStateListeners.forEach(listener => listener(status));
}

export function emitNetworkState(state: NetworkState) {
  phone.networkListeners.forEach(listener => listener(state));
}

export function emitPosition(coords: object = {}, timestamp = Date.now()) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {
      latitude: 45.7,
      longitude: 25.6,
      accuracy: 3,
      speed: 0,
      heading: 0,
      ...coords,
    },
    timestamp,
  });
}

export function emitLocationError(code: number, message = '') {
  DeviceEventEmitter.emit('geolocationError', {code, message});
}

export function emitHeading(heading: number) {
  DeviceEventEmitter.emit('HeadingUpdated', {heading, accuracy: 1});
}

const emitterMethods = {addListener() {}, removeListeners() {}};

export const nativeLocation = {
  ...emitterMethods,
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};
export const nativeCompass = {start: jest.fn(), stop: jest.fn()};

// These three libraries run their own JavaScript on top of the mocked module.
NativeModules.RNFusedLocation = nativeLocation;
NativeModules.CompassHeading = {...emitterMethods, ...nativeCompass};
NativeModules.RNEncryptedStorage = {
  async getItem(key: string) {
    if (phone.isKeychainLocked) {
      throw new Error('An error occured while retrieving value');
    }
    return (
      phone.keychain.get(key) ?? (Platform.OS === 'ios' ? undefined : null)
    );
  },
  async setItem(key: string, value: string) {
    phone.keychain.set(key, value);
    return value;
  },
  async removeItem(key: string) {
    if (!phone.keychain.delete(key) && Platform.OS === 'ios') {
      throw new Error('An error occured while removing value');
    }
    return key;
  },
};

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(phone, createPhoneState());
  setPlatform('android');
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      phone.appStateListeners.push(listener);
      return {remove() {}};
    });
});
