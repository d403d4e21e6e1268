import type {ValidationCode} from '@hotar/core';

import type {ErrorCatalog} from './errorCatalog';

export const REQUEST_ERRORS = {
  invalid_request: {status: 400, message: 'The request is malformed.'},
  endpoint_not_found: {
    status: 404,
    message: 'No route matches the method and path.',
  },
  payload_too_large: {status: 413, message: 'The request body is too large.'},
  rate_limited: {
    status: 429,
    message: 'Too many requests; see the Retry-After header.',
  },
  internal_error: {status: 500, message: 'Internal server error.'},
  service_unavailable: {status: 503, message: 'The database is unavailable.'},
} satisfies ErrorCatalog;

export const FIELD_ERRORS = {
  name_required: {status: 400, message: 'The name is empty.'},
  text_too_long: {status: 400, message: 'The text exceeds its maximum length.'},
  invalid_characters: {
    status: 400,
    message: 'The text contains a NUL character.',
  },
  invalid_email: {status: 400, message: 'The e-mail address is malformed.'},
  password_required: {status: 400, message: 'The password is empty.'},
  password_too_short: {
    status: 400,
    message: 'The password is below its minimum length.',
  },
  password_too_long: {
    status: 400,
    message: 'The password exceeds its maximum length.',
  },
  invalid_cnp: {
    status: 400,
    message: 'The CNP needs 13 digits and a valid control digit.',
  },
  invalid_phone: {
    status: 400,
    message: 'The phone number needs 9 to 15 digits.',
  },
  invalid_deed_area: {status: 400, message: 'The deed area is out of range.'},
  consent_required: {status: 400, message: 'Consent must be true.'},
  recipients_required: {status: 400, message: 'The recipient list is empty.'},
  too_many_recipients: {
    status: 400,
    message: 'The recipient list exceeds its maximum length.',
  },
  report_text_too_short: {
    status: 400,
    message: 'The report text is below its minimum length.',
  },
} satisfies ErrorCatalog<ValidationCode>;
