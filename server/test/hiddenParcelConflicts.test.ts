import {beforeEach, describe, expect, it} from 'vitest';

import type {Item} from '../src/items/schemas';
import {
  createPublicParcel,
  createReports,
  isOnPublicMap,
} from './support/community';
import {createEdit, pullPage, pushWrite, updateItem} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();

let owner: TestUser;
let item: Item;

beforeEach(async () => {
  ({owner, item} = await createPublicParcel(app, {
    updatedAt: '2026-05-01T10:00:00.000Z',
  }));
  await createReports(app, item.id, 3);
});

async function editOnTwoPhones(): Promise<void> {
  await pushWrite(owner, createEdit(item, {name: 'First'}));
  await pushWrite(owner, createEdit(item, {name: 'Second'}));
}

async function deleteThenEdit(updatedAt: string): Promise<void> {
  await owner.api
    .delete(`/items/${item.id}`)
    .query({baseWriteId: item.writeId, deletedAt: '2026-05-01T12:00:00.000Z'})
    .expect(200);
  await pushWrite(owner, createEdit(item, {name: 'Edit', updatedAt}));
}

describe.each([
  ['the copy from two edits', editOnTwoPhones],
  [
    'the copy of an edit that lost to its deletion',
    () => deleteThenEdit('2026-05-01T11:00:00.000Z'),
  ],
  [
    'its restoration by a later edit',
    () => deleteThenEdit('2026-05-01T13:00:00.000Z'),
  ],
])('a hidden parcel: %s', (_description, causeConflict) => {
  async function publishNewRow(): Promise<Item> {
    await causeConflict();
    const {items} = await pullPage(owner);
    const newRow = items.find(({visibility}) => visibility === 'private')!;
    return updateItem(owner, newRow, {visibility: 'public'});
  }

  it('stays off the map when it is made public', async () => {
    const published = await publishNewRow();

    expect(published).toMatchObject({hidden: true, hiddenReason: 'reports'});
    expect(await isOnPublicMap(app, published)).toBe(false);
  });

  it('is listed for a moderator to restore', async () => {
    const published = await publishNewRow();
    const moderator = await createUser(app, {role: 'moderator'});

    const {body} = await moderator.api.get('/moderation/hidden-parcels');

    expect(body.cases).toContainEqual(
      expect.objectContaining({itemId: published.id}),
    );
  });
});
