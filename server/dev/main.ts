import cors from 'cors';
import express from 'express';

import {createApp} from '../src/app';
import {runCommand} from '../src/command';
import {loadConfig} from '../src/config';
import {createContext} from '../src/context';
import {migrateDatabase} from '../src/database/migrate';
import {createPool} from '../src/database/pool';
import {startServer, waitForShutdownSignal} from '../src/server';
import {openDevDatabase} from './devDatabase';
import {DEV_ENVIRONMENT} from './environment';
import {hasReferenceData} from './referenceData';
import {createDevRouteProvider} from './routing';
import {seedDatabase} from './seeds';
import {startSmtpSink} from './smtp-sink/smtpSink';

/** The browser preview, on any port. A phone is not subject to CORS. */
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

await runCommand(async () => {
  console.log(
    hasReferenceData
      ? 'City boundaries: ANCPI polygons from REFERENCE_DATA_DIR. The first start imports them.'
      : 'City boundaries: approximate. Set REFERENCE_DATA_DIR for the real ones.',
  );
  const database = await openDevDatabase();
  const sink = await startSmtpSink({
    smtpPort: Number(process.env.SMTP_PORT ?? 0),
    inboxPort: Number(process.env.INBOX_PORT ?? 8025),
  });
  // SMTP_URL is not taken from the environment, so dev never sends real mail.
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: database.url,
    SMTP_URL: sink.smtpUrl,
  });

  const pool = createPool(config.databaseUrl);
  await migrateDatabase(pool);
  const context = await createContext(config, {
    pool,
    routeProvider: await createDevRouteProvider(),
  });
  await seedDatabase(context);

  const app = express().use(
    cors({origin: PREVIEW_ORIGIN_PATTERN, maxAge: 600}),
    createApp(context),
  );
  const server = await startServer(context, app);
  // With PORT=0, the port of mailed links is known only now.
  config.publicUrl =
    process.env.PUBLIC_URL ?? `http://localhost:${server.port}`;
  console.log(`Inbox: ${sink.inboxUrl}`);
  console.log(`API: http://localhost:${server.port}`);

  await waitForShutdownSignal();
  await server.stop();
  await sink.stop();
  await database.release();
});
