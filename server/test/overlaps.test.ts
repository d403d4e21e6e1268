import {calculateArea, convertToStereo70} from '@hotar/core';
import {expect, test} from 'vitest';

import {readReferenceParcels} from '../../core/test/referenceData';
import {hasReferenceData} from '../dev/referenceData';
import type {ItemWrite} from '../src/items/schemas';
import type {Overlap} from '../src/public-parcels/schemas';
import {createPublicParcel} from './support/community';
import {createItem, createRectangle, createVertices} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();

async function findOverlaps(
  overrides: Partial<ItemWrite>,
  owner?: TestUser,
): Promise<Overlap[]> {
  const user = owner ?? (await createUser(app));
  const item = await createItem(user, overrides);
  const response = await user.api.get(`/items/${item.id}/overlaps`).expect(200);
  return response.body.overlaps;
}

test('a 15 m overlap along a 40 m side is 600 m², with its outline', async () => {
  const {origin, item} = await createPublicParcel(app);

  const [overlap] = await findOverlaps({
    vertices: createRectangle({origin, eastM: 35}),
  });

  expect(overlap?.parcel.id).toBe(item.id);
  expect(overlap?.areaM2).toBeCloseTo(600, 1);
  expect(calculateArea(overlap!.rings[0]!.map(convertToStereo70))).toBeCloseTo(
    600,
    1,
  );
});

test.each([
  ['a shared side', 50],
  ['a 5 m overlap at 3 m accuracy', 45],
])('%s is within GPS error', async (_description, eastM) => {
  const {origin} = await createPublicParcel(app);

  expect(
    await findOverlaps({vertices: createRectangle({origin, eastM})}),
  ).toEqual([]);
});

test('a 15 m overlap is within the error of a measurement at 15 m accuracy', async () => {
  const {origin} = await createPublicParcel(app);
  const vertices = createRectangle({origin, eastM: 35}).map(vertex => ({
    ...vertex,
    accuracyM: 15,
  }));

  expect(await findOverlaps({vertices})).toEqual([]);
});

test('a strip narrower than the tolerance counts when it crosses the other parcel', async () => {
  const {origin} = await createPublicParcel(app);

  const overlaps = await findOverlaps({
    vertices: createRectangle({
      origin,
      northM: 18,
      eastM: -20,
      widthM: 200,
      heightM: 4,
    }),
  });

  expect(overlaps).toMatchObject([{areaM2: expect.closeTo(200, 1)}]);
});

test('a public strip narrower than the tolerance counts when it crosses the own parcel', async () => {
  const {origin, owner} = await createPublicParcel(app, {
    visibility: 'private',
  });
  await createItem(owner, {
    visibility: 'public',
    vertices: createRectangle({origin, northM: 18, heightM: 4}),
  });

  expect(
    await findOverlaps({vertices: createRectangle({origin})}),
  ).toMatchObject([{areaM2: expect.closeTo(200, 1)}]);
});

test('the largest overlap comes first', async () => {
  const {origin, owner} = await createPublicParcel(app);
  await createItem(owner, {
    visibility: 'public',
    vertices: createRectangle({origin, eastM: 50}),
  });

  const overlaps = await findOverlaps({
    vertices: createRectangle({origin, eastM: 40}),
  });

  expect(overlaps.map(overlap => Math.round(overlap.areaM2))).toEqual([
    1600, 400,
  ]);
});

test('the owner’s other parcels do not count', async () => {
  const {origin, owner} = await createPublicParcel(app);

  expect(
    await findOverlaps({vertices: createRectangle({origin})}, owner),
  ).toEqual([]);
});

test('a point has no overlaps', async () => {
  const {origin} = await createPublicParcel(app);
  const vertices = createRectangle({origin, northM: 20, eastM: 20}).slice(0, 1);

  expect(await findOverlaps({kind: 'point', vertices})).toEqual([]);
});

test('another user’s parcel answers 404', async () => {
  const {item} = await createPublicParcel(app);
  const stranger = await createUser(app);

  await stranger.api.get(`/items/${item.id}/overlaps`).expect(404);
});

test.skipIf(!hasReferenceData)(
  'the most detailed real parcels overlap a copy by their whole area',
  async () => {
    const rings = readReferenceParcels('bucharest_sector2')
      .map(parcel => parcel.ring)
      .sort((first, second) => second.length - first.length)
      .slice(0, 5);

    for (const ring of rings) {
      const vertices = createVertices(ring);
      const {item} = await createPublicParcel(app, {vertices});
      const overlap = (await findOverlaps({vertices})).find(
        ({parcel}) => parcel.id === item.id,
      );

      expect(overlap!.areaM2 / calculateArea(ring)).toBeCloseTo(1, 3);
    }
  },
);
