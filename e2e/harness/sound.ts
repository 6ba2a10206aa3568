import { writeFileSync } from 'node:fs';
import { AUDIO } from '@gcv/protocol';
import wavefile from 'wavefile';
import { findSound } from '../../bench/audio/correlation';
import { chunks, join, levelDb, samplesIn } from '../../bench/audio/samples';

export { loadSound as readWav } from '../../bench/audio/corpus';
export { levelDb, samplesIn };

export function writeWav(path: string, samples: Float32Array): void {
  const wav = new wavefile.WaveFile();
  const whole = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 32_767);
  wav.fromScratch(1, AUDIO.sampleRateHz, '16', whole);
  writeFileSync(path, wav.toBuffer());
}

/** Tilts sound toward the treble. A browser's echo canceller turns the phase of the bass, which ears ignore. */
export const emphasised = (sound: Float32Array): Float32Array => sound.map((sample, i) => sample - (sound[i - 1] ?? 0));

/**
 * How like a looping microphone's `speech` the sound `heard` is: the median waveform correlation of its audible
 * quarter seconds, 0 if it has none. Each is placed by itself, since a busy machine shifts the delay as it plays.
 */
export function likenessTo(speech: Float32Array, heard: Float32Array): number {
  const loop = emphasised(join(speech, speech.subarray(0, samplesIn(250))));
  const audible = chunks(heard, samplesIn(250)).filter((piece) => levelDb(piece) > -45);
  const likenesses = audible
    .map((piece) => findSound(emphasised(piece), loop, speech.length).likeness)
    .sort((a, b) => a - b);
  return likenesses[likenesses.length >> 1] ?? 0;
}

/** Wind on a microphone, near enough: gusts of low rumble. The same every time. */
export function wind(length: number): Float32Array {
  let seed = 1;
  let rumble = 0;
  return Float32Array.from({ length }, (_, index) => {
    seed = (seed * 48_271) % 2_147_483_647;
    rumble = 0.99 * rumble + 0.01 * (seed / 1_073_741_824 - 1);
    return rumble * (1.5 + Math.sin(index / samplesIn(250)));
  });
}
