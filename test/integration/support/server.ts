import {findFreePort, startService} from '../../../e2e/support/processes';

const START_TIMEOUT_MS = 300_000;

/** Runs the real server, on a database of its own, for the tests of one file. */
export function useServer(): {apiUrl: string} {
  const server = {apiUrl: ''};
  let stopServer: (() => Promise<void>) | undefined;

  beforeAll(async () => {
    const port = await findFreePort();
    server.apiUrl = `http://127.0.0.1:${port}`;
    stopServer = await startService({
      npmArguments: ['run', 'dev', '--prefix', 'server'],
      environment: {
        PORT: port,
        INBOX_PORT: 0,
        DEV_DATABASE_TEMPORARY: 1,
        REFERENCE_DATA_DIR: '',
      },
      readinessUrl: `${server.apiUrl}/ready`,
    });
  }, START_TIMEOUT_MS);

  afterAll(() => stopServer?.(), START_TIMEOUT_MS);

  return server;
}
