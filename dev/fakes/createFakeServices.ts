import type {AxiosAdapter} from 'axios';

import type {
  KeyValueStorage,
  LocationPermissionStatus,
  Services,
  ShareOutcome,
} from '@/services';
import {createEmitter} from '@/services/emitter';

import {createDeviceLog, type DeviceLog} from './deviceLog';
import {
  createDeviceStore,
  subscribeToValue,
  type DeviceState,
  type DeviceStore,
} from './deviceState';
import {
  createFakeFilePicker,
  type ChooseFile,
  type PickableFile,
} from './fakeFilePicker';
import {createFakeLocation, type LocationControls} from './fakeLocation';
import {createFakeNetwork} from './fakeNetwork';
import {createFakeCompass, createFakeLocationPermission} from './fakeSensors';
import {
  addWriteFailures,
  createFakeTokenStorage,
  createMemoryStorage,
} from './fakeStorage';
import {
  createHeadlessMapKit,
  type HeadlessMapControls,
} from './map/headlessMap';

export interface FakeServicesOptions {
  state?: Partial<DeviceState>;
  apiUrl?: string;
  /** The server behind the simulated network. Default: an unreachable one. */
  httpAdapter?: AxiosAdapter;
  initialUrl?: string;
  /** Creates the backing store of each kind. Default: in memory. */
  createStorage?(name: 'plain' | 'encrypted' | 'token'): KeyValueStorage;
  /** Runs when no file was set with `setNextPickedFile`. Default: cancels. */
  chooseFile?: ChooseFile;
}

export interface FakeDevice extends DeviceStore, LocationControls {
  log: DeviceLog;
  /** Changes the permission in the system settings, leaving and re-entering the app. */
  changePermission(permission: LocationPermissionStatus): Promise<void>;
  /** Delivers an incoming link. */
  openLink(url: string): void;
  setNextPickedFile(file: PickableFile): void;
  setNextShareOutcome(outcome: ShareOutcome | 'error'): void;
}

export function createFakeServices({
  state,
  apiUrl = 'http://localhost:4000',
  httpAdapter,
  initialUrl,
  createStorage = createMemoryStorage,
  chooseFile = async () => null,
}: FakeServicesOptions = {}): {
  services: Services;
  device: FakeDevice & {map: HeadlessMapControls};
} {
  const store = createDeviceStore(state);
  const log = createDeviceLog();
  const fakeLocation = createFakeLocation(store);
  const headlessMap = createHeadlessMapKit();
  const incomingLinks = createEmitter<string>();
  const keepAwakeHolders = createEmitter<never>({
    start: () => (log.isScreenKeptAwake = true),
    stop: () => (log.isScreenKeptAwake = false),
  });
  const pickedFiles: PickableFile[] = [];
  const shareOutcomes: (ShareOutcome | 'error')[] = [];
  const isForeground = () => store.getState().isForeground;
  const getLanguageCode = () => store.getState().languageCode;

  const services: Services = {
    appState: {
      isForeground,
      subscribe: listener => subscribeToValue(store, isForeground, listener),
    },
    clipboard: {
      getText: async () => log.clipboardText,
      setText: text => (log.clipboardText = text),
    },
    compass: createFakeCompass(store),
    config: {apiUrl, version: '1.0.0'},
    crashReporter: {
      setEnabled: isEnabled => (log.isCrashReportingEnabled = isEnabled),
      recordError(error) {
        if (log.isCrashReportingEnabled) {
          log.crashReports.push(error);
        }
      },
    },
    encryptedStorage: addWriteFailures(createStorage('encrypted'), store),
    filePicker: createFakeFilePicker(
      async () => pickedFiles.shift() ?? chooseFile(),
    ),
    fileSharing: {
      async shareFile(file) {
        const outcome = shareOutcomes.shift() ?? 'shared';
        if (outcome === 'error') {
          throw new Error(`Cannot write shared file "${file.name}"`);
        }
        if (outcome === 'shared') {
          log.sharedFiles.push(file);
        }
        return outcome;
      },
    },
    keepAwake: {acquire: () => keepAwakeHolders.subscribe(() => {})},
    links: {
      getInitialUrl: async () => initialUrl ?? null,
      subscribe: incomingLinks.subscribe,
      async openUrl(url) {
        log.openedUrls.push(url);
        return true;
      },
    },
    locale: {
      getLanguageCode,
      subscribe: listener => subscribeToValue(store, getLanguageCode, listener),
    },
    location: fakeLocation.service,
    locationPermission: createFakeLocationPermission(store, page =>
      log.openedSettings.push(page),
    ),
    map: headlessMap.kit,
    network: createFakeNetwork(store, httpAdapter),
    storage: addWriteFailures(createStorage('plain'), store),
    tokenStorage: createFakeTokenStorage(createStorage('token')),
    vibration: {vibrate: () => (log.vibrationCount += 1)},
  };

  return {
    services,
    device: {
      ...store,
      ...fakeLocation.controls,
      log,
      map: headlessMap.controls,
      async changePermission(permission) {
        store.setState({isForeground: false});
        // React would batch both changes into none.
        await Promise.resolve();
        store.setState({permission, isForeground: true});
      },
      openLink: incomingLinks.emit,
      setNextPickedFile: file => pickedFiles.push(file),
      setNextShareOutcome: outcome => shareOutcomes.push(outcome),
    },
  };
}
