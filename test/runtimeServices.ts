import type {AxiosAdapter} from 'axios';

import type {RuntimeServices} from '@/sync/account';

import {createDeviceStore, subscribeToValue} from '../dev/fakes/deviceState';
import {createFakeNetwork} from '../dev/fakes/fakeNetwork';
import {
  addWriteFailures,
  createFakeTokenStorage,
  createMemoryStorage,
} from '../dev/fakes/fakeStorage';

interface RuntimeServicesOptions {
  apiUrl?: string;
  httpAdapter?: AxiosAdapter;
}

/** The fakes that the runtime needs, for plain Node without React Native. */
export function createRuntimeServices({
  apiUrl = 'http://localhost:4000',
  httpAdapter,
}: RuntimeServicesOptions = {}) {
  const device = createDeviceStore();
  const isForeground = () => device.getState().isForeground;
  const services: RuntimeServices = {
    appState: {
      isForeground,
      subscribe: listener => subscribeToValue(device, isForeground, listener),
    },
    config: {apiUrl, version: '1.0.0'},
    crashReporter: {setEnabled() {}, recordError() {}},
    encryptedStorage: addWriteFailures(createMemoryStorage(), device),
    network: createFakeNetwork(device, httpAdapter),
    storage: addWriteFailures(createMemoryStorage(), device),
    tokenStorage: createFakeTokenStorage(createMemoryStorage()),
  };
  return {services, device};
}
