import type {z} from 'zod';

import {ApiError, isErrorCode} from './errors';

const MAX_NESTING_DEPTH = 8;

/**
 * Rejects NUL characters, non-finite numbers and deep nesting, and replaces unpaired surrogates
 * (half of a truncated emoji) with U+FFFD in place. PostgreSQL stores neither.
 */
export function sanitizeInput(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') {
    if (value.includes('\0')) {
      throw new ApiError('invalid_characters');
    }
    return value.toWellFormed();
  }
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new ApiError(
      'invalid_request',
      'The body contains a non-finite number.',
    );
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (depth >= MAX_NESTING_DEPTH) {
    throw new ApiError(
      'invalid_request',
      `The body is nested deeper than ${MAX_NESTING_DEPTH} levels.`,
    );
  }
  const container = value as Record<string, unknown>;
  for (const key of Object.keys(container)) {
    container[key] = sanitizeInput(container[key], depth + 1);
  }
  return container;
}

/** An issue whose message is a reason code is reported with that code. */
export function parseInput<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'request';
  const message = issue?.message ?? 'invalid_request';
  if (!isErrorCode(message)) {
    throw new ApiError('invalid_request', `${field}: ${message}`);
  }
  const limit = issue?.code === 'too_big' ? ` Maximum: ${issue.maximum}.` : '';
  throw new ApiError(
    message,
    `${field}: ${new ApiError(message).message}${limit}`,
  );
}
