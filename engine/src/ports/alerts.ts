import type { Cancel } from './clock';

/** Moments that the rider hears and feels. Each has its own tone and its own haptic. */
export type Cue =
  'live' | 'muted' | 'unmuted' | 'signalLost' | 'signalBack' | 'microphoneFailed' | 'request' | 'host' | 'ended';

export interface Haptics {
  play(cue: Cue): void;
}

export interface Speech {
  /** Settles when the words end or are stopped. Some speech engines never report that. */
  speak(text: string): Promise<void>;
  stop(): void;
}

export interface PushMessage {
  title: string;
  body: string;
}

/** Notifications. The local version raises them from what arrives on the socket while the app runs. */
export interface PushGateway {
  /** Asks for permission. False when notifications are denied. */
  register(): Promise<boolean>;
  /** Hears each message that is raised, whether or not the system shows it. */
  onMessage(listener: (message: PushMessage) => void): Cancel;
  raise(message: PushMessage): void;
}
