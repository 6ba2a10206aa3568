import type { Dsp } from '@gcv/engine';
import { AUDIO, LIMITS } from '@gcv/protocol';
import type { RideAudioDsp } from '../../modules/ride-audio/core';

/** Opus and RNNoise as C. Callers pass views of any buffer, so each call copies through whole buffers of our own. */
export function createNativeDsp(native: RideAudioDsp): Dsp {
  const ownBlock = new Float32Array(AUDIO.blockSamples);
  const ownFrame = new Float32Array(AUDIO.frameSamples);
  const ownPacket = new Uint8Array(LIMITS.voicePayloadBytes);

  return {
    createDenoiser() {
      const id = native.createDenoiser();
      return {
        process(block) {
          ownBlock.set(block);
          const voiceProbability = native.denoise(id, ownBlock.buffer);
          block.set(ownBlock);
          return voiceProbability;
        },
        dispose: () => native.release(id),
      };
    },

    createEncoder({ application, bitrateBps, complexity }) {
      const id = native.createEncoder(application, bitrateBps, complexity);
      return {
        encode(frame) {
          ownFrame.set(frame);
          return ownPacket.slice(0, native.encode(id, ownFrame.buffer, ownPacket.buffer));
        },
        dispose: () => native.release(id),
      };
    },

    createDecoder() {
      const id = native.createDecoder();
      return {
        decode(packet, frame) {
          if (packet) {
            if (packet.length === 0 || packet.length > ownPacket.length) return false;
            ownPacket.set(packet);
          }
          const decoded = native.decode(id, ownPacket.buffer, packet?.length ?? 0, ownFrame.buffer);
          if (decoded) frame.set(ownFrame);
          return decoded;
        },
        dispose: () => native.release(id),
      };
    },
  };
}
