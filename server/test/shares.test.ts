import {randomUUID} from 'node:crypto';
import {formatCoordinate, LIMITS} from '@hotar/core';
import {describe, expect, test} from 'vitest';

import type {ItemWrite} from '../src/items/schemas';
import {
  createItem,
  createRectangle,
  createRegularPolygon,
  updateItem,
} from './support/items';
import {
  getAttachment,
  getOnlyMessage,
  listDeliveries,
  postShare,
  useMailTestApp,
  waitForIdleQueue,
  waitForStatus,
} from './support/mail';
import {createUser, generateEmail} from './support/users';

const app = useMailTestApp();

async function shareItem(
  overrides: Partial<ItemWrite> = {},
  body: object = {},
) {
  const user = await createUser(app, {displayName: 'Ana Pop'});
  const item = await createItem(user, overrides);
  const recipient = generateEmail();
  await postShare(user, item, {recipients: [recipient], ...body}).expect(200);
  await waitForStatus(user, 'sent');
  return {
    user,
    item,
    message: getOnlyMessage(app.sink.listMessages(recipient)),
  };
}

describe('the share mail', () => {
  test('goes to each recipient separately', async () => {
    const user = await createUser(app);
    const recipients = [generateEmail(), generateEmail()];

    await postShare(user, await createItem(user), {recipients}).expect(200);
    await waitForStatus(user, 'sent');

    const toHeaders = recipients.map(
      recipient => getOnlyMessage(app.sink.listMessages(recipient)).headers.to,
    );
    expect(toHeaders).toEqual(recipients);
  });

  test('holds the area and every coordinate in both parts', async () => {
    const {item, message} = await shareItem();

    const coordinates = item.vertices
      .flatMap(({x70, y70}) => [x70, y70])
      .map(value => formatCoordinate(value, 'en'));
    for (const expected of ['2,000 m²', '180.0 m', ...coordinates]) {
      expect(message.text).toContain(expected);
      expect(message.html).toContain(expected);
    }
  });

  test("holds the sender's message and the item's private fields", async () => {
    const {message} = await shareItem(
      {note: 'Behind the well', ownerNames: 'Maria Pop', blockNumber: '42'},
      {message: 'Here it is'},
    );

    for (const expected of [
      '> Here it is',
      'Note: Behind the well',
      'Owners: Maria Pop',
      'Block (tarla): 42',
    ]) {
      expect(message.text).toContain(expected);
    }
  });

  test('has an inline PNG sketch and the PDF, CSV, DXF and KML', async () => {
    const {message} = await shareItem({name: 'Pășune Țânțăreni'});

    expect(
      message.attachments.map(({filename, isInline}) => [filename, isInline]),
    ).toEqual([
      ['Pasune-Tantareni.png', true],
      ['Pasune-Tantareni.pdf', false],
      ['Pasune-Tantareni.csv', false],
      ['Pasune-Tantareni.dxf', false],
      ['Pasune-Tantareni.kml', false],
    ]);
    expect(message.html).toContain(
      `src="data:image/png;base64,${getAttachment(message, 'png').toString('base64')}"`,
    );
  });

  test('attaches a CSV with a byte order mark and its diacritics', async () => {
    const {message} = await shareItem(
      {name: 'Pășune Țânțăreni'},
      {language: 'ro'},
    );

    expect(getAttachment(message, 'csv').toString()).toMatch(
      /^\uFEFFNr\. pct\.;.*;Pășune Țânțăreni;/s,
    );
  });

  test("links a point's position to a map", async () => {
    const {message} = await shareItem({
      kind: 'point',
      vertices: createRectangle().slice(0, 1),
    });

    expect(message.text).toContain('query=45.7225000%2C25.6405000');
  });

  test("is in the sender's language", async () => {
    const {message} = await shareItem({name: 'Livada'}, {language: 'ro'});

    expect(message.subject).toBe('Ana Pop ți-a trimis o parcelă: Livada');
  });

  test('directs replies to the sender', async () => {
    const {user, message} = await shareItem();

    expect(message.replyTo).toBe(user.email);
  });

  test('escapes markup in user text', async () => {
    const {message} = await shareItem(
      {name: '<b>x</b>', note: '<b>x</b>'},
      {message: '<b>x</b>'},
    );

    expect(message.html).toContain('&lt;b&gt;x&lt;/b&gt;');
    expect(message.html).not.toContain('<b>');
  });

  test('keeps a name with a line break inside the subject', async () => {
    const {message} = await shareItem({
      name: 'Lot\r\nBcc: other@hotar.example',
    });

    expect(message.subject).toBe(
      'Ana Pop shared a parcel with you: Lot Bcc: other@hotar.example',
    );
    expect(message.to).toHaveLength(1);
  });

  test('says when its table is shorter than the attachments', async () => {
    const {message} = await shareItem({vertices: createRegularPolygon(201)});

    expect(message.text).toContain('the first 200 of 201 points');
  });
});

