import type {ErrorRequestHandler} from 'express';

import type {Logger} from '../logger';
import {ApiError} from './errors';

/** Socket errors, and the SQLSTATE classes for a lost connection, too many connections and a shutdown. */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53300|57P0.)$/;
/** The pg driver gives these errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!(error instanceof Error)) {
    return new ApiError('internal_error');
  }
  // Express and its body parsers mark client errors with a status.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413 && 'limit' in error) {
    return new ApiError(
      'payload_too_large',
      `The request body exceeds ${error.limit} bytes.`,
    );
  }
  if (status >= 400 && status < 500) {
    return new ApiError('invalid_request');
  }
  const isUnavailable =
    ('code' in error && UNAVAILABLE_CODE_PATTERN.test(String(error.code))) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
  return new ApiError(isUnavailable ? 'service_unavailable' : 'internal_error');
}

export function rejectUnknownRoute(): never {
  throw new ApiError('endpoint_not_found');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const {status, code, message, headers} = convertToApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error({err: error, route: request.route?.path}, 'Request failed');
    }
    response.locals.errorCode = code;
    response.status(status).set(headers).json({code, message});
  };
}
