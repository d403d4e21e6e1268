import type {Config} from './config';
import {createPool, type Pool} from './database/pool';
import {
  createDocumentRenderer,
  type DocumentRenderer,
} from './documents/documentRenderer';
import {createLogger, type Logger} from './logger';
import {createMailQueue, type MailQueue} from './mail/mailQueue';
import {createMailSender, type SendMail} from './mail/mailSender';
import type {RouteProvider} from './routing/routeProvider';
import {loadRouteProvider} from './routing/loadRouteProvider';

/** The dependencies of route handlers and background jobs. */
export interface Context {
  config: Config;
  logger: Logger;
  pool: Pool;
  mailQueue: MailQueue;
  sendMail: SendMail;
  documentRenderer: DocumentRenderer;
  /** Null on a server without routing tiles. */
  routeProvider: RouteProvider | null;
}

/** Tests and the dev entry point pass their stand-ins as `overrides`. */
export async function createContext(
  config: Config,
  overrides: Partial<Context> = {},
): Promise<Context> {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const pool =
    overrides.pool ?? createPool(config.databaseUrl, config.databasePoolSize);
  const routeProvider =
    overrides.routeProvider ??
    (await loadRouteProvider(config.routingTilesDirectory, logger));
  const mailQueue = overrides.mailQueue ?? createMailQueue({pool, logger});
  await mailQueue.open();
  const sendMail = createMailSender(config);
  return {
    mailQueue,
    sendMail,
    documentRenderer: createDocumentRenderer(logger),
    routeProvider,
    config,
    logger,
    pool,
    ...overrides,
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.mailQueue.stop();
  await context.documentRenderer.close();
  await context.pool.end();
}
