import axios from 'axios';

import type {Services} from '@/services';

import {createFakeServices} from './fakes';
import {chooseBrowserFile, downloadFile} from './fakes/browser/browserFiles';
import {createBrowserStorage} from './fakes/browser/browserStorage';
import {leafletMapKit} from './fakes/browser/map/leafletMapKit';
import {browserMapControls} from './fakes/browser/map/readyMaps';
import type {PreviewDevice} from './previewDevice';

const STATE_KEY = 'state';

/**
 * The fakes, with a Leaflet map and with storage that survives a reload. The
 * query parameters `api` and `link` set the API address and the launch URL.
 */
export function createPreviewServices(): {
  services: Services;
  device: PreviewDevice;
} {
  const query = new URLSearchParams(window.location.search);
  const deviceStorage = createBrowserStorage('device');
  const fakes = createFakeServices({
    state: {
      permission: 'undetermined',
      ...JSON.parse(deviceStorage.getString(STATE_KEY) ?? '{}'),
      isForeground: true,
    },
    apiUrl: query.get('api') ?? undefined,
    initialUrl: query.get('link') ?? undefined,
    httpAdapter: axios.getAdapter('xhr'),
    createStorage: createBrowserStorage,
    chooseFile: chooseBrowserFile,
  });
  const device = {...fakes.device, map: browserMapControls};
  device.subscribe(state =>
    deviceStorage.set(STATE_KEY, JSON.stringify(state)),
  );
  window.device = device;

  const services: Services = {
    ...fakes.services,
    map: leafletMapKit,
    fileSharing: {
      async shareFile(file) {
        const outcome = await fakes.services.fileSharing.shareFile(file);
        if (outcome === 'shared') {
          downloadFile(file);
        }
        return outcome;
      },
    },
  };
  return {services, device};
}
