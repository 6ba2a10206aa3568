import { randomUUID } from 'node:crypto';
import { RIDER_EVENTS } from '@gcv/protocol';
import { describe, expect, it, vi } from 'vitest';
import { apiCaller, outcomeOf } from '../../testing';
import { dial, isHeard, startPack } from '../../testing/pack';
import { serverForFile } from '../../testing/serverForFile';
import { loadRide } from '../services/ride-record.service';

const { server } = await serverForFile();
const { db } = server.context;

const song = { catalogSongId: 'local:one', title: 'One', artist: 'Band', durationMs: 180_000 };

/** A ride with a host, a rider and someone waiting, and a well-formed payload for every event. */
async function fullScene() {
  const pack = await startPack(server);
  const rider = await pack.join('Rider');
  const waiting = await pack.ask('Waiting');
  await pack.host.socket.send('queue:add', { itemId: randomUUID(), song });
  const payloads = {
    'presence:set': { muted: true },
    'presence:speak': { speaking: true, atMs: 1 },
    'request:approve': { requestId: waiting.requestId },
    'request:deny': { requestId: waiting.requestId },
    'ride:remove': { userId: rider.userId },
    'ride:end': {},
    'queue:add': { itemId: randomUUID(), song },
    'playback:write': { version: 1, change: { action: 'skip' } },
    'ride:leave': {},
  };
  expect(Object.keys(payloads).sort()).toEqual(Object.keys(RIDER_EVENTS).sort());
  return { ...pack, rider, waiting, payloads };
}

/** Runs `intrude`, and checks that the stored ride and what its host has seen and heard are as before. */
async function expectUntouched({ rideId, host }, intrude) {
  const observe = async () => {
    await host.socket.beat();
    return [await loadRide(db, rideId), host.socket.events.length, host.socket.heard.length];
  };
  const before = await observe();
  await intrude();
  expect(await observe()).toEqual(before);
}

describe('a signed-out caller', () => {
  it('is refused by every ride route and by the socket', async () => {
    const scene = await fullScene();
    const { rideId } = scene;
    const revoked = await server.signIn('Host', { email: scene.host.email });
    await revoked.call('signOut');
    const inputs = {
      createRide: { name: 'Loop' },
      searchRides: { q: 'Sunday' },
      nearbyRides: { lat: 0, lng: 0 },
      askToJoin: { rideId },
    };
    await expectUntouched(scene, async () => {
      for (const token of [undefined, '', 'nonsense', revoked.token]) {
        for (const [name, input] of Object.entries(inputs)) {
          expect(await outcomeOf(apiCaller(server.url, token)(name, input))).toBe('signed_out');
        }
        const socket = dial(server, { token }, rideId);
        expect(await socket.closed()).toBe('signed_out');
        expect(socket.events).toEqual([]);
      }
    });
  });

  it('is refused when the sign-out comes in the middle of the handshake', async () => {
    const { rideId, host } = await startPack(server);
    const tablet = await server.signIn('Host', { email: host.email });
    const { limitRate } = server.context;
    // This step comes after the token has been checked.
    const paused = vi.spyOn(server.context, 'limitRate').mockImplementation(async (rate, who) => {
      if (rate === 'handshakesPerAccount') await tablet.call('signOut');
      return limitRate(rate, who);
    });
    expect(
      await dial(server, tablet, rideId)
        .closed()
        .finally(() => paused.mockRestore()),
    ).toBe('signed_out');
    await host.socket.beat();
  });

  it("loses that session's socket and seat at once", async () => {
    const { host, rider } = await fullScene();
    await rider.call('signOut');
    expect(await rider.socket.closed()).toBe('signed_out');
    await host.socket.until(() => host.socket.names.length === 1);
  });
});

