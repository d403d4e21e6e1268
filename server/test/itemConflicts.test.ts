import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';

import type {Item} from '../src/items/schemas';
import {
  createEdit,
  createItem,
  createItemWrite,
  createRectangle,
  pullPage,
  pushWrite,
  updateItem,
} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const BASE_TIME = '2026-05-01T10:00:00.000Z';
const EARLIER_TIME = '2026-05-01T11:00:00.000Z';
const LATER_TIME = '2026-05-01T12:00:00.000Z';
const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

const app = useTestApp();
let user: TestUser;
/** The public version that both phones hold. */
let base: Item;

/** Summarizes the server's items as `name (visibility)`, with conflict copies marked. */
async function describeItems(): Promise<string[]> {
  const {items} = await pullPage(user);
  return items
    .map(
      item =>
        `${item.conflictOfId === base.id ? 'copy of ' : ''}${item.name} (${item.visibility})`,
    )
    .sort();
}

function deleteBase(query: object = {}) {
  return user.api
    .delete(`/items/${base.id}`)
    .query({baseWriteId: base.writeId, ...query})
    .expect(200);
}

beforeEach(async () => {
  user = await createUser(app);
  base = await createItem(user, {
    name: 'Base',
    visibility: 'public',
    updatedAt: BASE_TIME,
  });
});

describe('two edits of one version', () => {
  const orders = [
    ['Earlier', 'Later'],
    ['Later', 'Earlier'],
  ];

  it.each(orders)(
    'keeps the later edit and copies the earlier one when %s arrives before %s',
    async (...names) => {
      for (const name of names) {
        await pushWrite(
          user,
          createEdit(base, {
            name,
            updatedAt: name === 'Later' ? LATER_TIME : EARLIER_TIME,
          }),
        );
      }

      expect(await describeItems()).toEqual([
        'Later (public)',
        'copy of Earlier (private)',
      ]);
    },
  );

  it('answers the losing write with the current version', async () => {
    const winner = await updateItem(user, base, {
      name: 'Later',
      updatedAt: LATER_TIME,
    });

    const result = await pushWrite(
      user,
      createEdit(base, {name: 'Earlier', updatedAt: EARLIER_TIME}),
    );

    expect(result).toEqual({id: base.id, status: 'superseded', item: winner});
  });

  it('keeps both versions private when one phone re-measured and unpublished, and the other renamed', async () => {
    await updateItem(user, base, {
      vertices: createRectangle({widthM: 60}),
      visibility: 'private',
      updatedAt: EARLIER_TIME,
    });

    await pushWrite(
      user,
      createEdit(base, {name: 'Renamed', updatedAt: LATER_TIME}),
    );

    expect(await describeItems()).toEqual([
      'Renamed (private)',
      'copy of Base (private)',
    ]);
    expect(
      (await pullPage(user)).items
        .map(item => Math.round(item.areaM2 ?? 0))
        .sort(),
    ).toEqual([2000, 2400]);
  });

  it('stays private when the phone with the public version edits again before it pulls', async () => {
    const publicEdit = await updateItem(user, base, {
      name: 'Later',
      updatedAt: LATER_TIME,
    });
    await pushWrite(
      user,
      createEdit(base, {
        name: 'Earlier',
        visibility: 'private',
        updatedAt: EARLIER_TIME,
      }),
    );

    await pushWrite(user, createEdit(publicEdit, {name: 'Latest'}));

    expect(await describeItems()).toEqual([
      'Latest (private)',
      'copy of Earlier (private)',
    ]);
  });

  it('can be published again from the merged version', async () => {
    await updateItem(user, base, {
      visibility: 'private',
      updatedAt: EARLIER_TIME,
    });
    const merged = await updateItem(user, base, {
      name: 'Later',
      updatedAt: LATER_TIME,
    });

    expect(
      await updateItem(user, merged, {visibility: 'public'}),
    ).toMatchObject({visibility: 'public'});
  });

  it('makes no copy of identical content', async () => {
    await updateItem(user, base, {name: 'Same', updatedAt: EARLIER_TIME});
    await updateItem(user, base, {name: 'Same', updatedAt: LATER_TIME});

    expect(await describeItems()).toEqual(['Same (public)']);
  });
});

