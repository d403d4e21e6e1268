import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';

import type {Item} from '../src/items/schemas';
import {
  createBaseItem,
  describeItems,
  EARLIER_TIME,
  FUTURE_TIME,
  LATER_TIME,
} from './support/conflicts';
import {
  createEdit,
  createItemWrite,
  pullPage,
  pushWrite,
  updateItem,
} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();
let user: TestUser;
let base: Item;

beforeEach(async () => {
  user = await createUser(app);
  base = await createBaseItem(user);
});

function deleteBase(query: object = {}) {
  return user.api
    .delete(`/items/${base.id}`)
    .query({baseWriteId: base.writeId, ...query})
    .expect(200);
}

describe('DELETE /items/:id', () => {
  it('erases the content and leaves a tombstone', async () => {
    await deleteBase({deletedAt: EARLIER_TIME});

    expect(await pullPage(user)).toMatchObject({
      items: [],
      deletions: [{id: base.id, deletedAt: EARLIER_TIME}],
    });
  });

  it('deletes the current version when the query is empty', async () => {
    await updateItem(user, base, {name: 'Renamed'});

    await user.api.delete(`/items/${base.id}`).expect(200);

    expect(await describeItems(user, base)).toEqual([]);
  });

  it('succeeds for an item that is already deleted', async () => {
    await deleteBase();

    expect((await deleteBase()).body).toEqual({id: base.id, status: 'applied'});
  });

  it('sees no conflict with the phone’s own unacknowledged write', async () => {
    const unacknowledged = await updateItem(user, base, {name: 'Renamed'});

    await deleteBase({
      deletedAt: EARLIER_TIME,
      unacknowledgedWriteIds: [randomUUID(), unacknowledged.writeId],
    });

    expect(await describeItems(user, base)).toEqual([]);
  });

  it('copies an earlier edit that it had not seen', async () => {
    await updateItem(user, base, {name: 'Edit', updatedAt: EARLIER_TIME});

    await deleteBase({deletedAt: LATER_TIME});

    expect(await describeItems(user, base)).toEqual(['copy of Edit (private)']);
  });

  it('yields to a later edit that it had not seen, which becomes private', async () => {
    await updateItem(user, base, {name: 'Edit', updatedAt: LATER_TIME});

    const {body} = await deleteBase({deletedAt: EARLIER_TIME});

    expect(body).toMatchObject({status: 'superseded', item: {name: 'Edit'}});
    expect(await describeItems(user, base)).toEqual(['Edit (private)']);
  });

  it('stays in force against an earlier edit that arrives afterwards, which is copied', async () => {
    await deleteBase({deletedAt: LATER_TIME});

    const result = await pushWrite(
      user,
      createEdit(base, {name: 'Edit', updatedAt: EARLIER_TIME}),
    );

    expect(result).toEqual({id: base.id, status: 'superseded'});
    expect(await describeItems(user, base)).toEqual(['copy of Edit (private)']);
  });

  it('is undone by a later edit, which comes back private', async () => {
    await deleteBase({deletedAt: EARLIER_TIME});

    const result = await pushWrite(
      user,
      createEdit(base, {name: 'Edit', updatedAt: LATER_TIME}),
    );

    expect(result).toMatchObject({status: 'applied', isRestored: true});
    expect(await pullPage(user)).toMatchObject({
      items: [{id: base.id, visibility: 'private'}],
      deletions: [],
    });
  });

  it('does not delete a restored item when it is retried', async () => {
    const writeId = randomUUID();
    await deleteBase({writeId, deletedAt: EARLIER_TIME});
    await updateItem(user, base, {name: 'Edit', updatedAt: LATER_TIME});

    await deleteBase({writeId, deletedAt: FUTURE_TIME});

    expect(await describeItems(user, base)).toEqual(['Edit (private)']);
  });

  it('prevents a creation that is still in flight', async () => {
    const creation = createItemWrite({name: 'Delayed'});
    await user.api
      .delete(`/items/${creation.id}`)
      .query({unacknowledgedWriteIds: creation.writeId})
      .expect(404);

    await pushWrite(user, creation);

    expect(await describeItems(user, base)).toEqual(['Base (public)']);
  });
});
