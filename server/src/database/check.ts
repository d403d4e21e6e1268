import {OperatorError} from '../command';
import type {Queryable} from './pool';

/** Throws one actionable message when PostgreSQL is unreachable or lacks PostGIS. */
export async function checkDatabase(
  database: Queryable,
  databaseUrl: string,
): Promise<void> {
  const {host} = new URL(databaseUrl);
  const {rowCount} = await database
    .query(`SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'`)
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). ` +
          'Start PostgreSQL 15 or later, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      );
    });
  if (rowCount === 0) {
    throw new OperatorError(
      `PostgreSQL at ${host} has no PostGIS. Install it ` +
        '(Debian: postgresql-15-postgis-3; Homebrew: postgis), or set DATABASE_URL to a server that has it.',
    );
  }
}
