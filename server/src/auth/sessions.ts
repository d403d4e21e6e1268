import type {Language, UserRole} from '@hotar/core';

import type {Queryable} from '../database/pool';
import {generateToken, hashToken} from './tokens';

/** Counted from the last use, because owners open the app a few times a year. */
const SESSION_LIFETIME = '180 days';

export interface SessionUser {
  id: string;
  email: string;
  displayName: string;
  role: UserRole;
  language: Language;
  isEmailConfirmed: boolean;
  sessionId: string;
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, now() + $3::interval)',
    [hashToken(token), userId, SESSION_LIFETIME],
  );
  return token;
}

/** Also extends the session, at most once a day. */
export async function findSessionUser(
  database: Queryable,
  token: string,
): Promise<SessionUser | undefined> {
  const {rows} = await database.query<SessionUser & {isRenewalDue: boolean}>({
    name: 'find-session-user',
    text: `SELECT users.id, email, display_name AS "displayName", role, language,
             email_confirmed_at IS NOT NULL AS "isEmailConfirmed", sessions.id AS "sessionId",
             expires_at < now() + $2::interval - interval '1 day' AS "isRenewalDue"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1 AND expires_at > now()`,
    values: [hashToken(token), SESSION_LIFETIME],
  });
  if (!rows[0]) {
    return undefined;
  }
  const {isRenewalDue, ...user} = rows[0];
  if (isRenewalDue) {
    await database.query(
      'UPDATE sessions SET expires_at = now() + $2::interval WHERE id = $1',
      [user.sessionId, SESSION_LIFETIME],
    );
  }
  return user;
}

export async function deleteSession(
  database: Queryable,
  sessionId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await database.query(
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2',
    [userId, keptSessionId],
  );
}

/** Keeps the bare token hashes, so that the user's other phones learn of the deletion. */
export async function recordDeletedAccountTokens(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query(
    `INSERT INTO deleted_account_tokens (token_hash, expires_at)
     SELECT token_hash, expires_at FROM sessions WHERE user_id = $1`,
    [userId],
  );
}

export async function isDeletedAccountToken(
  database: Queryable,
  token: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'SELECT 1 FROM deleted_account_tokens WHERE token_hash = $1',
    [hashToken(token)],
  );
  return rowCount === 1;
}
