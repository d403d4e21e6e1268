import type {Page} from '@playwright/test';

import {createNewParcel, createNewPoint, createRectangle, createVertices, PARCEL_ORIGIN} from '../../test/itemFixtures';
import {startSignedIn} from '../flows/account';
import {fillApplicant, findOriginNearBoundary, getHeading, getItemRow, HARMAN_ORIGIN, openItem, shareItem, submitParcel} from '../flows/items';
import {measureParcel, recordParcel, getRectangle} from '../flows/measure';
import {captureState} from '../support/capture';
import {getApiUrl, getField, getText, launchApp, restartApp, setDeviceState, tapButton} from '../support/phone';
import {test} from '../support/test';

const LONG_NAME = 'Fâneața moștenită de la bunici, dintre pârâu și drumul vechi spre pădurea Lempeș';

function createShape(offsets: [northM: number, eastM: number][]) {
  return createVertices(offsets.map(([northM, eastM]) => ({x70: PARCEL_ORIGIN.x70 + northM, y70: PARCEL_ORIGIN.y70 + eastM})));
}

const ITEMS = [
  createNewParcel({name: 'Grandma’s field', vertices: createShape([[40, 0], [48, 49], [9, 56], [1, 7]])}),
  createNewPoint({name: 'Old boundary stone', note: 'Under the walnut tree'}),
  createNewParcel({name: 'Hill pasture', landUse: 'pasture', visibility: 'public', vertices: createShape([[900, 60], [850, 150], [750, 125], [735, 15], [830, -10]])}),
  createNewParcel({
    name: LONG_NAME,
    landUse: 'built-up',
    ownerNames: 'Moștenitorii familiei, în indiviziune',
    blockNumber: '12',
    plotNumber: '345/6',
    deedAreaM2: 10_000,
    note: 'The eastern edge follows the ditch, not the fence.',
    vertices: createShape([[100, 200], [700, 140], [701, 152], [101, 212]]),
  }),
];

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

test('my items when empty', async ({page}) => {
  await startSignedIn(page);
  await tapButton(page, 'My items');
  await captureState(page, 'items-empty');
  await tapButton(page, 'Measure');
  await captureState(page, 'items-measure-sheet');
});

test('my items with content', async ({page}) => {
  await startSignedIn(page, {items: ITEMS});
  await openItem(page, 'Grandma’s field');
  await submitParcel(page, 'Applicant');
  await getHeading(page, 'Sent').waitFor();
  await setDeviceState(page, {isAirplaneMode: true});
  await restartApp(page);
  await measureParcel(page, {name: 'Strip by the stream'});
  await restartApp(page);
  await tapButton(page, 'My items');
  await captureState(page, 'items-list-offline');
  await tapButton(page, 'Sync state');
  await captureState(page, 'items-sync-filter');
  await tapButton(page, 'Close');
  await tapButton(page, 'Search');
  await getField(page, 'Name, city or ID').fill('vineyard');
  await captureState(page, 'items-no-matches');
});

test('my items signed out, with a draft', async ({page}) => {
  await launchApp(page);
  await measureParcel(page, {name: 'Orchard'});
  await restartApp(page);
  await recordParcel(page, getRectangle().slice(0, 3));
  await restartApp(page);
  await tapButton(page, 'My items');
  await captureState(page, 'items-signed-out');
  await tapButton(page, /^Discard the draft/);
  await captureState(page, 'items-discard-draft');
});

