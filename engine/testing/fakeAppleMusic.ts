import type { QueueItem } from '@gcv/protocol';
import type { Clock, MusicPlayer, Playability, PlayerStatus } from '../src';

/** A streaming player with delays, faults and controls of its own, as MusicKit has. */
export class FakeAppleMusic implements MusicPlayer {
  /** A load takes effect when it finishes, even if a later one has finished first. */
  loadMs: (song: QueueItem) => number = () => 0;
  seekMs: () => number = () => 0;
  playability: (song: QueueItem) => Playability = () => 'playable';
  seeks = 0;
  loads = 0;

  private entries: QueueItem[] = [];
  private state: PlayerStatus['state'] = 'stopped';
  private stalls = 0;
  private silences = 0;
  private positionMs = 0;
  private updatedAtMs = 0;

  constructor(private readonly clock: Clock) {}

  /** What the rider hears now. */
  get heard(): { title: string; positionMs: number } | null {
    this.update();
    const [song] = this.entries;
    return song && this.state === 'playing' && !this.stalls ? { title: song.title, positionMs: this.positionMs } : null;
  }

  async search() {
    return [];
  }

  async play({ song, positionMs }: { song: QueueItem; positionMs: number }): Promise<Playability> {
    const silences = this.silences;
    this.update();
    if (this.entries[0]?.id !== song.id) {
      this.loads++;
      await this.wait(this.loadMs(song));
      if (this.playability(song) !== 'playable') return this.playability(song);
      if (silences !== this.silences) return 'playable';
      this.entries = [song];
    }
    this.become('playing');
    this.jumpTo(positionMs);
    return 'playable';
  }

  pause(): void {
    this.silences++;
    if (this.state === 'playing') this.become('paused');
  }

  async seek(positionMs: number): Promise<void> {
    this.seeks++;
    await this.stall(this.seekMs());
    this.jumpTo(positionMs);
  }

  setVolume(): void {}

  stop(): void {
    this.silences++;
    this.entries = [];
    this.state = 'stopped';
  }

  async status(): Promise<PlayerStatus> {
    this.update();
    return { itemId: this.entries[0]?.id ?? null, state: this.state, positionMs: this.positionMs };
  }

  lineUp(following: readonly QueueItem[]): void {
    this.entries.push(...following.filter(({ id }) => !this.entries.some((entry) => entry.id === id)));
  }

  /** The rider or the system changes the player from outside the app. */
  become(state: PlayerStatus['state']): void {
    this.update();
    this.state = state;
  }

  jumpTo(positionMs: number): void {
    this.update();
    this.positionMs = positionMs;
  }

  pressNext(): void {
    this.jumpTo(0);
    if (this.entries.length > 1) this.entries.shift();
  }

  async stall(durationMs: number): Promise<void> {
    this.update();
    this.stalls++;
    await this.wait(durationMs);
    this.update();
    this.stalls--;
  }

  private async wait(durationMs: number): Promise<void> {
    if (durationMs > 0) await new Promise<void>((resolve) => this.clock.after(durationMs, resolve));
  }

  private update(): void {
    const nowMs = this.clock.nowMs();
    if (this.state === 'playing' && !this.stalls) this.positionMs += nowMs - this.updatedAtMs;
    this.updatedAtMs = nowMs;
    const [song] = this.entries;
    if (!song || this.positionMs < song.durationMs) return;
    if (this.entries.length > 1) {
      this.positionMs -= this.entries.shift()!.durationMs;
    } else {
      this.state = 'paused';
      this.positionMs = 0;
    }
  }
}
