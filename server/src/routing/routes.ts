import {ApiError} from '../http/errors';
import {defineRoute} from '../http/route';
import {drivingRouteSchema, routeQuerySchema} from './schemas';

export const routingRoutes = [
  defineRoute({
    operationId: 'findRoute',
    summary: 'Find a driving route',
    // POST keeps the user's position out of URLs, and so out of proxy logs.
    method: 'post',
    path: '/routes',
    access: 'public',
    body: routeQuerySchema,
    response: drivingRouteSchema,
    async handler({context: {routeProvider}, body}) {
      if (!routeProvider) {
        throw new ApiError('routing_unavailable');
      }
      const route = await routeProvider.findRoute(body);
      if (!route) {
        throw new ApiError('route_not_found');
      }
      return route;
    },
  }),
];
