import { AUDIO, SPEAKING } from '@gcv/protocol';
import type { CapturedBlock } from './cleaner';
import { powerOfDb } from './level';

const SURE_PROBABILITY = 0.9;
const FAINTEST_POWER = powerOfDb(-66);
const MIN_SURVIVING_SHARE = powerOfDb(-22);
const LONGEST_GAP_MS = 100;

function isSpeech({ voiceProbability, cleanedPower, rawPower }: CapturedBlock): boolean {
  return (
    voiceProbability > SURE_PROBABILITY &&
    cleanedPower > FAINTEST_POWER &&
    cleanedPower > rawPower * MIN_SURVIVING_SHARE
  );
}

/** The 200 ms / 600 ms rule, on the cleaned signal. */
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
