import { AUDIO, SPEAKING } from '@gcv/protocol';
import type { CapturedBlock } from './cleaner';
import { AUDIBLE_POWER, powerOfDb } from './level';

const SURE_PROBABILITY = 0.8;
const SURE_SHARE = powerOfDb(-15);
/** The closure of a "p" or "t" does not restart the 200 ms, though it does not count toward them. */
const LONGEST_GAP_MS = 60;

/**
 * RNNoise often calls rain or traffic voice while removing nearly all of it, so its probability counts only when
 * the sound also survives cleaning. A share, unlike a level, is the same for a soft talker and a loud one.
 */
export function isSpeech({ voiceProbability, cleanedPower, survivingShare }: CapturedBlock): boolean {
  return voiceProbability > SURE_PROBABILITY && survivingShare > SURE_SHARE && cleanedPower > AUDIBLE_POWER;
}

/** The 200 ms / 600 ms rule. */
export class SpeechDetector {
  speaking = false;
  private speechMs = 0;
  private silenceMs = 0;

  hear(block: CapturedBlock): void {
    if (isSpeech(block)) {
      this.silenceMs = 0;
      this.speechMs += AUDIO.blockMs;
      if (this.speechMs >= SPEAKING.startsAfterMs) this.speaking = true;
      return;
    }
    this.silenceMs += AUDIO.blockMs;
    if (this.silenceMs > LONGEST_GAP_MS) this.speechMs = 0;
    if (this.silenceMs >= SPEAKING.endsAfterMs) this.speaking = false;
  }
}
