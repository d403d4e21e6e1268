import {recipientsSchema, shareMessageSchema} from '@hotar/core';

import {createDelivery} from '../deliveries/createDelivery';
import {deliveryRequestSchema, deliverySchema} from '../deliveries/schemas';
import {defineRoute} from '../http/route';
import {idParamsSchema} from '../http/schemas';

const shareRequestSchema = deliveryRequestSchema
  .extend({
    recipients: recipientsSchema,
    message: shareMessageSchema.optional(),
  })
  .meta({id: 'ShareRequest'});

export const shareRoutes = [
  defineRoute({
    operationId: 'shareItem',
    summary: 'Mail an item to each recipient separately',
    method: 'post',
    path: '/items/:id/share',
    access: 'user',
    params: idParamsSchema,
    body: shareRequestSchema,
    response: deliverySchema,
    handler: ({context, user, params, body, language}) =>
      createDelivery(
        context,
        {
          id: body.id,
          type: 'share',
          user,
          itemId: params.id,
          writeId: body.writeId,
          language: body.language ?? language,
        },
        () => ({recipients: body.recipients, message: body.message}),
      ),
  }),
];
