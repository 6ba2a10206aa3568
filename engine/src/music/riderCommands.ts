import type { PlaybackChange, QueueItem } from '@gcv/protocol';
import type { PlayerStatus } from '../ports';

/** What a player should be doing. */
export interface PlayerGoal {
  /** The current song, then those that this player would play straight after it. */
  songs: readonly [QueueItem, ...QueueItem[]];
  playing: boolean;
  positionMs: number;
  version: number;
}

export interface Reading extends PlayerStatus {
  atMs: number;
  /** Whether the position moved with the clock since the reading before. Unknown after a command or a jump. */
  progress: 'steady' | 'stalled' | 'unknown';
}

/** This close to its end, a song may finish on a player before the server moves on. */
const ENDING_MS = 2000;
/** A position this far outside what playing or stalling could explain has jumped. */
const JUMP_MS = 1000;

export const isEnding = (song: QueueItem, positionMs: number): boolean => song.durationMs - positionMs < ENDING_MS;

function hasJumped(before: Reading, positionMs: number, atMs: number): boolean {
  const movedMs = positionMs - before.positionMs;
  return movedMs < -JUMP_MS || movedMs > atMs - before.atMs + JUMP_MS;
}

export function toReading(status: PlayerStatus, atMs: number, before: Reading | null): Reading {
  const ranOn = before?.state === 'playing' && status.state === 'playing' && before.itemId === status.itemId;
  if (!ranOn || hasJumped(before, status.positionMs, atMs)) return { ...status, atMs, progress: 'unknown' };
  const isSteady = status.positionMs - before.positionMs >= (atMs - before.atMs) / 2;
  return { ...status, atMs, progress: isSteady ? 'steady' : 'stalled' };
}

/**
 * What the rider did on the lock screen or earbuds between two readings with no command of ours between them.
 * The system does not say who changed its player, so only a move away from the pack's state counts: applying the
 * pack's own change is never sent back.
 */
export function riderCommands(before: Reading, now: Reading, goal: PlayerGoal): PlaybackChange[] {
  const [song] = goal.songs;
  const wasOnSong = before.itemId === song.id;
  if (before.state === 'paused' && now.state === 'playing' && !goal.playing) return [{ action: 'play' }];
  if (isEnding(song, goal.positionMs) || (wasOnSong && isEnding(song, before.positionMs))) return [];

  if (now.itemId !== before.itemId) {
    const songsAhead = goal.songs.findIndex(({ id }) => id === now.itemId);
    return Array.from({ length: Math.max(0, songsAhead) }, () => ({ action: 'skip' }));
  }
  if (!wasOnSong || now.state === 'stopped' || now.state === 'interrupted') return [];

  // A player that runs out of buffer may give up and pause.
  const paused = before.state === 'playing' && before.progress !== 'stalled' && now.state === 'paused';
  if (paused && goal.playing) return [{ action: 'pause' }];
  if (hasJumped(before, now.positionMs, now.atMs) && Math.abs(now.positionMs - goal.positionMs) > JUMP_MS) {
    return [{ action: 'seek', positionMs: Math.round(Math.max(0, now.positionMs)) }];
  }
  return [];
}
