import {createNewParcel, createRectangle} from '../test/itemFixtures';
import {createAccount, startSignedIn, submitSignIn} from './flows/account';
import {
  getParcelCenter,
  getStartState,
  getTestOrigin,
  isPublic,
  openOwnItem,
  openPublicParcel,
  publishParcel,
  reportAsNewUser,
  selectOption,
  sendReport,
} from './flows/community';
import {
  getButton,
  getField,
  getText,
  launchApp,
  setDeviceState,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

test('a tap on a public parcel shows its name, land use and area, without an account', async ({
  page,
}) => {
  const origin = getTestOrigin(0);
  await publishParcel(origin, {
    name: 'Walnut field',
    ownerNames: 'Family of the owner',
  });
  await launchApp(page, getStartState(origin));

  await openPublicParcel(page, getParcelCenter(origin));

  await expect(getText(page, 'Walnut field')).toBeVisible();
  await expect(getText(page, 'Arable · 2,000 m²')).toBeVisible();
  await expect(getText(page, 'Family of the owner')).toHaveCount(0);
});

test('Go leads to the corners of a public parcel', async ({page}) => {
  const origin = getTestOrigin(1);
  await publishParcel(origin);
  await launchApp(page, getStartState(origin));
  await openPublicParcel(page, getParcelCenter(origin));

  await tapButton(page, 'Go');

  await expect(getText(page, /Corner \d of 4/).first()).toBeVisible();
});

test('Report asks for sign-in, and then continues', async ({page}) => {
  const origin = getTestOrigin(2);
  await publishParcel(origin);
  const reporter = await createAccount();
  await launchApp(page, getStartState(origin));
  await openPublicParcel(page, getParcelCenter(origin));

  await tapButton(page, 'Report');
  await submitSignIn(page, reporter.email);

  await sendReport(page);
});

test('a second report from one user is refused, and its text stays', async ({
  page,
}) => {
  const origin = getTestOrigin(3);
  await publishParcel(origin);
  await startSignedIn(page, {state: getStartState(origin)});
  await openPublicParcel(page, getParcelCenter(origin));
  await tapButton(page, 'Report');
  await sendReport(page);

  await openPublicParcel(page, getParcelCenter(origin));
  await tapButton(page, 'Report');
  await selectOption(page, 'Other');
  await getField(page, 'Details').fill('Reporting it once more.');
  await tapButton(page, 'Send report');

  await expect(
    getText(page, 'You have already reported this parcel.'),
  ).toBeVisible();
  await expect(getField(page, 'Details')).toHaveValue(
    'Reporting it once more.',
  );
});

test('a report written offline can be sent after reconnecting', async ({
  page,
}) => {
  const origin = getTestOrigin(4);
  await publishParcel(origin);
  await startSignedIn(page, {state: getStartState(origin)});
  await openPublicParcel(page, getParcelCenter(origin));
  await setDeviceState(page, {isAirplaneMode: true});
  await tapButton(page, 'Report');
  await expect(getButton(page, 'Send report')).toBeDisabled();

  await setDeviceState(page, {isAirplaneMode: false});

  await sendReport(page);
});

test('an owner makes a parcel public, and private again', async ({page}) => {
  const {items} = await startSignedIn(page, {
    items: [createNewParcel({vertices: createRectangle(getTestOrigin(5))})],
  });
  await openOwnItem(page, 'Orchard');

  await tapButton(page, 'Make public');
  await expect(getText(page, 'They will never see')).toBeVisible();
  await tapButton(page, 'Make public');
  await expect.poll(() => isPublic(items[0]!)).toBe(true);

  await tapButton(page, 'Make private');
  await expect.poll(() => isPublic(items[0]!)).toBe(false);
});

test('an overlap shows its area and leads to Report with the reason chosen', async ({
  page,
}) => {
  const origin = getTestOrigin(6);
  await publishParcel(origin, {name: 'Neighbouring field'});
  await startSignedIn(page, {
    items: [
      createNewParcel({
        vertices: createRectangle({...origin, y70: origin.y70 + 35}),
      }),
    ],
  });
  await openOwnItem(page, 'Orchard');
  await expect(getText(page, 'They share 600 m²')).toBeVisible();

  await tapButton(page, 'See where');
  await tapButton(page, 'Report Neighbouring field');

  await expect(
    page.getByRole('radio', {name: 'Overlaps my land'}),
  ).toBeChecked();
});

test('the owner of a hidden parcel sees why', async ({page}) => {
  const {owner, item} = await publishParcel(getTestOrigin(7));
  await Promise.all([1, 2, 3].map(() => reportAsNewUser(item)));
  await startSignedIn(page, {account: owner});

  await openOwnItem(page, 'Orchard');

  await expect(
    getText(
      page,
      /Several users reported this parcel.*Reported as: Wrong location\./,
    ),
  ).toBeVisible();
});