describe('someone with no seat', () => {
  it.each(['enter', 'resume'])('is told only that, on a dial to %s', async (intent) => {
    const scene = await fullScene();
    const hostOfAnother = (await startPack(server)).host;
    await expectUntouched(scene, async () => {
      const socket = dial(server, hostOfAnother, scene.rideId, { intent, deviceId: scene.host.socket.hello.deviceId });
      expect(await socket.closed()).toBe('not_member');
      expect(socket.events).toEqual([{ name: 'ride:close', payload: { reason: 'not_member' } }]);
    });
  });

  it('can do nothing and hears nothing while waiting', async () => {
    const scene = await fullScene();
    const { host, waiting } = scene;
    const { 'ride:leave': _leave, 'presence:set': presence, ...forbidden } = scene.payloads;
    await expectUntouched(scene, async () => {
      await waiting.socket.send('presence:set', presence);
      for (const [name, payload] of Object.entries(forbidden)) {
        expect(await waiting.socket.send(name, payload), name).toEqual({ ok: false, code: 'not_member' });
      }
      await waiting.socket.send('presence:set', { muted: false });
      expect(await isHeard(waiting.socket, host.socket)).toBe(false);
    });
    await host.socket.send('presence:speak', { speaking: true, atMs: 1 });
    expect(await isHeard(host.socket, waiting.socket)).toBe(false);
    expect(waiting.socket.events.map(({ name }) => name)).toEqual(['request:wait']);
  });

  it('is refused for a ride that has ended or never was', async () => {
    const { rideId, host, rider, waiting } = await fullScene();
    await host.socket.send('ride:end', {});
    for (const { socket } of [host, rider, waiting]) expect(await socket.closed()).toBe('ended');
    expect(await dial(server, host, rideId).closed()).toBe('ride_ended');
    expect(await dial(server, host, randomUUID()).closed()).toBe('ride_ended');
    expect(await dial(server, host, 'not an id').closed()).toBe('invalid_input');
  });
});

describe('a removed rider', () => {
  it('is cut off both ways, and can neither dial nor ask again', async () => {
    const scene = await fullScene();
    const { rideId, host, rider } = scene;
    await host.socket.send('ride:remove', { userId: rider.userId });
    await expectUntouched(scene, async () => {
      host.socket.say();
      rider.socket.say();
      for (const [name, payload] of Object.entries(scene.payloads)) void rider.socket.send(name, payload);
      expect(await rider.socket.closed()).toBe('removed');
      expect(rider.socket.heard).toEqual([]);

      const again = dial(server, rider, rideId, rider.socket.hello);
      expect(await again.closed()).toBe('removed');
      expect(again.events).toHaveLength(1);
      expect(await outcomeOf(rider.call('askToJoin', { rideId }))).toBe('barred');
    });
  });
});

describe('a rider who is not the host', () => {
  it("cannot use the host's controls or see who is waiting", async () => {
    const scene = await fullScene();
    const { rider, payloads } = scene;
    await expectUntouched(scene, async () => {
      for (const name of ['request:approve', 'request:deny', 'ride:remove', 'ride:end']) {
        const asHost = { userId: scene.host.userId, ...payloads[name] };
        expect(await rider.socket.send(name, asHost), name).toEqual({ ok: false, code: 'not_host' });
      }
    });
    expect(JSON.stringify(rider.socket.events)).not.toMatch(/Waiting|@/);
  });

  it('gets the role and the requests when the host leaves', async () => {
    const { host, rider, waiting } = await fullScene();
    await host.socket.send('ride:leave', {});
    await rider.socket.beat();
    expect(rider.socket.roster).toMatchObject({
      ride: { hostId: rider.userId },
      requests: [{ id: waiting.requestId }],
    });
  });
});

describe('the host of another ride', () => {
  it("cannot answer this ride's requests or remove its riders", async () => {
    const scene = await fullScene();
    const { socket } = (await startPack(server)).host;
    await expectUntouched(scene, async () => {
      for (const name of ['request:approve', 'request:deny', 'ride:remove']) {
        expect((await socket.send(name, scene.payloads[name])).ok, name).toBe(false);
      }
      expect(await isHeard(socket, scene.host.socket)).toBe(false);
    });
  });
});
