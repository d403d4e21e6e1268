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
  createRectangle,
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

      expect(await describeItems(user, base)).toEqual([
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

    expect(await describeItems(user, base)).toEqual([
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

    expect(await describeItems(user, base)).toEqual([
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

    expect(await describeItems(user, base)).toEqual(['Same (public)']);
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
    expect(await describeItems(user, base)).toEqual(['Second phone (public)']);
  });

  it('sees no conflict with the phone’s own unacknowledged write', async () => {
    const unacknowledged = await updateItem(user, base, {name: 'First'});

    await updateItem(user, base, {
      name: 'Second',
      unacknowledgedWriteIds: [unacknowledged.writeId],
    });

    expect(await describeItems(user, base)).toEqual(['Second (public)']);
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

    expect(await describeItems(user, base)).toEqual(['Second (public)']);
  });
});
