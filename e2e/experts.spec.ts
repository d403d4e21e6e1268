import type {Page} from '@playwright/test';

import {createNewParcel} from '../test/itemFixtures';
import {startSignedIn} from './flows/account';
import {
  createModeratorSession,
  openModeration,
  saveExpert,
  selectCounty,
  selectOption,
  selectTab,
} from './flows/community';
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

/** Each row of the directory ends with a phone number. */
function getExpertRows(page: Page) {
  return getButton(page, /· 0700/);
}

async function addNotary(page: Page, name: string, countyName: string) {
  await tapButton(page, 'Add expert');
  await selectOption(page, 'Notary');
  await getField(page, 'Name').fill(name);
  await selectCounty(page, countyName);
  await getField(page, 'Phone').fill('0700 000 900');
  await getField(page, 'E-mail').fill('contact@notar.example');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Save')).toHaveCount(0);
}

test(
  'the filter lists only active notaries of Cluj, and a county with none says so',
  {tag: '@acceptance'},
  async ({page, browser}) => {
    const moderatorPage = await browser.newPage();
    await openModeration(moderatorPage);
    await selectTab(moderatorPage, 'Experts');
    await selectOption(moderatorPage, 'Notary');
    await addNotary(moderatorPage, 'Birou notarial Someș', 'Cluj');
    await addNotary(moderatorPage, 'Birou notarial Feleac', 'Cluj');
    await addNotary(moderatorPage, 'Birou notarial Cibin', 'Sibiu');
    await tapButton(moderatorPage, /^Birou notarial Feleac/);
    await moderatorPage.getByRole('switch', {name: 'Active'}).click();
    await tapButton(moderatorPage, 'Save');
    await expect(getButton(moderatorPage, /Feleac.*Inactive/)).toBeVisible();
    await moderatorPage.close();

    await launchApp(page);
    await tapButton(page, 'Experts');
    await selectOption(page, 'Notary');
    await selectCounty(page, 'Cluj');
    // Pecete is the notary of Cluj in the dev seeds.
    await expect(getExpertRows(page)).toHaveText([
      /^Birou notarial Pecete/,
      /^Birou notarial Someș/,
    ]);

    await selectCounty(page, 'Covasna');
    await expect(getText(page, 'No experts for this filter.')).toBeVisible();
  },
);

test('the county starts at that of the latest parcel', async ({page}) => {
  await startSignedIn(page, {items: [createNewParcel()]});

  await tapButton(page, 'Experts');

  await expect(getButton(page, 'County: Brașov')).toBeVisible();
});

test('the detail screen calls and e-mails the expert', async ({page}) => {
  await launchApp(page);
  await tapButton(page, 'Experts');
  await tapButton(page, /^Borna Veche Cadastru/);

  await tapButton(page, 'Call');
  await tapButton(page, 'E-mail');

  expect(await page.evaluate(() => window.device.log.openedUrls)).toEqual([
    'tel:0700000101',
    'mailto:contact@veche-cadastru.example',
  ]);
});

test('the last results stay readable offline after a restart', async ({
  page,
}) => {
  await launchApp(page);
  await tapButton(page, 'Experts');
  await selectOption(page, 'Lawyer');
  await selectCounty(page, 'Cluj');
  await expect(getExpertRows(page)).toHaveCount(1);

  await setDeviceState(page, {isAirplaneMode: true});
  await restartApp(page);
  await tapButton(page, 'Experts');

  await expect(getExpertRows(page)).toHaveText([/^Cabinet de avocat Temei/]);
  await expect(getText(page, 'You are offline')).toBeVisible();
});

test('scrolling loads the next page', async ({page}) => {
  const moderator = await createModeratorSession();
  for (let number = 101; number <= 140; number++) {
    await saveExpert(moderator, {
      type: 'architect',
      name: `Atelier ${number}`,
      countyCode: 'TL',
      phone: `0700 000 ${number}`,
      email: 'contact@atelier.example',
      active: true,
    });
  }
  await launchApp(page);
  await tapButton(page, 'Experts');
  await selectOption(page, 'Architect');
  await selectCounty(page, 'Tulcea');
  await getText(page, 'Atelier 101').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getText(page, 'Atelier 140')).toBeVisible({timeout: 500});
  }).toPass();
});
