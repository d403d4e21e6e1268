import {z} from 'zod';

import {ApiError} from '../http/errors';
import {defineRoute} from '../http/route';

const healthSchema = z.object({status: z.literal('ok')}).meta({id: 'Health'});

const getHealth = defineRoute({
  operationId: 'getHealth',
  summary: 'Liveness: the process answers requests',
  method: 'get',
  path: '/health',
  access: 'public',
  response: healthSchema,
  handler: async () => ({status: 'ok' as const}),
});

const getReadiness = defineRoute({
  operationId: 'getReadiness',
  summary: 'Readiness: the database answers queries',
  method: 'get',
  path: '/ready',
  access: 'public',
  response: healthSchema,
  async handler({context}) {
    await context.pool.query('SELECT 1').catch(() => {
      throw new ApiError('service_unavailable');
    });
    return {status: 'ok' as const};
  },
});

export const healthRoutes = [getHealth, getReadiness];
