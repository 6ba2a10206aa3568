import { createLimiter, createVoiceReceiver, createVoiceSender, type Dsp } from '@gcv/engine';
import { AUDIO, encodePacket } from '@gcv/protocol';

export interface PathResult {
  /** As long as the input, and later than it by the path's own delay. */
  heard: Float32Array;
  /** When the listener's ring was lit, in milliseconds of `heard`. */
  speaking: [startMs: number, endMs: number][];
  /** Voice packets, with their own headers and without the socket's. */
  bytesSent: number;
}

/** Plays 48 kHz mono sound into an unmuted rider's microphone, and records a listener on a perfect network. */
export function runVoicePath(dsp: Dsp, sound: Float32Array, { noiseCancel = true } = {}): PathResult {
  const result: PathResult = { heard: new Float32Array(sound.length), speaking: [], bytesSent: 0 };
  const slot = 0;
  let nowMs = 0;
  const receiver = createVoiceReceiver(dsp);
  const limiter = createLimiter();
  const sender = createVoiceSender(dsp, {
    onFrame(frame) {
      result.bytesSent += encodePacket({ kind: 'voice', slot, ...frame }).length;
      receiver.insert({ slot, ...frame }, nowMs);
    },
    onSpeaking: (speaking, atMs) => receiver.noteSpeaking(slot, speaking, atMs),
  });
  sender.setNoiseCancel(noiseCancel);
  sender.setGate('open', nowMs);

  const block = new Float32Array(AUDIO.blockSamples);
  for (let start = 0; start < sound.length; start += block.length) {
    const length = Math.min(block.length, sound.length - start);
    receiver.mixInto(block.fill(0), nowMs);
    limiter.process(block);
    result.heard.set(block.subarray(0, length), start);
    if (receiver.speakingSlots().length > 0) {
      if (result.speaking.at(-1)?.[1] !== nowMs) result.speaking.push([nowMs, nowMs]);
      result.speaking.at(-1)![1] += Math.floor((AUDIO.blockMs * length) / block.length);
    }

    // A block can be handed over only once its last sample has been captured.
    nowMs += AUDIO.blockMs;
    block.fill(0).set(sound.subarray(start, start + length));
    sender.capture(block, nowMs - AUDIO.blockMs);
  }
  sender.dispose();
  receiver.dropAll();
  return result;
}
