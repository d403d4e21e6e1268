import {randomUUID} from 'node:crypto';
import {CONSENT_VERSION} from '@hotar/core';
import {describe, expect, test} from 'vitest';

import type {ItemWrite} from '../src/items/schemas';
import {HARMAN, SANPETRU} from './support/cities';
import {extractPdfPages, hasPoppler} from './support/documentTools';
import {createItem, createRectangle, updateItem} from './support/items';
import {
  getAttachment,
  getOnlyMessage,
  listDeliveries,
  listOfficeMessages,
  OFFICE_EMAIL,
  postSubmission,
  useMailTestApp,
  VALID_CNP,
  waitForIdleQueue,
} from './support/mail';
import {createUser} from './support/users';

const IN_HARMAN = {vertices: createRectangle({eastM: 3000})};

const app = useMailTestApp();

async function submitParcel(
  overrides: Partial<ItemWrite> = {},
  body: object = {},
  isEmailConfirmed = true,
) {
  const user = await createUser(app, {isEmailConfirmed});
  const item = await createItem(user, overrides);
  const response = await postSubmission(user, item, body).expect(200);
  await waitForIdleQueue(app);
  return {
    user,
    item,
    response,
    message: getOnlyMessage(listOfficeMessages(app, user)),
  };
}

describe('POST /items/:id/submit', () => {
  test('becomes sent', async () => {
    const {user} = await submitParcel();

    expect(await listDeliveries(user)).toMatchObject([
      {
        type: 'submission',
        status: 'sent',
        officeEmail: OFFICE_EMAIL,
        cityName: 'Sânpetru',
        countyCode: 'BV',
        sentAt: expect.any(String),
      },
    ]);
  });

  test('stores the version and time of the consent', async () => {
    const consentedAt = new Date('2026-05-01T08:00:00Z');
    const {response} = await submitParcel({}, {consentedAt});

    const {rows} = await app.pool.query(
      'SELECT consent_version, consented_at FROM delivery_contents WHERE delivery_id = $1',
      [response.body.id],
    );

    expect(rows).toEqual([
      {consent_version: CONSENT_VERSION, consented_at: consentedAt},
    ]);
  });

  test('makes one submission and one mail when a lost response is retried after an edit', async () => {
    const body = {id: randomUUID()};
    const {user, item} = await submitParcel({}, body);
    await updateItem(user, item, {name: 'Renamed'});

    await postSubmission(user, item, body).expect(200);
    await waitForIdleQueue(app);

    expect(await listDeliveries(user)).toHaveLength(1);
    expect(listOfficeMessages(app, user)).toHaveLength(1);
  });

  test.each([
    ['invalid_cnp', 400, {cnp: '1800101120018'}],
    ['invalid_phone', 400, {phone: '12'}],
    ['name_required', 400, {applicantName: ' '}],
    ['consent_required', 400, {consent: false}],
    ['item_changed', 409, {writeId: randomUUID()}],
    ['city_changed', 409, {siruta: HARMAN.siruta}],
  ])('answers %s and stores nothing', async (code, status, body) => {
    const user = await createUser(app);

    const response = await postSubmission(
      user,
      await createItem(user),
      body,
    ).expect(status);

    expect(response.body.code).toBe(code);
    expect(await listDeliveries(user)).toEqual([]);
  });

  test('refuses a point', async () => {
    const user = await createUser(app);
    const point = await createItem(user, {
      kind: 'point',
      vertices: createRectangle().slice(0, 1),
    });

    const response = await postSubmission(user, point).expect(400);

    expect(response.body.code).toBe('parcel_required');
  });

  test("answers 404 for another user's public parcel", async () => {
    const item = await createItem(await createUser(app), {
      visibility: 'public',
    });

    await postSubmission(await createUser(app), item).expect(404);
  });

  test('goes to the city that the user picked', async () => {
    const user = await createUser(app);
    const item = await createItem(user, {
      ...IN_HARMAN,
      pickedSiruta: SANPETRU.siruta,
    });

    const response = await postSubmission(user, item, {
      siruta: SANPETRU.siruta,
    }).expect(200);

    expect(response.body.officeEmail).toBe(OFFICE_EMAIL);
  });
});

