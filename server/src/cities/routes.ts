import {COUNTY_CODES} from '@hotar/core';
import {z} from 'zod';

import {defineRoute} from '../http/route';
import {createQueryNumberSchema, idParamsSchema} from '../http/schemas';
import {getOwnedItem} from '../items/repository';
import {
  findCity,
  findCityAt,
  listCities,
  listNeighborCities,
} from './repository';
import {citySchema} from './schemas';

// A union keeps the generated type nullable; `.nullable()` on a named schema does not.
const optionalCitySchema = z.union([citySchema, z.null()]);

export const cityRoutes = [
  defineRoute({
    operationId: 'listCities',
    summary:
      'List the cities of the country or of one county, in Romanian alphabetical order',
    method: 'get',
    path: '/cities',
    access: 'public',
    query: z.object({county: z.enum(COUNTY_CODES).optional()}),
    response: z.object({cities: z.array(citySchema)}),
    handler: async ({context, query}) => ({
      cities: await listCities(context.pool, query.county),
    }),
  }),

  defineRoute({
    operationId: 'lookUpCity',
    summary:
      'Find the city that contains a coordinate; null when there is none',
    method: 'get',
    path: '/cities/lookup',
    access: 'public',
    query: z.object({
      lat: createQueryNumberSchema(-90, 90),
      lon: createQueryNumberSchema(-180, 180),
    }),
    response: z.object({city: optionalCitySchema}),
    handler: async ({context, query}) => ({
      city: (await findCityAt(context.pool, query)) ?? null,
    }),
  }),

  defineRoute({
    operationId: 'getItemCities',
    summary: 'Get the city of an item and the other cities within 50 m of it',
    method: 'get',
    path: '/items/:id/cities',
    access: 'user',
    params: idParamsSchema,
    response: z.object({
      city: optionalCitySchema,
      neighbors: z.array(citySchema),
    }),
    async handler({context: {pool}, user, params}) {
      const item = await getOwnedItem(pool, user.id, params.id);
      return {
        city: (await findCity(pool, item.siruta)) ?? null,
        neighbors: await listNeighborCities(pool, item.id),
      };
    },
  }),
];
