import type {Page} from '@playwright/test';

import {createNewParcel} from '../test/itemFixtures';
import {generateEmail, startSignedIn} from './flows/account';
import {openItem} from './flows/items';
import {getButton, getField, launchApp, tapButton} from './support/phone';
import {expect, test} from './support/test';

/** Freezes the page's timers, so that the interval between the taps does not depend on the machine's load. */
async function doubleTapButton(page: Page, name: string) {
  const button = getButton(page, name);
  await button.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(150);
  }
  await page.clock.resume();
}

test.beforeEach(({page}) => page.clock.install());

test('a double tap on Measure parcel does not start digitizing', async ({
  page,
}) => {
  await launchApp(page);
  await expect(getButton(page, 'Measure parcel')).toBeEnabled();

  await doubleTapButton(page, 'Measure parcel');

  await expect(getButton(page, 'Digitize')).toBeVisible();
});

test('a double tap on Send does not dismiss the status', async ({page}) => {
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');
  await tapButton(page, 'Share');
  await getField(page, 'E-mail addresses').fill(generateEmail());

  await doubleTapButton(page, 'Send');

  await expect(getButton(page, 'Done')).toBeVisible();
});

test('a double tap does not close the sheet that it opens', async ({page}) => {
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');

  await doubleTapButton(page, 'Edit, copy or delete');

  await expect(getButton(page, 'Delete')).toBeVisible();
});
