import { randomUUID } from 'node:crypto';
import { VirtualClock } from '@gcv/engine/testing';
import { LIMITS } from '@gcv/protocol';
import { Redis } from 'ioredis';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../config/logger';
import { connectRedis } from '../config/redis';
import { createRateLimiter } from './rate-limit.service';

const clock = new VirtualClock();
const { count } = LIMITS.rates.codesPerAddress;

async function allowedOf(limiters, tries) {
  const who = randomUUID();
  const calls = Array.from({ length: tries }, (_, index) => limiters[index % limiters.length]('codesPerAddress', who));
  return (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;
}

it('goes on counting while Redis is away', async () => {
  const closed = new Redis({ lazyConnect: true });
  closed.disconnect();
  expect(await allowedOf([createRateLimiter(clock, closed)], 3 * count)).toBe(count);
});

it.runIf(process.env.TEST_REDIS_URL)('shares its counts between servers through Redis', async () => {
  const clients = await Promise.all([1, 2].map(() => connectRedis(process.env.TEST_REDIS_URL, createLogger('silent'))));
  onTestFinished(() => clients.forEach((redis) => redis.disconnect()));
  const limiters = clients.map((redis) => createRateLimiter(clock, redis));
  expect(await allowedOf(limiters, 3 * count)).toBe(count);
});
