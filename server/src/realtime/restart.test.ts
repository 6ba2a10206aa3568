import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { VirtualClock } from '@gcv/engine/testing';
import { LINK } from '@gcv/protocol';
import { expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, startTestServer } from '../../testing';
import { dial, isHeard, startPack } from '../../testing/pack';

async function lastingStorage() {
  const { TEST_DATABASE_URL } = process.env;
  if (TEST_DATABASE_URL) return { DATABASE_URL: await createPostgresDatabase(TEST_DATABASE_URL) };
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'restart-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  return { DATA_DIR };
}

it('keeps a ride, its requests, queue and playback over a restart, and gives every rider a fresh 60 s', async () => {
  const clock = new VirtualClock();
  const env = await lastingStorage();
  const first = await startTestServer({ clock, env });
  onTestFinished(first.close);
  const pack = await startPack(first);
  const { rideId, host } = pack;
  const [ana, absent, waiting] = [await pack.join('Ana'), await pack.join('Absent'), await pack.ask('Waiting')];
  const unattended = await startPack(first);
  const song = { catalogSongId: 'local:one', title: 'One', artist: 'Band', durationMs: 600_000 };
  await host.socket.send('queue:add', { itemId: randomUUID(), song });
  const { playback } = await host.socket.send('playback:write', { version: 1, change: { action: 'play' } });

  await clock.advance(LINK.goneAfterMs - 10_000);
  await first.close();
  for (const { socket } of [host, ana, absent, waiting]) expect(await socket.closed()).toBe('no reason');

  const second = await startTestServer({ clock, env });
  onTestFinished(second.close);
  await clock.advance(LINK.goneAfterMs - 10_000);
  const resume = (rider) => dial(second, rider, rideId, { ...rider.socket.hello, intent: 'resume' });
  const [hostAgain, anaAgain, waitingAgain] = [host, ana, waiting].map(resume);
  expect(await hostAgain.first('ride:snapshot')).toMatchObject({
    ride: { hostId: host.userId },
    riders: ['Host', 'Ana', 'Absent'].map((displayName) => ({ displayName })),
    requests: [{ id: waiting.requestId }],
    music: { queue: [song], playback },
  });
  await Promise.all([anaAgain.first('ride:snapshot'), waitingAgain.first('request:wait')]);
  expect(await isHeard(anaAgain, hostAgain)).toBe(true);

  await clock.advance(10_000);
  await hostAgain.until(() => !hostAgain.names.includes('Absent'));
  const seatOfUnattended = () =>
    second.context.db.query('SELECT state FROM memberships WHERE ride_id = $1', [unattended.rideId]);
  await expect.poll(seatOfUnattended, { timeout: 30_000 }).toEqual([{ state: 'dropped' }]);
});
