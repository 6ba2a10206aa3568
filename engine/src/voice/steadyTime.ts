/** A report further than this from the count of samples is a real break, not a shaky reading. */
const MAX_WOBBLE_MS = 30;
/** Follows a drifting clock or a corrected offset within a second or two. */
const FOLLOWED_SHARE = 0.02;

/** Sound advances evenly while its time stamps wobble, so trust the count of samples and lean toward the stamps. */
export function steadyTimeMs(countedMs: number, reportedMs: number): number {
  const errorMs = reportedMs - countedMs;
  return Math.abs(errorMs) <= MAX_WOBBLE_MS ? countedMs + errorMs * FOLLOWED_SHARE : reportedMs;
}
