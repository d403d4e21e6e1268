import type {Page} from '@playwright/test';

import {getButton, setDeviceState} from '../support/phone';

/** Makes the map throw once, as it redraws its imagery. */
export async function crashApp(page: Page) {
  await getButton(page, /^GPS/).waitFor();
  await page.waitForFunction(() => window.device.map.isReady());
  await setDeviceState(page, {isAirplaneMode: true});
  await page.evaluate(() => {
    const {getContext} = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = () => {
      HTMLCanvasElement.prototype.getContext = getContext;
      throw new Error('Injected canvas failure');
    };
  });
  await setDeviceState(page, {isAirplaneMode: false});
  await page.getByRole('alert').waitFor();
}
