import {z} from 'zod';

import {defineRoute} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {getOwnedItem} from '../items/repository';
import {itemSchema} from '../items/schemas';
import {listHidingReasons} from '../moderation/hiddenParcels';
import {createReport} from './createReport';
import {newReportSchema, reportReasonSchema, reportSchema} from './schemas';

export const reportRoutes = [
  defineRoute({
    operationId: 'createReport',
    summary: 'Report another user’s public parcel',
    method: 'post',
    path: '/reports',
    access: 'user',
    body: newReportSchema,
    response: reportSchema,
    status: 201,
    handler: ({context, user, body}) => createReport(context, user.id, body),
  }),

  defineRoute({
    operationId: 'getItemHiddenStatus',
    summary:
      'Tell the owner why a parcel is hidden, without the reporters or their text',
    method: 'get',
    path: '/items/:id/hidden-status',
    access: 'user',
    params: idParamsSchema,
    response: z.object({
      hiddenReason: itemSchema.shape.hiddenReason,
      reportReasons: z.array(reportReasonSchema),
    }),
    async handler({context: {pool}, user, params}) {
      const item = await getOwnedItem(pool, user.id, params.id);
      return {
        hiddenReason: item.hiddenReason,
        reportReasons: await listHidingReasons(pool, item.id),
      };
    },
  }),
];
