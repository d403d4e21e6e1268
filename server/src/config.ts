import {z} from 'zod';

import {OperatorError} from './command';

const countSchema = z.coerce.number().int().positive();

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: z.url({protocol: /^https?$/}),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@'),
  CNP_ENCRYPTION_KEY: z
    .base64()
    .transform(text => Buffer.from(text, 'base64'))
    .refine(
      key => key.length === 32,
      'expected 32 bytes in base64 (openssl rand -base64 32)',
    ),
  ROUTING_TILES_DIR: z.string().optional(),
  AUTH_REQUESTS_PER_IP: countSchema.default(300),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

export type Environment = Record<string, string | undefined>;
export type Config = ReturnType<typeof loadConfig>;

function parseEnvironment<T>(
  schema: z.ZodType<T>,
  environment: Environment,
): T {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: issue =>
      issue.input === undefined ? 'required, but not set' : undefined,
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new OperatorError(
      `Invalid configuration (see server/.env.example):\n${lines.join('\n')}`,
    );
  }
  return result.data;
}

/** For commands that need the database and none of the other settings. */
export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadConfig(environment: Environment) {
  const values = parseEnvironment(environmentSchema, environment);
  if (
    environment.NODE_ENV === 'production' &&
    !values.PUBLIC_URL.startsWith('https:')
  ) {
    throw new OperatorError(
      'Invalid configuration: PUBLIC_URL must use https when NODE_ENV is production.',
    );
  }
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    trustProxyHops: values.TRUST_PROXY_HOPS,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    cnpEncryptionKey: values.CNP_ENCRYPTION_KEY,
    routingTilesDirectory: values.ROUTING_TILES_DIR,
    authRequestsPerIp: values.AUTH_REQUESTS_PER_IP,
    logLevel: values.LOG_LEVEL,
  };
}
