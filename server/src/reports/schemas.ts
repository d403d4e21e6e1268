import {REPORT_REASONS, reportTextSchema} from '@hotar/core';
import {z} from 'zod';

import {uuidSchema} from '../http/schemas';

export const reportReasonSchema = z.enum(REPORT_REASONS);

export const newReportSchema = z.object({
  itemId: uuidSchema,
  reason: reportReasonSchema,
  text: reportTextSchema,
});

export type NewReport = z.infer<typeof newReportSchema>;

/** The reporter is left out: neither the owner nor a moderator learns who reported. */
export const reportSchema = z
  .object({
    id: z.string(),
    itemId: z.string(),
    reason: reportReasonSchema,
    text: z.string(),
    status: z.enum(['open', 'dismissed', 'actioned']),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'Report'});

export type Report = z.infer<typeof reportSchema>;
