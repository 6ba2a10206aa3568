import { pino, type DestinationStream, type Logger } from 'pino';

const withoutAddresses = (text: string) => text.replace(/[^\s<("'/]+@[^\s>)"']+/g, '[address]');

/** Only these fields: drivers hang whole rows, commands and recipients on their errors. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: withoutAddresses(String(error)) };
  return {
    code: (error as NodeJS.ErrnoException).code,
    stack: withoutAddresses(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** JSON lines. Pass errors as `{ err }`. */
export function createLogger(level: string, destination: DestinationStream = process.stdout): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, destination);
}
