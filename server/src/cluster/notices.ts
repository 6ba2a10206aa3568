import { createAdapter } from '@socket.io/redis-adapter';
import type { Redis } from 'ioredis';
import type { Server } from 'socket.io';

/** What one server tells the others, for the riders whose sockets they hold. */
export type Notice =
  | { type: 'changed' | 'claimed'; rideId: string }
  /** `id` is that of a session, or of an account that is being deleted. */
  | { type: 'signedOut'; id: string };

const ignore = () => undefined;

/** Notices are for speed alone: one that is lost while Redis is away is made good by the next audit. */
export function createNotices(io: Server, redis: Redis) {
  // The adapter never catches a failed command, so its subscriber waits for Redis, and its publisher never rejects.
  const subscriber = redis.duplicate({
    enableOfflineQueue: true,
    maxRetriesPerRequest: null,
    commandTimeout: undefined,
  });
  subscriber.on('error', ignore);
  const publish = (channel: string, message: string) => redis.publish(channel, message).catch(ignore);

  return {
    async listen(onNotice: (notice: Notice) => void): Promise<void> {
      io.adapter(createAdapter({ publish, on: ignore, off: ignore }, subscriber));
      io.on('notice', onNotice);
      // Answered once the subscriptions before it stand.
      await subscriber.ping();
    },
    send: (notice: Notice) => void io.serverSideEmit('notice', notice),
    close: () => subscriber.disconnect(),
  };
}
