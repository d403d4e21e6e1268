import {formatParcelId, LIMITS} from '@hotar/core';
import {describe, expect, test} from 'vitest';

import {pushItems} from '../src/items/push';
import type {Item} from '../src/items/schemas';
import {MAX_VERTICES_PER_VIEWPORT} from '../src/public-parcels/repository';
import {publicParcelSchema} from '../src/public-parcels/schemas';
import {
  createPublicParcel,
  createReports,
  generateOrigin,
  getViewport,
  isOnPublicMap,
} from './support/community';
import {
  createItem,
  createItemWrite,
  createRectangle,
  createRegularPolygon,
  SANPETRU_FIELDS,
  updateItem,
} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();

const PRIVATE_FIELDS = {
  note: 'The key is under the stone',
  ownerNames: 'Family of the owner',
  blockNumber: '24',
  plotNumber: '312/5',
  cadastralNumber: '100200',
  deedAreaM2: 2100,
};

function getPublicFields({id, name, landUse, areaM2, vertices}: Item) {
  return {
    id,
    name,
    landUse,
    areaM2,
    vertices: vertices.map(({lat, lon}) => ({lat, lon})),
  };
}

async function lookUpParcel(parcelId: string) {
  const response = await app.anonymous
    .get(`/public-parcels/${parcelId}`)
    .expect(200);
  return response.body;
}

async function getOverlapsOfCopy(item: Item) {
  const neighbor = await createUser(app);
  const copy = await createItem(neighbor, {vertices: item.vertices});
  const response = await neighbor.api
    .get(`/items/${copy.id}/overlaps`)
    .expect(200);
  return response.body;
}

describe('the fields of public responses', () => {
  test('the viewport has only ID, name, land use, area and unrounded positions', async () => {
    const {item, origin} = await createPublicParcel(app, PRIVATE_FIELDS);

    expect(await getViewport(app, origin)).toStrictEqual({
      parcels: [getPublicFields(item)],
      isTruncated: false,
    });
  });

  test('the ID lookup has the same fields', async () => {
    const {item} = await createPublicParcel(app, PRIVATE_FIELDS);

    expect(await lookUpParcel(item.id)).toStrictEqual({
      parcels: [getPublicFields(item)],
    });
  });

  test('an overlap adds only the shared area', async () => {
    const {item} = await createPublicParcel(app, PRIVATE_FIELDS);
    const position = {lat: expect.any(Number), lon: expect.any(Number)};

    expect(await getOverlapsOfCopy(item)).toStrictEqual({
      overlaps: [
        {
          parcel: getPublicFields(item),
          areaM2: expect.any(Number),
          rings: [Array(4).fill(position)],
        },
      ],
    });
  });

  test('the OpenAPI schema documents the fields that the database serializes', async () => {
    const {item} = await createPublicParcel(app);
    const {parcels} = await lookUpParcel(item.id);

    expect(publicParcelSchema.strict().parse(parcels[0])).toEqual(parcels[0]);
  });

  test('a name with JSON syntax stays text', async () => {
    const name = 'Pășune "}],\\ <b>\n🌾';
    const {origin} = await createPublicParcel(app, {name, landUse: null});

    expect((await getViewport(app, origin)).parcels).toMatchObject([
      {name, landUse: null},
    ]);
  });
});

describe.each<[string, (owner: TestUser, item: Item) => PromiseLike<unknown>]>([
  [
    'made private',
    (owner, item) => updateItem(owner, item, {visibility: 'private'}),
  ],
  ['hidden', (_owner, item) => createReports(app, item.id, 3)],
  [
    'deleted',
    (owner, item) => owner.api.delete(`/items/${item.id}`).expect(200),
  ],
  [
    'deleted with its account',
    owner => owner.api.delete('/account').expect(204),
  ],
])('a parcel that was %s', (_description, withdrawParcel) => {
  async function createWithdrawnParcel() {
    const {owner, item} = await createPublicParcel(app);
    await withdrawParcel(owner, item);
    return item;
  }

  test('is absent from the viewport', async () => {
    expect(await isOnPublicMap(app, await createWithdrawnParcel())).toBe(false);
  });

  test('is absent from the ID lookup', async () => {
    const item = await createWithdrawnParcel();

    expect(await lookUpParcel(item.id)).toEqual({parcels: []});
  });

  test('is absent from the overlap check', async () => {
    const item = await createWithdrawnParcel();

    expect(await getOverlapsOfCopy(item)).toEqual({overlaps: []});
  });
});

