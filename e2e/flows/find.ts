import {expect, type Page} from '@playwright/test';

import {getField, getText, tapButton} from '../support/phone';

/** A 50 × 40 m parcel with its first vertex at `getOffsetPosition(0, 0)`, as a plan prints it. */
export const PLAN_TABLE = [
  'Inventar de coordonate',
  'Nr. pct.\tX [m]\tY [m]\tD(i,i+1)',
  '101\t469400,00\t549950,00\t50,00',
  '102\t469400,00\t550000,00\t40,00',
  '103\t469440,00\t550000,00\t50,00',
  '104\t469440,00\t549950,00\t40,00',
  'S = 2000 mp',
].join('\n');

async function submitSearch(
  page: Page,
  tabName: string,
  valuesByLabel: Record<string, string>,
) {
  await page.getByRole('tab', {name: tabName}).click();
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
  await tapButton(page, 'Search');
}

export function searchStereo70(page: Page, x70: string, y70: string) {
  return submitSearch(page, 'Stereo 70', {'X (North)': x70, 'Y (East)': y70});
}

export function searchLatLon(page: Page, lat: string, lon: string) {
  return submitSearch(page, 'Lat / lon', {Latitude: lat, Longitude: lon});
}

export function searchParcelId(page: Page, parcelId: string) {
  return submitSearch(page, 'Parcel ID', {'Parcel ID': parcelId});
}

export function setClipboardText(page: Page, text: string) {
  return page.evaluate(
    value => Object.assign(window.device.log, {clipboardText: value}),
    text,
  );
}

/** From the Map. */
export async function openListImport(page: Page) {
  await tapButton(page, 'Find');
  await tapButton(page, /^New coordinate list/);
}

export async function openListFile(page: Page, name: string, content: string) {
  await page.evaluate(file => window.device.setNextPickedFile(file), {
    name,
    content,
  });
  await tapButton(page, 'Open file');
}

/** From the Map, stores `table` as a list and opens Directions to it. */
export async function startStakeOut(page: Page, table = PLAN_TABLE) {
  await openListImport(page);
  await openListFile(page, 'Grandma’s field.txt', table);
  await tapButton(page, 'Save');
  await tapButton(page, 'Go');
  await expect(getText(page, /· 0 reached/)).toBeVisible();
}
