import {runCommand} from '../command';
import {loadDatabaseUrl} from '../config';
import {checkDatabase} from './check';
import {createPool, type Pool} from './pool';

/** Runs an operator command against DATABASE_URL. */
export function runDatabaseCommand(
  command: (pool: Pool) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const databaseUrl = loadDatabaseUrl(process.env);
    const pool = createPool(databaseUrl);
    try {
      await checkDatabase(pool, databaseUrl);
      await command(pool);
    } finally {
      await pool.end();
    }
  });
}
