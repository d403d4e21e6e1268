import {Platform} from 'react-native';

import type {CrashReporter, Services} from '@/services';

import {createAndroidLocationPermission} from './androidLocationPermission';
import {createAppState} from './appState';
import {clipboard} from './clipboard';
import {createCompass} from './compass';
import {readConfig} from './config';
import {filePicker} from './filePicker';
import {createFileSharing} from './fileSharing';
import {iosLocationPermission} from './iosLocationPermission';
import {createKeepAwake} from './keepAwake';
import {openKeyValueStorage} from './keyValueStorage';
import {links} from './links';
import {createLocale} from './locale';
import {createLocation} from './location';
import {googleMapKit} from './map/googleMapKit';
import {createNetwork} from './network';
import {openEncryptedStorage, openTokenStorage} from './secureStorage';
import {vibration} from './vibration';

export async function createNativeServices(
  crashReporter: CrashReporter,
): Promise<Services> {
  // The steps that can fail come first, so a retry subscribes to nothing twice.
  const config = readConfig(__DEV__);
  const deviceStorage = openKeyValueStorage('device');
  const storage = openKeyValueStorage('plain');
  const tokenStorage = await openTokenStorage(deviceStorage);
  const encryptedStorage = await openEncryptedStorage();
  const appState = createAppState();

  return {
    appState,
    clipboard,
    compass: createCompass(),
    config,
    crashReporter,
    encryptedStorage,
    filePicker,
    fileSharing: createFileSharing(),
    keepAwake: createKeepAwake(),
    links,
    locale: createLocale(appState),
    location: createLocation(),
    locationPermission:
      Platform.OS === 'ios'
        ? iosLocationPermission
        : createAndroidLocationPermission(deviceStorage),
    map: googleMapKit,
    network: createNetwork(config.apiUrl, appState),
    storage,
    tokenStorage,
    vibration,
  };
}
