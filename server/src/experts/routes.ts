import {expertFieldsSchema} from '@hotar/core';
import {z} from 'zod';

import type {Queryable} from '../database/pool';
import {nextOffsetSchema, pageQuerySchema} from '../http/paging';
import {defineRoute} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {listExperts, saveExpert, type ExpertFilter} from './repository';
import {expertSchema} from './schemas';

const expertQuerySchema = pageQuerySchema.extend({
  type: expertFieldsSchema.shape.type.optional(),
  county: expertFieldsSchema.shape.countyCode.optional(),
});

const expertPageSchema = z
  .object({experts: z.array(expertSchema), nextOffset: nextOffsetSchema})
  .meta({id: 'ExpertPage'});

async function getExpertPage(database: Queryable, filter: ExpertFilter) {
  const {rows, nextOffset} = await listExperts(database, filter);
  return {experts: rows, nextOffset};
}

export const expertRoutes = [
  defineRoute({
    operationId: 'listExperts',
    summary: 'List active experts in Romanian alphabetical order',
    method: 'get',
    path: '/experts',
    access: 'public',
    query: expertQuerySchema,
    response: expertPageSchema,
    handler: ({context, query}) =>
      getExpertPage(context.pool, {...query, includesInactive: false}),
  }),

  defineRoute({
    operationId: 'listAllExperts',
    summary: 'List active and inactive experts for the editor',
    method: 'get',
    path: '/moderation/experts',
    access: 'moderator',
    query: expertQuerySchema,
    response: expertPageSchema,
    handler: ({context, query}) =>
      getExpertPage(context.pool, {...query, includesInactive: true}),
  }),

  defineRoute({
    operationId: 'saveExpert',
    summary: 'Add, edit or deactivate an expert; the client chooses the ID',
    method: 'put',
    path: '/experts/:id',
    access: 'moderator',
    params: idParamsSchema,
    body: expertFieldsSchema,
    response: expertSchema,
    handler: ({context, user, params, body}) =>
      saveExpert(context.pool, user.id, {...params, ...body}),
  }),
];
