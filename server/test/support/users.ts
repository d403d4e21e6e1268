import {randomUUID} from 'node:crypto';
import type {Language, UserRole} from '@hotar/core';
import supertest from 'supertest';

import {createSession} from '../../src/auth/sessions';
import {queryOne} from '../../src/database/pool';
import type {ApiClient, TestApp} from './testApp';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Sends requests with the user's token. */
  api: ApiClient;
}

interface UserOptions {
  email?: string;
  displayName?: string;
  role?: UserRole;
  language?: Language;
  isEmailConfirmed?: boolean;
}

export function generateEmail(): string {
  return `user-${randomUUID()}@hotar.example`;
}

export function createApiClient(app: TestApp, token: string): ApiClient {
  return supertest.agent(app.server).auth(token, {type: 'bearer'});
}

/** Inserts a signed-in user without a password. */
export async function createUser(
  app: TestApp,
  options: UserOptions = {},
): Promise<TestUser> {
  const {
    email = generateEmail(),
    displayName = '',
    role = 'user',
    language = 'en',
    isEmailConfirmed = true,
  } = options;
  const {id} = await queryOne<{id: string}>(
    app.pool,
    `INSERT INTO users (email, display_name, role, language, is_holder_verified, email_confirmed_at)
     VALUES ($1, $2, $3, $4, $5, CASE WHEN $5 THEN now() END) RETURNING id`,
    [email, displayName, role, language, isEmailConfirmed],
  );
  const token = await createSession(app.pool, id);
  return {id, email, token, api: createApiClient(app, token)};
}
