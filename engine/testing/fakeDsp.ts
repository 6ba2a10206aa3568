import { AUDIO } from '@gcv/protocol';
import type { Dsp } from '../src';
import { CLEANING_DELAY_BLOCKS } from '../src/voice/cleaner';

const SAMPLES_PER_BYTE = 8;
const AUDIBLE = 100;

/** The loudest sample in a frame that `fakeDsp` encoded. */
export function fakePayloadPeak(payload: Uint8Array): number {
  return Math.max(...Array.from(new Int8Array(payload), Math.abs)) / 127;
}

/**
 * For rides of many minutes, where RNNoise and Opus would take too long: any sound is speech and is left as it is,
 * with the real cleaner's delay, and the codec keeps every eighth sample.
 */
export const fakeDsp: Dsp = {
  createDenoiser() {
    const held = Array.from({ length: CLEANING_DELAY_BLOCKS + 1 }, () => new Float32Array(AUDIO.blockSamples));
    let count = 0;
    return {
      process(block) {
        held[count++ % held.length]!.set(block);
        block.set(held[count % held.length]!);
        return block.some((sample) => sample > AUDIBLE) ? 1 : 0;
      },
      dispose() {},
    };
  },
  createEncoder: () => ({
    encode(frame) {
      const payload = new Uint8Array(frame.length / SAMPLES_PER_BYTE);
      for (let i = 0; i < payload.length; i++) payload[i] = Math.round(frame[i * SAMPLES_PER_BYTE]! * 127);
      return payload;
    },
    dispose() {},
  }),
  createDecoder: () => ({
    decode(packet, frame) {
      frame.fill(0);
      if (packet && packet.length * SAMPLES_PER_BYTE !== frame.length) return false;
      packet?.forEach((byte, i) =>
        frame.fill(((byte << 24) >> 24) / 127, i * SAMPLES_PER_BYTE, (i + 1) * SAMPLES_PER_BYTE),
      );
      return true;
    },
    dispose() {},
  }),
};
