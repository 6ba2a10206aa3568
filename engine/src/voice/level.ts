import { AUDIO } from '@gcv/protocol';

export const SAMPLES_PER_MS = AUDIO.sampleRateHz / 1000;

/** Levels are compared as power (mean square, 1 at full scale), which saves a logarithm for each block. */
export const powerOfDb = (decibels: number): number => 10 ** (decibels / 10);

/** A level needs no more than every seventh sample, and the phone's interpreter pays for each one. */
const STRIDE = 7;

export function powerOf(samples: Float32Array): number {
  const { length } = samples;
  let sum = 0;
  for (let i = 0; i < length; i += STRIDE) {
    const sample = samples[i]!;
    sum += sample * sample;
  }
  return sum / Math.ceil(length / STRIDE);
}
