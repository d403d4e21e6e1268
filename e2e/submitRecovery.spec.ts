import {convertToStereo70} from '../core/src/stereo70';
import {createNewParcel, createRectangle} from '../test/itemFixtures';
import {startSignedIn, submitSignUp} from './flows/account';
import {fillApplicant, openItem} from './flows/items';
import {measureParcel} from './flows/measure';
import {waitForMessage} from './support/inbox';
import {
  getButton,
  getField,
  getText,
  launchApp,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

/** Inside Romania's bounding box, but in no city. */
const BLACK_SEA_ORIGIN = convertToStereo70({lat: 44.2, lon: 29.2});

test('a city that the server cannot detect is picked from the list', async ({
  page,
}) => {
  const vertices = createRectangle(BLACK_SEA_ORIGIN);
  const {account} = await startSignedIn(page, {
    items: [createNewParcel({vertices})],
  });
  const applicantName = `Applicant ${account.user.id.slice(0, 8)}`;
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

test('Submit offers to move a parcel that was left out at sign-up', async ({
  page,
}) => {
  await launchApp(page);
  await measureParcel(page, {name: 'Orchard'});
  await tapButton(page, 'Keep private');
  await tapButton(page, 'Submit to town hall');
  await submitSignUp(page);
  await tapButton(page, 'Close');

  await tapButton(page, 'Move into this account');
  await tapButton(page, 'Move to my account');

  await expect(getText(page, 'registratura@sanpetru-bv.example')).toBeVisible();
});
