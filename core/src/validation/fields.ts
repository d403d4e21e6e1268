import {z} from 'zod';

import {isValidCnp, normalizeCnp} from './cnp';
import {LIMITS} from './limits';

/** Trimmed text of at most `maxLength` characters. PostgreSQL cannot store NUL. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, 'text_too_long')
    .refine(text => !text.includes('\0'), 'invalid_characters');
}

/** Accepts Romanian and international numbers with the usual separators. */
function isValidPhone(text: string): boolean {
  return /^\+?\d{9,15}$/.test(text.replace(/[ ().\-/]/g, ''));
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, {error: 'invalid_email', abort: true})
  .regex(z.regexes.email, 'invalid_email');

export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength, 'password_too_short')
  .max(LIMITS.passwordMaxLength, 'password_too_long');

/** For sign-in, where a password of any length is simply right or wrong. */
export const existingPasswordSchema = z
  .string()
  .min(1, 'password_required')
  .max(LIMITS.passwordMaxLength, 'password_too_long');

export const displayNameSchema = createTextSchema(LIMITS.displayNameLength);

export const itemNameSchema = createTextSchema(LIMITS.itemNameLength).min(
  1,
  'name_required',
);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const ownerNamesSchema = createTextSchema(LIMITS.ownerNamesLength);
export const landReferenceSchema = createTextSchema(LIMITS.landReferenceLength);
export const deedAreaSchema = z
  .number('invalid_deed_area')
  .positive('invalid_deed_area')
  .max(LIMITS.deedAreaM2, 'invalid_deed_area');

export const personNameSchema = createTextSchema(LIMITS.personNameLength).min(
  1,
  'name_required',
);
export const postalAddressSchema = createTextSchema(LIMITS.postalAddressLength);
export const cnpSchema = z
  .string()
  .overwrite(normalizeCnp)
  .refine(isValidCnp, 'invalid_cnp');
export const phoneSchema = z
  .string()
  .trim()
  .max(30, 'invalid_phone')
  .refine(isValidPhone, 'invalid_phone');
export const consentSchema = z
  .boolean('consent_required')
  .refine(isGiven => isGiven, 'consent_required');

export const recipientsSchema = z
  .array(emailSchema)
  .min(1, 'recipients_required')
  .max(LIMITS.shareRecipients, 'too_many_recipients');
export const shareMessageSchema = createTextSchema(LIMITS.shareMessageLength);

export const reportTextSchema = createTextSchema(
  LIMITS.reportTextMaxLength,
).min(LIMITS.reportTextMinLength, 'report_text_too_short');
