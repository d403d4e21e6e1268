import {formatParcelId} from '../../core/src/validation/parcelId';
import {createNewParcel} from '../../test/itemFixtures';
import {startSignedIn} from '../flows/account';
import {
  openListFile,
  openListImport,
  PLAN_TABLE,
  searchLatLon,
  searchParcelId,
  searchStereo70,
  startStakeOut,
} from '../flows/find';
import {getOffsetPosition, setPosition} from '../flows/measure';
import {captureState} from '../support/capture';
import {getText, launchApp, setDeviceState, tapButton} from '../support/phone';
import {test} from '../support/test';

test('find coordinates', async ({page}) => {
  await launchApp(page);
  await tapButton(page, 'Find');
  await captureState(page, 'find-empty');
  await searchStereo70(page, '330000', '590000');
  await getText(page, /Săcuieu/).waitFor();
  await captureState(page, 'find-result');
  await tapButton(page, /^Change search/);
  await searchLatLon(page, '26.10', '44.43');
  await captureState(page, 'find-outside');
  await setDeviceState(page, {isAirplaneMode: true});
  await searchLatLon(page, '44.81', '20.46');
  await captureState(page, 'find-border-offline');
});

test('find parcel', async ({page}) => {
  const name = 'Fâneața de la marginea pădurii, moștenită de la bunicul Gheorghe';
  const {items} = await startSignedIn(page, {items: [createNewParcel({name})]});
  await tapButton(page, 'Find');
  await searchParcelId(page, '7F3A-91C2-04BE');
  await getText(page, 'No parcel with this ID').waitFor();
  await captureState(page, 'find-id-not-found');
  await searchParcelId(page, formatParcelId(items[0]!.id));
  await captureState(page, 'find-parcel');
});

test('coordinate list', async ({page}) => {
  await launchApp(page);
  await openListImport(page);
  await captureState(page, 'list-empty');
  await openListFile(page, 'Plan.txt', PLAN_TABLE.replace('550000,00\t40', '55OOOO,00\t40'));
  await captureState(page, 'list-errors');
  await openListFile(page, 'Plan.txt', PLAN_TABLE);
  await captureState(page, 'list-preview');
  await tapButton(page, 'Save');
  await captureState(page, 'list-stored');
  await tapButton(page, 'Back');
  await captureState(page, 'find-with-list');
});

test('directions far', async ({page}) => {
  await launchApp(page, {position: {lat: 45.6427, lon: 25.5887}});
  await startStakeOut(page);
  await getText(page, /min ·/).waitFor();
  await captureState(page, 'directions-route');
  await setPosition(page, {lat: 45.665, lon: 25.58});
  await captureState(page, 'directions-driving');
  await setDeviceState(page, {isAirplaneMode: true});
  await setPosition(page, {lat: 45.66, lon: 25.64});
  await captureState(page, 'directions-offline');
  await setDeviceState(page, {isAirplaneMode: false});
  await setPosition(page, {lat: 44.4268, lon: 26.1025});
  await captureState(page, 'directions-no-route');
  await page.evaluate(() => window.device.changePermission('denied'));
  await captureState(page, 'directions-no-permission');
});

test('directions loading', async ({page}) => {
  await launchApp(page, {position: {lat: 45.6427, lon: 25.5887}});
  await page.route('**/routes', () => {});
  await tapButton(page, 'Find');
  await searchStereo70(page, '469400', '549950');
  await tapButton(page, 'Go');
  await captureState(page, 'directions-loading');
});

test('directions near', async ({page}) => {
  await launchApp(page, {position: getOffsetPosition(-30, -20)});
  await startStakeOut(page);
  await setDeviceState(page, {accuracyM: 6});
  await setPosition(page, getOffsetPosition(2, 0));
  await captureState(page, 'directions-reached');
  await setDeviceState(page, {accuracyM: 3});
  await setPosition(page, getOffsetPosition(-22, 21));
  await captureState(page, 'directions-near');
  await setDeviceState(page, {headingDeg: null});
  await tapButton(page, 'Next');
  await tapButton(page, 'Progress');
  await captureState(page, 'directions-menu');
});
