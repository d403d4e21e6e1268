import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import supertest from 'supertest';
import {beforeAll} from 'vitest';

import {createTemporaryDatabase, type Template} from '../../dev/databases';
import {DEV_ENVIRONMENT} from '../../dev/environment';
import {createApp} from '../../src/app';
import {loadConfig, type Environment} from '../../src/config';
import {closeContext, createContext, type Context} from '../../src/context';
import type {Pool} from '../../src/database/pool';

export type ApiClient = ReturnType<typeof supertest.agent>;

export interface TestAppOptions {
  environment?: Environment;
  overrides?: Partial<Context>;
  template?: Template;
}

export interface TestApp {
  context: Context;
  pool: Pool;
  server: Server;
  /** Sends requests without a token. */
  anonymous: ApiClient;
  close(): Promise<void>;
}

/** Starts the API on a database of its own. Background workers are not started. */
export async function createTestApp({
  environment,
  overrides,
  template,
}: TestAppOptions = {}): Promise<TestApp> {
  const database = await createTemporaryDatabase(template);
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    LOG_LEVEL: 'error',
    DATABASE_URL: database.url,
    ...environment,
  });
  const context = await createContext(config, overrides);
  const server = createServer(createApp(context)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    context,
    pool: context.pool,
    server,
    anonymous: supertest.agent(server),
    async close() {
      server.close().closeAllConnections();
      await closeContext(context);
      await database.drop();
    },
  };
}

/** Gives the enclosing file or suite one app. Read its properties inside tests and hooks only. */
export function useTestApp(
  options:
    TestAppOptions | (() => TestAppOptions | Promise<TestAppOptions>) = {},
): TestApp {
  const app = {} as TestApp;
  beforeAll(async () => {
    Object.assign(
      app,
      await createTestApp(
        typeof options === 'function' ? await options() : options,
      ),
    );
    return app.close;
  });
  return app;
}
