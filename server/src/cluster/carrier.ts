import { RideHub, type Cancel } from '@gcv/engine';
import type { Redis } from 'ioredis';
import type { ServerContext } from '../context';
import type { Carrier } from '../realtime/carrier';
import { Gateway } from '../realtime/gateway';
import { Hubs } from '../realtime/hubs';
import { audit, AUDIT_MS } from './audit';
import { BEAT_MS, Membership } from './membership';
import { createNotices, type Notice } from './notices';

/** Runs `work` after every pause, never twice at once. Only the first failure of a run of them is logged. */
function repeat({ clock, logger }: ServerContext, name: string, pauseMs: number, work: () => Promise<void>): Cancel {
  let isStopped = false;
  let wasFailing = false;
  const run = async () => {
    try {
      await work();
      wasFailing = false;
    } catch (err) {
      if (!wasFailing && !isStopped) logger.warn({ err }, `${name} failed, and will be tried again`);
      wasFailing = true;
    }
    if (!isStopped) cancel = clock.after(pauseMs, run);
  };
  let cancel = clock.after(pauseMs, run);
  return () => {
    isStopped = true;
    cancel();
  };
}

/** One of several servers. PostgreSQL says which one carries each ride, and Redis takes news from one to another. */
export function carryInCluster(context: ServerContext, redis: Redis): Carrier {
  const { db, logger } = context;
  const membership = new Membership(context, (rideId) => notices.send({ type: 'claimed', rideId }));
  const hubs = new Hubs(context, membership);
  const gateway = new Gateway(context, hubs);
  const notices = createNotices(gateway.io, redis);
  const chores: Cancel[] = [];

  function onNotice(notice: Notice) {
    if (notice.type === 'signedOut') gateway.signOut(notice.id);
    else if (notice.type === 'claimed') hubs.release(notice.rideId);
    else if (hubs.has(notice.rideId)) {
      hubs.sync(notice.rideId).catch((err: unknown) => logger.warn({ err }, 'Reading a changed ride failed'));
    }
  }

  return {
    async start(httpServer) {
      await notices.listen(onNotice);
      await membership.beat();
      gateway.attach(httpServer);
      chores.push(
        repeat(context, 'The heartbeat', BEAT_MS, () => membership.beat()),
        repeat(context, 'The audit', AUDIT_MS, () => audit(db, membership.url, hubs, gateway)),
      );
      await audit(db, membership.url, hubs, gateway);
    },
    async noteChange(rideId) {
      if (!((await hubs.sync(rideId)) instanceof RideHub)) notices.send({ type: 'changed', rideId });
    },
    signOut(id) {
      gateway.signOut(id);
      notices.send({ type: 'signedOut', id });
    },
    async close() {
      for (const stop of chores) stop();
      hubs.close();
      gateway.close();
      notices.close();
      await membership.leave().catch((err: unknown) => logger.warn({ err }, 'Handing over the rides failed'));
    },
  };
}
