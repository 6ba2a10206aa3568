import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, it } from 'vitest';
import { freePort, startPostgres } from '../testing/services';
import { eventually, folderForTest, hearsAgain, ridingPair, serverProcess, SONG, subscriber, talker } from './stage';

const KILLS = 3;
/** Under the limit on a socket's events, and slow enough for the queue not to fill. */
const WRITE_GAP_MS = 80;

const postgres = await startPostgres();
afterAll(postgres.close);

it.each([
  ['PostgreSQL', () => ({ DATABASE_URL: postgres.url })],
  ['the embedded database', () => ({ DATA_DIR: folderForTest() })],
])('loses no acknowledged write to kill -9 under load, on %s', async (_, storage) => {
  const settings = { ...storage(), PORT: String(await freePort()) };
  let server = await serverProcess(settings);
  const { sam, ana } = await ridingPair(server, server);
  const writers = [sam];
  for (const name of ['Bo', 'Cy', 'Di', 'Ed']) {
    const { token, call } = await subscriber(server, name);
    writers.push(talker(server.url, token, (await call('createRide', { name: `${name}'s ride` })).id));
  }
  const renamer = await subscriber(server, 'Flo');
  const acknowledgedSongs = writers.map(() => []);
  let acknowledgedName = 0;

  for (let kill = 0; kill < KILLS; kill++) {
    await eventually(() => writers.every((writer) => writer.isSeated)).toBe(true);
    let killed;
    let songsThisRound = 0;
    const addSongs = writers.map(async (writer, index) => {
      while (!killed) {
        const itemId = randomUUID();
        const { ok } = await writer.link.request('queue:add', { itemId, song: SONG });
        if (!ok) return expect(killed).toBeDefined();
        acknowledgedSongs[index].push(itemId);
        // At the very moment of an acknowledgement, with other writes half done.
        if (++songsThisRound === 60) killed = server.stop('SIGKILL');
        await sleep(WRITE_GAP_MS);
      }
    });
    const rename = async () => {
      while (!killed) {
        const { user } = await renamer.call('updateProfile', { displayName: String(acknowledgedName + 1) });
        acknowledgedName = Number(user.displayName);
      }
    };
    await Promise.all([...addSongs, rename().catch((error) => expect(killed, error).toBeDefined())]);
    await killed;
    await eventually(() => writers.some((writer) => writer.isSeated)).toBe(false);

    server = await serverProcess(settings);
    for (const { link } of [...writers, ana]) link.redialNow();
    await eventually(() => writers.every((writer) => writer.isSeated)).toBe(true);
    writers.forEach(({ snapshot }, index) => {
      expect(snapshot.music.queue.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedSongs[index]));
    });
    expect(Number((await renamer.call('account')).user.displayName)).toBeGreaterThanOrEqual(acknowledgedName);
    await hearsAgain(ana);
  }
  expect(acknowledgedName).toBeGreaterThan(0);
});
