import pino, {type Logger} from 'pino';

import type {Config} from './config';

export type {Logger};

const EMAIL_PATTERN = /[^\s<>"'(),]{1,64}@[\w-]+(\.[\w-]+)+/g;

/**
 * Keeps only the type, code and stack. PostgreSQL and SMTP errors carry row
 * values and addresses in their other properties.
 */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_PATTERN, '[email]'),
  };
}

export function createLogger(
  level: Config['logLevel'],
  destination?: pino.DestinationStream,
): Logger {
  return pino(
    {level, serializers: {err: serializeError, error: serializeError}},
    destination,
  );
}
