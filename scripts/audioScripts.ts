import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { BuildOptions } from 'esbuild';
import { SCRIPT_FOLDER } from '../client/src/web/bridge';

export const CLIENT_DIR = fileURLToPath(new URL('../client', import.meta.url));

/** Metro cannot bundle an audio worklet, so it and the worker are built beside the app, into the served folder. */
export function audioScripts(servedDir: string): BuildOptions {
  return {
    entryPoints: ['worker', 'worklet'].map((name) => join(CLIENT_DIR, 'src/web', `${name}.ts`)),
    outdir: join(servedDir, SCRIPT_FOLDER),
    tsconfig: join(CLIENT_DIR, '../tsconfig.base.json'),
    bundle: true,
    format: 'esm',
    target: 'es2022',
    minify: true,
    // The codec's loader imports these only under Node.
    external: ['node:*', 'module'],
  };
}
