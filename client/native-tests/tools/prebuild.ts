import { cpSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { cached, contentHash } from './cache';
import { CLIENT_DIR, REPOSITORY_DIR, run, sourceFiles } from './run';

/** Runs one of Expo's programs with no network, and with none of this developer's own settings. */
export function runExpo(program: 'cli' | 'autolinking', args: string[], cwd: string, settings = {}): Promise<string> {
  const unset = { APP_ID: undefined, APPLE_TEAM_ID: undefined, EXPO_PUBLIC_SERVER_URL: undefined, NODE_ENV: undefined };
  const env = { ...unset, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', CI: '1', ...settings };
  return run(process.execPath, [join(REPOSITORY_DIR, 'node_modules/expo/bin', program), ...args], { cwd, env });
}

/**
 * A copy of client/ after `expo prebuild`, with ios/ and android/ inside. The checkout is left as it was.
 * `extraFiles` are added to the copy first, by name, and `settings` are environment variables.
 */
export async function prebuild(extraFiles: Record<string, string> = {}, settings = {}): Promise<string> {
  const isNeeded = (file: string) =>
    file.startsWith(CLIENT_DIR) && !/native-tests|\.test\./.test(relative(CLIENT_DIR, file));
  const shared = ['package.json', 'package-lock.json', 'tsconfig.base.json'].map((name) => join(REPOSITORY_DIR, name));
  const files = [...(await sourceFiles('*')).filter(isNeeded), ...shared];
  const hash = contentHash(files, [...files, JSON.stringify([extraFiles, settings])]);
  const copy = await cached(`prebuild-${hash}`, async (into) => {
    for (const file of files) cpSync(file, join(into, relative(REPOSITORY_DIR, file)));
    symlinkSync(join(REPOSITORY_DIR, 'node_modules'), join(into, 'node_modules'));
    for (const [name, text] of Object.entries(extraFiles)) writeFileSync(join(into, 'client', name), text);
    await runExpo('cli', ['prebuild', '--no-install'], join(into, 'client'), settings);
  });
  return join(copy, 'client');
}
