import {readdirSync} from 'node:fs';
import path from 'node:path';
import {runner} from 'node-pg-migrate';

import {OperatorError} from '../command';
import {resolveServerPath} from '../paths';
import {queryOne, type Pool} from './pool';

export const MIGRATIONS_DIRECTORY = resolveServerPath('migrations');

/** Applies pending migrations in one transaction and returns their names. */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const {hasTable} = await queryOne<{hasTable: boolean}>(
    pool,
    `SELECT to_regclass('migrations') IS NOT NULL AS "hasTable"`,
  );
  if (!hasTable) {
    return [];
  }
  const {rows} = await pool.query<{name: string}>(
    'SELECT name FROM migrations',
  );
  return rows.map(row => row.name);
}

export async function checkMigrations(pool: Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const pendingNames = readdirSync(MIGRATIONS_DIRECTORY)
    .map(fileName => path.parse(fileName).name)
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new OperatorError(
      `Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate" first.`,
    );
  }
}
