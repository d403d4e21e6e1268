import {randomUUID} from 'node:crypto';
import {beforeAll, expect, vi} from 'vitest';

import type {CapturedMessage} from '../../dev/smtp-sink/capturedMessage';
import {startSmtpSink, type SmtpSink} from '../../dev/smtp-sink/smtpSink';
import type {Delivery, DeliveryStatus} from '../../src/deliveries/schemas';
import type {Item} from '../../src/items/schemas';
import {createLogger} from '../../src/logger';
import {
  createMailQueue,
  type MailQueueSettings,
} from '../../src/mail/mailQueue';
import {registerMailJobs} from '../../src/mail/registerJobs';
import {insertCities, SANPETRU} from './cities';
import {createTestApp, type TestApp} from './testApp';
import type {TestUser} from './users';

export const OFFICE_EMAIL = 'registratura@sanpetru.example';
export const VALID_CNP = '1800101120017';
export const WAIT_OPTIONS = {timeout: 50_000, interval: 50};

export interface MailTestApp extends TestApp {
  sink: SmtpSink;
  logLines: string[];
}

/** An app with its own SMTP sink, Sânpetru with a confirmed address and Hărman with none. No worker runs yet. */
export async function createMailTestApp(
  settings: Partial<MailQueueSettings> = {},
): Promise<MailTestApp> {
  const sink = await startSmtpSink();
  const logLines: string[] = [];
  const logger = createLogger('debug', {write: line => logLines.push(line)});
  const app = await createTestApp({
    environment: {SMTP_URL: sink.smtpUrl},
    overrides: {logger},
  });
  const {context, pool} = app;
  await context.mailQueue.stop();
  context.mailQueue = createMailQueue({
    pool,
    logger,
    settings: {pollIntervalMs: 50, retryDelaySeconds: 1, ...settings},
  });
  await context.mailQueue.open();
  registerMailJobs(context);
  await insertCities(pool);
  await pool.query(
    'INSERT INTO town_halls (siruta, email, is_confirmed) VALUES ($1, $2, true)',
    [SANPETRU.siruta, OFFICE_EMAIL],
  );
  return {
    ...app,
    sink,
    logLines,
    async close() {
      await app.close();
      await sink.stop();
    },
  };
}

/** Gives the enclosing file or suite one mail app whose workers run. */
export function useMailTestApp(
  settings?: Partial<MailQueueSettings>,
): MailTestApp {
  const app = {} as MailTestApp;
  beforeAll(async () => {
    Object.assign(app, await createMailTestApp(settings));
    app.context.mailQueue.startWorkers();
    return app.close;
  });
  return app;
}

export function postShare(user: TestUser, item: Item, body: object = {}) {
  return user.api.post(`/items/${item.id}/share`).send({
    id: randomUUID(),
    writeId: item.writeId,
    recipients: ['family@hotar.example'],
    language: 'en',
    ...body,
  });
}

export function postSubmission(user: TestUser, item: Item, body: object = {}) {
  return user.api.post(`/items/${item.id}/submit`).send({
    id: randomUUID(),
    writeId: item.writeId,
    siruta: item.siruta,
    applicantName: 'Ion Țăranu',
    cnp: VALID_CNP,
    phone: '0700 000 000',
    consent: true,
    ...body,
  });
}

export function postPdfRequest(user: TestUser, item: Item, body: object = {}) {
  return user.api
    .post(`/items/${item.id}/mail-pdf`)
    .send({id: randomUUID(), writeId: item.writeId, ...body});
}

export async function listDeliveries(user: TestUser): Promise<Delivery[]> {
  return (await user.api.get('/deliveries').expect(200)).body.deliveries;
}

/** Waits until the user's latest delivery has `status`. */
export function waitForStatus(
  user: TestUser,
  status: DeliveryStatus,
): Promise<Delivery> {
  return vi.waitFor(async () => {
    const [delivery] = await listDeliveries(user);
    if (delivery?.status !== status) {
      throw new Error(
        `Expected status ${status}, got ${JSON.stringify(delivery)}`,
      );
    }
    return delivery;
  }, WAIT_OPTIONS);
}

/** Waits until no mail job is left to run. */
export async function waitForIdleQueue(app: TestApp): Promise<void> {
  await vi.waitFor(async () => {
    const {rows} = await app.pool.query(
      `SELECT state FROM pgboss.job WHERE state < 'completed'`,
    );
    expect(rows).toEqual([]);
  }, WAIT_OPTIONS);
}

export function getOnlyMessage(messages: CapturedMessage[]): CapturedMessage {
  if (!messages[0] || messages.length > 1) {
    throw new Error(`Expected 1 message, got ${messages.length}`);
  }
  return messages[0];
}

export function listOfficeMessages(
  app: MailTestApp,
  applicant: TestUser,
): CapturedMessage[] {
  return app.sink
    .listMessages(OFFICE_EMAIL)
    .filter(({replyTo}) => replyTo === applicant.email);
}

export function getAttachment(
  {attachments}: CapturedMessage,
  extension: string,
): Buffer {
  const attachment = attachments.find(({filename}) =>
    filename.endsWith(`.${extension}`),
  );
  if (!attachment) {
    throw new Error(
      `The message has no attachment with extension=${extension}`,
    );
  }
  return attachment.content;
}
