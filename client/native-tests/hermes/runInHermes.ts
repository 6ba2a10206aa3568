import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { REPOSITORY_DIR, run } from '../tools/run';
import type { RideCase, RideCost } from './ride';

const HERMES = join(
  REPOSITORY_DIR,
  'node_modules/hermes-engine-cli',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermes',
);

/** Bundles `ride.ts` with the engine, compiles it with React Native's Babel preset, and runs it in a Hermes VM. */
export async function runInHermes(cases: RideCase[]): Promise<RideCost[]> {
  const contents = `
    import './olderHermes';
    import { measureRides } from './ride';
    measureRides(${JSON.stringify(cases)}).then(
      (result) => print(JSON.stringify({ result })),
      (error) => print(JSON.stringify({ error: error.stack })));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: import.meta.dirname },
    bundle: true,
    write: false,
  });
  const compiled = await transformAsync(outputFiles[0]!.text, {
    cwd: REPOSITORY_DIR,
    filename: 'ride.js',
    configFile: false,
    compact: false,
    presets: [['@react-native/babel-preset', { dev: false, enableBabelRuntime: false }]],
  });

  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    writeFileSync(join(folder, 'ride.js'), compiled!.code!);
    const { result, error } = JSON.parse(await run(HERMES, ['-O', '-w', join(folder, 'ride.js')]));
    if (error) throw new Error(error);
    return result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
