import { errorStatus, type ErrorReply } from '@gcv/protocol';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../errors';
import { routeOf } from './log.middleware';

export const refuseUnknownPath: RequestHandler = () => {
  throw new ApiError('not_found');
};

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark the caller's mistakes with a status.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (status >= 500) return new ApiError('internal', { cause: error });
  if (status === 413) return new ApiError('too_large');
  if (status === 404) return new ApiError('not_found');
  return new ApiError('invalid_input', type === 'entity.parse.failed' ? { message: 'The body is not valid JSON' } : {});
}

export const replyWithError =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const { code, message, details, retryAfterMs, cause } = asApiError(error);
    if (cause) logger.error({ err: cause, route: routeOf(request) }, message);
    if (response.headersSent) return void response.destroy();
    if (retryAfterMs) response.set('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
    const reply: ErrorReply = { error: message, code, ...(details && { details }) };
    response.status(errorStatus(code)).set('Cache-Control', 'no-store').type('json').json(reply);
  };
