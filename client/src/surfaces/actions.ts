import type { Command } from '@gcv/engine';
import type { Answer } from './answers';

/** Leaves the system a moment to start speaking within 3 s, and the session its 2 s to restart a microphone. */
export const ANSWER_WITHIN_MS = 2800;

interface ActionRule {
  command: Command;
  /** When native code closes the send gate itself: before it asks JavaScript, or once it has stopped waiting. */
  closesGate: 'first' | 'unanswered' | 'never';
  unanswered: Answer;
}

/** What a surface can ask for. Each one sets a state, so a repeat or a stale button never does the opposite. */
export const ACTIONS = {
  mute: { command: { type: 'mute' }, closesGate: 'first', unanswered: 'muteUnanswered' },
  unmute: { command: { type: 'unmute' }, closesGate: 'unanswered', unanswered: 'unmuteUnanswered' },
  leave: { command: { type: 'leave' }, closesGate: 'first', unanswered: 'leaveUnanswered' },
  play: {
    command: { type: 'playback', change: { action: 'play' } },
    closesGate: 'never',
    unanswered: 'musicUnanswered',
  },
  pause: {
    command: { type: 'playback', change: { action: 'pause' } },
    closesGate: 'never',
    unanswered: 'musicUnanswered',
  },
  skip: {
    command: { type: 'playback', change: { action: 'skip' } },
    closesGate: 'never',
    unanswered: 'musicUnanswered',
  },
} as const satisfies Record<string, ActionRule>;

export type Action = keyof typeof ACTIONS;
