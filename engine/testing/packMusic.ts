import { AUDIO, type PlaybackChange, type Song } from '@gcv/protocol';
import { TONE_HZ, TONE_PEAK } from '../src/music/localPlayer';
import type { SimulatedPhone } from './simulatedPhone';
import type { SimulatedRide } from './simulatedRide';

export { TEST_TONE } from '../src/music/localCatalogue';

/** Adds the songs and presses Play. */
export async function playSongs(ride: SimulatedRide, phone: SimulatedPhone, songs: Song[]): Promise<void> {
  for (const song of songs) await ride.finish(phone.dispatch({ type: 'addSong', itemId: ride.newUuid(), song }));
  await ride.finish(press(phone, { action: 'play' }));
}

export const press = (phone: SimulatedPhone, change: PlaybackChange) => phone.dispatch({ type: 'playback', change });

/** Eleven whole cycles, or 25 ms. */
const WINDOW_SAMPLES = 1200;
const RADIANS_PER_SAMPLE = (2 * Math.PI * TONE_HZ) / AUDIO.sampleRateHz;
const SINE = Array.from({ length: WINDOW_SAMPLES }, (_, index) => Math.sin(index * RADIANS_PER_SAMPLE));
const COSINE = Array.from({ length: WINDOW_SAMPLES }, (_, index) => Math.cos(index * RADIANS_PER_SAMPLE));

export interface ToneReading {
  /** 1 is the test tone at full volume. */
  gain: number;
  /** The level of everything but the tone, in dB below full scale. */
  restDb: number;
}

/** The test tone in a recording, every 10 ms. Reading `n` covers the 25 ms from the start of block `n`. */
export function measureTone(sound: Float32Array): ToneReading[] {
  const readings: ToneReading[] = [];
  for (let start = 0; start + WINDOW_SAMPLES <= sound.length; start += AUDIO.blockSamples) {
    let [sine, cosine, energy] = [0, 0, 0];
    for (let index = 0; index < WINDOW_SAMPLES; index++) {
      const sample = sound[start + index]!;
      sine += sample * SINE[index]!;
      cosine += sample * COSINE[index]!;
      energy += sample * sample;
    }
    const peak = (2 * Math.hypot(sine, cosine)) / WINDOW_SAMPLES;
    const restPower = Math.max(1e-12, energy / WINDOW_SAMPLES - peak ** 2 / 2);
    readings.push({ gain: peak / TONE_PEAK, restDb: 10 * Math.log10(restPower) });
  }
  return readings;
}

/** How far any sample lies from where the two before it lead the tone, as a share of its full peak. A click shows here. */
export function largestStep(tone: Float32Array): number {
  const factor = 2 * Math.cos(RADIANS_PER_SAMPLE);
  let largest = 0;
  for (let index = 2; index < tone.length; index++) {
    largest = Math.max(largest, Math.abs(tone[index]! - factor * tone[index - 1]! + tone[index - 2]!));
  }
  return largest / TONE_PEAK;
}

/** From now on, keeps all that a phone's speaker plays. */
export function recordSpeaker(phone: SimulatedPhone): { playsAtMs: number[]; sound(): Float32Array } {
  const blocks: Float32Array[] = [];
  const playsAtMs: number[] = [];
  phone.audio.onOutput = (block, atMs) => {
    blocks.push(block.slice());
    playsAtMs.push(atMs);
  };
  return {
    playsAtMs,
    sound() {
      const sound = new Float32Array(blocks.length * AUDIO.blockSamples);
      blocks.forEach((block, index) => sound.set(block, index * AUDIO.blockSamples));
      return sound;
    },
  };
}

/** The music alone, from two recordings that differ only in whether it played. */
export function musicAlone(withMusic: Float32Array, withoutMusic: Float32Array): Float32Array {
  return withMusic.map((sample, index) => sample - withoutMusic[index]!);
}
