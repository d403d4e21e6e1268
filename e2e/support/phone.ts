import type {Page} from '@playwright/test';

import type {DeviceState} from '../../dev/fakes/deviceState';

export const getApiUrl = () => process.env.E2E_API_URL!;
export const getInboxUrl = () => process.env.E2E_INBOX_URL!;

export function setDeviceState(page: Page, changes: Partial<DeviceState>) {
  return page.evaluate(state => window.device.setState(state), changes);
}

async function waitForDevice(page: Page) {
  await page.waitForFunction(() => 'device' in window);
}

/** Opens a fresh install, which shows the introduction. */
export async function installApp(page: Page) {
  const query = new URLSearchParams({
    api: getApiUrl(),
    panel: 'off',
    'webpack-dev-server-live-reload': 'false',
  });
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`);
  await waitForDevice(page);
}

/** Opens a fresh install on the Map, with location granted and exact fixes. */
export async function launchApp(page: Page, state: Partial<DeviceState> = {}) {
  await installApp(page);
  await setDeviceState(page, {
    permission: 'granted',
    hasGpsNoise: false,
    ...state,
    languageCode: 'en',
  });
  await tapButton(page, 'Skip');
  await setDeviceState(page, state);
}

/** Kills and reopens the app. Storage and the device's state survive. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForDevice(page);
}

/** Screens lower in the stack stay mounted, so only visible text counts. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function getField(page: Page, label: string | RegExp) {
  return page.getByRole('textbox', {name: label, exact: true});
}

/** Taps the button with this name; the one in an open sheet, if both have it. */
export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}
