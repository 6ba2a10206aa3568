import { API, type ApiName, type ApiParsedInput, type ApiReply, type ApiRoute } from '@gcv/protocol';
import { Router, type Request } from 'express';
import { ApiError } from '../errors';
import type { Caller } from '../services/session.service';

type CallerOf<Name extends ApiName> = (typeof API)[Name]['path'] extends `/api/${string}` ? Caller : undefined;

/** Takes checked input and, on an `/api` route, the signed-in caller. */
export type Controller<Name extends ApiName> = (
  input: ApiParsedInput<Name>,
  caller: CallerOf<Name>,
) => ApiReply<Name> | Promise<ApiReply<Name>>;

export type Controllers = { [Name in ApiName]?: Controller<Name> };

function parseInput(route: ApiRoute, request: Request): unknown {
  const given: unknown = route.method === 'get' ? request.query : request.body;
  const parsed = route.input.safeParse({ ...(given as object | undefined), ...request.params });
  if (parsed.success) return parsed.data;
  const details = parsed.error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  throw new ApiError('invalid_input', { message: details[0]!.message, details });
}

/** Mounts controllers where the `API` table says. A reply passes through its schema, so no stray column leaves. */
export function apiRouter(controllers: Controllers): Router {
  const router = Router();
  for (const [name, controller] of Object.entries(controllers)) {
    const route: ApiRoute = API[name as ApiName];
    const run = controller as (input: unknown, caller: unknown) => unknown;
    router[route.method](route.path, async (request, response) => {
      response.json(route.reply.parse(await run(parseInput(route, request), response.locals.caller)));
    });
  }
  return router;
}