describe('POST /items/:id/share', () => {
  test('sends once when the request is repeated', async () => {
    const user = await createUser(app);
    const item = await createItem(user);
    const body = {id: randomUUID(), recipients: [generateEmail()]};

    await Promise.all(
      [1, 2, 3].map(() => postShare(user, item, body).expect(200)),
    );
    await waitForIdleQueue(app);

    expect(app.sink.listMessages(body.recipients[0])).toHaveLength(1);
  });

  test('merges addresses that differ only in case', async () => {
    const user = await createUser(app);

    const response = await postShare(user, await createItem(user), {
      recipients: ['Ana@hotar.example', ' ana@hotar.example'],
    });

    expect(response.body.recipients).toMatchObject([
      {email: 'ana@hotar.example'},
    ]);
  });

  test.each([
    ['recipients_required', []],
    ['invalid_email', ['a@hotar.example, b@hotar.example']],
    [
      'too_many_recipients',
      Array.from({length: LIMITS.shareRecipients + 1}, generateEmail),
    ],
  ])('answers %s', async (code, recipients) => {
    const user = await createUser(app);

    const response = await postShare(user, await createItem(user), {
      recipients,
    }).expect(400);

    expect(response.body.code).toBe(code);
  });

  test('refuses a version that has changed since the review', async () => {
    const user = await createUser(app);
    const item = await createItem(user);
    await updateItem(user, item, {name: 'Renamed'});

    const response = await postShare(user, item).expect(409);

    expect(response.body.code).toBe('item_changed');
  });

  test("answers 404 for another user's public parcel", async () => {
    const item = await createItem(await createUser(app), {
      visibility: 'public',
    });

    await postShare(await createUser(app), item).expect(404);
  });

  test("refuses the ID of another user's share", async () => {
    const {user} = await shareItem();
    const [share] = await listDeliveries(user);
    const otherUser = await createUser(app);

    const response = await postShare(otherUser, await createItem(otherUser), {
      id: share?.id,
    }).expect(409);

    expect(response.body.code).toBe('delivery_id_taken');
  });
});

describe('GET /deliveries', () => {
  test("lists one item's deliveries, newest first", async () => {
    const user = await createUser(app);
    const item = await createItem(user);
    await postShare(user, item, {message: 'first'});
    await postShare(user, await createItem(user), {message: 'other item'});
    await postShare(user, item, {message: 'second'});

    const response = await user.api.get('/deliveries').query({itemId: item.id});

    expect(response.body.deliveries).toMatchObject([
      {message: 'second'},
      {message: 'first'},
    ]);
  });

  test("lists nothing for another user's item", async () => {
    const {item} = await shareItem();
    const otherUser = await createUser(app);

    await otherUser.api
      .get('/deliveries')
      .query({itemId: item.id})
      .expect(200, {deliveries: []});
  });
});
