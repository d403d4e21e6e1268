import {AUTH_ERRORS} from '../auth/errors';
import {CITY_ERRORS} from '../cities/errors';
import {DELIVERY_ERRORS} from '../deliveries/errors';
import {EXPERT_ERRORS} from '../experts/errors';
import {ITEM_ERRORS} from '../items/errors';
import {MODERATION_ERRORS} from '../moderation/errors';
import {PUBLIC_PARCEL_ERRORS} from '../public-parcels/errors';
import {REPORT_ERRORS} from '../reports/errors';
import {ROUTING_ERRORS} from '../routing/errors';
import {SHARE_ERRORS} from '../shares/errors';
import {SUBMISSION_ERRORS} from '../submissions/errors';
import {FIELD_ERRORS, REQUEST_ERRORS} from './requestErrors';

const ERRORS = {
  ...REQUEST_ERRORS,
  ...FIELD_ERRORS,
  ...AUTH_ERRORS,
  ...ITEM_ERRORS,
  ...CITY_ERRORS,
  ...DELIVERY_ERRORS,
  ...SHARE_ERRORS,
  ...SUBMISSION_ERRORS,
  ...ROUTING_ERRORS,
  ...PUBLIC_PARCEL_ERRORS,
  ...REPORT_ERRORS,
  ...EXPERT_ERRORS,
  ...MODERATION_ERRORS,
};

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(ERRORS, text);
}

export const ERROR_CODES = Object.keys(ERRORS).filter(isErrorCode);

/** Thrown by handlers; the client receives `{code, message}`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code].message,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.status = ERRORS[code].status;
  }
}
