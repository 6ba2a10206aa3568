import { AUDIO } from '@gcv/protocol';
import type { Denoiser } from '../ports';
import { powerOf, treblePowerOf } from './level';

/** RNNoise returns each block two calls after taking it: one for its window's overlap and one of look-ahead. */
export const CLEANING_DELAY_BLOCKS = 2;
/** Room for the cleaning delay, the look-back and a half-filled frame. */
const KEPT_BLOCKS = 16;
const INT16_SCALE = 32_768;

/** 10 ms from the microphone. The cleaned half is filled in `CLEANING_DELAY_BLOCKS` later. */
export interface CapturedBlock {
  capturedAtMs: number;
  readonly raw: Float32Array;
  readonly cleaned: Float32Array;
  cleanedPower: number;
  /** The share of power that cleaning left: overall or, if more, in the treble, where wind's rumble does not reach. */
  survivingShare: number;
  /** RNNoise's opinion as this block came out, by when it had heard 20 ms more. */
  voiceProbability: number;
}

/** The latest blocks of one unbroken span of capture, raw and cleaned, numbered from 0. */
export class Cleaner {
  rawCount = 0;
  cleanedCount = 0;
  private readonly work = new Float32Array(AUDIO.blockSamples);
  private readonly ring: CapturedBlock[] = Array.from({ length: KEPT_BLOCKS }, () => ({
    capturedAtMs: 0,
    raw: new Float32Array(AUDIO.blockSamples),
    cleaned: new Float32Array(AUDIO.blockSamples),
    cleanedPower: 0,
    survivingShare: 0,
    voiceProbability: 0,
  }));

  constructor(private readonly denoiser: Denoiser) {}

  block(index: number): CapturedBlock {
    return this.ring[index % KEPT_BLOCKS]!;
  }

  add(samples: Float32Array, capturedAtMs: number): void {
    const block = this.block(this.rawCount++);
    block.capturedAtMs = capturedAtMs;
    block.raw.set(samples);
  }

  /** Call once after each `add`. Returns the earlier block that is now clean, once there is one. */
  clean(): CapturedBlock | undefined {
    const { work } = this;
    const { length } = work;
    const { raw } = this.block(this.rawCount - 1);
    for (let i = 0; i < length; i++) work[i] = raw[i]! * INT16_SCALE;
    const voiceProbability = this.denoiser.process(work);
    if (this.rawCount <= CLEANING_DELAY_BLOCKS) return undefined;

    const block = this.block(this.cleanedCount++);
    const { cleaned } = block;
    for (let i = 0; i < length; i++) cleaned[i] = work[i]! / INT16_SCALE;
    block.cleanedPower = powerOf(cleaned);
    block.survivingShare = Math.max(
      block.cleanedPower / (powerOf(block.raw) + Number.EPSILON),
      treblePowerOf(cleaned) / (treblePowerOf(block.raw) + Number.EPSILON),
    );
    block.voiceProbability = voiceProbability;
    return block;
  }

  dispose(): void {
    this.denoiser.dispose();
  }
}
