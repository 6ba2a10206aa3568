import type { Clock } from '@gcv/engine';

/** Real time for Node and browsers: monotonic, and counted from 1970 as the server needs. */
export const systemClock: Clock = {
  nowMs: () => performance.timeOrigin + performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, Math.ceil(Math.max(0, delayMs)));
    return () => clearTimeout(timer);
  },
};
