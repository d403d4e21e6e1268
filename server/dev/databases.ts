import {createHash, randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import pg from 'pg';

import {checkDatabase} from '../src/database/check';
import {migrateDatabase, MIGRATIONS_DIRECTORY} from '../src/database/migrate';
import {createPool, type Pool, type Queryable} from '../src/database/pool';

/** Dev and tests connect here only to create and drop databases of their own. */
const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/postgres';

/** A migrated database that is built once and then copied. */
export interface Template {
  name: string;
  /** The template is rebuilt when this value or a migration changes. */
  version?: string;
  populate?(pool: Pool): Promise<void>;
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAsAdmin<T>(
  work: (admin: Queryable) => Promise<T>,
): Promise<T> {
  const pool = createPool(ADMIN_DATABASE_URL, 1);
  try {
    await checkDatabase(pool, ADMIN_DATABASE_URL);
    const client = await pool.connect();
    return await work(client).finally(() => client.release());
  } finally {
    await pool.end();
  }
}

/** Throws an OperatorError when PostgreSQL is unreachable or lacks PostGIS. */
export function checkDatabaseServer(): Promise<void> {
  return runAsAdmin(async () => {});
}

function calculateTemplateHash({version = ''}: Template): string {
  const hash = createHash('sha256').update(version);
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
    hash
      .update(fileName)
      .update(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex');
}

async function findDatabase(admin: Queryable, databaseName: string) {
  const {rows} = await admin.query<{comment: string | null}>(
    `SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1`,
    [databaseName],
  );
  return rows[0];
}

/** The hash is stored last, as the database's comment, so an interrupted build is redone. */
async function updateTemplate(
  admin: Queryable,
  template: Template,
): Promise<void> {
  const hash = calculateTemplateHash(template);
  if ((await findDatabase(admin, template.name))?.comment === hash) {
    return;
  }
  const identifier = pg.escapeIdentifier(template.name);
  await admin.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
  await admin.query(
    `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  const pool = createPool(getDatabaseUrl(template.name));
  try {
    await migrateDatabase(pool);
    await template.populate?.(pool);
  } finally {
    await pool.end();
  }
  await admin.query(
    `COMMENT ON DATABASE ${identifier} IS ${pg.escapeLiteral(hash)}`,
  );
}

/** Copies `template` unless the database exists. Concurrent processes may call it. */
export function createDatabase(
  databaseName: string,
  template: Template,
): Promise<void> {
  return runAsAdmin(async admin => {
    if (await findDatabase(admin, databaseName)) {
      return;
    }
    // The lock is released when the connection closes.
    await admin.query('SELECT pg_advisory_lock(hashtext($1))', [template.name]);
    await updateTemplate(admin, template);
    await admin.query(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(template.name)}`,
    );
  });
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAsAdmin(admin =>
    admin.query(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
    ),
  );
}

export async function createTemporaryDatabase(
  template: Template = {name: 'hotar_template_empty'},
): Promise<TemporaryDatabase> {
  const databaseName = `hotar_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName, template);
  return {
    url: getDatabaseUrl(databaseName),
    drop: () => dropDatabase(databaseName),
  };
}
