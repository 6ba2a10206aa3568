/** RNNoise. */
export interface Denoiser {
  /** Cleans one 10 ms block in place, with samples at 16-bit scale (±32,768). Returns the voice probability. */
  process(block: Float32Array): number;
  dispose(): void;
}

export interface EncoderSettings {
  application: 'voip' | 'audio' | 'lowDelay';
  bitrateBps: number;
  complexity: number;
}

/** Opus, 48 kHz mono, variable bitrate, no FEC or DTX. */
export interface VoiceEncoder {
  /** Encodes one 20 ms frame of samples from -1 to 1. The result is the caller's to keep. */
  encode(frame: Float32Array): Uint8Array;
  dispose(): void;
}

export interface VoiceDecoder {
  /**
   * Fills `frame` with 20 ms, concealing a missing packet when `packet` is null.
   * Returns false, and never throws, when the packet is not one 20 ms Opus frame.
   */
  decode(packet: Uint8Array | null, frame: Float32Array): boolean;
  dispose(): void;
}

/** The two C libraries: WebAssembly in Node and browsers, and the same code turned into C on the phone. */
export interface Dsp {
  createDenoiser(): Denoiser;
  createEncoder(settings: EncoderSettings): VoiceEncoder;
  createDecoder(): VoiceDecoder;
}
