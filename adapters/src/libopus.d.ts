/** The Emscripten module inside libopus-wasm: thin `oc_` wrappers over the C API, taking addresses in its memory. */
declare module '*/libopus.generated.mjs' {
  export interface Libopus {
    HEAPU8: Uint8Array;
    HEAPF32: Float32Array;
    _malloc(bytes: number): number;
    _oc_create_encoder(sampleRateHz: number, channels: number, application: number, error: number): number;
    _oc_encoder_ctl(encoder: number, request: number, value: number): number;
    _oc_encode_float(encoder: number, pcm: number, samples: number, packet: number, maxBytes: number): number;
    _oc_destroy_encoder(encoder: number): void;
    _oc_create_decoder(sampleRateHz: number, channels: number, error: number): number;
    _oc_decode_float(decoder: number, packet: number, bytes: number, pcm: number, samples: number, fec: 0): number;
    _oc_destroy_decoder(decoder: number): void;
  }
  export default function loadLibopus(): Promise<Libopus>;
}
