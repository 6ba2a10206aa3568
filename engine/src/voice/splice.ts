import { AUDIO } from '@gcv/protocol';
import { SAMPLES_PER_MS } from './level';

/** Voices lie between 400 Hz and 67 Hz. The longest period and the matched stretch together fill one frame. */
const MIN_PERIOD_SAMPLES = 2.5 * SAMPLES_PER_MS;
export const MAX_PERIOD_SAMPLES = 15 * SAMPLES_PER_MS;
const MATCH_SAMPLES = AUDIO.frameSamples - MAX_PERIOD_SAMPLES;
/** Pitch lives well below 3 kHz, so the search runs at 6 kHz and only its best answer is refined. */
const COARSE_STEP = 8;
const SEAM_SAMPLES = 2 * SAMPLES_PER_MS;

/** How alike the stretches at `a` and `b` are, from -1 to 1, in level as well as in shape. */
function likeness(samples: Float32Array, a: number, b: number): number {
  let product = 0;
  let energy = 1e-12;
  for (let i = 0; i < MATCH_SAMPLES; i += COARSE_STEP) {
    const x = samples[a + i]!;
    const y = samples[b + i]!;
    product += x * y;
    energy += x * x + y * y;
  }
  return (2 * product) / energy;
}

/** The distance, forward or back, at which the stretch at `anchor` best repeats. */
function findPeriod(samples: Float32Array, anchor: number, direction: 1 | -1, maxPeriod: number): number {
  let best = MIN_PERIOD_SAMPLES;
  let bestLikeness = -Infinity;
  for (let step = COARSE_STEP, reach = Infinity; step >= 1; step /= 2, reach = step) {
    const last = Math.min(best + reach, maxPeriod);
    for (let period = Math.max(best - reach, MIN_PERIOD_SAMPLES); period <= last; period += step) {
      const score = likeness(samples, anchor, anchor + direction * period);
      if (score <= bestLikeness) continue;
      bestLikeness = score;
      best = period;
    }
  }
  return best;
}

/** The cut of at most `maxSamples` that takes whole pitch periods from the start of a frame. */
export function periodsAtStart(frame: Float32Array, maxSamples: number): number {
  return findPeriod(frame, 0, 1, Math.min(maxSamples, MAX_PERIOD_SAMPLES));
}

/** Fades a frame's start into the sound at `cut`, so that it can be played from there. */
export function crossfadeStart(frame: Float32Array, cut: number): void {
  // Backwards, because a short cut makes the two stretches overlap.
  for (let i = MATCH_SAMPLES - 1; i >= 0; i--) {
    const share = i / MATCH_SAMPLES;
    frame[cut + i] = frame[i]! * (1 - share) + frame[cut + i]! * share;
  }
}

/** Turns the last pitch period of a frame that has been played into a loop. Returns where the loop starts. */
export function loopEnd(frame: Float32Array): number {
  const start = frame.length - findPeriod(frame, frame.length - MATCH_SAMPLES, -1, MAX_PERIOD_SAMPLES);
  smoothSeam(frame, start, frame[frame.length - 1]! - frame[start - 1]!);
  return start;
}

/** Lifts the sound at `start` by `step` and lets it settle, so that a jump in the waveform makes no click. */
export function smoothSeam(frame: Float32Array, start: number, step: number): void {
  const length = Math.min(SEAM_SAMPLES, frame.length - start);
  for (let i = 0; i < length; i++) frame[start + i]! += step * (1 - i / length);
}
