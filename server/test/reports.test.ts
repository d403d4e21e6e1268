import {randomUUID} from 'node:crypto';
import {LIMITS} from '@hotar/core';
import {describe, expect, test} from 'vitest';

import {
  createPublicParcel,
  createReports,
  isOnPublicMap,
  REPORT_TEXT,
  sendReport,
} from './support/community';
import {createItem, pullPage, updateItem} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser} from './support/users';

const app = useTestApp();

describe('POST /reports', () => {
  test('returns the open report and nothing about the parcel', async () => {
    const {item} = await createPublicParcel(app);

    expect(await createReports(app, item.id, 1, 'other')).toStrictEqual([
      {
        id: expect.any(String),
        itemId: item.id,
        reason: 'other',
        text: REPORT_TEXT,
        status: 'open',
        createdAt: expect.any(String),
      },
    ]);
  });

  test.each([
    ['9 characters', {text: 'x'.repeat(9)}, 'report_text_too_short'],
    [
      'padding around 2 characters',
      {text: '     no     '},
      'report_text_too_short',
    ],
    ['501 characters', {text: 'x'.repeat(501)}, 'text_too_long'],
    ['an unknown reason', {reason: 'ugly'}, 'invalid_request'],
  ])('refuses %s', async (_description, changes, expectedCode) => {
    const {item} = await createPublicParcel(app);

    const response = await sendReport(await createUser(app), item.id, changes);

    expect([response.status, response.body.code]).toEqual([400, expectedCode]);
  });

  test.each([10, 500])('accepts %i characters', async length => {
    const {item} = await createPublicParcel(app);

    await sendReport(await createUser(app), item.id, {
      text: 'ă'.repeat(length),
    }).expect(201);
  });

  test('refuses the owner', async () => {
    const {owner, item} = await createPublicParcel(app);

    expect((await sendReport(owner, item.id)).body.code).toBe(
      'own_item_report',
    );
  });

  test('counts one of three simultaneous reports from one user', async () => {
    const {item} = await createPublicParcel(app);
    const reporter = await createUser(app);

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendReport(reporter, item.id)),
    );

    expect(responses.map(response => response.body.code).sort()).toEqual([
      'already_reported',
      'already_reported',
      undefined,
    ]);
    expect(await isOnPublicMap(app, item)).toBe(true);
  });

  test('answers for a private parcel exactly as for a missing one', async () => {
    const {item} = await createPublicParcel(app, {visibility: 'private'});
    const reporter = await createUser(app);

    const privateResponse = await sendReport(reporter, item.id).expect(404);
    const missingResponse = await sendReport(reporter, randomUUID()).expect(
      404,
    );

    expect(privateResponse.body).toEqual(missingResponse.body);
  });

  test('refuses a user past the daily limit', async () => {
    const {owner, item} = await createPublicParcel(app);
    const reporter = await createUser(app);
    for (let index = 0; index < LIMITS.reportsPerDay; index++) {
      const {id} = await createItem(owner, {visibility: 'public'});
      await sendReport(reporter, id).expect(201);
    }

    expect((await sendReport(reporter, item.id)).body.code).toBe(
      'report_limit_reached',
    );
  });
});

describe('the report threshold', () => {
  test('the third report hides the parcel', async () => {
    const {item} = await createPublicParcel(app);
    await createReports(app, item.id, 2);
    expect(await isOnPublicMap(app, item)).toBe(true);

    await createReports(app, item.id, 1);

    expect(await isOnPublicMap(app, item)).toBe(false);
  });

  test.each([3, 6])(
    '%i simultaneous reports hide it, log it and notify a moderator exactly once',
    async reporterCount => {
      const moderator = await createUser(app, {role: 'moderator'});
      const {owner, item} = await createPublicParcel(app);
      const reporters = await Promise.all(
        Array.from({length: reporterCount}, () => createUser(app)),
      );

      const responses = await Promise.all(
        reporters.map(reporter => sendReport(reporter, item.id)),
      );

      const actions = await app.pool.query(
        'SELECT type FROM moderation_actions WHERE target_id = $1',
        [item.id],
      );
      const notices = await app.pool.query(
        'SELECT FROM moderator_notices WHERE item_id = $1 AND moderator_id = $2',
        [item.id, moderator.id],
      );
      expect(
        responses.filter(response => response.status === 201),
      ).toHaveLength(3);
      expect((await pullPage(owner)).items).toMatchObject([
        {hidden: true, revision: item.revision + 1},
      ]);
      expect(actions.rows).toEqual([{type: 'hide_parcel'}]);
      expect(notices.rowCount).toBe(1);
    },
  );

  test('the owner pulls the change, with the time of their own last edit', async () => {
    const {owner, item} = await createPublicParcel(app);
    const {cursor} = await pullPage(owner);

    await createReports(app, item.id, 3);

    expect((await pullPage(owner, cursor)).items).toMatchObject([
      {hidden: true, hiddenReason: 'reports', updatedAt: item.updatedAt},
    ]);
  });

  test('the owner gets the reasons, without reporters or text', async () => {
    const {owner, item} = await createPublicParcel(app);
    await createReports(app, item.id, 2, 'wrong_location');
    await createReports(app, item.id, 1, 'does_not_exist');

    const response = await owner.api
      .get(`/items/${item.id}/hidden-status`)
      .expect(200);

    expect(response.body).toStrictEqual({
      hiddenReason: 'reports',
      reportReasons: ['does_not_exist', 'wrong_location'],
    });
  });

  test('the owner learns nothing of reports below the threshold', async () => {
    const {owner, item} = await createPublicParcel(app);
    await createReports(app, item.id, 2);

    const response = await owner.api
      .get(`/items/${item.id}/hidden-status`)
      .expect(200);

    expect(response.body).toStrictEqual({
      hiddenReason: null,
      reportReasons: [],
    });
  });

  test('an edit does not unhide the parcel', async () => {
    const {owner, item} = await createPublicParcel(app);
    await createReports(app, item.id, 3);

    await updateItem(owner, item, {name: 'Renamed'});

    expect(await isOnPublicMap(app, item)).toBe(false);
  });

  test('making it private and public again does not unhide the parcel', async () => {
    const {owner, item} = await createPublicParcel(app);
    await createReports(app, item.id, 3);

    const privateItem = await updateItem(owner, item, {visibility: 'private'});
    await updateItem(owner, privateItem, {visibility: 'public'});

    expect(await isOnPublicMap(app, item)).toBe(false);
  });
});
