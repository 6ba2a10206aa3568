export interface NetworkProfile {
  /** The one-way delay is drawn evenly from this range, five times a second. Order is kept, as TCP keeps it. */
  delayMs: readonly [least: number, most: number];
  /** The share of messages that are lost once, and hold up those behind them until sent again. */
  lossRate?: number;
  /** How fast the phone's clock and sound card run against the server's, in parts per million. */
  driftPpm?: number;
  /** Every so often the phone's address changes, which strands its sockets. */
  handoverEveryMs?: number;
  /** Every so often nothing gets through, and the phone is not told. */
  tunnel?: { everyMs: number; lastsMs: number };
}

export const NETWORK_PROFILES = {
  steady: { delayMs: [15, 15] },
  cellularJitter: { delayMs: [50, 500] },
  loss: { delayMs: [30, 30], lossRate: 0.02 },
  handover: { delayMs: [25, 45], handoverEveryMs: 25_000 },
  tunnel: { delayMs: [25, 45], tunnel: { everyMs: 45_000, lastsMs: 10_000 } },
  driftingClocks: { delayMs: [15, 25], driftPpm: 500 },
} as const satisfies Record<string, NetworkProfile>;
