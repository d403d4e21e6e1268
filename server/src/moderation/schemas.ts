import {z} from 'zod';

import {itemSchema} from '../items/schemas';
import {publicParcelSchema} from '../public-parcels/schemas';
import {reportReasonSchema, reportSchema} from '../reports/schemas';

export const moderationCaseSchema = z
  .object({
    itemId: z.string(),
    parcel: z
      .union([publicParcelSchema, z.null()])
      .describe('Null once the owner has made the parcel private.'),
    hiddenReason: itemSchema.shape.hiddenReason,
    hiddenAt: z.iso.datetime().nullable(),
    hidingReasons: z.array(reportReasonSchema),
    reports: z.array(reportSchema).describe('The open reports, oldest first.'),
  })
  .meta({id: 'ModerationCase'});

export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const moderationActionSchema = z
  .object({
    id: z.string(),
    type: z.enum([
      'dismiss_report',
      'hide_parcel',
      'restore_parcel',
      'add_expert',
      'edit_expert',
      'deactivate_expert',
      'edit_town_hall',
      'confirm_town_hall',
    ]),
    moderatorId: z
      .string()
      .nullable()
      .describe('Null for an automatic action.'),
    moderatorEmail: z
      .string()
      .nullable()
      .describe('Also null when the moderator’s account was deleted.'),
    targetId: z.string(),
    targetLabel: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'ModerationAction'});

export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const townHallEntrySchema = z
  .object({
    siruta: z.string(),
    cityName: z.string(),
    countyCode: z.string(),
    email: z.string().nullable(),
    isConfirmed: z.boolean(),
    waitingUserCount: z.number(),
  })
  .meta({id: 'TownHallEntry'});

export type TownHallEntry = z.infer<typeof townHallEntrySchema>;
