import {LANGUAGES, USER_ROLES, type Language} from '@hotar/core';
import {z} from 'zod';

import type {Queryable} from '../database/pool';
import {ApiError} from '../http/errors';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().describe('Empty until the user sets one.'),
    role: z.enum(USER_ROLES),
    language: z.enum(LANGUAGES),
    isEmailConfirmed: z.boolean(),
    hasPassword: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'User'});

export type User = z.infer<typeof userSchema>;

export async function getUser(
  database: Queryable,
  userId: string,
): Promise<User> {
  const {rows} = await database.query<
    Omit<User, 'createdAt'> & {createdAt: Date}
  >(
    `SELECT id, email, display_name AS "displayName", role, language,
       email_confirmed_at IS NOT NULL AS "isEmailConfirmed", password_hash IS NOT NULL AS "hasPassword",
       created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  if (!rows[0]) {
    throw new ApiError('account_deleted');
  }
  return {...rows[0], createdAt: rows[0].createdAt.toISOString()};
}

/** Returns the new user's ID, or undefined when the address is taken. */
export async function insertUser(
  database: Queryable,
  {
    email,
    passwordHash,
    language,
  }: {email: string; passwordHash: string | null; language: Language},
): Promise<string | undefined> {
  const {rows} = await database.query<{id: string}>(
    'INSERT INTO users (email, password_hash, language) VALUES ($1, $2, $3) ON CONFLICT (email) DO NOTHING RETURNING id',
    [email, passwordHash, language],
  );
  return rows[0]?.id;
}
