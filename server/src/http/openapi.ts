import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';

import {getSuccessStatus, type Access, type Route} from './route';
import {errorBodySchema} from './schemas';

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, {bearerAuth: []}],
  user: [{bearerAuth: []}],
  moderator: [{bearerAuth: []}],
};

export function formatOpenApiPath({path}: Route): string {
  return path.replace(/:(\w+)/g, '{$1}');
}

function describeSuccess({
  response,
  responseContentType,
}: Route): RouteConfig['responses'][string] {
  const description = 'Success';
  if (responseContentType) {
    const format = responseContentType === 'text/html' ? undefined : 'binary';
    return {
      description,
      content: {[responseContentType]: {schema: {type: 'string', format}}},
    };
  }
  return response
    ? {description, content: {'application/json': {schema: response}}}
    : {description};
}

function describeRoute(route: Route): RouteConfig {
  const body = route.documentedBody ?? route.body;
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: route.access === 'moderator' ? 'Moderators only.' : undefined,
    method: route.method,
    path: formatOpenApiPath(route),
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params: route.params,
      query: route.query,
      body: body && {
        required: true,
        content: {
          [route.bodyContentType ?? 'application/json']: {schema: body},
        },
      },
    },
    responses: {
      [getSuccessStatus(route)]: describeSuccess(route),
      '4XX': {
        description: 'Refused',
        content: {'application/json': {schema: errorBodySchema}},
      },
      '5XX': {
        description: 'Server failure',
        content: {'application/json': {schema: errorBodySchema}},
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Hotar API', version: '1.0.0'},
  });
}
