import {randomUUID} from 'node:crypto';

import type {Credentials, User} from '../src/sync/session';

export function createCredentials(overrides: Partial<User> = {}): Credentials {
  return {
    token: randomUUID(),
    user: {
      id: randomUUID(),
      email: 'owner@hotar.example',
      displayName: '',
      role: 'user',
      language: 'en',
      isEmailConfirmed: true,
      hasPassword: true,
      createdAt: '2026-05-04T08:00:00.000Z',
      ...overrides,
    },
  };
}
