import { LIMITS, RIDE } from '@gcv/protocol';
import { describe, expect, it } from 'vitest';
import { dial, isHeard, startPack } from '../../testing/pack';
import { serverForFile } from '../../testing/serverForFile';

const { server } = await serverForFile();

describe('voice through the server', () => {
  it('brings each of twelve talkers to the other eleven, whole, in order and under their own slot', async () => {
    const { host, join } = await startPack(server);
    const riders = [host];
    while (riders.length < RIDE.maxRiders) riders.push(await join(`Rider ${riders.length}`));
    const FRAMES = 50;
    for (let frame = 0; frame < FRAMES; frame++) {
      // Each claims to be the host.
      riders.forEach(({ socket }, index) => socket.say(Uint8Array.of(index, frame), 0));
    }
    for (let round = 0; round < 2; round++) await Promise.all(riders.map(({ socket }) => socket.beat()));

    for (const listener of riders) {
      riders.forEach((talker, index) => {
        const { slot } = listener.socket.roster.riders.find(({ userId }) => userId === talker.userId);
        const heard = listener.socket.heard.filter((frame) => frame.slot === slot).map(({ payload }) => [...payload]);
        expect(heard).toEqual(Array.from({ length: talker === listener ? 0 : FRAMES }, (_, frame) => [index, frame]));
      });
    }
  });

  it('frames every length, across the point where a WebSocket header grows', async () => {
    const { host, join } = await startPack(server);
    const ana = await join('Ana');
    const payloads = [1, 117, 118, 119, LIMITS.voicePayloadBytes].map((length) => Buffer.alloc(length, length));
    for (const payload of payloads) ana.socket.say(payload);
    await host.socket.until(() => host.socket.heard.length === payloads.length);
    expect(host.socket.heard.map(({ payload }) => payload)).toEqual(payloads);
  });

  it('keeps frames and mutes in the order that they were sent', async () => {
    const { host, join } = await startPack(server);
    const { socket } = await join('Ana');
    for (let frame = 0; frame < 20; frame++) {
      void socket.send('presence:set', { muted: frame % 2 === 1 });
      socket.say();
    }
    await socket.beat();
    await host.socket.beat();
    expect(host.socket.heard.map(({ sequence }) => sequence)).toEqual([0, 2, 4, 6, 8, 10, 12, 14, 16, 18]);
  });

  it('takes mute from the handshake', async () => {
    const { rideId, host, join } = await startPack(server);
    const ana = await join('Ana');
    const again = dial(server, ana, rideId, { ...ana.socket.hello, intent: 'resume', muted: true });
    await again.first('ride:snapshot');
    expect(await isHeard(again, host.socket)).toBe(false);
    expect(await ana.socket.closed()).toBe('no reason');
  });

  it('moves to the newest device', async () => {
    const { rideId, host, join } = await startPack(server);
    const ana = await join('Ana');
    const tablet = dial(server, await server.signIn('Ana', { email: ana.email }), rideId);
    await tablet.first('ride:snapshot');
    expect(await ana.socket.closed()).toBe('replaced');
    expect(await dial(server, ana, rideId, { ...ana.socket.hello, intent: 'resume' }).closed()).toBe('replaced');
    expect(await isHeard(tablet, host.socket)).toBe(true);
  });
});
