import { MICROPHONE } from '@gcv/protocol';
import type { AudioDevice, AudioEvent, AudioOutput, AudioStart, AudioStream, Clock } from '../ports';
import { Timer } from '../timer';
import type { Snapshot } from './types';

const RETRY_MS = 300;
/** A Bluetooth headset can take three seconds to come back. Past this the rider is told. */
const GIVE_UP_MS = 4000;
/** Trying goes on after that, so that the rider hears the pack again without touching the phone. */
const SLOW_RETRY_MS = 5000;
/** The end of an interruption is not always reported. This outlasts an exchange with the assistant. */
const LONGEST_INTERRUPTION_MS = 15_000;

export interface KeeperListener extends AudioStream {
  onChange(): void;
  /** The microphone cannot be had, and the rider must be told. */
  onFailed(): void;
  onMutedBySystem(): void;
  onRouteChange(): void;
}

/** Keeps the audio device running for as long as it is wanted. It is `ready` only while sound really arrives. */
export class AudioKeeper {
  state: Snapshot['microphone'] = 'off';
  onCall = false;
  output: AudioOutput = 'speaker';
  /** Set for as long as the device is wanted. */
  private opening: Promise<AudioStart> | null = null;
  /** Whether a captured block now proves that the latest start worked. */
  private started = false;
  private attempts = 0;
  private capturedAtMs = 0;
  private readonly step: Timer;
  private readonly giveUp: Timer;
  private readonly stream: AudioStream;

  constructor(
    private readonly ports: { clock: Clock; audio: AudioDevice },
    private readonly listener: KeeperListener,
  ) {
    this.step = new Timer(ports.clock);
    this.giveUp = new Timer(ports.clock);
    this.stream = { onCapture: (block, atMs) => this.capture(block, atMs), render: listener.render };
    ports.audio.onEvent((event) => this.handle(event));
  }

  get isBroken(): boolean {
    return this.state === 'failed' || this.state === 'denied';
  }

  /** False while the device will not start, when not even a tone can be heard. */
  get isStarted(): boolean {
    return this.started;
  }

  /** The first start has no time limit, since the rider may be reading a permission prompt. */
  open(): Promise<AudioStart> {
    if (this.state === 'ready') return Promise.resolve('started');
    if (this.opening && !this.isBroken) return this.opening;
    this.state = 'starting';
    return (this.opening = this.attempt());
  }

  /** Starts afresh if the device is not working, unless a call has it. */
  restart(): void {
    if (!this.opening || this.onCall) return;
    if (!this.isBroken) this.startGiveUp();
    void this.attempt();
    if (!this.isBroken) this.setState('starting');
  }

  close(): void {
    this.opening = null;
    this.onCall = false;
    this.output = 'speaker';
    this.standDown();
    this.ports.audio.stop();
    if (this.state !== 'denied') this.setState('off');
  }

  private standDown(): void {
    this.attempts++;
    this.started = false;
    this.step.clear();
    this.giveUp.clear();
  }

  private startGiveUp(): void {
    if (!this.giveUp.isSet) this.giveUp.set(GIVE_UP_MS, () => this.fail('failed'));
  }

  private async attempt(): Promise<AudioStart> {
    const attempt = ++this.attempts;
    this.started = false;
    this.step.clear();
    const result = await this.ports.audio.start(this.stream);
    if (attempt !== this.attempts) return result;
    if (result === 'denied') {
      this.fail('denied');
      return result;
    }
    if (!this.isBroken) this.startGiveUp();
    this.started = result === 'started';
    const retryMs = this.isBroken ? SLOW_RETRY_MS : this.started ? MICROPHONE.stalledAfterMs : RETRY_MS;
    this.step.set(retryMs, () => void this.attempt());
    return result;
  }

  private fail(state: 'failed' | 'denied'): void {
    const alreadyTold = this.isBroken;
    this.giveUp.clear();
    this.state = state;
    if (!alreadyTold) this.listener.onFailed();
    this.listener.onChange();
  }

  private capture(block: Float32Array, capturedAtMs: number): void {
    if (!this.started) return;
    this.capturedAtMs = this.ports.clock.nowMs();
    if (this.state !== 'ready') {
      this.giveUp.clear();
      this.watchForStall();
      this.setState('ready');
      this.listener.onRouteChange();
    }
    this.listener.onCapture(block, capturedAtMs);
  }

  private watchForStall(): void {
    const seenAtMs = this.capturedAtMs;
    this.step.set(seenAtMs + MICROPHONE.stalledAfterMs - this.ports.clock.nowMs(), () =>
      this.capturedAtMs === seenAtMs ? this.restart() : this.watchForStall(),
    );
  }

  private interrupt(): void {
    this.standDown();
    if (!this.onCall) this.step.set(LONGEST_INTERRUPTION_MS, () => this.restart());
    this.state = 'interrupted';
  }

  private handle(event: AudioEvent): void {
    if (event.type === 'muted') return this.listener.onMutedBySystem();
    if (!this.opening) return;
    if (event.type === 'route') {
      this.output = event.output;
      this.listener.onRouteChange();
    } else if (event.type === 'failure') {
      if (this.state === 'ready') this.restart();
    } else if (event.type === 'interruption' || event.active !== this.onCall) {
      if (event.type === 'call') this.onCall = event.active;
      if (event.active) this.interrupt();
      else if (this.state !== 'ready') this.restart();
    }
    this.listener.onChange();
  }

  private setState(state: Snapshot['microphone']): void {
    this.state = state;
    this.listener.onChange();
  }
}
