import type {BrowserMapControls} from './fakes/browser/map/readyMaps';
import type {FakeDevice} from './fakes/createFakeServices';

export interface PreviewDevice extends FakeDevice {
  map: BrowserMapControls;
}

declare global {
  interface Window {
    /** The simulated device, for the device panel and Playwright. */
    device: PreviewDevice;
  }
}
