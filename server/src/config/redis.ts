import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { startupStep } from '../errors';

const REDIS_TIMEOUT_MS = 1000;

/** A client that keeps reconnecting, and whose commands fail quickly while Redis is away. */
export async function connectRedis(url: string, logger: Logger): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: REDIS_TIMEOUT_MS,
    retryStrategy: () => REDIS_TIMEOUT_MS / 2,
  });
  // The first error of an outage says why; every retry would only repeat it.
  let outage: Error | undefined;
  let hasBeenReady = false;
  redis.on('error', (err: Error) => {
    if (hasBeenReady && !outage) logger.warn({ err }, 'Redis is away');
    outage ??= err;
  });
  redis.on('ready', () => {
    if (outage) logger.info('Redis is back');
    outage = undefined;
    hasBeenReady = true;
  });
  await startupStep('Cannot reach Redis at REDIS_URL', () =>
    redis.connect().catch((error: unknown) => {
      redis.disconnect();
      throw outage ?? error;
    }),
  );
  return redis;
}
