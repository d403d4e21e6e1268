import {runCommand} from './command';
import {loadConfig} from './config';
import {createContext} from './context';
import {checkDatabase} from './database/check';
import {checkMigrations} from './database/migrate';
import {createPool} from './database/pool';
import {startServer, waitForShutdownSignal} from './server';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const pool = createPool(config.databaseUrl, config.databasePoolSize);
  await checkDatabase(pool, config.databaseUrl);
  await checkMigrations(pool);

  const context = await createContext(config, {pool});
  const server = await startServer(context);
  context.logger.info({port: server.port}, 'Server started');

  const signal = await waitForShutdownSignal();
  context.logger.info({signal}, 'Server stopping');
  await server.stop();
});
