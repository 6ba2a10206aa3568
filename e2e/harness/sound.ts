import { readFileSync, writeFileSync } from 'node:fs';
import { AUDIO } from '@gcv/protocol';
import wavefile from 'wavefile';

export const samplesIn = (durationMs: number): number => Math.round((durationMs * AUDIO.sampleRateHz) / 1000);

/** Reads a 48 kHz mono 16-bit file. */
export function readWav(path: string): Float32Array {
  return Float32Array.from(new wavefile.WaveFile(readFileSync(path)).getSamples(), (sample) => sample / 32_768);
}

export function writeWav(path: string, samples: Float32Array): void {
  const wav = new wavefile.WaveFile();
  const whole = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 32_767);
  wav.fromScratch(1, AUDIO.sampleRateHz, '16', whole);
  writeFileSync(path, wav.toBuffer());
}

export function levelDb(samples: Float32Array): number {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length + 1e-12);
}
