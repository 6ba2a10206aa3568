import { AUDIO } from '@gcv/protocol';

export const SAMPLES_PER_MS = AUDIO.sampleRateHz / 1000;

/** Levels are compared as power (mean square, 1 at full scale), which saves a logarithm for each block. */
export const powerOfDb = (decibels: number): number => 10 ** (decibels / 10);

/** Nothing fainter counts as sound. A soft talker's weakest syllables are still above it. */
export const AUDIBLE_POWER = powerOfDb(-72);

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

/** Subtracting the sound of this many samples ago peaks at 4 kHz and takes 20 dB off 250 Hz. */
const TREBLE_LAG = 6;

/** The power that is left once rumble is filtered out. */
export function treblePowerOf(samples: Float32Array): number {
  const { length } = samples;
  let sum = 0;
  for (let i = TREBLE_LAG; i < length; i += STRIDE) {
    const change = samples[i]! - samples[i - TREBLE_LAG]!;
    sum += change * change;
  }
  return sum / Math.ceil((length - TREBLE_LAG) / STRIDE);
}
