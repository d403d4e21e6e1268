import type {Queryable} from '../database/pool';
import {ApiError} from '../http/errors';
import type {Access} from '../http/route';
import {
  findSessionUser,
  isDeletedAccountToken,
  type SessionUser,
} from './sessions';

/** Returns the user that `access` admits, or throws a 401 or 403. */
export async function authorizeRequest(
  database: Queryable,
  access: Access,
  authorizationHeader: string | undefined,
): Promise<SessionUser | null> {
  if (access === 'public') {
    return null;
  }
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const user = token ? await findSessionUser(database, token) : undefined;
  if (access === 'optional') {
    return user ?? null;
  }
  if (!user) {
    const isDeleted =
      token !== undefined && (await isDeletedAccountToken(database, token));
    throw new ApiError(isDeleted ? 'account_deleted' : 'unauthorized');
  }
  if (access === 'moderator' && user.role !== 'moderator') {
    throw new ApiError('forbidden');
  }
  return user;
}
