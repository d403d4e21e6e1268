import type {RequestHandler} from 'express';

import type {Logger} from '../logger';

/**
 * Logs the route pattern, never the URL, headers or client address: those
 * hold tokens, coordinates and other personal data.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          errorCode: response.locals.errorCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
