import type { QueueItem, Song } from '@gcv/protocol';

/** Whether this phone can play a song. */
export type Playability = 'playable' | 'needsPermission' | 'needsSubscription' | 'unsupportedDevice' | 'unavailable';

export interface PlayerStatus {
  /** The queue item that is loaded, if any. */
  itemId: string | null;
  /** A player that is buffering says `playing`, and its position stands still. */
  state: 'playing' | 'paused' | 'seeking' | 'interrupted' | 'stopped';
  positionMs: number;
}

/** Plays what it is told and reports what it is doing. It holds no policy. */
export interface MusicPlayer {
  search(text: string): Promise<Song[]>;
  /** Loads the song unless it is loaded already. A later `play`, `pause` or `stop` cancels one under way. */
  play(at: { song: QueueItem; positionMs: number }): Promise<Playability>;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  setVolume(gain: number): void;
  /** Unloads, so that the system's controls no longer offer the song. */
  stop(): void;
  status(): Promise<PlayerStatus>;
  /** For a player with controls of its own: the songs that its Next button leads to. Cheap to repeat. */
  lineUp?(following: readonly QueueItem[]): void;
}

/** Lowers sound that we do not own: Apple Music and other apps. The system sets the depth and the ramp. */
export interface SystemDuck {
  /** Repeated after a route change, when the system may have forgotten. */
  setDucked(ducked: boolean): void;
}
