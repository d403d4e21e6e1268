import {randomUUID} from 'node:crypto';
import {convertToStereo70, LIMITS} from '@hotar/core';
import pg from 'pg';
import {beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';

import {runInTransaction} from '../src/database/pool';
import {pushItems} from '../src/items/push';
import {setItemHidden} from '../src/items/revisions';
import {itemSchema, type ItemWrite} from '../src/items/schemas';
import {
  createEdit,
  createItem,
  createItemWrite,
  createRectangle,
  createRegularPolygon,
  pullPage,
  pushWrite,
  updateItem,
} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();
const [a, b, c, d] = createRectangle();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(app);
});

describe('PUT /items', () => {
  it('returns the documented item, equal to the one that a pull returns', async () => {
    const item = await createItem(user, {
      name: 'Pășune „Țânțăreni”',
      deedAreaM2: 1999.5,
      blockNumber: '24',
    });

    expect(itemSchema.strict().parse(item)).toEqual(item);
    expect((await pullPage(user)).items).toEqual([item]);
  });

  it('recomputes X, Y, area and perimeter from unrounded latitude and longitude', async () => {
    const vertices = createRectangle();

    const {item} = await pushWrite(user, {
      ...createItemWrite(),
      vertices: vertices.map(vertex => ({...vertex, x70: 1, y70: 1})),
      areaM2: 9,
      perimeterM: 9,
    });

    expect(item?.areaM2).toBeCloseTo(2000, 2);
    expect(item?.perimeterM).toBeCloseTo(180, 2);
    expect(item?.vertices).toEqual(
      vertices.map((vertex, seq) => ({
        ...vertex,
        ...convertToStereo70(vertex),
        seq,
      })),
    );
  });

  it('ignores the fields that the server owns', async () => {
    const otherUser = await createUser(app);

    await pushWrite(user, {
      ...createItemWrite(),
      ownerId: otherUser.id,
      hidden: true,
      siruta: '1',
      conflictOfId: randomUUID(),
    });

    expect((await pullPage(user)).items).toMatchObject([
      {ownerId: user.id, hidden: false, siruta: null, conflictOfId: null},
    ]);
  });

  it('keeps a parcel hidden through an edit that says otherwise', async () => {
    const item = await createItem(user, {visibility: 'public'});
    await runInTransaction(app.pool, transaction =>
      setItemHidden(transaction, item, 'reports'),
    );

    await pushWrite(user, {
      ...createEdit(item, {name: 'Renamed'}),
      hidden: false,
    });

    expect((await pullPage(user)).items).toMatchObject([
      {name: 'Renamed', hidden: true, hiddenReason: 'reports'},
    ]);
  });

  it.each([
    ['edges_cross', {vertices: [a, b, d, c]}],
    ['too_few_vertices', {vertices: [a, b]}],
    [
      'area_too_small',
      {vertices: createRectangle({widthM: 0.5, heightM: 0.5})},
    ],
    [
      'too_many_vertices',
      {vertices: createRegularPolygon(LIMITS.verticesPerParcel + 1)},
    ],
    ['outside_romania', {vertices: [a, b, {...c, lat: 48.85, lon: 2.35}]}],
    ['vertex_too_far', {vertices: [a, b, {...c, deviceDistM: 20.01}]}],
    ['invalid_point', {kind: 'point'}],
    ['invalid_point', {kind: 'point', vertices: [a], visibility: 'public'}],
    ['name_required', {name: ' '}],
    ['text_too_long', {note: 'a'.repeat(501)}],
    ['invalid_request', {updatedAt: '0000-01-01T00:00:00Z'}],
    ['invalid_request', {vertices: undefined}],
  ])('rejects one item with %s and stores the next', async (code, changes) => {
    const validWrite = createItemWrite();

    const {body} = await user.api
      .put('/items')
      .send({items: [{...createItemWrite(), ...changes}, validWrite]})
      .expect(200);

    expect(body.results).toMatchObject([
      {status: 'rejected', code},
      {status: 'applied'},
    ]);
    expect((await pullPage(user)).items).toMatchObject([{id: validWrite.id}]);
  });

  it('stores a name that ends in half of a surrogate pair', async () => {
    const item = await createItem(user, {name: 'Lot \ud83c'});

    expect(item.name).toBe('Lot \ufffd');
  });

  it('runs as many queries for 50 large parcels as for one small one', async () => {
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());
    async function countQueries(writes: ItemWrite[]) {
      querySpy.mockClear();
      await pushItems(app.pool, user.id, writes);
      return querySpy.mock.calls.length;
    }
    const vertices = createRegularPolygon(100);

    const largePushCount = await countQueries(
      Array.from({length: 50}, () => createItemWrite({vertices})),
    );

    expect(largePushCount).toBe(await countQueries([createItemWrite()]));
  });

  it('refuses more than 100 items', async () => {
    const items = Array.from({length: LIMITS.itemsPerPush + 1}, () =>
      createItemWrite(),
    );

    const {body} = await user.api.put('/items').send({items}).expect(400);

    expect(body.code).toBe('too_many_items_in_push');
  });

  it('applies two writes of one item in one request in order', async () => {
    const first = createItemWrite();

    await user.api
      .put('/items')
      .send({items: [first, createEdit(first, {name: 'Second'})]})
      .expect(200);

    expect((await pullPage(user)).items).toMatchObject([{name: 'Second'}]);
  });

  it('rejects the ID of another user’s item, live or deleted, and changes nothing', async () => {
    const otherUser = await createUser(app);
    const [item, deletedItem] = [
      await createItem(otherUser),
      await createItem(otherUser),
    ];
    await otherUser.api.delete(`/items/${deletedItem.id}`).expect(200);

    for (const target of [item, deletedItem]) {
      expect(await pushWrite(user, createEdit(target))).toEqual({
        id: target.id,
        status: 'rejected',
        code: 'item_not_found',
      });
    }
    expect((await pullPage(otherUser)).items).toEqual([item]);
  });

  it('at the account’s item limit, rejects a new item and accepts an edit', async () => {
    const item = await createItem(user);
    await app.pool.query(
      `INSERT INTO items (id, owner_id, revision, write_id, content_write_id, kind, name, note, vertices, geometry, visibility, updated_at)
       SELECT gen_random_uuid(), owner_id, revision, write_id, write_id, kind, name, note, vertices, geometry, visibility, updated_at
       FROM items, generate_series(2, $2) WHERE id = $1`,
      [item.id, LIMITS.itemsPerAccount],
    );

    expect(await pushWrite(user, createItemWrite())).toMatchObject({
      status: 'rejected',
      code: 'item_limit_reached',
    });
    expect(await updateItem(user, item, {name: 'Renamed'})).toMatchObject({
      name: 'Renamed',
    });
  });
});
