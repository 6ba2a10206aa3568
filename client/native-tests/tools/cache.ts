import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';

export const CACHE_DIR = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'group-cycling-voice');

const WAIT_FOR_OTHER_BUILD = { retries: 3600, factor: 1, minTimeout: 1000 };

/** A folder outside the checkout that `build` fills once. A second process that asks meanwhile waits for the first. */
export async function cached(name: string, build: (folder: string) => Promise<unknown>): Promise<string> {
  const folder = join(CACHE_DIR, name);
  const marker = join(folder, '.complete');
  if (existsSync(marker)) return folder;
  mkdirSync(CACHE_DIR, { recursive: true });
  const release = await lock(folder, { realpath: false, stale: 60_000, retries: WAIT_FOR_OTHER_BUILD });
  try {
    if (!existsSync(marker)) {
      rmSync(folder, { recursive: true, force: true });
      mkdirSync(folder);
      await build(folder);
      writeFileSync(marker, '');
    }
    return folder;
  } finally {
    await release();
  }
}

/** Changes whenever one of the files or settings does. */
export function contentHash(files: string[], settings: string[] = []): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of files) hash.update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}
