import type { ServerContext } from '../context';
import type { Placement } from '../realtime/hubs';

export const BEAT_MS = 1000;
/** With the wait for another server's next beat, a dead server's rides are free within 5 s: phones retry at 7 s. */
const DEAD_AFTER_MS = 4000;
/** After a database outage every server looks dead, so none judges the others until they have had time to beat. */
const BEATS_BEFORE_JUDGING = 3;

/** This server's row among the living. Deleting a server's row frees its rides for whoever claims them next. */
export class Membership implements Placement {
  readonly url: string;
  private beatsInARow = 0;
  private lastBeatMs = -Infinity;

  constructor(
    private readonly context: ServerContext,
    private readonly onClaim: (rideId: string) => void,
  ) {
    this.url = context.config.SERVER_URL ?? context.url;
  }

  /** Times here are the database's, the one clock that all servers share. */
  async beat(): Promise<void> {
    const { db, clock } = this.context;
    const startedMs = clock.nowMs();
    await db.query('INSERT INTO servers VALUES ($1, now()) ON CONFLICT (url) DO UPDATE SET seen_at = now()', [
      this.url,
    ]);
    this.beatsInARow = clock.nowMs() - this.lastBeatMs > 2 * BEAT_MS ? 1 : this.beatsInARow + 1;
    this.lastBeatMs = startedMs;
    if (this.beatsInARow < BEATS_BEFORE_JUDGING) return;
    // Measured from our own beat, in case this statement is itself held up by an outage.
    await db.query(
      `DELETE FROM servers WHERE seen_at < (SELECT seen_at FROM servers WHERE url = $1) - interval '${DEAD_AFTER_MS} ms'`,
      [this.url],
    );
  }

  async claim(rideId: string): Promise<string | undefined> {
    const { db } = this.context;
    const claimed = await db.query(
      `UPDATE rides SET server_url = $2 WHERE id = $1 AND server_url IS NULL AND state = 'open' RETURNING id`,
      [rideId, this.url],
    );
    if (claimed.length > 0) return void this.onClaim(rideId);
    const [other] = await db.query<{ server_url: string }>(
      'SELECT server_url FROM rides WHERE id = $1 AND server_url <> $2',
      [rideId, this.url],
    );
    return other?.server_url;
  }

  async leave(): Promise<void> {
    await this.context.db.query('DELETE FROM servers WHERE url = $1', [this.url]);
  }
}
