import {z} from 'zod';

import {runInTransaction} from '../database/pool';
import {defineRoute} from '../http/route';
import {idParamsSchema, uuidSchema} from '../http/schemas';
import {lockOwner} from '../items/revisions';
import {getDelivery, listDeliveries} from './history';
import {requeueFailedMessages} from './messages';
import {deliverySchema} from './schemas';

export const deliveryRoutes = [
  defineRoute({
    operationId: 'listDeliveries',
    summary:
      "List the user's latest 1,000 shares, submissions and mailed PDFs, newest first",
    method: 'get',
    path: '/deliveries',
    access: 'user',
    query: z.object({itemId: uuidSchema.optional()}),
    response: z.object({deliveries: z.array(deliverySchema)}),
    handler: async ({context, user, query}) => ({
      deliveries: await listDeliveries(context.pool, user.id, query.itemId),
    }),
  }),
  defineRoute({
    operationId: 'retryDelivery',
    summary: 'Queue the failed messages of a delivery again',
    method: 'post',
    path: '/deliveries/:id/retry',
    access: 'user',
    params: idParamsSchema,
    response: deliverySchema,
    handler: ({context, user, params}) =>
      runInTransaction(context.pool, async transaction => {
        await lockOwner(transaction, user.id);
        const {id} = await getDelivery(transaction, user.id, params.id);
        await requeueFailedMessages(transaction, context.mailQueue, id);
        return getDelivery(transaction, user.id, id);
      }),
  }),
];
