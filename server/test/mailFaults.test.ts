import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {expect, onTestFinished, test, vi} from 'vitest';

import {DEV_ENVIRONMENT} from '../dev/environment';
import type {MailQueueSettings} from '../src/mail/mailQueue';
import {createItem} from './support/items';
import {
  createMailTestApp,
  listDeliveries,
  OFFICE_EMAIL,
  postShare,
  postSubmission,
  WAIT_OPTIONS,
  waitForIdleQueue,
  waitForStatus,
} from './support/mail';
import {createUser} from './support/users';

async function createScenario(settings?: Partial<MailQueueSettings>) {
  const app = await createMailTestApp(settings);
  onTestFinished(app.close);
  const user = await createUser(app);
  const retryDelivery = (id: string) =>
    user.api.post(`/deliveries/${id}/retry`).expect(200);
  return {
    app,
    sink: app.sink,
    queue: app.context.mailQueue,
    user,
    item: await createItem(user),
    retryDelivery,
  };
}

test('a short SMTP outage ends in sent without a retry by the user', async () => {
  const {app, sink, queue, user, item} = await createScenario();
  queue.startWorkers();
  await sink.stopSmtp();
  await postSubmission(user, item).expect(200);
  await vi.waitFor(
    () => expect(app.logLines.join()).toContain('kind=temporary'),
    WAIT_OPTIONS,
  );
  expect(await listDeliveries(user)).toMatchObject([{status: 'queued'}]);

  await sink.startSmtp();

  await waitForStatus(user, 'sent');
  expect(sink.listMessages(OFFICE_EMAIL)).toHaveLength(1);
});

test('a long SMTP outage ends in failed, and a retry sends', async () => {
  const {sink, queue, user, item, retryDelivery} = await createScenario({
    retryLimit: 1,
  });
  queue.startWorkers();
  await sink.stopSmtp();
  await postSubmission(user, item).expect(200);
  const {id, failureCode} = await waitForStatus(user, 'failed');
  await sink.startSmtp();

  await Promise.all([retryDelivery(id), retryDelivery(id)]);

  await waitForStatus(user, 'sent');
  expect(failureCode).toBe('mail_unavailable');
  expect(sink.listMessages(OFFICE_EMAIL)).toHaveLength(1);
});

test('a retry after one refusal skips the accepted recipient', async () => {
  const {sink, queue, user, item, retryDelivery} = await createScenario();
  queue.startWorkers();
  sink.refusedRecipients.add('b@hotar.example');
  await postShare(user, item, {
    recipients: ['a@hotar.example', 'b@hotar.example'],
  }).expect(200);
  const {id, recipients} = await waitForStatus(user, 'failed');
  sink.refusedRecipients.clear();

  await retryDelivery(id);

  await waitForStatus(user, 'sent');
  expect(recipients).toEqual([
    {email: 'a@hotar.example', status: 'sent', failureCode: null},
    {
      email: 'b@hotar.example',
      status: 'failed',
      failureCode: 'recipient_refused',
    },
  ]);
  expect(sink.listMessages().flatMap(({to}) => to)).toEqual([
    'a@hotar.example',
    'b@hotar.example',
  ]);
});

test("another user's delivery cannot be retried", async () => {
  const {app, user, item} = await createScenario();
  const {body} = await postShare(user, item).expect(200);
  const otherUser = await createUser(app);

  await otherUser.api.post(`/deliveries/${body.id}/retry`).expect(404);
});

test('a connection lost before the reply to the message ends in failed, not in a repeat', async () => {
  const {app, sink, queue, user, item} = await createScenario();
  queue.startWorkers();
  sink.beforeReply = async () => sink.dropConnections();

  await postShare(user, item).expect(200);
  await waitForIdleQueue(app);

  expect(await listDeliveries(user)).toMatchObject([
    {status: 'failed', failureCode: 'send_interrupted'},
  ]);
  expect(sink.listMessages()).toHaveLength(1);
});

test('a server killed mid-send leaves failed, and a retry sends', async () => {
  const {app, sink, queue, user, item, retryDelivery} = await createScenario({
    maintenanceIntervalSeconds: 1,
  });
  await postSubmission(user, item).expect(200);
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', '--preserve-symlinks', 'src/main.ts'],
    {
      env: {
        ...DEV_ENVIRONMENT,
        PORT: '0',
        DATABASE_URL: app.context.config.databaseUrl,
        SMTP_URL: sink.smtpUrl,
      },
      stdio: 'ignore',
    },
  );
  onTestFinished(() => void server.kill('SIGKILL'));
  const serverExit = once(server, 'exit');
  sink.beforeReply = async () => {
    server.kill('SIGKILL');
    await serverExit;
  };
  await serverExit;
  sink.beforeReply = undefined;

  // Ages the orphaned job past its expiry.
  await app.pool.query(
    'UPDATE pgboss.job SET started_on = started_on - expire_in',
  );
  queue.startWorkers();

  const {id, failureCode} = await waitForStatus(user, 'failed');
  expect(failureCode).toBe('send_interrupted');
  expect(sink.listMessages(OFFICE_EMAIL)).toHaveLength(1);
  await retryDelivery(id);
  await waitForStatus(user, 'sent');
});

test('a send during which the database is unreachable is recorded as sent afterwards', async () => {
  const {app, sink, queue, user, item} = await createScenario();
  queue.startWorkers();
  const connect = vi.spyOn(app.pool, 'connect');
  sink.beforeReply = async () => {
    connect.mockImplementation(
      (
        callback?: (
          error: Error,
          client: undefined,
          release: () => void,
        ) => void,
      ) => {
        const error = new Error('connect ECONNREFUSED');
        return callback
          ? callback(error, undefined, () => {})
          : Promise.reject(error);
      },
    );
  };
  await postShare(user, item).expect(200);

  // Only a transaction connects without a callback, and the first one records the send.
  await vi.waitFor(
    () =>
      expect(connect.mock.settledResults.map(({type}) => type)).toContain(
        'rejected',
      ),
    WAIT_OPTIONS,
  );
  connect.mockRestore();

  await waitForStatus(user, 'sent');
  expect(sink.listMessages()).toHaveLength(1);
});
