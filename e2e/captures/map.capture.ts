import {createNewParcel, createRectangle, PARCEL_ORIGIN} from '../../test/itemFixtures';
import {startSignedIn} from '../flows/account';
import {getOffsetPosition, measurePoint, recordParcel, setPosition} from '../flows/measure';
import {captureState} from '../support/capture';
import {getText, installApp, launchApp, setDeviceState, tapButton} from '../support/phone';
import {test} from '../support/test';

test('introduction', async ({page}) => {
  await installApp(page);
  await captureState(page, 'intro-1');
  await tapButton(page, 'Next');
  await captureState(page, 'intro-2');
  await tapButton(page, 'Next');
  await captureState(page, 'intro-3');
});

test('map with a position', async ({page}) => {
  await launchApp(page);
  await getText(page, 'GPS ±3 m').waitFor();
  await captureState(page, 'map-first-run');
  await setDeviceState(page, {isAirplaneMode: true, accuracyM: 12});
  await getText(page, 'GPS ±12 m').waitFor();
  await captureState(page, 'map-offline');
  await tapButton(page, 'GPS ±12 m');
  await captureState(page, 'map-gps-sheet');
});

test('map with own parcels, a point and a draft', async ({page}) => {
  const pastureOrigin = {...PARCEL_ORIGIN, x70: PARCEL_ORIGIN.x70 + 40};
  await startSignedIn(page, {
    items: [
      createNewParcel({name: 'Lotul bunicii'}),
      createNewParcel({name: 'Pășunea de la Valea Lungă, lângă pârâu', vertices: createRectangle(pastureOrigin)}),
    ],
  });
  await measurePoint(page, {name: 'Fântâna', position: getOffsetPosition(-10, 45)});
  await tapButton(page, 'Back');
  await recordParcel(page, [getOffsetPosition(0, -15), getOffsetPosition(20, -15)]);
  await tapButton(page, 'Close');
  await tapButton(page, 'Keep for later');
  await setPosition(page, getOffsetPosition(30, 30));
  await tapButton(page, 'Show my position');
  await captureState(page, 'map-own-items');
});

const LOCATION_STATES = [
  ['undetermined', {permission: 'undetermined'}, 'Hotar needs your location'],
  ['denied', {permission: 'denied'}, 'Location is not allowed'],
  ['blocked', {permission: 'blocked'}, 'Location is blocked'],
  ['approximate', {permission: 'approximate'}, 'Precise location is off'],
  ['disabled', {gpsStatus: 'off'}, 'Location is switched off'],
  ['waiting', {gpsStatus: 'no_fix'}, 'Waiting for GPS'],
  ['outside', {position: {lat: 48.85, lon: 2.35}}, 'You are outside Romania'],
] as const;

for (const [name, state, title] of LOCATION_STATES) {
  test(`map with location ${name}`, async ({page}) => {
    await launchApp(page, state);
    await getText(page, title).waitFor();
    await captureState(page, `map-location-${name}`);
  });
}
