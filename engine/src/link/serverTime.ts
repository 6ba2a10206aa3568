/** Twenty heartbeats: enough to catch a quick trip each way, and too short for clocks to drift apart. */
const KEPT_TRIPS = 20;
const LATEST_TRIPS = 5;
/** A slow first answer is mostly the handshake, not the way back. */
const MAX_ONE_WAY_MS = 250;
/** Smaller corrections would only add jitter to capture times. */
const MIN_CORRECTION_MS = 4;

/**
 * Server time on a phone's monotonic clock. The server stamped each answer between our sending and our receiving,
 * which bounds the offset; the estimate is the middle of what the recent bounds have in common.
 */
export class ServerTime {
  offsetMs = 0;
  private trips: { lowMs: number; highMs: number }[] = [];

  /** The median of the last few, so that one handshake or resend does not count. */
  get roundTripMs(): number {
    const tripsMs = this.trips.slice(0, LATEST_TRIPS).map(({ lowMs, highMs }) => highMs - lowMs);
    return tripsMs.sort((a, b) => a - b)[Math.floor(tripsMs.length / 2)] ?? 0;
  }

  addTrip(sentAtMs: number, serverMs: number, receivedAtMs: number): void {
    this.trips.unshift({ lowMs: serverMs - receivedAtMs, highMs: serverMs - sentAtMs });
    let lowMs = -Infinity;
    let highMs = Infinity;
    let agreeing = 0;
    for (const trip of this.trips) {
      // A trip that contradicts newer ones dates from before a drift, a sleep or another server.
      if (agreeing === KEPT_TRIPS || trip.lowMs > highMs || trip.highMs < lowMs) break;
      lowMs = Math.max(lowMs, trip.lowMs);
      highMs = Math.min(highMs, trip.highMs);
      agreeing++;
    }
    this.trips.length = agreeing;
    const estimateMs = lowMs + Math.min((highMs - lowMs) / 2, MAX_ONE_WAY_MS);
    if (Math.abs(estimateMs - this.offsetMs) >= MIN_CORRECTION_MS) this.offsetMs = Math.round(estimateMs);
  }
}
