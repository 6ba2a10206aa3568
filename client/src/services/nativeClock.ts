import type { Clock } from '@gcv/engine';
import type { RideAudioCore } from '../../modules/ride-audio/core';

interface Timer {
  atMs: number;
  run(): void;
}

/** Timers on the C++ module's thread, which goes on when a locked Android phone stops JavaScript's own. */
export function createNativeClock(core: Pick<RideAudioCore, 'now' | 'onWake' | 'wakeAt'>): Clock {
  /** Soonest first. A ride has about a dozen. */
  const timers: Timer[] = [];

  core.onWake(() => {
    // Timers that these ones set wait for the next wake, so that network events get their turn.
    const wokeAtMs = core.now();
    try {
      while (timers[0] && timers[0].atMs < wokeAtMs) timers.shift()!.run();
    } finally {
      if (timers[0]) core.wakeAt(timers[0].atMs);
    }
  });

  return {
    nowMs: () => core.now(),
    after(delayMs, run) {
      const timer = { atMs: core.now() + (delayMs > 0 ? delayMs : 0), run };
      const later = timers.findIndex(({ atMs }) => atMs > timer.atMs);
      timers.splice(later < 0 ? timers.length : later, 0, timer);
      if (timers[0] === timer) core.wakeAt(timer.atMs);
      return () => {
        const index = timers.indexOf(timer);
        if (index >= 0) timers.splice(index, 1);
      };
    },
  };
}
