import {formatParcelId} from '../core/src/validation/parcelId';
import {createNewParcel} from '../test/itemFixtures';
import {createAccount, pushItems, startSignedIn} from './flows/account';
import {
  openListFile,
  openListImport,
  PLAN_TABLE,
  searchLatLon,
  searchParcelId,
  searchStereo70,
  setClipboardText,
} from './flows/find';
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

const BUCHAREST = {lat: 44.4268, lon: 26.1025};

test.describe('coordinates', () => {
  test.beforeEach(async ({page}) => {
    await launchApp(page, {position: BUCHAREST});
    await tapButton(page, 'Find');
  });

  test(
    'Stereo 70 gives a marker in Bucharest, and Go opens Directions',
    {tag: '@acceptance'},
    async ({page}) => {
      await searchStereo70(page, '330000', '590000');

      await expect(
        page.getByTestId('target-marker').filter({visible: true}),
      ).toBeInViewport();
      await expect(getText(page, '44.4641122°')).toBeVisible();
      await expect(getText(page, '26.1295523°')).toBeVisible();
      await expect(
        page.getByRole('heading', {name: /București/}),
      ).toBeVisible();
      await expect(getText(page, /^4\.7 km from you/)).toBeVisible();

      await tapButton(page, 'Go');
      await expect(getButton(page, 'Close directions')).toBeVisible();
      await expect(getText(page, /\d+ min · 4\.\d km/)).toBeVisible();
    },
  );

  test('Paris is outside Romania', {tag: '@acceptance'}, async ({page}) => {
    await searchLatLon(page, '48.85', '2.35');

    await expect(getText(page, 'Outside Romania')).toBeVisible();
    await expect(getButton(page, 'Go')).toBeHidden();
  });

  test('swapped X and Y show both locations, and one tap swaps them', async ({
    page,
  }) => {
    await searchStereo70(page, '590000', '330000');

    await expect(
      page.getByRole('heading', {name: 'Săcuieu, Cluj'}),
    ).toBeVisible();
    await expect(getText(page, '369 km from you')).toBeVisible();

    await tapButton(page, /^Swap X and Y.*București/);
    await expect(page.getByRole('heading', {name: /București/})).toBeVisible();
  });

  test('swapped latitude and longitude are outside Romania, with the swap offered', async ({
    page,
  }) => {
    await searchLatLon(page, '26.10', '44.43');
    await expect(getText(page, 'Outside Romania')).toBeVisible();

    await tapButton(page, 'Swap latitude and longitude');
    await expect(getText(page, '44.4300000°')).toBeVisible();
  });

  test('Belgrade gets a marker and a border notice, also offline', async ({
    page,
  }) => {
    await setDeviceState(page, {isAirplaneMode: true});
    await searchLatLon(page, '44,81', '20,46');

    await expect(
      page.getByTestId('target-marker').filter({visible: true}),
    ).toBeInViewport();
    await expect(
      getText(page, 'This location lies beyond Romania’s border.'),
    ).toBeVisible();
  });

  test('an unreadable value is named at its field and kept', async ({page}) => {
    await searchStereo70(page, '33O000', '590000');

    await expect(
      getText(page, 'This is not a coordinate. Check each digit.'),
    ).toHaveCount(1);
    await expect(getField(page, 'X (North)')).toHaveValue('33O000');
  });

  test('Paste searches for a pair in degrees, minutes and seconds', async ({
    page,
  }) => {
    await setClipboardText(page, `44°25'36.5"N 26°06'09.0"E`);
    await tapButton(page, 'Paste');

    await expect(getText(page, /^44\.4268056°$/)).toBeVisible();
  });

  test('a recent search survives a restart', async ({page}) => {
    await searchStereo70(page, '330.000,50', '590 000');
    await expect(getButton(page, 'Go')).toBeVisible();
    await restartApp(page);
    await tapButton(page, 'Find');
    await tapButton(page, 'X 330000.5 · Y 590000');

    await expect(getText(page, '330000.50')).toBeVisible();
  });
});

