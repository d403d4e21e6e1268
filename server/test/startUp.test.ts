import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import supertest from 'supertest';
import {describe, expect, it, vi} from 'vitest';

import {DEV_ENVIRONMENT} from '../dev/environment';
import {createApp} from '../src/app';
import {loadConfig} from '../src/config';
import {createContext} from '../src/context';
import {checkDatabase} from '../src/database/check';
import {checkMigrations} from '../src/database/migrate';
import {createPool} from '../src/database/pool';
import {createLogger} from '../src/logger';
import {startServer} from '../src/server';
import {useTestApp} from './support/testApp';
import {createUser} from './support/users';

const ENVIRONMENT = {
  ...DEV_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/hotar',
};

const app = useTestApp();

/** Returns the URL of a port that this test opened and closed again. */
async function getUnreachableDatabaseUrl(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return `postgres://hotar:secret@127.0.0.1:${port}/hotar`;
}

describe('loadConfig', () => {
  it('names every missing setting in one error', () => {
    expect(() => loadConfig({})).toThrow(
      /DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*CNP_ENCRYPTION_KEY/s,
    );
  });

  it('refuses a key of the wrong length', () => {
    expect(() =>
      loadConfig({...ENVIRONMENT, CNP_ENCRYPTION_KEY: 'c2hvcnQ='}),
    ).toThrow('32 bytes');
  });

  it('requires an HTTPS public address in production', () => {
    expect(() => loadConfig({...ENVIRONMENT, NODE_ENV: 'production'})).toThrow(
      'https',
    );
  });

  it('reads an empty value as the default', () => {
    expect(loadConfig({...ENVIRONMENT, PORT: ''}).port).toBe(4000);
  });
});

describe('database checks', () => {
  it('says what to do about an unreachable server, without its password', async () => {
    const url = await getUnreachableDatabaseUrl();

    const message = await checkDatabase(createPool(url), url).catch(
      (error: Error) => error.message,
    );

    expect(message).toContain('Start PostgreSQL');
    expect(message).not.toContain('secret');
  });

  it('names a pending migration', async () => {
    await checkMigrations(app.pool);
    await app.pool.query(`DELETE FROM migrations WHERE name = '003_items'`);

    await expect(checkMigrations(app.pool)).rejects.toThrow(
      'Pending migrations: 003_items',
    );
  });
});

describe('without a database', () => {
  it.each([
    ['/health', 200],
    ['/ready', 503],
    ['/cities', 503],
  ])('%s answers %i', async (path, status) => {
    const pool = createPool(await getUnreachableDatabaseUrl());

    await supertest(
      createApp({...app.context, pool, logger: createLogger('silent')}),
    )
      .get(path)
      .expect(status);
  });
});

describe('logs', () => {
  function captureLogs() {
    const lines: string[] = [];
    return {
      lines,
      logger: createLogger('info', {write: line => lines.push(line)}),
    };
  }

  it('hold the route pattern and nothing from the request', async () => {
    const {lines, logger} = captureLogs();

    await supertest(createApp({...app.context, logger}))
      .get('/cities/lookup?lat=45.7225&lon=25.6405')
      .auth('token', {type: 'bearer'});

    await vi.waitFor(() => expect(lines).toHaveLength(1));
    const {
      level: _level,
      time: _time,
      pid: _pid,
      hostname: _hostname,
      ...fields
    } = JSON.parse(lines[0] ?? '');
    expect(fields).toEqual({
      method: 'GET',
      route: '/cities/lookup',
      status: 200,
      durationMs: expect.any(Number),
      msg: 'Request completed',
    });
  });

  it('omit the row values of a database error', async () => {
    const {lines, logger} = captureLogs();
    const {email} = await createUser(app);

    await app.pool
      .query('INSERT INTO users (email) VALUES ($1)', [email])
      .catch(error => logger.error({err: error}, 'Failed'));

    expect(lines[0]).toContain('23505');
    expect(lines[0]).not.toContain(email);
  });
});

describe('shutdown', () => {
  it('finishes a request in progress', async () => {
    const context = await createContext({...app.context.config, port: 0});
    const requestGate = new EventTarget();
    const server = await startServer(context, (request, response) => {
      requestGate.addEventListener('release', () =>
        createApp(context)(request, response),
      );
      requestGate.dispatchEvent(new Event('request'));
    });
    const pendingResponse = fetch(`http://127.0.0.1:${server.port}/ready`);
    await once(requestGate, 'request');

    const stopping = server.stop();
    requestGate.dispatchEvent(new Event('release'));

    expect((await pendingResponse).status).toBe(200);
    await stopping;
  });
});
