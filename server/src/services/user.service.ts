import type { Account } from '@gcv/protocol';
import type { Queryable } from '../db/database';
import { ApiError } from '../errors';

/** The id of the account with this address, which is made if it is new. No address always makes a new one. */
export async function findOrCreateUser(db: Queryable, email: string | null, nowMs: number): Promise<string> {
  const [user] = await db.query<{ id: string }>(
    'INSERT INTO users (email, created_at) VALUES ($1, $2) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id',
    [email, new Date(nowMs)],
  );
  return user!.id;
}

export async function readUser(db: Queryable, userId: string): Promise<Account['user']> {
  const [user] = await db.query<Account['user']>(
    'SELECT id, email, display_name AS "displayName" FROM users WHERE id = $1',
    [userId],
  );
  if (!user) throw new ApiError('signed_out');
  return user;
}

/** Holds off other changes to this account's plan and family, and its deletion, until the transaction ends. */
export async function lockUser(tx: Queryable, userId: string): Promise<void> {
  await tx.query('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export async function renameUser(db: Queryable, userId: string, displayName: string): Promise<void> {
  await db.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

/** Everything else of the account's goes with its row, by the tables' foreign keys. */
export async function eraseUser(db: Queryable, userId: string): Promise<void> {
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}
