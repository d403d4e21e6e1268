import type {Page} from '@playwright/test';

import testLogins from '../server/dev/testLogins.json';
import {convertToStereo70} from '../core/src/stereo70';
import {formatParcelId} from '../core/src/validation';
import {startSignedIn} from './flows/account';
import {
  createWaitingOwner,
  getParcelCenter,
  getStartState,
  getTestOrigin,
  isPublic,
  openModeration,
  openPublicParcel,
  publishParcel,
  reportAsNewUser,
  selectTab,
  sendReport,
} from './flows/community';
import {tapMap} from './flows/measure';
import {listMessages, waitForMessage} from './support/inbox';
import {
  getButton,
  getField,
  getText,
  launchApp,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

/** The dev seeds leave this city without an office address. */
const VAMA_BUZAULUI = {lat: 45.59, lon: 25.99};
/** Longer than a sheet takes to open. */
const SHEET_DELAY_MS = 1000;

async function hideOpenCase(page: Page) {
  await tapButton(page, 'Hide parcel');
  await expect(getText(page, 'Hide this parcel?')).toBeVisible();
  await tapButton(page, 'Hide parcel');
}

test(
  'three reports take a parcel off others’ maps and put it in Moderation',
  {tag: '@acceptance'},
  async ({page, browser}) => {
    const origin = getTestOrigin(10);
    const neighborOrigin = {...origin, x70: origin.x70 - 45};
    await publishParcel(origin, {name: 'Disputed field'});
    await publishParcel(neighborOrigin, {name: 'Undisputed field'});

    for (const reasonLabel of ['Wrong location', 'Does not exist', 'Other']) {
      const reporterPage = await browser.newPage();
      await startSignedIn(reporterPage, {state: getStartState(origin)});
      await openPublicParcel(reporterPage, getParcelCenter(origin));
      await tapButton(reporterPage, 'Report');
      await sendReport(reporterPage, reasonLabel);
      await reporterPage.close();
    }

    // The neighbour proves that public parcels have loaded.
    const visitorPage = await browser.newPage();
    await launchApp(visitorPage, getStartState(origin));
    await openPublicParcel(visitorPage, getParcelCenter(neighborOrigin));
    await tapButton(visitorPage, 'Close');
    await tapMap(visitorPage, getParcelCenter(origin));
    await visitorPage.waitForTimeout(SHEET_DELAY_MS);
    await expect(getText(visitorPage, 'Public parcel')).toHaveCount(0);
    await visitorPage.close();

    await openModeration(page);
    await expect(
      getButton(page, /^Disputed field.*3 reports.*Hidden automatically/),
    ).toBeVisible();
    await expect
      .poll(() => listMessages(testLogins.emails.moderator))
      .toContainEqual(
        expect.objectContaining({
          text: expect.stringContaining('Disputed field'),
        }),
      );
  },
);

test('dismissing the reports shows the parcel again', async ({page}) => {
  const {item} = await publishParcel(getTestOrigin(11), {
    name: 'Rightful field',
  });
  await Promise.all([1, 2, 3].map(() => reportAsNewUser(item)));
  await openModeration(page);

  await tapButton(page, /^Rightful field/);
  await tapButton(page, 'Dismiss all');

  await expect(page.getByRole('tab', {name: 'Reports'})).toBeVisible();
  await expect(getButton(page, /^Rightful field/)).toHaveCount(0);
  expect(await isPublic(item)).toBe(true);
});

test('a moderator hides a parcel and restores it, and the history records both', async ({
  page,
}) => {
  const {item} = await publishParcel(getTestOrigin(12), {
    name: 'Misplaced field',
  });
  await reportAsNewUser(item);
  await openModeration(page);

  await tapButton(page, /^Misplaced field/);
  await hideOpenCase(page);
  await selectTab(page, 'Hidden');
  expect(await isPublic(item)).toBe(false);

  await tapButton(page, /^Misplaced field/);
  await tapButton(page, 'Restore parcel');
  await selectTab(page, 'History');
  expect(await isPublic(item)).toBe(true);
  await expect(getText(page, formatParcelId(item.id))).toHaveCount(2);
});

test('confirming a town hall address mails the user who waits for it', async ({
  page,
}) => {
  const owner = await createWaitingOwner(convertToStereo70(VAMA_BUZAULUI));
  await openModeration(page);
  await selectTab(page, 'Town halls');

  await tapButton(page, /^Vama Buzăului.*1 user waiting/);
  await getField(page, 'Office e-mail').fill(
    'registratura@vamabuzaului.example',
  );
  await page.getByRole('checkbox').click();
  await tapButton(page, 'Save');

  await expect(getText(page, 'Address saved')).toBeVisible();
  await waitForMessage(owner.email, 'You can now send your request');
});

test('editing a confirmed address withdraws its confirmation', async ({
  page,
}) => {
  await openModeration(page);
  await selectTab(page, 'Town halls');
  await getField(page, 'Search cities').fill('sulina');
  await tapButton(page, /^Sulina/);
  await expect(page.getByRole('checkbox')).toBeChecked();

  await getField(page, 'Office e-mail').fill('cadastru@sulina.example');

  await expect(page.getByRole('checkbox')).not.toBeChecked();
});
