import type {BrowserMapControls} from './fakes/browser/map/readyMaps';
import type {FakeDevice} from './fakes/createFakeServices';
import type {DeviceState} from './fakes/deviceState';

export interface PreviewDevice extends FakeDevice {
  map: BrowserMapControls;
}

declare global {
  interface Window {
    /** The simulated device, for the device panel and Playwright. */
    device: PreviewDevice;
    /** Set by an init script; the state stored by an earlier load overrides it. */
    initialDeviceState?: Partial<DeviceState>;
  }
}