describe('the mail to the town hall', () => {
  test('is Romanian whatever the language of the app', async () => {
    const {message} = await submitParcel(
      {blockNumber: '42', plotNumber: '317/2'},
      {language: 'en'},
    );

    expect(message.subject).toBe(
      'Cerere de înregistrare gratuită a unui teren (PNCCF), Ion Țăranu, tarla 42, parcela 317/2',
    );
    expect(message.text).toContain(
      `Subsemnatul/Subsemnata Ion Țăranu, CNP ${VALID_CNP}, telefon 0700 000 000`,
    );
    expect(message.text).toContain('2.000 m² (0,20 ha)');
  });

  test('has the PDF, the CSV and the DXF', async () => {
    const {message} = await submitParcel({name: 'Livada'});

    expect(message.attachments.map(({filename}) => filename)).toEqual([
      'Cerere-Livada.pdf',
      'Livada.csv',
      'Livada.dxf',
    ]);
  });

  test("leaves out the owner's note", async () => {
    const {message} = await submitParcel({note: 'private remark'});

    expect(
      [
        message.text,
        message.html,
        ...message.attachments.map(({content}) => content),
      ].join(),
    ).not.toContain('private remark');
  });
});

describe("the applicant's copy", () => {
  test('masks the CNP in its text', async () => {
    const {user} = await submitParcel();

    const copy = getOnlyMessage(app.sink.listMessages(user.email));

    expect(copy.text).toContain('CNP **********017');
    expect(copy.text + copy.html).not.toContain(VALID_CNP);
  });

  test.skipIf(!hasPoppler)(
    'masks the CNP that the PDF of the town hall shows',
    async () => {
      const {user, message} = await submitParcel();

      const copy = getOnlyMessage(app.sink.listMessages(user.email));

      expect(extractPdfPages(getAttachment(message, 'pdf'))[0]).toContain(
        VALID_CNP,
      );
      expect(extractPdfPages(getAttachment(copy, 'pdf')).join()).not.toContain(
        VALID_CNP,
      );
    },
  );

  test('is not sent to an unconfirmed address', async () => {
    const {user} = await submitParcel({}, {}, false);

    expect(app.sink.listMessages(user.email)).toEqual([]);
  });
});

test('no clear CNP reaches a table, a job, a log line or a response', async () => {
  const {user, item, response} = await submitParcel(
    {},
    {cnp: '1 800101 120017'},
  );
  const refusal = await postSubmission(user, item, {phone: 'none'});
  const malformed = await user.api
    .post(`/items/${item.id}/submit`)
    .type('json')
    .send(`{"cnp":x${VALID_CNP}}`);
  const {rows: tables} = await app.pool.query<{name: string}>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );

  const texts = [
    response.text,
    refusal.text,
    malformed.text,
    JSON.stringify(await listDeliveries(user)),
    ...app.logLines,
  ];
  for (const {name} of tables) {
    const {rows} = await app.pool.query<{text: string}>(
      `SELECT entry::text AS text FROM ${name} AS entry`,
    );
    texts.push(...rows.map(({text}) => text));
  }

  // A bytea column is rendered as hex.
  const cnpForms = [
    VALID_CNP,
    '1 800101 120017',
    Buffer.from(VALID_CNP).toString('hex'),
  ];
  expect(tables.map(({name}) => name)).toEqual(
    expect.arrayContaining(['public.delivery_contents', 'pgboss.job']),
  );
  expect(app.logLines).not.toEqual([]);
  expect(
    texts.filter(text => cnpForms.some(form => text.includes(form))),
  ).toEqual([]);
});
