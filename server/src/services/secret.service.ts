import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import type { Queryable } from '../db/database';

/** The first server to start on a database makes the secret; every later one reads it. */
export async function loadSecret(db: Queryable): Promise<KeyObject> {
  const [stored] = await db.query<{ value: Buffer }>(
    `INSERT INTO secrets (name, value) VALUES ('signing', $1)
     ON CONFLICT (name) DO UPDATE SET value = secrets.value RETURNING value`,
    [randomBytes(32)],
  );
  return createSecretKey(stored!.value);
}

/** A keyed hash. The brackets of the JSON keep it apart from a token's signature, which uses the same key. */
export const fingerprint = (secret: KeyObject, ...parts: string[]): Buffer =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
