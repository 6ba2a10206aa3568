import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { loadWasmDsp } from '@gcv/adapters/wasmDsp';
import { runVoicePath } from './voiceFile/voicePath';
import { decodeWav, encodeWav } from './voiceFile/wav';

const [input, output, ...extra] = process.argv.slice(2);
if (!input || !output || extra.length > 0) {
  console.error('Usage: npm run -s voice:file -- IN.wav OUT.wav');
  process.exit(2);
}

/** npm runs scripts from the package's root, and names the caller's folder in INIT_CWD. */
const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

function failTo(action: string) {
  return ({ errno = 0, message }: NodeJS.ErrnoException): never => {
    console.error(`Cannot ${action}: ${getSystemErrorMap().get(errno)?.[1] ?? message}.`);
    process.exit(1);
  };
}

const sound = await readFile(fromCaller(input))
  .then(decodeWav)
  .catch(failTo(`read ${input}`));
const { heard, speaking, bytesSent } = runVoicePath(await loadWasmDsp(), sound);
await writeFile(fromCaller(output), encodeWav(heard)).catch(failTo(`write ${output}`));
console.log(JSON.stringify({ speaking, bytesSent }));
