import type {Language} from '@hotar/core';
import type {z} from 'zod';

import type {SessionUser} from '../auth/sessions';
import type {Context} from '../context';

/** `optional` passes the user of a valid bearer token and treats any other request as anonymous. */
export type Access = 'public' | 'optional' | 'user' | 'moderator';

type UserFor<A extends Access> = A extends 'public'
  ? null
  : A extends 'optional'
    ? SessionUser | null
    : SessionUser;

/** A body that is sent as it is: a file, a page or already serialized JSON. */
export class RawResponse {
  constructor(
    readonly content: string | Buffer,
    readonly options: {status?: number; headers?: Record<string, string>} = {},
  ) {}
}

export interface RouteRequest<A extends Access, Params, Query, Body> {
  context: Context;
  user: UserFor<A>;
  params: Params;
  query: Query;
  body: Body;
  /** From the Accept-Language header; Romanian by default. */
  language: Language;
  ip: string;
}

export interface Route<
  A extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  /** Names the function of the generated client. */
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/items/:id`. */
  path: string;
  access: A;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Replaces `body` in OpenAPI when the handler validates parts of the body itself. */
  documentedBody?: z.ZodType;
  /** JSON by default. */
  bodyContentType?: 'application/x-www-form-urlencoded';
  /** 64 kB by default. */
  maxBodyBytes?: number;
  /** Types and documents the result; it is not parsed at run time. */
  response?: z.ZodType<Result>;
  /** JSON by default; any other type needs a RawResponse. */
  responseContentType?: 'application/pdf' | 'text/html';
  /** 200 by default, or 204 for a route without a response. */
  status?: number;
  handler(
    request: RouteRequest<A, Params, Query, Body>,
  ): Promise<NoInfer<Result> | RawResponse>;
}

/** One definition drives authorization, validation, the handler's types and the OpenAPI file. */
export function defineRoute<
  A extends Access,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(route: Route<A, Params, Query, Body, Result>): Route {
  return route;
}

export function getSuccessStatus(route: Route): number {
  return (
    route.status ?? (route.response || route.responseContentType ? 200 : 204)
  );
}
