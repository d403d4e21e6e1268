import type {Config} from './config';
import {createPool, type Pool} from './database/pool';
import {createLogger, type Logger} from './logger';

/** The dependencies of route handlers and background jobs. */
export interface Context {
  config: Config;
  logger: Logger;
  pool: Pool;
}

/** Tests and the dev entry point pass their stand-ins as `overrides`. */
export async function createContext(
  config: Config,
  overrides: Partial<Context> = {},
): Promise<Context> {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const pool =
    overrides.pool ?? createPool(config.databaseUrl, config.databasePoolSize);
  return {config, logger, pool, ...overrides};
}

export async function closeContext(context: Context): Promise<void> {
  await context.pool.end();
}
