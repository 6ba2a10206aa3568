import { systemClock } from '@gcv/adapters/systemClock';
import type { Clock } from '@gcv/engine';

/** For expiry by the day or year: the date jumps when told to, without running every heartbeat on the way. */
export class CalendarClock implements Clock {
  private currentMs = Date.UTC(2030, 0, 1);
  readonly after = systemClock.after;

  nowMs(): number {
    return this.currentMs;
  }

  jump(durationMs: number): void {
    this.currentMs += durationMs;
  }
}
