import type {Context} from '../context';
import type {Queryable} from '../database/pool';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export async function deleteExpiredRows(database: Queryable): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at < now()');
  await database.query(
    'DELETE FROM deleted_account_tokens WHERE expires_at < now()',
  );
  await database.query('DELETE FROM auth_links WHERE expires_at < now()');
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [
    Date.now(),
  ]);
}

/** Runs at start and then hourly. It is idempotent, so instances need no coordination. */
export function startExpiryCleanup({pool, logger}: Context): () => void {
  function runCleanup() {
    deleteExpiredRows(pool).catch(error =>
      logger.warn({err: error}, 'Expiry cleanup failed'),
    );
  }
  runCleanup();
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
