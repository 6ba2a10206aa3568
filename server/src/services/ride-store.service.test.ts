import { randomUUID } from 'node:crypto';
import { RIDE } from '@gcv/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { outcomeOf } from '../../testing';
import { dial, startPack } from '../../testing/pack';
import { serverForFile } from '../../testing/serverForFile';
import { loadRide } from './ride-record.service';
import { changeRide } from './ride-store.service';
import { createRide } from './ride.service';

const { server, clock } = await serverForFile();
const { db } = server.context;

const stateOf = async (requestId) =>
  (await db.query('SELECT state FROM join_requests WHERE id = $1', [requestId]))[0].state;
const isRiding = async (rider) => (await rider.call('account')).activeRide !== null;

describe('races', () => {
  it('gives the twelfth seat to one of two approvals, and tells a thirteenth rider that the ride is full', async () => {
    const { rideId, host, join, ask } = await startPack(server);
    for (let seat = 2; seat < RIDE.maxRiders; seat++) await join(`Rider ${seat}`);
    const waiting = [await ask('Ana'), await ask('Bo')];
    const replies = await Promise.all(
      waiting.map(({ requestId }) => host.socket.send('request:approve', { requestId })),
    );

    expect(replies.map((reply) => reply.code ?? 'ok').sort()).toEqual(['ok', 'ride_full']);
    expect(await Promise.all(waiting.map(isRiding))).toEqual(replies.map(({ ok }) => ok));
    expect(host.socket.names).toHaveLength(RIDE.maxRiders);
    await expect((await server.signIn('Cy')).call('askToJoin', { rideId })).rejects.toThrow('Ride is full');
  });

  it('leaves a rider out who cancels as the host approves, whichever comes first', async () => {
    const { host, ask } = await startPack(server);
    for (let round = 0; round < 4; round++) {
      const ana = await ask(`Ana ${round}`);
      const approve = () => host.socket.send('request:approve', { requestId: ana.requestId });
      const cancel = () => ana.socket.send('ride:leave', {});
      const [reply] = await Promise.all(round % 2 ? [approve(), cancel()] : [cancel(), approve()].reverse());
      expect(await ana.socket.closed()).toBe('left');
      expect(await stateOf(ana.requestId)).toBe(reply.ok ? 'approved' : 'cancelled');
      expect(await outcomeOf(ana.call('createRide', { name: 'Free again' }))).toBe('ok');
    }
    await host.socket.beat();
    expect(host.socket.roster).toMatchObject({ riders: [{ displayName: 'Host' }], requests: [] });
  });

  it('refuses an approval that arrives as the request expires', async () => {
    const { host, ask } = await startPack(server);
    const ana = await ask('Ana');
    for (let step = 0; step < 4; step++) {
      await host.socket.beat();
      await clock.advance(RIDE.requestExpiresMs / 4);
    }
    expect(await host.socket.send('request:approve', { requestId: ana.requestId })).toEqual({
      ok: false,
      code: 'request_closed',
    });
    expect(await ana.socket.closed()).toBe('expired');
    expect(await isRiding(ana)).toBe(false);
  });

  it('moves on by one song when two riders skip at once', async () => {
    const { rideId, host, join } = await startPack(server);
    const ana = await join('Ana');
    for (const title of ['One', 'Two', 'Three']) {
      const song = { catalogSongId: 'local:song', title, artist: '', durationMs: 60_000 };
      await host.socket.send('queue:add', { itemId: randomUUID(), song });
    }
    const skip = { version: 1, change: { action: 'skip' } };
    const replies = await Promise.all([host, ana].map(({ socket }) => socket.send('playback:write', skip)));
    expect(replies.map((reply) => reply.code ?? 'ok').sort()).toEqual(['ok', 'stale_playback']);
    const stored = await db.query('SELECT state FROM queue_items WHERE ride_id = $1 ORDER BY position', [rideId]);
    expect(stored.map(({ state }) => state)).toEqual(['played', 'playing', 'queued']);
  });

  it("applies one rider's events in the order that they were sent", async () => {
    const { host } = await startPack(server);
    const itemIds = Array.from({ length: 20 }, () => randomUUID());
    const song = { catalogSongId: 'local:song', title: 'One', artist: '', durationMs: 60_000 };
    await Promise.all(itemIds.map((itemId) => host.socket.send('queue:add', { itemId, song })));
    expect(host.socket.all('music:change').flatMap(({ added }) => added.map(({ id }) => id))).toEqual(itemIds);
  });

  it('takes no write from a server that has lost the ride to another', async () => {
    const [kept, lost] = ['https://kept.example.com', 'https://lost.example.com'];
    const { userId } = await server.signIn('Sam');
    await db.query(`INSERT INTO servers VALUES ($1, 'infinity')`, [kept]);
    const { id } = await createRide(server.context, userId, { name: 'Moved', visible: false });
    await db.query('UPDATE rides SET server_url = $2 WHERE id = $1', [id, kept]);
    const dropFrom = (url) => changeRide(server.context, id, { type: 'drop', userIds: [userId] }, url);
    await expect(dropFrom(lost)).rejects.toMatchObject({ code: 'unavailable' });
    expect((await dropFrom(kept)).record.members).toMatchObject([{ state: 'dropped' }]);
  });

  it('refuses to seat a rider whose subscription has just run out, but never cuts one who has a seat', async () => {
    const { rideId, host, ask } = await startPack(server);
    const ana = await ask('Ana');
    await db.query('DELETE FROM entitlements WHERE user_id = ANY($1)', [[ana.userId, host.userId]]);
    expect(await host.socket.send('request:approve', { requestId: ana.requestId })).toEqual({
      ok: false,
      code: 'rider_not_entitled',
    });
    expect((await dial(server, host, rideId).first('ride:snapshot')).selfId).toBe(host.userId);
  });
});

