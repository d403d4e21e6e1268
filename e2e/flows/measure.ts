import {expect, type Page} from '@playwright/test';

import {convertToLatLon, type LatLon} from '../../core/src/stereo70';
import {PARCEL_ORIGIN} from '../../test/itemFixtures';
import {getButton, getField, getText, tapButton} from '../support/phone';

const RECORDING_DURATION_MS = 10_000;

/** The position at an offset in Stereo 70 metres from `origin`. */
export function getOffsetPosition(
  northM: number,
  eastM: number,
  origin = PARCEL_ORIGIN,
): LatLon {
  return convertToLatLon({x70: origin.x70 + northM, y70: origin.y70 + eastM});
}

/** The vertices of a 50 × 40 m rectangle whose south-west vertex is `origin`. */
export function getRectangle(
  origin = PARCEL_ORIGIN,
): [LatLon, LatLon, LatLon, LatLon] {
  return [
    getOffsetPosition(0, 0, origin),
    getOffsetPosition(0, 50, origin),
    getOffsetPosition(40, 50, origin),
    getOffsetPosition(40, 0, origin),
  ];
}

const pagesWithClock = new WeakSet<Page>();

/**
 * Takes over the page's clock, which keeps running. Timers that were set earlier can no longer be
 * cleared, so this waits until an open map has started.
 */
export async function installClock(page: Page) {
  if (!pagesWithClock.has(page)) {
    pagesWithClock.add(page);
    await page.waitForFunction(
      () => !window.device || window.device.map.isReady(),
    );
    await page.clock.install();
  }
}

export function setPosition(page: Page, position: LatLon) {
  return page.evaluate(value => window.device.setPosition(value), position);
}

export function getPagePoint(page: Page, position: LatLon) {
  return page.evaluate(
    value => window.device.map.getPagePoint(value),
    position,
  );
}

export async function tapMap(page: Page, position: LatLon) {
  // Unlike a locator's click, the mouse does not wait until the map is uncovered.
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  const {x, y} = await getPagePoint(page, position);
  await page.mouse.click(x, y);
}

/** Selects the vertex at `from` on the map, and drags its handle to `to`. */
export async function dragVertex(page: Page, from: LatLon, to: LatLon) {
  await tapMap(page, from);
  await page.getByTestId('drag-handle').hover();
  const [start, end] = [
    await getPagePoint(page, from),
    await getPagePoint(page, to),
  ];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: 10});
  await page.mouse.up();
}

/** Stands at `position` and records it. It advances the page's clock instead of waiting 10 s. */
export async function recordVertex(page: Page, position: LatLon) {
  await installClock(page);
  await setPosition(page, position);
  await tapButton(page, 'Record GPS');
  await expect(getText(page, 'Stand still')).toBeVisible();
  await page.clock.runFor(RECORDING_DURATION_MS);
  await expect(getButton(page, 'Record GPS')).toBeVisible();
}

export interface ItemDetails {
  name: string;
  /** The chip's label, such as `Arable`. */
  landUse?: string;
  ownerNames?: string;
  note?: string;
  deedArea?: string;
}

/** Continues from a measuring screen through the details form to Item detail. */
async function saveMeasurement(
  page: Page,
  {name, landUse, ownerNames, note, deedArea}: ItemDetails,
) {
  await tapButton(page, 'Save');
  await getField(page, 'Name').fill(name);
  if (landUse) {
    await page.getByRole('radio', {name: landUse}).click();
  }
  if (ownerNames) {
    await getField(page, /^Owner names/).fill(ownerNames);
  }
  if (deedArea) {
    await tapButton(page, /^Details from the deed/);
    await getField(page, /^Area in the deed/).fill(deedArea);
  }
  if (note) {
    await getField(page, /^Note/).fill(note);
  }
  await tapButton(page, /^Save (parcel|point)$/);
}

/** From the Map, opens Measure parcel and records `vertices` by GPS. */
export async function recordParcel(
  page: Page,
  vertices: LatLon[] = getRectangle(),
) {
  await installClock(page);
  await tapButton(page, 'Measure parcel');
  for (const vertex of vertices) {
    await recordVertex(page, vertex);
  }
}

/** From the Map, records and saves a parcel. It ends on Item detail, with the publish invitation open. */
export async function measureParcel(
  page: Page,
  {vertices, ...details}: ItemDetails & {vertices?: LatLon[]},
) {
  await recordParcel(page, vertices);
  await saveMeasurement(page, details);
}

/** From the Map, records and saves a point. It ends on Item detail. */
export async function measurePoint(
  page: Page,
  {
    position = getOffsetPosition(0, 0),
    ...details
  }: ItemDetails & {position?: LatLon},
) {
  await installClock(page);
  await tapButton(page, 'Measure point');
  await recordVertex(page, position);
  await saveMeasurement(page, details);
}
