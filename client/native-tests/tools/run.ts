import { execFile } from 'node:child_process';
import { resolve } from 'node:path';

export const CLIENT_DIR = resolve(import.meta.dirname, '../..');
export const REPOSITORY_DIR = resolve(CLIENT_DIR, '..');

export interface RunOptions {
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string | undefined>;
  /** In milliseconds. */
  timeout?: number;
}

/** Resolves with what a program wrote to stdout. Rejects, with all that it wrote, unless it exits with 0. */
export function run(command: string, args: string[], { env, ...rest }: RunOptions = {}): Promise<string> {
  return new Promise((done, fail) => {
    const options = { cwd: REPOSITORY_DIR, ...rest, env: { ...process.env, ...env }, maxBuffer: 256 * 1024 * 1024 };
    execFile(command, args, options, (error, stdout) =>
      error ? fail(new Error(`${error.message}\n${stdout.slice(-4000)}`)) : done(stdout),
    );
  });
}

/** Full paths of the repository's files with an extension, committed or new, but not ignored. */
export async function sourceFiles(extension: string): Promise<string[]> {
  const list = async (...which: string[]) =>
    (await run('git', ['ls-files', '-z', ...which, '--', `*.${extension}`])).split('\0').filter(Boolean);
  const deleted = await list('--deleted');
  const files = await list('--cached', '--others', '--exclude-standard');
  return files.filter((file) => !deleted.includes(file)).map((file) => resolve(REPOSITORY_DIR, file));
}