describe('the stored ride', () => {
  const song = { catalogSongId: 'local:song', title: '"Ça" \\ 🎵', artist: "O'Neil", durationMs: 20_000 };
  const ACTIONS = {
    ask: (userId) => ({ type: 'ask', userId, displayName: 'Rider', requestId: randomUUID() }),
    approve: (_, ride) => ({ type: 'approve', userId: ride.hostId, requestId: ride.requests.at(-1)?.id }),
    deny: (_, ride) => ({ type: 'deny', userId: ride.hostId, requestId: ride.requests.at(-1)?.id }),
    connect: (userId) => ({ type: 'connect', userId, deviceId: randomUUID(), intent: 'enter' }),
    leave: (userId) => ({ type: 'leave', userId }),
    forget: (userId) => ({ type: 'forget', userId }),
    drop: (userId) => ({ type: 'drop', userIds: [userId] }),
    remove: (targetId, ride) => ({ type: 'remove', userId: ride.hostId, targetId }),
    add: (_, ride) => ({ type: 'addSong', userId: ride.hostId, itemId: randomUUID(), song }),
    play: (_, ride) => ({ type: 'playback', userId: ride.hostId, ...ride.playback, change: { action: 'play' } }),
  };
  const kind = fc.constantFrom('ask', 'ask', 'approve', 'approve', ...Object.keys(ACTIONS));

  it('reads back as the very record that the rules gave, after any actions', async () => {
    const riders = await Promise.all([1, 2, 3, 4].map(() => server.signIn('Rider')));
    let nowMs = clock.nowMs() + 0.25;
    const context = { ...server.context, clock: { ...clock, nowMs: () => nowMs } };
    const steps = fc.array(fc.tuple(kind, fc.constantFrom(...riders), fc.constantFrom(0, 0, 7, 15_001)), {
      minLength: 25,
    });
    await fc.assert(
      fc.asyncProperty(steps, async (script) => {
        const { id } = await createRide(context, riders[0].userId, { name: 'Stored', visible: false });
        let ride = await loadRide(db, id);
        for (const [name, { userId }, waitMs] of script) {
          nowMs += waitMs;
          ({ record: ride } = await changeRide(context, id, ACTIONS[name](userId, ride)));
          expect(await loadRide(db, id)).toEqual(ride);
        }
        const hosts = await db.query(`SELECT user_id FROM memberships WHERE ride_id = $1 AND role = 'host'`, [id]);
        expect(hosts).toEqual(ride.hostId ? [{ user_id: ride.hostId }] : []);
        await db.query('DELETE FROM rides WHERE id = $1', [id]);
      }),
      { numRuns: 5, endOnFailure: true },
    );
  });
});
