import {beforeEach, describe, expect, it} from 'vitest';

import {runInTransaction} from '../src/database/pool';
import {CHANGES_PER_PAGE} from '../src/items/pull';
import {setItemHidden} from '../src/items/revisions';
import type {ItemPage} from '../src/items/schemas';
import {
  createItem,
  createItemWrite,
  createRegularPolygon,
  pullPage,
  updateItem,
} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();
let user: TestUser;

async function pullAllPages(cursor = ''): Promise<ItemPage[]> {
  const page = await pullPage(user, cursor);
  return page.hasMore ? [page, ...(await pullAllPages(page.cursor))] : [page];
}

beforeEach(async () => {
  user = await createUser(app);
});

describe('GET /items', () => {
  it('returns nothing and the same cursor when nothing changed', async () => {
    await createItem(user);
    const {cursor} = await pullPage(user);

    expect(await pullPage(user, cursor)).toEqual({
      items: [],
      deletions: [],
      cursor,
      hasMore: false,
    });
  });

  it('returns only the changes after the cursor', async () => {
    const [editedItem, deletedItem] = [
      await createItem(user),
      await createItem(user),
      await createItem(user),
    ];
    const {cursor} = await pullPage(user);
    await updateItem(user, editedItem, {name: 'Renamed'});
    await user.api.delete(`/items/${deletedItem.id}`).expect(200);

    expect(await pullPage(user, cursor)).toMatchObject({
      items: [{name: 'Renamed'}],
      deletions: [{id: deletedItem.id}],
    });
  });

  it('returns a write whose time is older than everything pulled before', async () => {
    await createItem(user);
    const {cursor} = await pullPage(user);

    const item = await createItem(user, {
      updatedAt: '2001-01-01T00:00:00.000Z',
    });

    expect((await pullPage(user, cursor)).items).toEqual([item]);
  });

  it('returns a server-side change with the same updatedAt and writeId', async () => {
    const item = await createItem(user, {visibility: 'public'});
    const {cursor} = await pullPage(user);

    await runInTransaction(app.pool, transaction =>
      setItemHidden(transaction, item, 'moderator'),
    );

    expect((await pullPage(user, cursor)).items).toMatchObject([
      {hidden: true, updatedAt: item.updatedAt, writeId: item.writeId},
    ]);
  });

  it('pages by item count', async () => {
    for (let batch = 0; batch < 3; batch += 1) {
      await user.api
        .put('/items')
        .send({items: Array.from({length: 100}, () => createItemWrite())})
        .expect(200);
    }

    const pages = await pullAllPages();

    expect(pages.map(page => page.items.length)).toEqual([
      CHANGES_PER_PAGE,
      300 - CHANGES_PER_PAGE,
    ]);
  });

  it('pages by vertex count', async () => {
    const vertices = createRegularPolygon(2000);
    await user.api
      .put('/items')
      .send({items: [1, 2, 3].map(() => createItemWrite({vertices}))})
      .expect(200);

    const pages = await pullAllPages();

    expect(pages.map(page => page.items.length)).toEqual([2, 1]);
  });

  it('misses none of the items that are pushed while it pulls', async () => {
    let isPushing = true;
    const pushes = Promise.all(
      Array.from({length: 40}, () => createItem(user)),
    ).finally(() => {
      isPushing = false;
    });

    const pulledIds: string[] = [];
    let cursor = '';
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isPushing;
      const page = await pullPage(user, cursor);
      pulledIds.push(...page.items.map(item => item.id));
      cursor = page.cursor;
    }

    expect(pulledIds.sort()).toEqual(
      (await pushes).map(item => item.id).sort(),
    );
  });
});
