/** Stops a timer or a subscription. Safe to call twice. */
export type Cancel = () => void;

/** All time in the engine. On a phone it is native, because JavaScript timers stop when Android locks. */
export interface Clock {
  /** Monotonic. On a server it also reads as milliseconds since 1970. */
  nowMs(): number;
  after(delayMs: number, run: () => void): Cancel;
}