describe('clocks and retries', () => {
  it('clamps a future time', async () => {
    const item = await updateItem(user, base, {updatedAt: FUTURE_TIME});

    expect(Date.parse(item.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('applies an edit of the current version from a phone whose clock is behind', async () => {
    const item = await updateItem(user, base, {
      name: 'Renamed',
      updatedAt: '2001-01-01T00:00:00.000Z',
    });

    expect(item).toMatchObject({
      name: 'Renamed',
      updatedAt: '2026-05-01T10:00:00.001Z',
    });
  });

  it('changes nothing on a repeated writeId', async () => {
    const edit = createEdit(base, {name: 'Renamed'});
    const firstResult = await pushWrite(user, edit);

    expect(await pushWrite(user, edit)).toEqual(firstResult);
  });

  it('keeps the second phone’s edit when a phone with a future clock retries after it', async () => {
    const futureEdit = createEdit(base, {
      name: 'First phone',
      updatedAt: FUTURE_TIME,
    });
    await pushWrite(user, futureEdit);
    await pushWrite(user, createEdit(futureEdit, {name: 'Second phone'}));

    const result = await pushWrite(user, futureEdit);

    expect(result.status).toBe('superseded');
    expect(await describeItems()).toEqual(['Second phone (public)']);
  });

  it('sees no conflict with the phone’s own unacknowledged write', async () => {
    const unacknowledged = await updateItem(user, base, {name: 'First'});

    await updateItem(user, base, {
      name: 'Second',
      unacknowledgedWriteIds: [unacknowledged.writeId],
    });

    expect(await describeItems()).toEqual(['Second (public)']);
  });

  it('ignores a delayed write that arrives after its successor', async () => {
    const delayedEdit = createEdit(base, {
      name: 'First',
      updatedAt: FUTURE_TIME,
    });
    await updateItem(user, base, {
      name: 'Second',
      unacknowledgedWriteIds: [delayedEdit.writeId],
    });

    await pushWrite(user, delayedEdit);

    expect(await describeItems()).toEqual(['Second (public)']);
  });
});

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

    expect(await describeItems()).toEqual([]);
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

    expect(await describeItems()).toEqual([]);
  });

  it('copies an earlier edit that it had not seen', async () => {
    await updateItem(user, base, {name: 'Edit', updatedAt: EARLIER_TIME});

    await deleteBase({deletedAt: LATER_TIME});

    expect(await describeItems()).toEqual(['copy of Edit (private)']);
  });

  it('yields to a later edit that it had not seen, which becomes private', async () => {
    await updateItem(user, base, {name: 'Edit', updatedAt: LATER_TIME});

    const {body} = await deleteBase({deletedAt: EARLIER_TIME});

    expect(body).toMatchObject({status: 'superseded', item: {name: 'Edit'}});
    expect(await describeItems()).toEqual(['Edit (private)']);
  });

  it('stays in force against an earlier edit that arrives afterwards, which is copied', async () => {
    await deleteBase({deletedAt: LATER_TIME});

    const result = await pushWrite(
      user,
      createEdit(base, {name: 'Edit', updatedAt: EARLIER_TIME}),
    );

    expect(result).toEqual({id: base.id, status: 'superseded'});
    expect(await describeItems()).toEqual(['copy of Edit (private)']);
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

    expect(await describeItems()).toEqual(['Edit (private)']);
  });

  it('prevents a creation that is still in flight', async () => {
    const creation = createItemWrite({name: 'Delayed'});
    await user.api
      .delete(`/items/${creation.id}`)
      .query({unacknowledgedWriteIds: creation.writeId})
      .expect(404);

    await pushWrite(user, creation);

    expect(await describeItems()).toEqual(['Base (public)']);
  });
});
