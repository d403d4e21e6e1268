import {createHash} from 'node:crypto';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';

import type {Context} from '../context';
import {ApiError} from '../http/errors';

const WINDOW_SECONDS = 15 * 60;

/** Attempts per window. The per-IP limit is a setting, because carriers put many users behind one address. */
export const ATTEMPTS_PER_WINDOW = {
  logInByEmail: 10,
  magicLinkByEmail: 5,
  confirmationByEmail: 5,
  confirmationByUser: 10,
  pdfDownloadByUser: 60,
};

type LimitName =
  | keyof typeof ATTEMPTS_PER_WINDOW
  | 'signUpByIp'
  | 'logInByIp'
  | 'magicLinkByIp';

function createLimiter(
  {pool, config}: Context,
  limitName: LimitName,
): RateLimiterPostgres {
  const fixedLimits: Partial<Record<LimitName, number>> = ATTEMPTS_PER_WINDOW;
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: fixedLimits[limitName] ?? config.authRequestsPerIp,
    duration: WINDOW_SECONDS,
  });
}

/** Bounds the key length and keeps addresses out of the table in clear. */
function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}

/** Counts one attempt by `subject` across all instances, and throws a 429 past the limit. */
export async function consumeAttempt(
  context: Context,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limitName).consume(hashSubject(subject));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError('rate_limited', undefined, {
        'Retry-After': String(Math.ceil(error.msBeforeNext / 1000)),
      });
    }
    throw error;
  }
}

export async function resetAttempts(
  context: Context,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  await createLimiter(context, limitName).delete(hashSubject(subject));
}
