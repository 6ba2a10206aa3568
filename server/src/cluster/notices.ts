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
export function connectNotices(io: Server, redis: Redis, onNotice: (notice: Notice) => void) {
  // The adapter never catches a failed command, so these two wait for Redis where the shared client would fail.
  const patient = {
    lazyConnect: false,
    enableOfflineQueue: true,
    maxRetriesPerRequest: null,
    commandTimeout: undefined,
  };
  const [publisher, subscriber] = [redis.duplicate(patient), redis.duplicate(patient)];
  for (const client of [publisher, subscriber]) client.on('error', ignore);
  io.adapter(createAdapter(publisher, subscriber));
  io.on('notice', onNotice);
  return {
    send(notice: Notice) {
      if (publisher.status === 'ready') io.serverSideEmit('notice', notice);
    },
    close() {
      publisher.disconnect();
      subscriber.disconnect();
    },
  };
}
