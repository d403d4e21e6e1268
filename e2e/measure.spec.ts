import type {Page} from '@playwright/test';

import {createCircle} from '../core/test/fixtures';
import {
  createNewParcel,
  createRectangle,
  createVertices,
} from '../test/itemFixtures';
import {createAccount, pushItems, startSignedIn} from './flows/account';
import {openItem} from './flows/items';
import {
  dragVertex,
  getOffsetPosition,
  getRectangle,
  measureParcel,
  measurePoint,
  recordParcel,
  setPosition,
  tapMap,
} from './flows/measure';
import {
  getButton,
  getText,
  launchApp,
  restartApp,
  setDeviceState,
  tapButton,
} from './support/phone';
import {expect, test} from './support/test';

const [A, B, C, D] = getRectangle();

const getArea = (page: Page) => page.getByTestId('parcel-area');

async function editVertices(page: Page) {
  await openItem(page, 'Orchard');
  await tapButton(page, 'Edit, copy or delete');
  await tapButton(page, 'Edit');
  await tapButton(page, 'Edit corners');
}

test(
  'a point recorded offline is saved locally and syncs on reconnection',
  {tag: '@acceptance'},
  async ({page}) => {
    await startSignedIn(page, {state: {isAirplaneMode: true}});

    await measurePoint(page, {name: 'Boundary stone', position: A});
    await expect(getText(page, 'On this phone')).toBeVisible();
    await expect(getText(page, '469400.00').first()).toBeVisible();
    await expect(getText(page, '549950.00').first()).toBeVisible();

    await setDeviceState(page, {isAirplaneMode: false});
    await expect(getText(page, 'Synced')).toBeVisible({timeout: 30_000});
  },
);

test(
  'a tap 35 m away is refused with its distance, and one 15 m away is accepted',
  {tag: '@acceptance'},
  async ({page}) => {
    await launchApp(page, {position: A});
    await tapButton(page, 'Measure point');
    await tapButton(page, 'Digitize');

    await tapMap(page, getOffsetPosition(0, 35));
    await expect(page.getByRole('alert')).toContainText('35 m from you');
    await expect(getButton(page, 'Save')).toBeHidden();

    await tapMap(page, getOffsetPosition(0, 15));
    await expect(getText(page, 'Measured point')).toBeVisible();
    await expect(getButton(page, 'Save')).toBeEnabled();
  },
);

test(
  'a 50 × 40 m rectangle measures 2,000 m² and 180 m',
  {tag: '@acceptance'},
  async ({page}) => {
    await launchApp(page, {position: A});

    await recordParcel(page, [A, B, C, D]);

    await expect(getArea(page)).toHaveText('2,000 m²');
    await expect(page.getByTestId('parcel-perimeter')).toHaveText('180.0 m');
  },
);

test(
  'crossing edges are reported and disable Save',
  {tag: '@acceptance'},
  async ({page}) => {
    await launchApp(page, {position: A});

    await recordParcel(page, [A, B, D, C]);

    await expect(getText(page, 'Edges cross')).toBeVisible();
    await expect(getButton(page, 'Save')).toBeDisabled();
  },
);

test('saving a new parcel invites publishing it, and Back returns to the Map', async ({
  page,
}) => {
  await launchApp(page, {position: A});

  await measureParcel(page, {
    name: 'Orchard',
    landUse: 'Arable',
    deedArea: '2.100',
  });
  await expect(getText(page, 'Make this parcel public?')).toBeVisible();
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');

  await expect(getButton(page, 'Measure parcel')).toBeVisible();
  await expect(getText(page, 'Continue measuring')).toBeHidden();
});

test('an unfinished parcel survives a restart', async ({page}) => {
  await launchApp(page, {position: A});
  await recordParcel(page, [A, B, C]);

  await restartApp(page);
  await tapButton(page, /^Continue measuring/);

  await expect(getArea(page)).toHaveText('1,000 m²');
});

test('a vertex dragged to 25 m from the user is refused and returns', async ({
  page,
}) => {
  await launchApp(page, {position: A});
  await recordParcel(page, [A, B, C, D]);

  await dragVertex(page, D, getOffsetPosition(40, -25));

  await expect(page.getByRole('alert')).toContainText('25 m from you');
  await expect(getArea(page)).toHaveText('2,000 m²');
});

test('dragging a vertex of a saved parcel changes it after Save', async ({
  page,
}) => {
  await startSignedIn(page, {items: [createNewParcel()], state: {position: D}});
  await editVertices(page);

  await dragVertex(page, D, getOffsetPosition(40, -10));
  await expect(getArea(page)).toHaveText(/^2,(19|20)\d m²$/);
  const area = await getArea(page).innerText();
  await tapButton(page, 'Done');
  await tapButton(page, 'Save changes');

  await expect(getButton(page, 'Submit to town hall')).toBeVisible();
  await expect(getText(page, area)).toBeVisible();
});

test('a parcel of 2,000 vertices stays editable, and one more is refused', async ({
  page,
}) => {
  const vertices = createVertices(createCircle(300, 2000));
  await startSignedIn(page, {items: [createNewParcel({vertices})]});
  await editVertices(page);
  const markers = page.getByTestId('vertex-marker').filter({visible: true});
  await expect(markers.first()).toBeVisible();
  expect(await markers.count()).toBeLessThan(30);

  await setPosition(page, vertices[0]!);
  await tapButton(page, 'Record GPS');
  await expect(page.getByRole('alert')).toContainText('at most 2,000 corners');

  await tapButton(page, 'Corner list');
  await tapButton(page, /^Corner 2 ·/);
  await tapButton(page, 'Delete corner');
  await expect(getText(page, '1,999 corners')).toBeVisible();
});

test('a tap snaps to the vertex of another user’s public parcel', async ({
  page,
}) => {
  const origin = {x70: 471_300, y70: 552_700};
  const neighbor = createNewParcel({
    visibility: 'public',
    vertices: createRectangle(origin),
  });
  await pushItems(await createAccount(), [neighbor]);
  await launchApp(page, {position: getOffsetPosition(-5, -5, origin)});
  await tapButton(page, 'Measure parcel');
  await tapButton(page, 'Digitize');
  await expect(
    page.locator('.map-polygon').filter({visible: true}).first(),
  ).toBeVisible();

  await tapMap(page, getOffsetPosition(-0.7, -0.7, origin));

  await tapButton(page, 'Corner list');
  await expect(getText(page, 'X 471300.00 · Y 552700.00')).toBeVisible();
});
