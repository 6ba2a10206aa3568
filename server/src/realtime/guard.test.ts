import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { encodePacket, LIMITS, RIDER_EVENTS } from '@gcv/protocol';
import fc from 'fast-check';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startTestServer } from '../../testing';
import { dial, isHeard, startPack } from '../../testing/pack';
import { serverForFile } from '../../testing/serverForFile';

const { server, clock } = await serverForFile();
const { rideId, host, join } = await startPack(server);
const [bystander, faulty] = [await join('Bystander'), await join('Faulty')];
const hello = `40${JSON.stringify(faulty.socket.hello)}`;

/** A bare WebSocket, which can send what the app never would. */
async function openRaw(url = server.url, headers = {}) {
  const ws = new WebSocket(`${url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`, { headers });
  const closed = new Promise((resolve) => ws.on('close', resolve).on('error', () => undefined));
  await once(ws, 'message');
  return { ws, closed };
}

async function seatRaw() {
  const raw = await openRaw();
  raw.ws.send(hello);
  await new Promise((seated) => raw.ws.on('message', (text) => text.includes('ride:snapshot') && seated()));
  return raw;
}

afterEach(async () => {
  expect(await isHeard(host.socket, bystander.socket)).toBe(true);
  expect(await isHeard(bystander.socket, host.socket)).toBe(true);
  expect(server.output.filter((line) => /"level":[45]0/.test(line))).toEqual([]);
  await clock.advance(1000);
});

describe('a socket is closed, and nobody else disturbed, by', () => {
  it.each([
    ['text that is no packet', 'hello'],
    ['broken JSON', '42["ride:leave",'],
    ['deep nesting', `42["queue:add",${'['.repeat(3000)}${']'.repeat(3000)}]`],
    ['attachments', '451-["queue:add",{"_placeholder":true,"num":0}]'],
    ['a packet written as text', '42["packet",{"length":9,"0":1}]'],
    ['a second handshake', hello],
    ['an empty packet', Buffer.alloc(0)],
    ['an unknown packet', Buffer.of(9, 9, 9)],
    ['a frame with no sound in it', Buffer.of(1, 0, 0, 0, 0, 0, 0, 0)],
    ['an oversized frame', Buffer.alloc(9 + LIMITS.voicePayloadBytes, 1)],
    ['an oversized message', `42["ride:leave",{"padding":"${'x'.repeat(LIMITS.socketMessageBytes)}"}]`],
  ])('%s', async (_, message) => {
    const { ws, closed } = await seatRaw();
    ws.send(message);
    await closed;
    expect(host.socket.names).toContain('Faulty');
  });

  const heartbeat = encodePacket({ kind: 'heartbeat', sentAtMs: 0 });
  const ping = Buffer.alloc(125);
  it.each([
    ['packets', LIMITS.binaryMessages.burst, (ws) => ws.send(heartbeat)],
    ['events', LIMITS.events.burst, (ws) => ws.send('42["presence:set",{"muted":false}]')],
    ['WebSocket pings', LIMITS.socketInput.bytes / ping.length, (ws) => ws.ping(ping)],
    ['stray acknowledgements', LIMITS.socketInput.bytes / 1000, (ws) => ws.send(`431["${'x'.repeat(1000)}"]`)],
  ])('a flood of %s', async (_, allowed, send) => {
    const { ws, closed } = await seatRaw();
    for (let sent = 0; sent < allowed + 2; sent++) send(ws);
    await closed;
  });

  it.each([
    ['voice', [encodePacket({ kind: 'heartbeat', sentAtMs: 0 })]],
    ['an event', ['42["ride:end",{}]']],
    ['handshakes one after another', ['40{"token":"one"}', '40{"token":"two"}']],
  ])('%s before it is admitted', async (_, messages) => {
    const { ws, closed } = await openRaw();
    for (const message of messages) ws.send(message);
    await closed;
  });
});

describe('events that are well formed but wrong', () => {
  it('are each answered with invalid_input', async () => {
    const { socket } = faulty;
    const name = fc.constantFrom(...Object.keys(RIDER_EVENTS), 'ride:snapshot', '__proto__', 'toString', 'error', 7);
    const key = fc.constantFrom('muted', 'onCall', 'requestId', 'userId', 'itemId', 'song', 'version', 'change');
    const payload = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.dictionary(key, fc.jsonValue({ maxDepth: 2 })));
    const fresh = dial(server, faulty, rideId, socket.hello);
    await fresh.first('ride:snapshot');
    await fc.assert(
      fc.asyncProperty(name, payload, async (event, value) => {
        fc.pre(!RIDER_EVENTS[event]?.safeParse?.(value).success);
        await clock.advance(1000 / LIMITS.events.perSecond);
        expect(await fresh.send(event, value)).toEqual({ ok: false, code: 'invalid_input' });
      }),
      { numRuns: 300 },
    );
  });
});

describe('handshakes', () => {
  it('are limited for each account', async () => {
    const rider = await server.signIn('Eager');
    const { count, windowMs } = LIMITS.rates.handshakesPerAccount;
    const attempt = () => dial(server, rider, randomUUID()).closed();
    expect(clock.nowMs() % windowMs).toBeLessThan(windowMs - 1000);
    for (let spent = 1; spent < count; spent++) await server.context.limitRate('handshakesPerAccount', rider.userId);
    expect([await attempt(), await attempt()]).toEqual(['ride_ended', 'rate_limited']);
  });

  it.each([
    ['0', 'is refused'],
    ['1', 'gets in'],
  ])('are limited for each address: with TRUST_PROXY=%s a forwarded one %s', async (TRUST_PROXY, outcome) => {
    const { url, context, close } = await startTestServer({ clock, env: { TRUST_PROXY } });
    onTestFinished(close);
    for (let spent = 0; spent < LIMITS.rates.socketsPerIp.count; spent++) {
      await context.limitRate('socketsPerIp', '127.0.0.1');
    }
    await expect(openRaw(url)).rejects.toThrow('400');
    const forwarded = openRaw(url, { 'x-forwarded-for': '192.0.2.1' });
    expect(await forwarded.then(() => 'gets in').catch(() => 'is refused')).toBe(outcome);
  });

  it('are limited in number and in time, and a socket that sends none gives its place back', async () => {
    onTestFinished(() => void vi.restoreAllMocks());
    vi.spyOn(LIMITS, 'socketHelloMs', 'get').mockReturnValue(3000);
    vi.spyOn(LIMITS, 'socketsPerServer', 'get').mockReturnValue(1);
    const { url, close } = await startTestServer({ clock });
    onTestFinished(close);
    const silent = await openRaw(url);
    await expect(openRaw(url)).rejects.toThrow('400');
    await silent.closed;
    await openRaw(url);
  });
});
