import {setTimeout as sleep} from 'node:timers/promises';

import type {Pool, PoolClient} from 'pg';
import PgBoss from 'pg-boss';
import type {Logger} from 'pino';

import {runInTransaction} from '../database/pool';
import {MailSendError} from './mailSender';

export type MailJobType =
  | 'magic_link'
  | 'confirm_address'
  | 'parcel_hidden'
  | 'office_confirmed'
  | 'delivery';

/** A job holds no personal data: its handler loads the row that `id` names. */
interface MailJob {
  type: MailJobType;
  id: string;
}

export interface MailJobHandler {
  /** Must return normally when the row is gone. A rejection is retried. */
  run(id: string): Promise<void>;
  /** Called after the last attempt of `run` failed or expired. */
  onExhausted?(id: string): Promise<void>;
}

export interface MailQueue {
  /** Stores the job in the transaction that is open on `client`. */
  enqueue(client: PoolClient, type: MailJobType, id: string): Promise<void>;
  register(type: MailJobType, handler: MailJobHandler): void;
  /** Creates pg-boss's tables and queues; `enqueue` needs them. */
  open(): Promise<void>;
  startWorkers(): void;
  /** Waits for the running jobs. The pool stays open. */
  stop(): Promise<void>;
}

export interface MailQueueSettings {
  workerCount: number;
  pollIntervalMs: number;
  retryLimit: number;
  /** Delay before the first retry; it doubles with each further one. */
  retryDelaySeconds: number;
  /** An active job older than this counts as lost with its process. */
  expireInSeconds: number;
  maintenanceIntervalSeconds: number;
}

// Eight retries span 8.5 to 17 minutes.
const DEFAULT_SETTINGS: MailQueueSettings = {
  workerCount: 3,
  pollIntervalMs: 1000,
  retryLimit: 8,
  retryDelaySeconds: 2,
  expireInSeconds: 90,
  maintenanceIntervalSeconds: 15,
};

const MAIL_QUEUE = 'mail';
const DEAD_LETTER_QUEUE = 'mail-exhausted';

export function createMailQueue(options: {
  pool: Pool;
  logger: Logger;
  settings?: Partial<MailQueueSettings>;
}): MailQueue {
  const {pool, logger} = options;
  const settings = {...DEFAULT_SETTINGS, ...options.settings};
  const handlers = new Map<MailJobType, MailJobHandler>();
  const stopController = new AbortController();
  const workers: Promise<void>[] = [];
  const boss = new PgBoss({
    db: {executeSql: (text, values) => pool.query(text, values)},
    schedule: false,
    maintenanceIntervalSeconds: settings.maintenanceIntervalSeconds,
  });
  boss.on('error', err => logger.error({err}, 'Mail queue maintenance failed'));

  function getHandler(type: MailJobType): MailJobHandler {
    const handler = handlers.get(type);
    if (!handler) {
      throw new Error(`No handler is registered for mail job type=${type}`);
    }
    return handler;
  }

  /** Returns false when `queueName` has no job that is due. */
  async function processNextJob(queueName: string): Promise<boolean> {
    const [job] = await boss.fetch<MailJob>(queueName);
    if (!job) {
      return false;
    }
    const {type, id} = job.data;
    try {
      const handler = getHandler(type);
      await (queueName === MAIL_QUEUE
        ? handler.run(id)
        : handler.onExhausted?.(id));
    } catch (err) {
      logger.warn({err, jobType: type, jobId: job.id}, 'Mail job failed');
      if (!(err instanceof MailSendError) || err.kind === 'temporary') {
        await boss.fail(queueName, job.id);
        return true;
      }
    }
    await boss.complete(queueName, job.id);
    return true;
  }

  // `boss.work` is not used: it leaves the promises of `complete` and `fail`
  // unhandled, which ends the process when PostgreSQL is down, and it waits
  // for the polling interval after every job of a backlog.
  async function runWorker(queueName: string): Promise<void> {
    const {signal} = stopController;
    while (!signal.aborted) {
      const hasProcessedJob = await processNextJob(queueName).catch(err => {
        logger.error({err}, 'Mail job state was not stored; it will expire');
        return false;
      });
      if (!hasProcessedJob) {
        // The promise rejects only when `signal` aborts.
        await sleep(settings.pollIntervalMs, null, {signal}).catch(() => null);
      }
    }
  }

  return {
    async enqueue(client, type, id) {
      const job: MailJob = {type, id};
      await boss.send(MAIL_QUEUE, job, {
        db: {executeSql: (text, values) => client.query(text, values)},
        // A user waits for a sign-in link, so it precedes a backlog of shares.
        priority: type === 'magic_link' ? 1 : 0,
        retryLimit: settings.retryLimit,
        retryDelay: settings.retryDelaySeconds,
        retryBackoff: true,
        expireInSeconds: settings.expireInSeconds,
        deadLetter: DEAD_LETTER_QUEUE,
      });
    },
    register(type, handler) {
      handlers.set(type, handler);
    },
    open: () =>
      runInTransaction(pool, async transaction => {
        // Instances that create the queues at the same time deadlock.
        await transaction.query(
          `SELECT pg_advisory_xact_lock(hashtext('mail-queue'))`,
        );
        await boss.start();
        await boss.createQueue(DEAD_LETTER_QUEUE);
        await boss.createQueue(MAIL_QUEUE);
      }),
    startWorkers() {
      workers.push(runWorker(DEAD_LETTER_QUEUE));
      for (let index = 0; index < settings.workerCount; index += 1) {
        workers.push(runWorker(MAIL_QUEUE));
      }
    },
    async stop() {
      stopController.abort();
      await Promise.all(workers);
      await boss.stop({graceful: false});
    },
  };
}
