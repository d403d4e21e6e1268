import {hasReferenceData} from '../core/test/referenceData';
import type {Page} from '@playwright/test';

import {searchStereo70, startStakeOut} from './flows/find';
import {getOffsetPosition, setPosition} from './flows/measure';
import {
  getText,
  launchApp,
  restartApp,
  setDeviceState,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

const BRASOV = {lat: 45.6427, lon: 25.5887};
const ROUTE_SUMMARY = /\d+ min · [\d.]+ km/;

/** The target is `getOffsetPosition(0, 0)`. */
async function openPointDirections(page: Page) {
  await tapButton(page, 'Find');
  await searchStereo70(page, '469400', '549950');
  await tapButton(page, 'Go');
}

const moveTo = (page: Page, northM: number, eastM: number) =>
  setPosition(page, getOffsetPosition(northM, eastM));

test.describe('far from the target', () => {
  test.beforeEach(({page}) => launchApp(page, {position: BRASOV}));

  test('leaving the route requests a new one from the present position', async ({
    page,
  }) => {
    await openPointDirections(page);
    await expect(getText(page, ROUTE_SUMMARY)).toBeVisible();

    const detour = {lat: 45.66, lon: 25.64};
    const request = page.waitForRequest('**/routes');
    await setPosition(page, detour);
    expect((await request).postDataJSON().origin).toEqual(detour);
  });

  test('a loaded route stays in use offline', async ({page}) => {
    await openPointDirections(page);
    await expect(getText(page, ROUTE_SUMMARY)).toBeVisible();
    await setDeviceState(page, {isAirplaneMode: true});

    await expect(getText(page, /^Offline/)).toBeVisible();
    await expect(getText(page, ROUTE_SUMMARY)).toBeVisible();
  });

  test('offline it shows a labelled straight line, and the route on reconnect', async ({
    page,
  }) => {
    await setDeviceState(page, {isAirplaneMode: true});
    await openPointDirections(page);
    await expect(
      getText(page, 'Straight line, north-east · 24°'),
    ).toBeVisible();
    await expect(
      getText(page, 'A road route needs the Internet.'),
    ).toBeVisible();

    await setDeviceState(page, {isAirplaneMode: false});
    await expect(getText(page, ROUTE_SUMMARY)).toBeVisible();
  });

  test('past the end of the road the arrow takes over', async ({page}) => {
    test.skip(!hasReferenceData, 'Needs the reference roads.');
    await openPointDirections(page);
    await expect(getText(page, /^Then [\d.]+ km off the road/)).toBeVisible();
    await moveTo(page, 0, -1500);

    await expect(getText(page, /^The road gets no closer/)).toBeVisible();
    await expect(getText(page, /^Straight line, east/)).toBeVisible();
  });

  test('a server without tiles gives a straight line, and Retry', async ({
    page,
  }) => {
    await page.route('**/routes', route =>
      route.fulfill({
        status: 503,
        json: {code: 'routing_unavailable', message: ''},
      }),
    );
    await openPointDirections(page);
    await expect(
      getText(page, 'Road routes are not available right now.'),
    ).toBeVisible();
    await expect(getText(page, /^Straight line/)).toBeVisible();

    await page.unroute('**/routes');
    await tapButton(page, 'Retry');
    await expect(getText(page, ROUTE_SUMMARY)).toBeVisible();
  });

  test('unconnected roads give the no-route state', async ({page}) => {
    test.skip(!hasReferenceData, 'Needs the reference roads.');
    await tapButton(page, 'Find');
    await searchStereo70(page, '330000', '590000');
    await tapButton(page, 'Go');

    await expect(
      getText(page, 'No road route to this place was found.'),
    ).toBeVisible();
    await expect(getText(page, /^Straight line, south/)).toBeVisible();
  });
});

test.describe('within 200 m', () => {
  test.beforeEach(({page}) =>
    launchApp(page, {position: getOffsetPosition(-30, -20)}),
  );

  test('the arrow stays under GPS jitter at the threshold', async ({page}) => {
    await moveTo(page, -199, 0);
    await openPointDirections(page);
    await expect(getText(page, '199 m north · 0 m east')).toBeVisible();

    await moveTo(page, -210, 0);
    await expect(getText(page, '210 m north · 0 m east')).toBeVisible();
  });

  test('a reached corner stays the target until the user goes on', async ({
    page,
  }) => {
    await startStakeOut(page);
    await expect(getText(page, 'Corner 101')).toBeVisible();
    await expect(getText(page, 'Walk north-east · 34°')).toBeVisible();

    await moveTo(page, 2, 0);
    await expect(getText(page, /^Reached$/)).toBeVisible();
    await expect(getText(page, 'Corner 101')).toBeVisible();
    expect(await page.evaluate(() => window.device.log.vibrationCount)).toBe(1);

    await tapButton(page, 'Next');
    await expect(getText(page, 'Corner 104')).toBeVisible();
  });

  test('progress survives a restart and can be undone', async ({page}) => {
    await startStakeOut(page);
    await moveTo(page, 0, 0);
    await expect(getText(page, /1 reached/)).toBeVisible();
    await moveTo(page, 15, 0);

    await restartApp(page);
    await tapButton(page, 'Find');
    await tapButton(page, /^Grandma’s field/);
    await tapButton(page, 'Go');
    await expect(getText(page, 'Corner 104')).toBeVisible();

    await tapButton(page, 'Progress');
    await tapButton(page, 'Mark 101 as not reached');
    await expect(getText(page, /0 reached/)).toBeVisible();
  });

  test('the arrow turns against the compass', async ({page}) => {
    const getArrowAngle = () =>
      page.getByTestId('direction-arrow').evaluate(arrow => {
        const {a, b} = new DOMMatrix(getComputedStyle(arrow).transform);
        return Math.round((Math.atan2(b, a) * 180) / Math.PI);
      });
    await openPointDirections(page);
    await setDeviceState(page, {headingDeg: 90});

    // The true bearing is 34°, and the declination between 6° and 7°.
    await expect.poll(getArrowAngle).toBeLessThanOrEqual(-62);
    expect(await getArrowAngle()).toBeGreaterThanOrEqual(-63);
  });

  test('arrival with poor accuracy says so', async ({page}) => {
    await openPointDirections(page);
    await setDeviceState(page, {accuracyM: 8});
    await moveTo(page, 1, 0);

    await expect(getText(page, /^GPS accuracy is only ±8 m/)).toBeVisible();
  });

  test('the screen stays awake until Directions closes', async ({page}) => {
    const isKeptAwake = () =>
      page.evaluate(() => window.device.log.isScreenKeptAwake);
    await openPointDirections(page);
    await expect.poll(isKeptAwake).toBe(true);

    await tapButton(page, 'Close directions');
    await expect.poll(isKeptAwake).toBe(false);
  });
});
