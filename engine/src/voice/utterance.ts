import { AUDIO } from '@gcv/protocol';
import type { CapturedBlock } from './cleaner';
import { powerOfDb } from './level';

export const LOOK_BACK_BLOCKS = 4;
const HOLD_MS = 400;

/** Decides which stretches of capture are worth sending. */
export class UtteranceFinder {
  private holdMs = 0;

  hear({ voiceProbability, cleanedPower }: CapturedBlock): boolean {
    if (voiceProbability > 0.5 && cleanedPower > powerOfDb(-66)) this.holdMs = HOLD_MS;
    else this.holdMs = Math.max(0, this.holdMs - AUDIO.blockMs);
    return this.holdMs > 0;
  }
}
