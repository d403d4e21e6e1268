import {z} from 'zod';

import {defineRoute, RawResponse} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {getOwnedItem} from '../items/repository';
import {findOverlaps} from './overlaps';
import {findPublicParcels, serializeViewport} from './repository';
import {
  bboxSchema,
  overlapSchema,
  parcelIdSchema,
  publicParcelSchema,
} from './schemas';

export const publicParcelRoutes = [
  defineRoute({
    operationId: 'listPublicParcels',
    summary:
      'List the public parcels of a viewport, nearest to its center first',
    method: 'get',
    path: '/public-parcels',
    access: 'public',
    query: z.object({bbox: bboxSchema}),
    response: z.object({
      parcels: z.array(publicParcelSchema),
      isTruncated: z.boolean(),
    }),
    handler: async ({context, query}) =>
      new RawResponse(await serializeViewport(context.pool, query.bbox)),
  }),

  defineRoute({
    operationId: 'lookUpPublicParcel',
    summary:
      'Find public parcels by short ID or UUID; empty when there is none',
    method: 'get',
    path: '/public-parcels/:id',
    access: 'public',
    params: z.object({id: parcelIdSchema}),
    response: z.object({parcels: z.array(publicParcelSchema)}),
    handler: async ({context, params}) => ({
      parcels: await findPublicParcels(context.pool, params.id),
    }),
  }),

  defineRoute({
    operationId: 'listItemOverlaps',
    summary:
      'List the public parcels that overlap an own parcel by more than GPS error explains',
    method: 'get',
    path: '/items/:id/overlaps',
    access: 'user',
    params: idParamsSchema,
    response: z.object({overlaps: z.array(overlapSchema)}),
    async handler({context: {pool}, user, params}) {
      const item = await getOwnedItem(pool, user.id, params.id);
      return {overlaps: await findOverlaps(pool, item)};
    },
  }),
];
