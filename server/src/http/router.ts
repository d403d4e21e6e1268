import {promisify} from 'node:util';
import {LANGUAGES, type Language} from '@hotar/core';
import express, {type Express, type Request, type Response} from 'express';
import type {z} from 'zod';

import {authorizeRequest} from '../auth/authorization';
import type {Context} from '../context';
import {parseInput, sanitizeInput} from './input';
import {getSuccessStatus, RawResponse, type Route} from './route';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

function parsePart(schema: z.ZodType | undefined, value: unknown): unknown {
  const sanitizedValue = sanitizeInput(value);
  return schema && parseInput(schema, sanitizedValue);
}

function getLanguage(request: Request): Language {
  const accepted = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find(language => language === accepted) ?? 'ro';
}

function sendResult(response: Response, route: Route, result: unknown): void {
  response.status(getSuccessStatus(route)).set('Cache-Control', 'no-store');
  if (result instanceof RawResponse) {
    response
      .status(result.options.status ?? response.statusCode)
      .type(route.responseContentType ?? 'application/json')
      .set(result.options.headers ?? {})
      .send(result.content);
  } else if (route.response) {
    response.json(result);
  } else {
    response.end();
  }
}

export function mountRoute(app: Express, route: Route, context: Context): void {
  const createBodyParser = route.bodyContentType
    ? express.urlencoded
    : express.json;
  const readBody = promisify(
    createBodyParser({limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES}),
  );

  app[route.method](route.path, async (request, response) => {
    // Authorization comes first, so that an anonymous body is never buffered.
    const user = await authorizeRequest(
      context.pool,
      route.access,
      request.get('Authorization'),
    );
    await readBody(request, response);
    const result = await route.handler({
      context,
      user,
      params: parsePart(route.params, request.params),
      query: parsePart(route.query, request.query),
      body: parsePart(route.body, request.body),
      language: getLanguage(request),
      ip: request.ip ?? 'unknown',
    });
    sendResult(response, route, result);
  });
}
