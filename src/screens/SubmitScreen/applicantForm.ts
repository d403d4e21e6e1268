import {
  cnpSchema,
  consentSchema,
  personNameSchema,
  phoneSchema,
  postalAddressSchema,
} from '@hotar/core';
import {z} from 'zod';

import type {OutboxRequest} from '@/sync/outboxEntry';

export const submissionSchema = z.object({
  applicantName: personNameSchema,
  cnp: cnpSchema,
  phone: phoneSchema,
  postalAddress: postalAddressSchema,
  consent: consentSchema,
});

/** The applicant writes the CNP on the printed request and hands it in personally. */
export const pdfSchema = submissionSchema.extend({
  cnp: z.string(),
  consent: z.boolean(),
});

export type ApplicantValues = z.infer<typeof submissionSchema>;

/** Consent is never carried over: it applies to the request that the user is looking at. */
export function getInitialValues(
  replacedRequest: OutboxRequest | undefined,
): ApplicantValues {
  const fields =
    replacedRequest?.type === 'share' ? undefined : replacedRequest?.fields;
  return {
    applicantName: fields?.applicantName ?? '',
    cnp:
      replacedRequest?.type === 'submission' ? replacedRequest.fields.cnp : '',
    phone: fields?.phone ?? '',
    postalAddress: fields?.postalAddress ?? '',
    consent: false,
  };
}
