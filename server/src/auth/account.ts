import type {Language} from '@hotar/core';
import pg from 'pg';

import type {Context} from '../context';
import {
  runInTransaction,
  type Pool,
  type Queryable,
  type Transaction,
} from '../database/pool';
import {ApiError} from '../http/errors';
import {lockOwner} from '../items/revisions';
import {deleteLinks, enqueueLink, findLink} from './links';
import {hashPassword} from './passwords';
import {consumeAttempt} from './rateLimits';
import {
  deleteUserSessions,
  recordDeletedAccountTokens,
  type SessionUser,
} from './sessions';
import {hashToken} from './tokens';
import {getUser, type User} from './users';

const UNIQUE_VIOLATION = '23505';

/** Runs `change` under the user's lock, unless the session was revoked since the request began. */
function changeAccount<T>(
  pool: Pool,
  user: SessionUser,
  change: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return runInTransaction(pool, async transaction => {
    await lockOwner(transaction, user.id);
    const {rowCount} = await transaction.query(
      'SELECT FROM sessions WHERE id = $1',
      [user.sessionId],
    );
    if (rowCount === 0) {
      throw new ApiError('unauthorized');
    }
    return change(transaction);
  });
}

async function consumeConfirmationAttempt(
  context: Context,
  userId: string,
  email: string,
): Promise<void> {
  await consumeAttempt(context, 'confirmationByUser', userId);
  await consumeAttempt(context, 'confirmationByEmail', email);
}

export async function updateProfile(
  database: Queryable,
  userId: string,
  {displayName, language}: {displayName?: string; language?: Language},
): Promise<User> {
  await database.query(
    'UPDATE users SET display_name = coalesce($2, display_name), language = coalesce($3, language) WHERE id = $1',
    [userId, displayName, language],
  );
  return getUser(database, userId);
}

/** Signs out the user's other phones. */
export async function setPassword(
  pool: Pool,
  user: SessionUser,
  password: string,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  return changeAccount(pool, user, async transaction => {
    await transaction.query(
      'UPDATE users SET password_hash = $2 WHERE id = $1',
      [user.id, passwordHash],
    );
    await deleteUserSessions(transaction, user.id, user.sessionId);
    return getUser(transaction, user.id);
  });
}

/** The new address takes effect at once, unconfirmed, because the old one may be mistyped. */
export async function changeEmail(
  context: Context,
  user: SessionUser,
  email: string,
  language: Language,
): Promise<User> {
  if (email === user.email) {
    return getUser(context.pool, user.id);
  }
  await consumeConfirmationAttempt(context, user.id, email);
  return changeAccount(context.pool, user, async transaction => {
    await transaction
      .query(
        'UPDATE users SET email = $2, email_confirmed_at = NULL, is_holder_verified = false WHERE id = $1',
        [user.id, email],
      )
      .catch(error => {
        throw error instanceof pg.DatabaseError &&
          error.code === UNIQUE_VIOLATION
          ? new ApiError('email_taken')
          : error;
      });
    await deleteLinks(transaction, user.email);
    await enqueueLink(transaction, context.mailQueue, {
      purpose: 'confirm_email',
      email,
      userId: user.id,
      language,
    });
    return getUser(transaction, user.id);
  });
}

export async function resendConfirmation(
  context: Context,
  user: SessionUser,
  language: Language,
): Promise<void> {
  if (user.isEmailConfirmed) {
    return;
  }
  await consumeConfirmationAttempt(context, user.id, user.email);
  await changeAccount(context.pool, user, transaction =>
    enqueueLink(transaction, context.mailQueue, {
      purpose: 'confirm_email',
      email: user.email,
      userId: user.id,
      language,
    }),
  );
}

/**
 * Returns false for an invalid token. The holder counts as verified only when
 * `signedInUserId` is the account's own: the mailbox owner may click a
 * confirmation that someone else asked for.
 */
export async function confirmEmail(
  database: Queryable,
  token: string,
  signedInUserId?: string,
): Promise<boolean> {
  const link = await findLink(database, 'confirm_email', token);
  if (!link) {
    return false;
  }
  const {rowCount} = await database.query(
    `UPDATE users SET email_confirmed_at = coalesce(email_confirmed_at, now()), is_holder_verified = is_holder_verified OR $3
     WHERE id = $1 AND email = $2`,
    [link.userId, link.email, link.userId === signedInUserId],
  );
  return rowCount === 1;
}

/** Foreign keys remove the items, tombstones and sessions with the user's row. */
export function deleteAccount(pool: Pool, user: SessionUser): Promise<void> {
  return changeAccount(pool, user, async transaction => {
    await recordDeletedAccountTokens(transaction, user.id);
    await transaction.query(
      'INSERT INTO deleted_accounts (user_id_hash) VALUES ($1)',
      [hashToken(user.id)],
    );
    await deleteLinks(transaction, user.email);
    await transaction.query('DELETE FROM users WHERE id = $1', [user.id]);
  });
}

/** False for an unknown ID too, so that a database restored from a backup makes no phone erase its items. */
export async function isAccountDeleted(
  database: Queryable,
  userId: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'SELECT FROM deleted_accounts WHERE user_id_hash = $1',
    [hashToken(userId)],
  );
  return rowCount === 1;
}
