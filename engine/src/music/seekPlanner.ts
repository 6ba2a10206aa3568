import { MUSIC } from '@gcv/protocol';

/** Just after a start or a change, a phone trims itself this close to the pack. Later only real drift is worth a jump. */
const CLOSE_MS = 50;
const TRIMS = 2;
const MAX_LEAD_MS = 5000;
/** Seeks that keep missing come further and further apart, up to the last of these. */
const REST_MS = [0, 0, 2000, 5000, 15_000, 60_000];
/** How long after a seek the player may still be arriving there, and how far from its aim. */
const LANDING_MS = 3000;

/** Decides when a player seeks, and how far ahead it aims so that a slow seek lands where the pack is by then. */
export class SeekPlanner {
  private leadMs = 0;
  private trimsLeft = 0;
  private seeksInARow = 0;
  private last = { aimMs: NaN, atMs: -Infinity, awaitsVerdict: false };

  /** The player has just started, or the pack has just changed. */
  restart(): void {
    this.trimsLeft = TRIMS;
    this.seeksInARow = 0;
    this.last.awaitsVerdict = false;
  }

  /** Takes how far a steadily playing player is behind the pack. */
  shouldSeek(behindMs: number, nowMs: number): boolean {
    if (this.last.awaitsVerdict) this.leadMs = Math.min(MAX_LEAD_MS, Math.max(0, this.leadMs + behindMs));
    this.last.awaitsVerdict = false;
    if (Math.abs(behindMs) <= (this.trimsLeft > 0 ? CLOSE_MS : MUSIC.maxDriftMs)) {
      this.trimsLeft = 0;
      this.seeksInARow = 0;
      return false;
    }
    return nowMs - this.last.atMs >= REST_MS[Math.min(this.seeksInARow, REST_MS.length - 1)]!;
  }

  aimFor(packPositionMs: number): number {
    return packPositionMs + this.leadMs;
  }

  noteSeek(aimMs: number, nowMs: number): void {
    this.trimsLeft = Math.max(0, this.trimsLeft - 1);
    this.seeksInARow++;
    this.last = { aimMs, atMs: nowMs, awaitsVerdict: true };
  }

  noteStart(aimMs: number, nowMs: number): void {
    this.last = { aimMs, atMs: nowMs, awaitsVerdict: false };
    this.restart();
  }

  /** Whether a jump to this position is our own last seek, arriving late. */
  isLanding(positionMs: number, nowMs: number): boolean {
    return nowMs - this.last.atMs < LANDING_MS && Math.abs(positionMs - this.last.aimMs) < LANDING_MS;
  }
}
