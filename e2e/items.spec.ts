import type {Page} from '@playwright/test';

import {
  createNewParcel,
  createNewPoint,
  createRectangle,
  createVertices,
  PARCEL_ORIGIN,
} from '../test/itemFixtures';
import {startSignedIn} from './flows/account';
import {getHeading, getItemRow, openItem} from './flows/items';
import {
  getButton,
  getField,
  getText,
  setDeviceState,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

async function readSharedFile(page: Page) {
  await page.waitForFunction(() => window.device.log.sharedFiles.length > 0);
  return page.evaluate(() => {
    const {name, content} = window.device.log.sharedFiles[0]!;
    return {
      name,
      text:
        typeof content === 'string'
          ? content
          : new TextDecoder().decode(content),
    };
  });
}

test(
  'a new account has no measurements yet',
  {tag: '@acceptance'},
  async ({page}) => {
    await startSignedIn(page);

    await tapButton(page, 'My items');

    await expect(
      getText(page, 'No measurements yet. Tap Measure to start.'),
    ).toBeVisible();
  },
);

test('the list is filtered by kind, sync state and text without diacritics', async ({
  page,
}) => {
  await startSignedIn(page, {
    items: [
      createNewParcel({name: 'Pășune'}),
      createNewParcel(),
      createNewPoint(),
    ],
  });
  await tapButton(page, 'My items');

  await page.getByRole('radio', {name: 'Parcels'}).click();
  await expect(getItemRow(page, 'Boundary stone')).toBeHidden();

  await tapButton(page, 'Search');
  await getField(page, 'Name, city or ID').fill('pasune');
  await expect(getItemRow(page, 'Orchard')).toBeHidden();
  await expect(getItemRow(page, 'Pășune')).toBeVisible();

  await tapButton(page, 'Sync state');
  await page.getByRole('radio', {name: /^On this phone/}).click();
  await tapButton(page, 'Show all');
  await expect(getItemRow(page, 'Boundary stone')).toBeVisible();
});

test.describe('the comparison with the deed', () => {
  for (const [deedAreaM2, verdict] of [
    [2200, 'Agrees with the deed'],
    [2300, 'Differs from the deed'],
  ] as const) {
    test(`says "${verdict}" for 2,000 m² against ${deedAreaM2} m²`, async ({
      page,
    }) => {
      await startSignedIn(page, {items: [createNewParcel({deedAreaM2})]});

      await openItem(page, 'Orchard');

      await expect(getText(page, verdict)).toBeVisible();
    });
  }
});

test('a CSV is exported offline, where the PDF is unavailable', async ({
  page,
}) => {
  await startSignedIn(page, {
    items: [createNewParcel({name: 'Pășune'})],
    state: {isAirplaneMode: true},
  });
  await openItem(page, 'Pășune');

  await tapButton(page, 'Export');
  await expect(getButton(page, /^PDF/)).toBeDisabled();
  await tapButton(page, /^CSV/);

  expect(await readSharedFile(page)).toEqual({
    name: 'Pasune.csv',
    text: expect.stringContaining('3,469440.00,550000.00,'),
  });
});

test('the PDF is exported online', async ({page}) => {
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');

  await tapButton(page, 'Export');
  await tapButton(page, /^PDF/);

  expect(await readSharedFile(page)).toEqual({
    name: 'Orchard.pdf',
    text: expect.stringMatching(/^%PDF-/),
  });
});

test('coordinates are copied as a table', async ({page}) => {
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');

  await tapButton(page, 'Copy coordinates');

  expect(await page.evaluate(() => window.device.log.clipboardText)).toContain(
    '\n4\t469440.00\t549950.00\t',
  );
});

test('an item is deleted after a confirmation', async ({page}) => {
  await startSignedIn(page, {items: [createNewParcel()]});
  await openItem(page, 'Orchard');

  await tapButton(page, 'Edit, copy or delete');
  await tapButton(page, 'Delete');
  await expect(getHeading(page, 'Delete “Orchard”?')).toBeVisible();
  await tapButton(page, 'Delete');

  await expect(getText(page, 'No measurements yet')).toBeVisible();
});

test('a change that cannot be stored is reported and not applied', async ({
  page,
}) => {
  const vertices = createRectangle({x70: 470_900, y70: 548_100});
  await startSignedIn(page, {
    items: [createNewParcel({visibility: 'public', vertices})],
  });
  await openItem(page, 'Orchard');
  await setDeviceState(page, {isStorageFull: true});

  await tapButton(page, 'Make private');

  await expect(getText(page, 'The phone could not store this')).toBeVisible();
  await expect(getButton(page, 'Make private')).toBeVisible();
});

test('the table of a 2,000-vertex parcel renders only the rows near the screen', async ({
  page,
}) => {
  const points = Array.from({length: 2000}, (_, index) => ({
    x70: PARCEL_ORIGIN.x70 + 400 * Math.cos((index * Math.PI) / 1000),
    y70: PARCEL_ORIGIN.y70 + 400 * Math.sin((index * Math.PI) / 1000),
  }));
  await startSignedIn(page, {
    items: [createNewParcel({vertices: createVertices(points)})],
  });
  await openItem(page, 'Orchard');
  const rows = page.getByRole('group', {name: /^Number \d+:/});

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByRole('group', {name: /^Number 2000:/})).toBeVisible({
      timeout: 1000,
    });
  }).toPass();

  expect(await rows.count()).toBeLessThan(100);
});
