import { API, type ApiInput, type ApiName, type ApiReply, type ErrorCode, type ErrorReply } from '@gcv/protocol';

/** What a refused call rejects with. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorReply['details'];

  constructor(
    readonly status: number,
    reply: ErrorReply,
  ) {
    super(reply.error);
    this.code = reply.code;
    this.details = reply.details;
  }
}

export type ApiCaller = <Name extends ApiName>(name: Name, input?: ApiInput<Name>) => Promise<ApiReply<Name>>;

/** Calls the routes of the `API` table over HTTP, as the holder of `token` if there is one. */
export function apiCaller(url: string, token?: string, headers: Record<string, string> = {}): ApiCaller {
  return async (name, input) => {
    const { method, path } = API[name];
    const fields = (input ?? {}) as Record<string, string>;
    const filledPath = path.replace(/:(\w+)/g, (_, field: string) => encodeURIComponent(fields[field]!));
    const response = await fetch(`${url}${filledPath}${method === 'get' ? `?${new URLSearchParams(fields)}` : ''}`, {
      method: method.toUpperCase(),
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: method === 'get' ? null : JSON.stringify(fields),
    });
    const reply = await response.json();
    if (!response.ok) throw new Refusal(response.status, reply as ErrorReply);
    return reply as never;
  };
}

/** The code that a call was refused with, or "ok". */
export const outcomeOf = (call: Promise<unknown>): Promise<ErrorCode | 'ok'> =>
  call.then(
    () => 'ok',
    (error: unknown) => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );
