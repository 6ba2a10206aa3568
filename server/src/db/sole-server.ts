import pg from 'pg';
import { StartupError, startupStep } from '../errors';
import { openPostgres, type Database } from './database';

const LOCK_NOT_AVAILABLE = '55P03';

// The wait lets a server that is stopping finish. The probes free the lock of a machine that vanished, in 20 s.
const TAKE_LOCK = `
  SET lock_timeout = '6s';
  SET tcp_keepalives_idle = 5;
  SET tcp_keepalives_interval = 5;
  SET tcp_keepalives_count = 3;
  SELECT pg_advisory_lock(hashtext('sole server'))`;

/**
 * Keeps a second server without Redis off this database. Each would carry every ride, and drop the riders whom only
 * the other hears. It is a check at start: a lock that an outage has cut is not taken again.
 */
export async function openAsSoleServer(connectionString: string): Promise<Database> {
  const db = await openPostgres(connectionString);
  const holder = new pg.Client({ connectionString }).on('error', () => undefined);
  const close = () => db.close().finally(() => holder.end());
  await startupStep('Cannot open the database', async () => {
    try {
      await holder.connect();
      await holder.query(TAKE_LOCK);
    } catch (error) {
      await close();
      if ((error as pg.DatabaseError).code !== LOCK_NOT_AVAILABLE) throw error;
      throw new StartupError('Another server is using this database. Stop it, or give every server a REDIS_URL.');
    }
  });
  return { ...db, close };
}
