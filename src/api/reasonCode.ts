import {isAxiosError} from 'axios';

import type {ErrorCode} from '@/generated';

export type ReasonCode =
  ErrorCode | 'network_unreachable' | 'storage_failed' | 'unknown';

/** A failure on the phone whose cause has a reason code. */
export class ReasonError extends Error {
  constructor(
    readonly code: ReasonCode,
    options?: ErrorOptions,
  ) {
    super(`Operation failed with reason code ${code}`, options);
    this.name = 'ReasonError';
  }
}

export function getReasonCode(error: unknown): ReasonCode {
  if (error instanceof ReasonError) {
    return error.code;
  }
  if (!isAxiosError<{code?: ErrorCode} | null>(error)) {
    return 'unknown';
  }
  // A response without a code is a proxy's or a captive portal's, or truncated.
  const code = error.response?.data?.code;
  return typeof code === 'string' ? code : 'network_unreachable';
}

/** Whether the same operation can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  const code = getReasonCode(error);
  if (code === 'network_unreachable' || code === 'storage_failed') {
    return true;
  }
  const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
  return status >= 500 || status === 408 || status === 429;
}
