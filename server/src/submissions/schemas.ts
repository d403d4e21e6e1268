import {
  cnpSchema,
  CONSENT_VERSION,
  consentSchema,
  personNameSchema,
  phoneSchema,
  postalAddressSchema,
} from '@hotar/core';
import {z} from 'zod';

import {sirutaSchema} from '../cities/schemas';
import {deliveryRequestSchema} from '../deliveries/schemas';
import {timestampSchema} from '../http/schemas';

const reviewedSirutaSchema = sirutaSchema.describe(
  'The city that the user reviewed.',
);

export const submissionRequestSchema = deliveryRequestSchema
  .extend({
    siruta: reviewedSirutaSchema,
    applicantName: personNameSchema,
    cnp: cnpSchema,
    phone: phoneSchema,
    postalAddress: postalAddressSchema.optional(),
    consent: consentSchema,
    consentVersion: z
      .int32()
      .positive()
      .default(CONSENT_VERSION)
      .describe('The consent text that the app showed.'),
    consentedAt: timestampSchema
      .optional()
      .describe('Defaults to the time of the request.'),
  })
  .meta({id: 'SubmissionRequest'});

export const pdfRequestSchema = deliveryRequestSchema
  .extend({
    siruta: reviewedSirutaSchema.optional(),
    applicantName: personNameSchema.optional(),
    phone: phoneSchema.optional(),
    postalAddress: postalAddressSchema.optional(),
  })
  .meta({id: 'PdfRequest'});

export type SubmissionRequest = z.infer<typeof submissionRequestSchema>;
export type PdfRequest = z.infer<typeof pdfRequestSchema>;
