import type {Page} from '@playwright/test';

import {convertToLatLon} from '../../core/src/stereo70';
import {hasReferenceData, readReferenceParcels} from '../../core/test/referenceData';
import {createNewParcel, createRectangle, createVertices} from '../../test/itemFixtures';
import {createAccount, pushItems, startSignedIn} from '../flows/account';
import {getParcelCenter, getStartState, getTestOrigin, openOwnItem, openPublicParcel, publishParcel, reportAsNewUser, selectCounty, selectOption} from '../flows/community';
import {captureState} from '../support/capture';
import {getButton, getField, getText, launchApp, setDeviceState, tapButton} from '../support/phone';
import {test} from '../support/test';

const LONG_NAME = 'Pășunea de lângă pădurea Țânțăreni, moștenită de la bunici, lotul dinspre pârâu';
const PUSH_BATCH_SIZE = 100;

function setZoom(page: Page, zoom: number) {
  return page.evaluate(value => {
    const {map} = window.device;
    map.setView({center: map.getViewport().center, zoom: value});
  }, zoom);
}

test('public parcel and report', async ({page}) => {
  const origin = getTestOrigin(20);
  await publishParcel(origin, {name: LONG_NAME, landUse: 'pasture'});
  await startSignedIn(page, {state: getStartState(origin)});
  await openPublicParcel(page, getParcelCenter(origin));
  await captureState(page, 'public-parcel-sheet');
  await tapButton(page, 'Report');
  await captureState(page, 'report-empty');
  await getField(page, 'Details').fill('No');
  await tapButton(page, 'Send report');
  await setDeviceState(page, {isAirplaneMode: true});
  await captureState(page, 'report-invalid-offline');
});

test('public parcels that fail to load', async ({page}) => {
  await page.route('**/public-parcels?*', route => route.abort());
  await launchApp(page);
  await getButton(page, /did not load/).waitFor();
  await captureState(page, 'public-parcels-error');
});

test('1,000 real parcels', async ({page}) => {
  test.skip(!hasReferenceData, 'REFERENCE_DATA_DIR is not set');
  const owner = await createAccount();
  const items = readReferenceParcels('bucharest_sector2').map(({ring}, index) =>
    createNewParcel({name: `Lotul ${index + 1}`, landUse: 'built-up', visibility: 'public', vertices: createVertices(ring)}),
  );
  while (items.length > 0) {
    await pushItems(owner, items.splice(0, PUSH_BATCH_SIZE));
  }
  await launchApp(page, {position: convertToLatLon({x70: 329_600, y70: 590_000})});
  await getText(page, 'GPS ±3 m').waitFor();
  for (const zoom of [18, 17, 15.5, 13]) {
    await setZoom(page, zoom);
    await captureState(page, `public-parcels-zoom-${zoom}`);
  }
});

test('publishing and overlap', async ({page}) => {
  const origin = getTestOrigin(21);
  await publishParcel(origin, {name: 'Lotul de la fântână'});
  await publishParcel({x70: origin.x70 + 28, y70: origin.y70 + 65}, {name: LONG_NAME});
  await startSignedIn(page, {items: [createNewParcel({vertices: createRectangle({x70: origin.x70 - 4, y70: origin.y70 + 35})})]});
  await openOwnItem(page, 'Orchard');
  await getButton(page, 'See where').waitFor();
  await captureState(page, 'overlap-notice');
  await tapButton(page, 'See where');
  await captureState(page, 'overlap-sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Make public');
  await captureState(page, 'publish-sheet');
});

test('hidden parcel', async ({page}) => {
  const {owner, item} = await publishParcel(getTestOrigin(22));
  await Promise.all([1, 2, 3].map(() => reportAsNewUser(item)));
  await startSignedIn(page, {account: owner});
  await openOwnItem(page, 'Orchard');
  await getText(page, 'Reported as').waitFor();
  await captureState(page, 'hidden-notice');
});

test('experts', async ({page}) => {
  await launchApp(page);
  await tapButton(page, 'Experts');
  await getText(page, 'Borna Veche Cadastru').waitFor();
  await captureState(page, 'experts-list');
  await tapButton(page, /^Jalon/);
  await captureState(page, 'experts-detail');
  await tapButton(page, 'Back');
  await tapButton(page, /^County: /);
  await captureState(page, 'experts-county-picker');
  await tapButton(page, 'Close');
  await selectOption(page, 'Notary');
  await selectCounty(page, 'Covasna');
  await getText(page, 'No experts for this filter.').waitFor();
  await captureState(page, 'experts-empty');

  await setDeviceState(page, {isAirplaneMode: true});
  await selectOption(page, 'Surveyor');
  await captureState(page, 'experts-offline-empty');
  await tapButton(page, /^County: /);
  await selectOption(page, 'All counties');
  await captureState(page, 'experts-offline-saved');
});

test('experts while loading and after a failure', async ({page}) => {
  await page.route('**/experts?type=surveyor*', () => {});
  await page.route('**/experts?type=lawyer*', route => route.abort());
  await launchApp(page);
  await tapButton(page, 'Experts');
  await captureState(page, 'experts-loading');
  await selectOption(page, 'Lawyer');
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'experts-error');
});
