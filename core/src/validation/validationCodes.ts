/**
 * The issue messages of the field schemas. A form translates them, and the
 * server answers with them as reason codes.
 */
export const VALIDATION_CODES = [
  'name_required',
  'text_too_long',
  'invalid_characters',
  'invalid_email',
  'password_required',
  'password_too_short',
  'password_too_long',
  'invalid_cnp',
  'invalid_phone',
  'invalid_deed_area',
  'consent_required',
  'recipients_required',
  'too_many_recipients',
  'report_text_too_short',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];