test('item detail', async ({page}) => {
  await startSignedIn(page, {items: ITEMS});
  await openItem(page, 'Grandma’s field');
  await captureState(page, 'detail-parcel');
  await tapButton(page, 'Export');
  await captureState(page, 'detail-export');
  await tapButton(page, 'Close');
  await tapButton(page, 'Edit, copy or delete');
  await captureState(page, 'detail-menu');
  await tapButton(page, 'Delete');
  await getHeading(page, 'Delete “Grandma’s field”?').waitFor();
  await captureState(page, 'detail-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await getItemRow(page, 'Old boundary stone').click();
  await captureState(page, 'detail-point');
  await tapButton(page, 'Back');
  await getItemRow(page, LONG_NAME).click();
  await captureState(page, 'detail-long');
  await scrollDown(page, 2000);
  await captureState(page, 'detail-long-end');
});

test('item detail after a failed sync', async ({page}) => {
  await startSignedIn(page, {items: ITEMS});
  await openItem(page, 'Hill pasture');
  await page.route('**/items', route => route.abort());
  await tapButton(page, 'Make private');
  await getText(page, 'Nothing is lost').waitFor();
  await captureState(page, 'detail-sync-error');
});

test('share', async ({page}) => {
  await startSignedIn(page, {items: ITEMS});
  await openItem(page, 'Grandma’s field');
  await tapButton(page, 'Share');
  await captureState(page, 'share-empty');
  await getField(page, 'E-mail addresses').fill('family@hotar.example, birou.topografie.si.cadastru.brasov@hotar.example, nobody@refused.example, notary@');
  await captureState(page, 'share-invalid-address');
  await getField(page, 'E-mail addresses').clear();
  await tapButton(page, 'Send');
  await getHeading(page, 'Failed').waitFor();
  await captureState(page, 'share-failed');
  await tapButton(page, 'Back');
  await setDeviceState(page, {isAirplaneMode: true});
  await shareItem(page, ['family@hotar.example']);
  await captureState(page, 'share-queued');
  await tapButton(page, 'Done');
  await scrollDown(page, 230);
  await captureState(page, 'detail-history');
});

test('submit', async ({page}) => {
  await startSignedIn(page, {items: ITEMS});
  await openItem(page, 'Grandma’s field');
  await tapButton(page, 'Submit to town hall');
  await captureState(page, 'submit-empty');
  await tapButton(page, 'Change the city');
  await captureState(page, 'submit-city-picker');
  await tapButton(page, 'Close');
  await fillApplicant(page, 'Applicant', '1800101120018');
  await tapButton(page, 'Send request');
  await captureState(page, 'submit-invalid-cnp');
  await fillApplicant(page, 'Applicant');
  await tapButton(page, 'Read the request first');
  await captureState(page, 'submit-preview');
  await tapButton(page, 'Close');
  await tapButton(page, 'Send request');
  await getHeading(page, 'Sent').waitFor();
  await captureState(page, 'submit-sent');
  await tapButton(page, 'Done');
  await submitParcel(page, 'Applicant');
  await captureState(page, 'submit-repeat');
});

test('submit without a usable town hall', async ({page}) => {
  const items = [
    createNewParcel({name: 'No address', vertices: createRectangle(HARMAN_ORIGIN)}),
    createNewParcel({name: 'Near a boundary', vertices: createRectangle(await findOriginNearBoundary())}),
  ];
  await startSignedIn(page, {items});
  await openItem(page, 'No address');
  await tapButton(page, 'Submit to town hall');
  await captureState(page, 'submit-no-address');
  await restartApp(page);
  await openItem(page, 'Near a boundary');
  await tapButton(page, 'Submit to town hall');
  await getText(page, 'In which city').waitFor();
  await captureState(page, 'submit-confirm-city');
  await setDeviceState(page, {isAirplaneMode: true});
  await restartApp(page);
  await measureParcel(page, {name: 'Orchard'});
  await tapButton(page, 'Keep private');
  await tapButton(page, 'Submit to town hall');
  await captureState(page, 'submit-offline-no-city');
});

test('the city list while loading and after a failure', async ({page}) => {
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(`${getApiUrl()}/cities`, route => released.then(() => route.abort()));
  await startSignedIn(page, {items: ITEMS});
  await openItem(page, 'Grandma’s field');
  await tapButton(page, 'Submit to town hall');
  await tapButton(page, 'Change the city');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'submit-city-loading');
  releaseRequests();
  await getText(page, 'This could not be loaded').waitFor();
  await captureState(page, 'submit-city-error');
});
