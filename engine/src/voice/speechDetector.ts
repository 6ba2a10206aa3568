import { AUDIO, SPEAKING } from '@gcv/protocol';
import type { CapturedBlock } from './cleaner';
import { AUDIBLE_POWER, powerOfDb } from './level';

const VOICE_PROBABILITY = 0.6;
/** How much of a block must survive cleaning for it to start speech, and to carry on speech that has started. */
const STARTING_SHARE = powerOfDb(-13);
const CARRYING_SHARE = powerOfDb(-20);
/** The closure of a "p" or "t" does not restart the 200 ms, though it does not count toward them. */
const LONGEST_GAP_MS = 100;

/**
 * RNNoise often calls rain or traffic voice while removing nearly all of it, so its probability counts only when
 * the sound also survives cleaning. A share, unlike a level, is the same for a soft talker and a loud one.
 */
export function isSpeech({ voiceProbability, cleanedPower, survivingShare }: CapturedBlock, minShare: number): boolean {
  return voiceProbability > VOICE_PROBABILITY && survivingShare > minShare && cleanedPower > AUDIBLE_POWER;
}

/** The 200 ms / 600 ms rule. */
export class SpeechDetector {
  speaking = false;
  private speechMs = 0;
  private silenceMs = 0;

  hear(block: CapturedBlock): void {
    if (isSpeech(block, this.speaking ? CARRYING_SHARE : STARTING_SHARE)) {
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
