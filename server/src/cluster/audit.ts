import type { Queryable } from '../db/database';
import type { Gateway } from '../realtime/gateway';
import type { Hubs } from '../realtime/hubs';

export const AUDIT_MS = 5000;
/** A few at a time, so that the living servers share a dead one's rides. A rider who dials claims one at once. */
const ADOPTIONS_PER_AUDIT = 50;

/** Makes good any notice that was lost, and takes up rides that no server carries. */
export async function audit(db: Queryable, serverUrl: string, hubs: Hubs, gateway: Gateway): Promise<void> {
  const revoked = await db.query<{ id: string }>(
    'SELECT id FROM unnest($1::uuid[]) held (id) WHERE NOT EXISTS (SELECT FROM sessions WHERE id = held.id)',
    [gateway.sessionIds()],
  );
  for (const { id } of revoked) gateway.signOut(id);

  const held = hubs.revisions();
  const due = await db.query<{ id: string; revision: number | null }>(
    `SELECT id, revision FROM rides WHERE server_url = $1
     UNION ALL
     (SELECT id, NULL FROM rides WHERE server_url IS NULL AND state = 'open' LIMIT ${ADOPTIONS_PER_AUDIT})`,
    [serverUrl],
  );
  const unsettled = new Set(held.keys());
  for (const { id, revision } of due) {
    if (held.get(id) === revision) unsettled.delete(id);
    else unsettled.add(id);
  }
  for (const rideId of unsettled) await hubs.sync(rideId);
}
