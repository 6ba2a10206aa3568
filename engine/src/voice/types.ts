import type { VoiceFrame } from '@gcv/protocol';

/** The one send gate. `listening` detects the rider's speech and sends nothing; `closed` does neither. */
export type SendGate = 'open' | 'listening' | 'closed';

export interface VoiceSenderListener {
  /** `capturedAtMs` is on this phone's clock. */
  onFrame(frame: Omit<VoiceFrame, 'slot'>): void;
  /** The 200 ms / 600 ms rule. Falls at once when the gate closes. */
  onSpeaking(speaking: boolean, atMs: number): void;
}

/** Microphone -> clean -> detect -> gate -> encode. Starts closed, with noise cancellation on. */
export interface VoiceSender {
  capture(block: Float32Array, capturedAtMs: number): void;
  /** No sample captured outside an `open` span is ever sent, whether held in a look-back, a filter or the codec. */
  setGate(gate: SendGate, nowMs: number): void;
  setNoiseCancel(on: boolean): void;
  dispose(): void;
}

/** A playout buffer for each rider -> decode -> mix. All times are on this phone's clock. */
export interface VoiceReceiver {
  insert(frame: VoiceFrame, nowMs: number): void;
  /** A rider's speaking event. It takes effect when the sound captured at `atMs` is played. */
  noteSpeaking(slot: number, speaking: boolean, atMs: number): void;
  /** Silences a rider at once and frees what was held for them. Later frames start afresh. */
  drop(slot: number): void;
  dropAll(): void;
  /** Adds every rider's next 10 ms to `block`. */
  mixInto(block: Float32Array, playsAtMs: number): void;
  /** Who is speaking in the sound as played. The same array until that changes. */
  speakingSlots(): readonly number[];
}
