import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../context';

/** The route's pattern and never the address asked for, which holds what a rider typed. */
export const routeOf = (request: Request) =>
  `${request.method} ${(request.route as { path: string } | undefined)?.path ?? '*'}`;

export const logRequests =
  ({ logger, clock }: ServerContext): RequestHandler =>
  (request, response, next) => {
    const startMs = clock.nowMs();
    response.once('finish', () =>
      logger.debug({ status: response.statusCode, tookMs: Math.round(clock.nowMs() - startMs) }, routeOf(request)),
    );
    next();
  };
