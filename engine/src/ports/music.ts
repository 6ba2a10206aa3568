import type { Song } from '@gcv/protocol';

/** Whether this phone can play a song. */
export type Playability = 'playable' | 'needsPermission' | 'needsSubscription' | 'unsupportedDevice' | 'unavailable';

export interface MusicPlayer {
  search(text: string): Promise<Song[]>;
  play(at: { song: Song; positionMs: number }): Promise<Playability>;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  setVolume(gain: number): void;
}

/** Lowers sound that we do not own: Apple Music and other apps. The system sets the depth and the ramp. */
export interface SystemDuck {
  setDucked(ducked: boolean): void;
}
