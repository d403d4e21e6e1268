import {emailSchema} from '@hotar/core';
import {z} from 'zod';

import {sirutaSchema} from '../cities/schemas';
import {nextOffsetSchema, pageQuerySchema, searchSchema} from '../http/paging';
import {defineRoute} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {listActions} from './auditLog';
import {findCase, listHiddenParcels, listReportedParcels} from './cases';
import {dismissReport, hideReportedParcel, restoreParcel} from './decisions';
import {
  moderationActionSchema,
  moderationCaseSchema,
  townHallEntrySchema,
} from './schemas';
import {listTownHalls, saveTownHall} from './townHalls';

const casePageSchema = z.object({
  cases: z.array(moderationCaseSchema),
  nextOffset: nextOffsetSchema,
});

export const moderationRoutes = [
  defineRoute({
    operationId: 'listReportedParcels',
    summary: 'List the open reports, grouped by parcel',
    method: 'get',
    path: '/moderation/reports',
    access: 'moderator',
    query: pageQuerySchema,
    response: casePageSchema,
    async handler({context, query: {offset = 0}}) {
      const {rows, nextOffset} = await listReportedParcels(
        context.pool,
        offset,
      );
      return {cases: rows, nextOffset};
    },
  }),

  defineRoute({
    operationId: 'dismissReport',
    summary: 'Dismiss one report',
    method: 'post',
    path: '/moderation/reports/:id/dismiss',
    access: 'moderator',
    params: idParamsSchema,
    handler: ({context, user, params}) =>
      dismissReport(context.pool, user.id, params.id),
  }),

  defineRoute({
    operationId: 'hideReportedParcel',
    summary: 'Hide the reported parcel and close all its open reports',
    method: 'post',
    path: '/moderation/reports/:id/hide',
    access: 'moderator',
    params: idParamsSchema,
    handler: ({context, user, params}) =>
      hideReportedParcel(context.pool, user.id, params.id),
  }),

  defineRoute({
    operationId: 'listHiddenParcels',
    summary: 'List the hidden parcels',
    method: 'get',
    path: '/moderation/hidden-parcels',
    access: 'moderator',
    query: pageQuerySchema,
    response: casePageSchema,
    async handler({context, query: {offset = 0}}) {
      const {rows, nextOffset} = await listHiddenParcels(context.pool, offset);
      return {cases: rows, nextOffset};
    },
  }),

  defineRoute({
    operationId: 'getModerationCase',
    summary: 'Get a reported or hidden parcel; null for any other ID',
    method: 'get',
    path: '/moderation/parcels/:id',
    access: 'moderator',
    params: idParamsSchema,
    response: z.object({
      moderationCase: z.union([moderationCaseSchema, z.null()]),
    }),
    handler: async ({context, params}) => ({
      moderationCase: (await findCase(context.pool, params.id)) ?? null,
    }),
  }),

  defineRoute({
    operationId: 'restoreParcel',
    summary: 'Show a hidden parcel again and dismiss its open reports',
    method: 'post',
    path: '/moderation/parcels/:id/restore',
    access: 'moderator',
    params: idParamsSchema,
    handler: ({context, user, params}) =>
      restoreParcel(context.pool, user.id, params.id),
  }),

  defineRoute({
    operationId: 'listTownHalls',
    summary:
      'List town hall addresses, with the cities that users are waiting for first',
    method: 'get',
    path: '/moderation/town-halls',
    access: 'moderator',
    query: pageQuerySchema.extend({search: searchSchema}),
    response: z.object({
      townHalls: z.array(townHallEntrySchema),
      nextOffset: nextOffsetSchema,
    }),
    async handler({context, query: {search = '', offset = 0}}) {
      const {rows, nextOffset} = await listTownHalls(
        context.pool,
        search,
        offset,
      );
      return {townHalls: rows, nextOffset};
    },
  }),

  defineRoute({
    operationId: 'saveTownHall',
    summary:
      'Set a town hall’s address; confirming it mails the users who wait for it',
    method: 'put',
    path: '/moderation/town-halls/:siruta',
    access: 'moderator',
    params: z.object({siruta: sirutaSchema}),
    body: z.object({email: emailSchema, isConfirmed: z.boolean()}),
    handler: ({context, user, params, body}) =>
      saveTownHall(context, user.id, {...params, ...body}),
  }),

  defineRoute({
    operationId: 'listModerationActions',
    summary: 'List the audit log, newest first',
    method: 'get',
    path: '/moderation/actions',
    access: 'moderator',
    query: pageQuerySchema,
    response: z.object({
      actions: z.array(moderationActionSchema),
      nextOffset: nextOffsetSchema,
    }),
    async handler({context, query: {offset = 0}}) {
      const {rows, nextOffset} = await listActions(context.pool, offset);
      return {actions: rows, nextOffset};
    },
  }),
];
