import type {AppStateService} from './appState';
import type {ClipboardService} from './clipboard';
import type {CompassService} from './compass';
import type {AppConfig} from './config';
import type {CrashReporter} from './crashReporter';
import type {FilePickerService} from './filePicker';
import type {FileSharingService} from './fileSharing';
import type {KeepAwakeService} from './keepAwake';
import type {KeyValueStorage} from './keyValueStorage';
import type {LinksService} from './links';
import type {LocaleService} from './locale';
import type {LocationService} from './location';
import type {LocationPermissionService} from './locationPermission';
import type {MapKit} from './map';
import type {NetworkService} from './network';
import type {TokenStorage} from './tokenStorage';
import type {VibrationService} from './vibration';

/** Everything that the app needs from the device. No method depends on `this`. */
export interface Services {
  appState: AppStateService;
  clipboard: ClipboardService;
  compass: CompassService;
  config: AppConfig;
  crashReporter: CrashReporter;
  encryptedStorage: KeyValueStorage;
  filePicker: FilePickerService;
  fileSharing: FileSharingService;
  keepAwake: KeepAwakeService;
  links: LinksService;
  locale: LocaleService;
  location: LocationService;
  locationPermission: LocationPermissionService;
  map: MapKit;
  network: NetworkService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  vibration: VibrationService;
}
