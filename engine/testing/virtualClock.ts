import type { Cancel, Clock } from '../src';

interface Timer {
  dueMs: number;
  run: (() => void) | null;
}

/** Lets a chain of already settled promises run to its end. The engine's longest is about a dozen steps. */
async function settlePromises(): Promise<void> {
  for (let step = 0; step < 40; step++) await undefined;
}

/** Time that moves only when a test moves it. */
export class VirtualClock implements Clock {
  /** Latest first, so the next timer is popped from the end. */
  private readonly timers: Timer[] = [];

  constructor(private currentMs = 1_800_000_000_000) {}

  nowMs(): number {
    return this.currentMs;
  }

  after(delayMs: number, run: () => void): Cancel {
    const timer: Timer = { dueMs: this.currentMs + Math.max(0, delayMs), run };
    let index = this.timers.length;
    while (index > 0 && this.timers[index - 1]!.dueMs <= timer.dueMs) index--;
    this.timers.splice(index, 0, timer);
    return () => {
      timer.run = null;
    };
  }

  /** Runs every timer that falls due, in order, and lets promises settle before time moves on. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.currentMs + durationMs;
    await settlePromises();
    for (let next = this.timers.at(-1); next && next.dueMs <= endMs; next = this.timers.at(-1)) {
      this.currentMs = next.dueMs;
      while (this.timers.at(-1)?.dueMs === this.currentMs) this.timers.pop()!.run?.();
      await settlePromises();
    }
    this.currentMs = endMs;
  }

  get pendingTimers(): number {
    return this.timers.filter((timer) => timer.run).length;
  }
}

/** A phone's own clock: it starts at `startMs` and runs fast by `driftPpm` parts in a million. */
export function skewedClock(base: Clock, startMs: number, driftPpm = 0): Clock {
  const rate = 1 + driftPpm / 1e6;
  const originMs = base.nowMs();
  return {
    nowMs: () => startMs + (base.nowMs() - originMs) * rate,
    after: (delayMs, run) => base.after(delayMs / rate, run),
  };
}
