import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, startTestServer } from '../../testing';
import { loadSecret } from '../services/secret.service';
import { openPostgres } from './database';

const server = await startTestServer();
const { db } = server.context;
afterAll(server.close);

const keep = (on, name) => on.query('INSERT INTO secrets VALUES ($1, $2)', [name, Buffer.from([0, 255])]);
const isKept = async (name) => (await db.query('SELECT 1 FROM secrets WHERE name = $1', [name])).length === 1;

it('gives plain values back, large ones too', async () => {
  const [at, bytes, text] = [new Date(), Buffer.from([0, 255]), '🚴'.repeat(300_000)];
  expect(
    await db.query('SELECT count(*), $1::timestamptz AS at, $2::bytea AS bytes, $3 AS text', [at, bytes, text]),
  ).toEqual([{ count: 1, at, bytes, text }]);
});

it('undoes a failed transaction, and none of the writes made beside it', async () => {
  let beside;
  const failing = db.transaction(async (tx) => {
    await keep(tx, 'inside');
    beside = keep(db, 'beside');
    await keep(tx, 'inside');
  });
  await expect(failing).rejects.toMatchObject({ code: '23505' });
  await beside;
  expect([await isKept('inside'), await isKept('beside')]).toEqual([false, true]);
});

it('says unavailable when a query hangs, undoes its transaction, and then recovers', async () => {
  const hanging = db.transaction(async (tx) => {
    await keep(tx, 'hung');
    await tx.query('SELECT pg_sleep(4.5)');
  });
  await expect(hanging).rejects.toMatchObject({ code: 'unavailable' });
  expect(await isKept('hung')).toBe(false);
  expect(await server.call('health')).toEqual({ status: 'ok' });
});

it('says in one line that a database cannot be opened, without its password', async () => {
  const rude = createServer((socket) => socket.resume().end()).listen(0, '127.0.0.1');
  await once(rude, 'listening');
  onTestFinished(() => void rude.close());
  await expect(openPostgres(`postgres://u:pw@127.0.0.1:${rude.address().port}/d`)).rejects.toThrow(
    /^Cannot open the database: Connection terminated unexpectedly$/,
  );
});

it.runIf(process.env.TEST_DATABASE_URL)('lets servers that start together share one schema and secret', async () => {
  const connectionString = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const databases = await Promise.all([1, 2, 3, 4].map(() => openPostgres(connectionString)));
  onTestFinished(() => Promise.all(databases.map((each) => each.close())));
  const secrets = await Promise.all(databases.map(loadSecret));
  expect(secrets.every((secret) => secret.equals(secrets[0]))).toBe(true);
  expect(secrets[0].equals(server.context.secret)).toBe(false);
});
