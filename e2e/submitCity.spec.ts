import {convertToStereo70} from '../core/src/stereo70';
import {createNewParcel, createRectangle} from '../test/itemFixtures';
import {startSignedIn} from './flows/account';
import {
  fillApplicant,
  findOriginNearBoundary,
  generateApplicantName,
  openItem,
} from './flows/items';
import {measureParcel} from './flows/measure';
import {waitForMessage} from './support/inbox';
import {
  getButton,
  getField,
  getText,
  restartApp,
  setDeviceState,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

/** Inside Romania's bounding box, but in no city. */
const BLACK_SEA_ORIGIN = convertToStereo70({lat: 44.2, lon: 29.2});

test('a city that the server cannot detect is picked from the list', async ({
  page,
}) => {
  const vertices = createRectangle(BLACK_SEA_ORIGIN);
  await startSignedIn(page, {
    items: [createNewParcel({vertices})],
  });
  const applicantName = generateApplicantName();
  await openItem(page, 'Orchard');
  await tapButton(page, 'Submit to town hall');
  await expect(getButton(page, 'Send request')).toBeDisabled();

  await tapButton(page, 'Choose the city');
  await getField(page, 'City, commune or county').fill('prejmer');
  await page.getByRole('radio', {name: 'Prejmer'}).click();
  await fillApplicant(page, applicantName);
  await tapButton(page, 'Send request');

  await waitForMessage('registratura@prejmer-bv.example', applicantName);
});

test('a city picked offline from the cached list survives the sync', async ({
  page,
}) => {
  const applicantName = generateApplicantName();
  await startSignedIn(page);
  await page.waitForFunction(() =>
    localStorage.getItem('hotar.plain.device/cities'),
  );
  await setDeviceState(page, {isAirplaneMode: true});
  await restartApp(page);
  await measureParcel(page, {name: 'Orchard'});
  await tapButton(page, 'Keep private');
  await tapButton(page, 'Submit to town hall');
  await expect(getButton(page, 'Send request')).toBeDisabled();

  await tapButton(page, 'Choose the city');
  await getField(page, 'City, commune or county').fill('prejmer');
  await page.getByRole('radio', {name: 'Prejmer'}).click();
  await fillApplicant(page, applicantName);
  await tapButton(page, 'Send request');
  await setDeviceState(page, {isAirplaneMode: false});

  await waitForMessage('registratura@prejmer-bv.example', applicantName);
  await tapButton(page, 'Done');
  await expect(getText(page, 'Prejmer, Brașov')).toBeVisible();
});

test('a parcel near a city boundary needs its city confirmed', async ({
  page,
}) => {
  const vertices = createRectangle(await findOriginNearBoundary());
  await startSignedIn(page, {items: [createNewParcel({vertices})]});
  await openItem(page, 'Orchard');
  await tapButton(page, 'Submit to town hall');
  await expect(getButton(page, 'Send request')).toBeDisabled();

  await tapButton(page, 'Sânpetru');

  await expect(getButton(page, 'Send request')).toBeEnabled();
});
