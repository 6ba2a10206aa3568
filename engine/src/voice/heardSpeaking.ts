import { SPEAKING } from '@gcv/protocol';
import type { DecodedFrame } from './frameQueue';
import { AUDIBLE_POWER } from './level';

/** A little past the talker's own rule, so that it decides only when their word never arrives. */
const SOUNDLESS_FOR_MS = SPEAKING.endsAfterMs + 100;
/** Raw frames leave ahead of the detector, so their flags trail an event by up to this much. */
const FLAG_LAG_MS = 60;
/** A second of delay holds three changes at most. */
const MAX_EVENTS = 8;

/** Whether one rider is speaking in the sound as played: their own word for it, backed by something audible. */
export class HeardSpeaking {
  private readonly events: { speaking: boolean; atMs: number }[] = [];
  private flag = false;
  private eventAtMs = -Infinity;
  private frameAtMs = -Infinity;
  private audibleAtMs = -Infinity;

  noteEvent(speaking: boolean, atMs: number): void {
    if (this.events.push({ speaking, atMs }) > MAX_EVENTS) this.events.shift();
  }

  notePlayed({ capturedAtMs, speaking, power }: DecodedFrame, playsAtMs: number): void {
    this.frameAtMs = capturedAtMs;
    if (Math.abs(capturedAtMs - this.eventAtMs) > FLAG_LAG_MS) this.flag = speaking;
    if (power >= AUDIBLE_POWER) this.audibleAtMs = playsAtMs;
  }

  /** `reachedMs` is the capture time of the sound, or silence, that plays at `playsAtMs`. */
  isSpeaking(reachedMs: number, playsAtMs: number): boolean {
    while (this.events[0] && this.events[0].atMs <= reachedMs) {
      const { speaking, atMs } = this.events.shift()!;
      if (atMs + FLAG_LAG_MS < this.frameAtMs) continue;
      this.flag = speaking;
      this.eventAtMs = atMs;
    }
    return this.flag && playsAtMs - this.audibleAtMs < SOUNDLESS_FOR_MS;
  }
}
