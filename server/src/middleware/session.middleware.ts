import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { authenticate } from '../services/session.service';

/** Lets only a signed-in caller through, at an account's rate. */
export const requireSession =
  (context: ServerContext): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = await authenticate(context, token ?? '');
    await context.limitRate('callsPerAccount', caller.userId);
    response.locals.caller = caller;
    next();
  };
