import {beforeEach, describe, expect, test} from 'vitest';

import {sendMessage} from '../src/deliveries/sendMessage';
import type {Item} from '../src/items/schemas';
import {createItem, updateItem} from './support/items';
import {
  createMailTestApp,
  getOnlyMessage,
  listDeliveries,
  OFFICE_EMAIL,
  postPdfRequest,
  postShare,
  postSubmission,
  waitForIdleQueue,
  waitForStatus,
  type MailTestApp,
} from './support/mail';
import {createUser, type TestUser} from './support/users';

let app: MailTestApp;
let user: TestUser;
let item: Item;

beforeEach(async () => {
  app = await createMailTestApp();
  user = await createUser(app);
  item = await createItem(user, {name: 'Livada'});
  return app.close;
});

async function runQueuedJobs(): Promise<void> {
  app.context.mailQueue.startWorkers();
  await waitForIdleQueue(app);
}

async function selectRows(sql: string) {
  return (await app.pool.query(sql)).rows;
}

describe('a queued submission', () => {
  beforeEach(async () => {
    await postSubmission(user, item).expect(200);
  });

  test('sends the reviewed version after the parcel was edited and deleted', async () => {
    await updateItem(user, item, {name: 'Renamed'});
    await user.api.delete(`/items/${item.id}`).expect(200);

    await runQueuedJobs();

    expect(getOnlyMessage(app.sink.listMessages(OFFICE_EMAIL)).text).toContain(
      'Denumire: Livada',
    );
    expect(await listDeliveries(user)).toMatchObject([
      {status: 'sent', applicantName: 'Ion Țăranu'},
    ]);
  });

  test('goes to the office address of the time of the attempt', async () => {
    await app.pool.query(
      `UPDATE town_halls SET email = 'new@sanpetru.example'`,
    );

    await runQueuedJobs();

    expect(app.sink.listMessages(OFFICE_EMAIL)).toEqual([]);
    expect(await listDeliveries(user)).toMatchObject([
      {status: 'sent', officeEmail: 'new@sanpetru.example'},
    ]);
  });

  test('fails when the address is no longer confirmed', async () => {
    await app.pool.query('UPDATE town_halls SET is_confirmed = false');

    await runQueuedJobs();

    expect(app.sink.listMessages()).toEqual([]);
    expect(await listDeliveries(user)).toMatchObject([
      {status: 'failed', failureCode: 'no_office_address'},
    ]);
  });
});

test('a queued PDF goes to the corrected address of the account', async () => {
  await postPdfRequest(user, item).expect(200);
  await app.pool.query(`UPDATE users SET email = 'corrected@hotar.example'`);

  await runQueuedJobs();

  expect(getOnlyMessage(app.sink.listMessages()).to).toEqual([
    'corrected@hotar.example',
  ]);
});

test("a queued applicant's copy is not sent to an address that was replaced", async () => {
  await postSubmission(user, item).expect(200);
  const {rows} = await app.pool.query('SELECT id FROM delivery_messages');
  await sendMessage(app.context, rows[0].id);
  await app.pool.query(
    `UPDATE users SET email = 'corrected@hotar.example', email_confirmed_at = NULL`,
  );

  await runQueuedJobs();

  expect(getOnlyMessage(app.sink.listMessages()).to).toEqual([OFFICE_EMAIL]);
});

test('deleting an item erases its shares and their unsent mail', async () => {
  await postShare(user, item).expect(200);

  await user.api.delete(`/items/${item.id}`).expect(200);
  await runQueuedJobs();

  expect(app.sink.listMessages()).toEqual([]);
  expect(await selectRows('SELECT * FROM delivery_contents')).toEqual([]);
  expect(await selectRows('SELECT * FROM delivery_messages')).toEqual([]);
});

describe('deleting the account', () => {
  test('cancels all unsent mail', async () => {
    for (const post of [postShare, postSubmission, postPdfRequest]) {
      await post(user, item).expect(200);
    }

    await user.api.delete('/account').expect(204);
    await runQueuedJobs();

    expect(app.sink.listMessages()).toEqual([]);
    expect(
      await selectRows(
        'SELECT kind, status, failure_code FROM delivery_messages',
      ),
    ).toEqual([{kind: 'office', status: 'failed', failure_code: 'cancelled'}]);
  });

  test('leaves only the ID, city, status and time of a submission', async () => {
    await postShare(user, item).expect(200);
    const {body} = await postSubmission(user, item).expect(200);
    await runQueuedJobs();

    await user.api.delete('/account').expect(204);

    expect(await selectRows('SELECT * FROM deliveries')).toEqual([
      {
        id: body.id,
        type: 'submission',
        user_id: null,
        item_id: null,
        siruta: item.siruta,
        county_code: 'BV',
        city_name: 'Sânpetru',
        created_at: new Date(body.createdAt),
      },
    ]);
    expect(
      await selectRows('SELECT recipient, status FROM delivery_messages'),
    ).toEqual([{recipient: null, status: 'sent'}]);
    expect(await selectRows('SELECT * FROM delivery_contents')).toEqual([]);
  });

  test("keeps another user's deliveries", async () => {
    await postShare(user, item).expect(200);
    const otherUser = await createUser(app);

    await otherUser.api.delete('/account').expect(204);
    await runQueuedJobs();

    expect(await waitForStatus(user, 'sent')).toMatchObject({type: 'share'});
  });
});
