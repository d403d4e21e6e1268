import type {Language} from '@hotar/core';

import type {Context} from '../context';
import {queryOne, runInTransaction, type Transaction} from '../database/pool';
import {ApiError} from '../http/errors';
import {consumeSignInLink, enqueueLink} from './links';
import {hashPassword, verifyPassword} from './passwords';
import {consumeAttempt, resetAttempts} from './rateLimits';
import {createSession, deleteUserSessions} from './sessions';
import {getUser, insertUser, type User} from './users';

interface Credentials {
  email: string;
  password: string;
}

export interface Session {
  token: string;
  user: User;
}

async function startSession(
  transaction: Transaction,
  userId: string,
): Promise<Session> {
  return {
    token: await createSession(transaction, userId),
    user: await getUser(transaction, userId),
  };
}

export async function signUp(
  {pool, mailQueue}: Context,
  {email, password}: Credentials,
  language: Language,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async transaction => {
    const userId = await insertUser(transaction, {
      email,
      passwordHash,
      language,
    });
    if (!userId) {
      throw new ApiError('email_taken');
    }
    await enqueueLink(transaction, mailQueue, {
      purpose: 'confirm_email',
      email,
      userId,
      language,
    });
    return startSession(transaction, userId);
  });
}

export async function logIn(
  context: Context,
  {email, password}: Credentials,
): Promise<Session> {
  await consumeAttempt(context, 'logInByEmail', email);
  const {rows} = await context.pool.query<{
    id: string;
    passwordHash: string | null;
  }>('SELECT id, password_hash AS "passwordHash" FROM users WHERE email = $1', [
    email,
  ]);
  const [account] = rows;
  if (!(await verifyPassword(account?.passwordHash, password)) || !account) {
    throw new ApiError('invalid_credentials');
  }
  await resetAttempts(context, 'logInByEmail', email);

  return runInTransaction(context.pool, async transaction => {
    // The password may have been replaced or removed while it was being verified.
    const {rowCount} = await transaction.query(
      'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
      [account.id, account.passwordHash],
    );
    if (rowCount === 0) {
      throw new ApiError('invalid_credentials');
    }
    return startSession(transaction, account.id);
  });
}

/** Does the same work for every address, so it reveals nothing about accounts. */
export async function requestMagicLink(
  context: Context,
  email: string,
  language: Language,
): Promise<void> {
  await consumeAttempt(context, 'magicLinkByEmail', email);
  await runInTransaction(context.pool, transaction =>
    enqueueLink(transaction, context.mailQueue, {
      purpose: 'sign_in',
      email,
      userId: null,
      language,
    }),
  );
}

/** Signs in the owner of the mailbox, and creates the account when the address has none. */
export function redeemMagicLink(
  {pool}: Context,
  token: string,
): Promise<Session> {
  return runInTransaction(pool, async transaction => {
    const link = await consumeSignInLink(transaction, token);
    if (!link) {
      throw new ApiError('invalid_link');
    }
    await insertUser(transaction, {
      email: link.email,
      passwordHash: null,
      language: link.language,
    });
    const {id, isHolderVerified} = await queryOne<{
      id: string;
      isHolderVerified: boolean;
    }>(
      transaction,
      'SELECT id, is_holder_verified AS "isHolderVerified" FROM users WHERE email = $1 FOR NO KEY UPDATE',
      [link.email],
    );
    // The password, sessions and role may belong to someone who entered another person's address.
    if (!isHolderVerified) {
      await deleteUserSessions(transaction, id);
      await transaction.query(
        `UPDATE users SET password_hash = NULL, role = 'user', is_holder_verified = true,
           email_confirmed_at = coalesce(email_confirmed_at, now())
         WHERE id = $1`,
        [id],
      );
    }
    return startSession(transaction, id);
  });
}
