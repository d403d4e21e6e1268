import pg from 'pg';

/** A pool or a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;
export type Transaction = pg.PoolClient;
export type Pool = pg.Pool;

const CONNECTION_TIMEOUT_MS = 10_000;

function ignoreError() {}

export function createPool(databaseUrl: string, maxConnections = 10): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits 'error', which ends the process when unhandled.
  // The pool discards that connection, and a running query rejects by itself.
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return pool;
}

/** Commits when `work` resolves and rolls back when it throws. */
export async function runInTransaction<T>(
  pool: Pool,
  work: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** For statements that always return a row, such as an aggregate or `INSERT ... RETURNING`. */
export async function queryOne<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const {rows} = await database.query<Row>(sql, values);
  if (!rows[0]) {
    throw new Error(`Expected one row from: ${sql}`);
  }
  return rows[0];
}
