import {convertToStereo70} from '../core/src/stereo70';
import {createNewParcel, createRectangle} from '../test/itemFixtures';
import {callApi, signUp, startSignedIn, submitSignUp} from './flows/account';
import {createModeratorSession} from './flows/community';
import {
  fillApplicant,
  generateApplicantName,
  getHeading,
  getItemRow,
  HARMAN_ORIGIN,
  openItem,
  submitParcel,
  VALID_CNP,
} from './flows/items';
import {measureParcel} from './flows/measure';
import {listMessages, readAttachment, waitForMessage} from './support/inbox';
import {
  getButton,
  getField,
  getText,
  launchApp,
  restartApp,
  setDeviceState,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

const OFFICE_EMAIL = 'registratura@sanpetru-bv.example';

test('a parcel measured offline syncs and reaches the town hall as a PDF', async ({
  page,
}) => {
  const applicantName = generateApplicantName();
  await launchApp(page);
  await signUp(page);
  await setDeviceState(page, {isAirplaneMode: true});

  await measureParcel(page, {name: 'Orchard', landUse: 'Arable'});
  await tapButton(page, 'Keep private');
  await expect(getText(page, '2,000 m²')).toBeVisible();
  await expect(getText(page, '180.0 m')).toBeVisible();
  await expect(getText(page, 'On this phone')).toBeVisible();

  await setDeviceState(page, {isAirplaneMode: false});
  await expect(getText(page, 'Synced')).toBeVisible();
  await expect(getText(page, 'Sânpetru, Brașov')).toBeVisible();

  await submitParcel(page, applicantName);
  await expect(getHeading(page, 'Sent')).toBeVisible();
  const message = await waitForMessage(OFFICE_EMAIL, applicantName);
  expect(message.text).toContain('2.000 m²');
  expect(readAttachment(message, '.pdf')).toMatch(/^%PDF-/);
});

test(
  'a request with an invalid CNP is refused, and with a valid one is sent',
  {tag: '@acceptance'},
  async ({page}) => {
    const applicantName = generateApplicantName();
    await startSignedIn(page, {items: [createNewParcel()]});
    await openItem(page, 'Orchard');
    await tapButton(page, 'Submit to town hall');
    await expect(getText(page, OFFICE_EMAIL)).toBeVisible();

    await fillApplicant(page, applicantName, '1800101120018');
    await tapButton(page, 'Send request');
    await expect(getText(page, 'This CNP is not valid')).toBeVisible();

    await getField(page, 'CNP').fill(VALID_CNP);
    await tapButton(page, 'Send request');
    await expect(getHeading(page, 'Sent')).toBeVisible();
    expect((await waitForMessage(OFFICE_EMAIL, applicantName)).text).toContain(
      VALID_CNP,
    );
  },
);

test('a request queued offline survives a restart and goes out by itself', async ({
  page,
}) => {
  const applicantName = generateApplicantName();
  await startSignedIn(page, {
    items: [createNewParcel()],
    state: {isAirplaneMode: true},
  });
  await openItem(page, 'Orchard');
  await submitParcel(page, applicantName);
  await expect(getHeading(page, 'Queued')).toBeVisible();
  await expect(
    getText(page, 'the next time Hotar is open with a connection'),
  ).toBeVisible();

  await restartApp(page);
  await setDeviceState(page, {isAirplaneMode: false});

  await waitForMessage(OFFICE_EMAIL, applicantName);
  await tapButton(page, 'My items');
  await expect(getItemRow(page, 'Orchard')).toContainText('Sent to town hall');
});

test('a request whose response is lost is mailed once', async ({page}) => {
  const applicantName = generateApplicantName();
  await startSignedIn(page, {items: [createNewParcel()]});
  await page.route(
    '**/submit',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  const repeatedResponse = page.waitForResponse('**/submit', {timeout: 60_000});
  await openItem(page, 'Orchard');
  await submitParcel(page, applicantName);

  expect((await repeatedResponse).ok()).toBe(true);
  await expect(getHeading(page, 'Sent')).toBeVisible();
  expect(await listMessages(OFFICE_EMAIL, applicantName)).toHaveLength(1);
});

test('without an office address the PDF goes to the user', async ({page}) => {
  const vertices = createRectangle(HARMAN_ORIGIN);
  const {account} = await startSignedIn(page, {
    items: [createNewParcel({vertices})],
  });
  await openItem(page, 'Orchard');
  await tapButton(page, 'Submit to town hall');
  await expect(getText(page, 'No office address on file')).toBeVisible();
  await expect(getField(page, 'CNP')).toBeHidden();

  await getField(page, 'Full name').fill(generateApplicantName());
  await getField(page, 'Phone').fill('0700 000 000');
  await tapButton(page, 'E-mail me the PDF');

  await expect(getHeading(page, 'Sent')).toBeVisible();
  expect(
    readAttachment(await waitForMessage(account.email, 'Orchard'), '.pdf'),
  ).toMatch(/^%PDF-/);
});

test('a queued request that finds no office address leads to the PDF', async ({
  page,
}) => {
  const applicantName = generateApplicantName();
  const vertices = createRectangle(HARMAN_ORIGIN);
  await page.route('**/cities', route =>
    route.request().url().includes('/items/')
      ? route.continue()
      : route.abort(),
  );
  await startSignedIn(page, {
    items: [createNewParcel({vertices})],
    state: {isAirplaneMode: true},
  });
  await openItem(page, 'Orchard');
  await submitParcel(page, applicantName);

  await setDeviceState(page, {isAirplaneMode: false});
  await tapButton(page, 'Get the PDF to print');

  await expect(getField(page, 'Full name')).toHaveValue(applicantName);
  await tapButton(page, 'E-mail me the PDF');
  await expect(getHeading(page, 'Sent')).toBeVisible();
});

test('a request for a parcel edited while it was queued is shown again for review', async ({
  page,
}) => {
  const applicantName = generateApplicantName();
  await startSignedIn(page, {
    items: [createNewParcel()],
    state: {isAirplaneMode: true},
  });
  await openItem(page, 'Orchard');
  await submitParcel(page, applicantName);
  await tapButton(page, 'Done');
  await tapButton(page, 'Edit, copy or delete');
  await tapButton(page, 'Edit');
  await getField(page, 'Name').fill('Old orchard');
  await tapButton(page, 'Save changes');

  await setDeviceState(page, {isAirplaneMode: false});
  await tapButton(page, 'Check and send again');

  await expect(getField(page, 'CNP')).toHaveValue(VALID_CNP);
  await page.getByRole('checkbox').check();
  await tapButton(page, 'Send request');
  await waitForMessage(OFFICE_EMAIL, applicantName);
});

test('a repeat is confirmed first, and a fourth request in a day is blocked', async ({
  page,
}) => {
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');
  await submitParcel(page, generateApplicantName());
  for (let repeatCount = 0; repeatCount < 2; repeatCount += 1) {
    await tapButton(page, 'Done');
    await submitParcel(page, generateApplicantName());
    await tapButton(page, 'Send again');
  }
  await tapButton(page, 'Done');

  await tapButton(page, 'Submit to town hall');

  await expect(getText(page, 'at most 3 times in 24 hours')).toBeVisible();
  await expect(getButton(page, 'Send request')).toBeDisabled();
});

test('tarla and parcelă added on the form appear in the preview', async ({
  page,
}) => {
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');
  await tapButton(page, 'Submit to town hall');
  await fillApplicant(page, 'Applicant');

  await tapButton(page, 'Add tarla and parcelă');
  await getField(page, 'Block (tarla)').fill('12');
  await getField(page, 'Plot (parcelă)').fill('345/6');
  await tapButton(page, 'Save');
  await tapButton(page, 'Read the request first');

  await expect(page.getByRole('dialog')).toContainText(
    `Applicant, CNP ${VALID_CNP}`,
  );
  await expect(page.getByRole('dialog')).toContainText('345/6');
});

test('a request that the office refuses can be printed instead', async ({
  page,
}) => {
  // In Teliu, Brașov, which no other test uses.
  const vertices = createRectangle(convertToStereo70({lat: 45.7, lon: 25.85}));
  const {account, items} = await startSignedIn(page, {
    items: [createNewParcel({vertices})],
  });
  await callApi('PUT', `/moderation/town-halls/${items[0]?.siruta}`, {
    token: (await createModeratorSession()).token,
    body: {email: 'office@refused.example', isConfirmed: true},
  });
  await openItem(page, 'Orchard');
  await submitParcel(page, generateApplicantName());

  await tapButton(page, 'Get the PDF to print');
  await getField(page, 'Full name').fill(generateApplicantName());
  await getField(page, 'Phone').fill('0700 000 000');
  await tapButton(page, 'E-mail me the PDF');

  await waitForMessage(account.email, 'Orchard');
});

test('Submit without an account continues after signing up', async ({page}) => {
  await launchApp(page);
  await measureParcel(page, {name: 'Orchard'});
  await tapButton(page, 'Keep private');

  await tapButton(page, 'Submit to town hall');
  await submitSignUp(page);
  await tapButton(page, 'Move to my account');

  await expect(getText(page, OFFICE_EMAIL)).toBeVisible();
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

  await expect(getText(page, OFFICE_EMAIL)).toBeVisible();
});
