import {findFreePort, startService} from './processes';

/** Starts the real server and its SMTP sink on a database of their own. */
async function startServer() {
  const port = await findFreePort();
  const inboxPort = await findFreePort();
  process.env.E2E_API_URL = `http://localhost:${port}`;
  process.env.E2E_INBOX_URL = `http://localhost:${inboxPort}`;
  return startService({
    npmArguments: ['run', 'dev', '--prefix', 'server'],
    environment: {
      PORT: port,
      INBOX_PORT: inboxPort,
      SMTP_PORT: await findFreePort(),
      DEV_DATABASE_TEMPORARY: 1,
    },
    readinessUrl: `${process.env.E2E_API_URL}/ready`,
  });
}

async function startPreview() {
  const port = await findFreePort();
  process.env.E2E_PREVIEW_URL = `http://localhost:${port}`;
  return startService({
    npmArguments: ['run', 'preview'],
    environment: {PREVIEW_PORT: port},
    readinessUrl: process.env.E2E_PREVIEW_URL,
  });
}

/** E2E_API_URL with E2E_INBOX_URL, and E2E_PREVIEW_URL, name services that already run. */
export default async function startServices() {
  const results = await Promise.allSettled([
    process.env.E2E_API_URL ? undefined : startServer(),
    process.env.E2E_PREVIEW_URL ? undefined : startPreview(),
  ]);
  const stopServices = async () => {
    await Promise.all(
      results.map(result => result.status === 'fulfilled' && result.value?.()),
    );
  };
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await stopServices();
    throw failure.reason;
  }
  return stopServices;
}
