import {AxiosError, type AxiosAdapter} from 'axios';

import type {NetworkService} from '@/services';

import {subscribeToValue, type DeviceStore} from './deviceState';

const failRequest: AxiosAdapter = config =>
  Promise.reject(
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
  );

/** Without `httpAdapter`, every request fails as if the server were down. */
export function createFakeNetwork(
  store: DeviceStore,
  httpAdapter: AxiosAdapter = failRequest,
): NetworkService {
  const isOnline = () => !store.getState().isAirplaneMode;

  return {
    isOnline,
    subscribe: listener => subscribeToValue(store, isOnline, listener),
    async httpAdapter(config) {
      if (!isOnline()) {
        return failRequest(config);
      }
      const response = await httpAdapter(config);
      // Airplane mode also loses the response of a request in flight.
      return isOnline() ? response : failRequest(config);
    },
  };
}
