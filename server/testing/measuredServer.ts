import { rmSync } from 'node:fs';
import { openPostgres } from '../src/db/database';
import { COMMAND_FROM_SOURCE, runCommand } from './command';
import { scratchFolder, startPostgres } from './services';
import { startTestServer } from './testServer';

const PROBE = ['--expose-gc', '--import', new URL('memoryProbe.js', import.meta.url).href];

/** The real command on a PostgreSQL of its own, for benchmarks and the soak. `launcher` goes before `node`. */
export async function startMeasuredServer(settings: Record<string, string> = {}, launcher: string[] = []) {
  const [postgres, folder] = [await startPostgres(), scratchFolder()];
  const env = { DATABASE_URL: postgres.url };
  const command = runCommand(folder, { ...env, ...settings }, [
    ...launcher,
    ...COMMAND_FROM_SOURCE.toSpliced(1, 0, ...PROBE),
  ]);
  process.on('exit', () => void command.stop('SIGKILL'));
  // No rider dials the backstage server, so it may share the database that the real one has locked.
  const openStorage = () => openPostgres(postgres.url);
  const [url, backstage] = await Promise.all([command.ready(), startTestServer({ env, openStorage })]);

  return {
    ...command,
    url,
    /** A server in this process on the same database, to make accounts and rides without troubling the real one. */
    backstage,
    /** After a full garbage collection. */
    async memory(): Promise<{ liveMb: number; residentMb: number }> {
      const report = command.nextPrintedAfter('Memory: ');
      process.kill(command.pid, 'SIGUSR2');
      return JSON.parse(await report);
    },
    async close() {
      await Promise.all([command.stop(), backstage.close()]);
      await postgres.close();
      rmSync(folder, { recursive: true });
    },
  };
}
export type MeasuredServer = Awaited<ReturnType<typeof startMeasuredServer>>;