test.describe('parcel IDs', () => {
  test('an own private parcel is found offline', async ({page}) => {
    const {items} = await startSignedIn(page, {
      items: [createNewParcel({name: 'Orchard'})],
    });
    await setDeviceState(page, {isAirplaneMode: true});
    await tapButton(page, 'Find');
    await searchParcelId(page, formatParcelId(items[0]!.id).toLowerCase());

    await expect(page.getByRole('heading', {name: 'Orchard'})).toBeVisible();
  });

  test('another user’s parcel is found only when it is public', async ({
    page,
  }) => {
    const vertices = createNewParcel().vertices.map(vertex => ({
      ...vertex,
      lat: vertex.lat + 0.7,
    }));
    const [privateParcel, publicParcel] = await pushItems(
      await createAccount(),
      [
        createNewParcel({vertices}),
        createNewParcel({
          vertices,
          name: 'Common pasture',
          visibility: 'public',
        }),
      ],
    );
    await launchApp(page);
    await tapButton(page, 'Find');

    await searchParcelId(page, formatParcelId(privateParcel!.id));
    await expect(getText(page, 'No parcel with this ID')).toBeVisible();

    await searchParcelId(page, publicParcel!.id);
    await expect(
      page.getByRole('heading', {name: 'Common pasture'}),
    ).toBeVisible();
  });
});

test.describe('coordinate lists', () => {
  test.beforeEach(({page}) => launchApp(page));

  test('a pasted plan table is stored as a list and not as an item', async ({
    page,
  }) => {
    await setClipboardText(page, PLAN_TABLE);
    await tapButton(page, 'Find');
    await tapButton(page, 'Paste');
    await expect(getText(page, '2,000 m²')).toBeVisible();
    await tapButton(page, 'Save');
    await expect(getButton(page, 'Go')).toBeVisible();

    await restartApp(page);
    await tapButton(page, 'Find');
    await expect(getButton(page, /^List 1.*2,000 m²/)).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'My items');
    await expect(getText(page, /No measurements yet/)).toBeVisible();
  });

  test('an unreadable line is named', async ({page}) => {
    await openListImport(page);
    await openListFile(
      page,
      'plan.txt',
      PLAN_TABLE.replace('550000,00\t40', '55OOOO,00\t40'),
    );

    await expect(getText(page, 'Line 4: No pair of coordinates')).toBeVisible();
    await expect(getButton(page, 'Save without 1 line')).toBeEnabled();
  });

  test('swapping the axes recovers a longitude-first file', async ({page}) => {
    await openListImport(page);
    await openListFile(page, 'points.csv', '25.6405,45.7225');
    await expect(getText(page, 'Line 1: Outside Romania')).toBeVisible();

    await page.getByRole('switch', {name: /^Swap the axes/}).click();
    await expect(getText(page, '1 point')).toBeVisible();
  });

  test('a file over 1 MB is refused', async ({page}) => {
    await openListImport(page);
    await openListFile(page, 'large.txt', PLAN_TABLE.repeat(8000));

    await expect(getText(page, 'A list can be at most 1 MB.')).toBeVisible();
  });

  test('leaving with an unsaved table asks first', async ({page}) => {
    await openListImport(page);
    await getField(page, 'Coordinate table').fill(PLAN_TABLE);
    await tapButton(page, 'Back');
    await tapButton(page, 'Keep editing');

    await expect(getField(page, 'Coordinate table')).toHaveValue(PLAN_TABLE);
  });

  test('a deleted list leaves Find', async ({page}) => {
    await openListImport(page);
    await openListFile(page, 'Vineyard.txt', PLAN_TABLE);
    await tapButton(page, 'Save');
    await tapButton(page, 'Delete list');
    await tapButton(page, 'Delete');

    await expect(getButton(page, /^New coordinate list/)).toBeVisible();
    await expect(getText(page, 'Vineyard')).toBeHidden();
  });
});
