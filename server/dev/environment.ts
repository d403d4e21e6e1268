import type {Environment} from '../src/config';

/** The settings that production requires, with values for a developer's machine. */
export const DEV_ENVIRONMENT = {
  PUBLIC_URL: 'http://localhost:4000',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Hotar <no-reply@hotar.example>',
  CNP_ENCRYPTION_KEY: Buffer.alloc(32, 'development').toString('base64'),
  AUTH_REQUESTS_PER_IP: '1000000',
} satisfies Environment;