describe('GET /public-parcels', () => {
  test('shows a parcel only after it is made public', async () => {
    const {owner, item} = await createPublicParcel(app, {
      visibility: 'private',
    });
    expect(await isOnPublicMap(app, item)).toBe(false);

    await updateItem(owner, item, {visibility: 'public'});

    expect(await isOnPublicMap(app, item)).toBe(true);
  });

  test('follows an edit that moves and renames a parcel', async () => {
    const {owner, item, origin} = await createPublicParcel(app);
    const newOrigin = generateOrigin();

    const movedItem = await updateItem(owner, item, {
      name: 'Moved',
      vertices: createRectangle({origin: newOrigin, widthM: 10}),
    });

    expect((await getViewport(app, origin)).parcels).toEqual([]);
    expect((await getViewport(app, newOrigin)).parcels).toEqual([
      getPublicFields(movedItem),
    ]);
  });

  test('is truncated only past the limit, and drops the parcel farthest from the center', async () => {
    const owner = await createUser(app);
    const origin = generateOrigin();
    const createWrite = (northM: number) =>
      createItemWrite({
        visibility: 'public',
        vertices: createRectangle({origin, northM, heightM: 2}),
      });
    const farthestWrite = createWrite(900);
    const nearWrites = Array.from(
      {length: LIMITS.publicParcelsPerViewport - 1},
      (_, index) => createWrite(2 * index),
    );
    await pushItems(app.pool, owner.id, [farthestWrite, ...nearWrites]);
    expect((await getViewport(app, origin)).isTruncated).toBe(false);

    await pushItems(app.pool, owner.id, [createWrite(-2)]);

    const {parcels, isTruncated} = await getViewport(app, origin);
    expect(isTruncated).toBe(true);
    expect(parcels).toHaveLength(LIMITS.publicParcelsPerViewport);
    expect(parcels.map(parcel => parcel.id)).not.toContain(farthestWrite.id);
  });

  test('is truncated at the vertex limit', async () => {
    const owner = await createUser(app);
    const vertices = createRegularPolygon(LIMITS.verticesPerParcel);
    const expectedCount = MAX_VERTICES_PER_VIEWPORT / vertices.length;
    const writes = Array.from({length: expectedCount + 1}, () =>
      createItemWrite({visibility: 'public', vertices}),
    );
    await pushItems(app.pool, owner.id, writes);

    const {parcels, isTruncated} = await getViewport(app, SANPETRU_FIELDS);

    expect([parcels.length, isTruncated]).toEqual([expectedCount, true]);
  });

  test.each([
    '',
    '25,45,26',
    '25,45,26,46,1',
    '26,45,25,46',
    '25,46,26,45',
    ',45,1,46',
    'NaN,45,26,46',
    '25,45,Infinity,46',
    '25,89,26,91',
    '-180,-90,180,90',
  ])('refuses bbox=%s', async bbox => {
    const response = await app.anonymous.get('/public-parcels').query({bbox});

    expect([response.status, response.body.code]).toEqual([
      400,
      'invalid_request',
    ]);
  });
});

describe('GET /public-parcels/:id', () => {
  test('reads the short ID as the app shows it', async () => {
    const {item} = await createPublicParcel(app);

    expect((await lookUpParcel(formatParcelId(item.id))).parcels).toMatchObject(
      [{id: item.id}],
    );
  });

  test('returns every parcel that shares a short ID', async () => {
    const ids = [
      '7f3a91c2-04be-4000-8000-000000000001',
      '7f3a91c2-04be-4fff-8000-000000000002',
    ];
    for (const id of [...ids, '7f3a91c2-04bf-4000-8000-000000000003']) {
      await createPublicParcel(app, {id});
    }

    expect((await lookUpParcel('7F3A-91C2-04BE')).parcels).toMatchObject(
      ids.map(id => ({id})),
    );
  });

  test('refuses a prefix of an ID', async () => {
    await app.anonymous.get('/public-parcels/7F3A').expect(400);
  });
});
