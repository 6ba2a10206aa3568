import type { Cue, Haptics } from '../ports';
import { createCuePlayer } from '../voice';
import type { Settings, Snapshot } from './types';

/** Tones and haptics, as the rider's settings allow. Tones go through our own mixer, so they reach a locked phone. */
export class Alerts {
  latest: Snapshot['cue'] = null;
  private count = 0;
  private tones = createCuePlayer();

  constructor(
    private readonly haptics: Haptics,
    private readonly settings: () => Settings,
  ) {}

  /** Returns how long the tone lasts. */
  play(cue: Cue): number {
    const { haptics, sounds } = this.settings();
    this.latest = haptics ? { name: cue, count: ++this.count } : null;
    if (haptics) this.haptics.play(cue);
    return sounds ? this.tones.play(cue) : 0;
  }

  /** A tone that the device never played would otherwise open the next ride, and say something untrue. */
  dropUnplayed(): void {
    this.tones = createCuePlayer();
  }

  mixInto(block: Float32Array): void {
    this.tones.mixInto(block);
  }
}
