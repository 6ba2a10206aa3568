import { SAMPLES_PER_MS } from './level';
import type { Limiter } from './types';

/** Half a decibel under full scale leaves room for the device's resampler to overshoot. */
const CEILING = 0.94;
/** Slow enough not to follow the waveform of a low voice, quick enough to be back before the next word. */
const RELEASE_MS = 80;
const RELEASE_PER_SAMPLE = 1 / (RELEASE_MS * SAMPLES_PER_MS);
/** The release aims just past unity, so that it arrives and the sound is again untouched. */
const RELEASE_AIM = 1.01;

/** It has no look-ahead, and so no delay: the gain falls on the very sample that would pass the ceiling. */
export function createLimiter(): Limiter {
  let heldGain = 1;
  return {
    process(block) {
      const { length } = block;
      let gain = heldGain;
      let i = 0;
      if (gain === 1) while (i < length && block[i]! <= CEILING && block[i]! >= -CEILING) i++;
      for (; i < length; i++) {
        const sample = block[i]!;
        const size = sample < 0 ? -sample : sample;
        gain += (RELEASE_AIM - gain) * RELEASE_PER_SAMPLE;
        if (gain > 1) gain = 1;
        if (size * gain > CEILING) gain = CEILING / size;
        block[i] = sample * gain;
      }
      heldGain = gain;
    },
  };
}
