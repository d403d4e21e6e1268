import {LIMITS} from '@hotar/core';

import {defineRoute} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {deleteItem} from './deletion';
import {pullItems} from './pull';
import {pushItems} from './push';
import {
  deletionQuerySchema,
  deletionResponseSchema,
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './schemas';

export const itemRoutes = [
  defineRoute({
    operationId: 'pullItems',
    summary: 'List the changes to the user’s items after a cursor',
    method: 'get',
    path: '/items',
    access: 'user',
    query: pullQuerySchema,
    response: pullResponseSchema,
    handler: ({context, user, query}) =>
      pullItems(context.pool, user.id, query.cursor),
  }),

  defineRoute({
    operationId: 'pushItems',
    summary: 'Create or update items; each gets its own result',
    method: 'put',
    path: '/items',
    access: 'user',
    body: pushEnvelopeSchema,
    documentedBody: pushRequestSchema,
    maxBodyBytes: LIMITS.bytesPerPush,
    response: pushResponseSchema,
    handler: async ({context, user, body}) => ({
      results: await pushItems(context.pool, user.id, body.items),
    }),
  }),

  defineRoute({
    operationId: 'deleteItem',
    summary:
      'Delete an item; without query parameters, whatever its current version',
    method: 'delete',
    path: '/items/:id',
    access: 'user',
    params: idParamsSchema,
    query: deletionQuerySchema,
    response: deletionResponseSchema,
    handler: ({context, user, params, query}) =>
      deleteItem(context.pool, user.id, params.id, query),
  }),
];
