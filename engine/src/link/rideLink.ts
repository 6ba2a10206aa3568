import { LINK } from '@gcv/protocol';
import type {
  CloseReason,
  EventReply,
  Hello,
  OwnPresence,
  Refusal,
  RiderEventName,
  RiderEvents,
  ServerEvent,
  VoiceFrame,
} from '@gcv/protocol';
import type { Cancel, Clock, NetworkMonitor, Transport } from '../ports';
import { Timer } from '../timer';
import { Channel, UNAVAILABLE } from './channel';
import type { ChannelListener } from './channel';
import { ServerTime } from './serverTime';
import { Twin } from './twin';

/** Long enough for TCP, TLS and the handshake over a poor cell. Later attempts get their whole retry delay. */
const MIN_DIAL_MS = 4000;

const FINAL_REFUSALS: Partial<Record<Refusal['code'], CloseReason>> = {
  signed_out: 'signed_out',
  not_member: 'not_member',
  not_found: 'ended',
  ride_ended: 'ended',
};

export type Signal = 'connecting' | 'connected' | 'reconnecting';
export type LinkEnd = CloseReason | 'signal_lost';

export interface LinkPorts {
  serverUrl: string;
  clock: Clock;
  transport: Transport;
  network: NetworkMonitor;
}

/** Which seat, and whether the server is known to have given it to this device. */
export type SeatClaim = Pick<Hello, 'rideId' | 'deviceId'> & { admitted: boolean };

export interface LinkListener {
  onEvent?(event: ServerEvent): void;
  onVoice?(frame: VoiceFrame): void;
  onSignal?(): void;
  /** Away for so long that the rider may have forgotten the microphone. Comes before the link carries voice again. */
  onLongAbsence?(): void;
  /** The last call. */
  onEnd(reason: LinkEnd): void;
}

/**
 * Keeps one phone connected to one ride, with one attempt at a time. A socket in doubt is kept until its
 * replacement is admitted, so a false alarm costs the rider nothing.
 */
export class RideLink {
  signal: Signal = 'connecting';
  private readonly serverTime = new ServerTime();
  private readonly twin: Twin;
  private readonly dialTimer: Timer;
  private readonly silenceTimer: Timer;
  /** The admitted socket. */
  private channel: Channel | null = null;
  private attempt: Channel | null = null;
  /** Empty until it has been read. */
  private token = '';
  private serverUrl: string;
  private failures = 0;
  private aliveAtServerMs = Infinity;
  private presence: OwnPresence = { muted: true };
  private leaving = false;
  private ended = false;
  private stopWatchingNetwork: Cancel = () => {};

  constructor(
    private readonly ports: LinkPorts,
    readonly claim: SeatClaim,
    private listener: LinkListener,
  ) {
    this.serverUrl = ports.serverUrl;
    this.twin = new Twin(
      ports.clock,
      (twinListener) => this.newChannel('twin', twinListener),
      (frame) => this.listener.onVoice?.(frame),
    );
    this.dialTimer = new Timer(ports.clock);
    this.silenceTimer = new Timer(ports.clock);
  }

  get isOpen(): boolean {
    return this.channel !== null;
  }

  start(storedToken: Promise<string | null>): void {
    const begin = (token: string | null) => {
      if (this.ended) return;
      if (!token) return this.end('signed_out');
      this.token = token;
      this.stopWatchingNetwork = this.ports.network.onChange(() => this.redialNow());
      this.awaitSilence();
      this.dial();
    };
    void storedToken.then(begin, () => begin(null));
  }

  /** Drops any attempt under way, which is bound to a network that may be gone, and starts afresh. */
  redialNow(): void {
    this.failures = 0;
    this.dial();
  }

  /** From now on the link only delivers the leave, over this socket or in the handshake of a later one. */
  leave(onEnd: LinkListener['onEnd']): void {
    this.listener = { onEnd };
    this.leaving = true;
    if (this.channel) this.sendLeave(this.channel);
    if (!this.channel || this.attempt) this.redialNow();
  }

  stop(): void {
    this.ended = true;
    this.stopWatchingNetwork();
    this.silenceTimer.clear();
    this.dropAttempt();
    this.dropChannel();
  }

  serverNowMs(): number {
    return this.ports.clock.nowMs() + this.serverTime.offsetMs;
  }

  toLocalMs(serverMs: number): number {
    return serverMs - this.serverTime.offsetMs;
  }

  /** Sent now if it can be, and in every later handshake. */
  setPresence(presence: OwnPresence): void {
    this.presence = presence;
    this.channel?.setPresence(presence);
  }

  sendSpeaking(speaking: boolean, atMs: number): void {
    this.channel?.emit('presence:speak', { speaking, atMs: Math.round(atMs + this.serverTime.offsetMs) });
  }

  sendVoice(frame: Omit<VoiceFrame, 'slot'>): void {
    this.channel?.sendVoice(frame);
    this.twin.sendVoice(frame);
  }

  request<Name extends RiderEventName>(name: Name, payload: RiderEvents[Name]): Promise<EventReply> {
    return this.channel?.request(name, payload) ?? Promise.resolve(UNAVAILABLE);
  }

  private get retryDelayMs(): number {
    return LINK.retryDelaysMs[Math.min(this.failures, LINK.retryDelaysMs.length - 1)]!;
  }

  private get intent(): Hello['intent'] {
    if (this.leaving) return this.claim.admitted ? 'leave' : 'enterThenLeave';
    return this.claim.admitted ? 'resume' : 'enter';
  }

  private sendLeave(channel: Channel): void {
    void channel.request('ride:leave', {}).then(({ ok }) => {
      if (!ok && channel === this.channel) this.replaceChannel();
    });
  }

  private newChannel(intent: Hello['intent'], listener: ChannelListener): Channel {
    const { clock, transport } = this.ports;
    const { rideId, deviceId } = this.claim;
    const hello = { ...this.presence, token: this.token, rideId, deviceId, intent };
    return new Channel({ clock, transport, serverTime: this.serverTime }, this.serverUrl, hello, listener);
  }

  private dial(afterMove = false): void {
    if (this.ended || !this.token) return;
    this.dropAttempt();
    this.dialTimer.set(Math.max(MIN_DIAL_MS, this.retryDelayMs), () => this.retryLater());
    const channel = this.newChannel(this.intent, {
      onOpen: () => {
        this.dropChannel();
        [this.channel, this.attempt] = [channel, null];
      },
      onAlive: (serverNowMs) => this.noteAlive(serverNowMs),
      // A browser is not told when its address changes, and a phone is not told when a carrier forgets a socket.
      onOverdue: () => this.attempt ?? this.redialNow(),
      onVoice: (frame) => this.twin.receive(frame),
      onEvent: (event) => {
        if (event.name === 'ride:close') this.end(event.payload.reason);
        else if (event.name === 'voice:holdup') this.twin.noteHoldup(event.payload.rescued);
        else this.listener.onEvent?.(event);
      },
      onClose: (refusal) => {
        if (channel === this.channel) return this.replaceChannel();
        const reason = refusal && FINAL_REFUSALS[refusal.code];
        if (reason) return this.end(reason);
        // Two servers that point at each other must not keep a phone dialling without a pause.
        if (refusal?.code !== 'moved' || afterMove) return this.retryLater();
        this.serverUrl = refusal.serverUrl;
        this.dial(true);
      },
    });
    this.attempt = channel;
  }

  private dropAttempt(): void {
    this.dialTimer.clear();
    this.attempt?.close();
    this.attempt = null;
  }

  private dropChannel(): void {
    this.twin.reset();
    this.channel?.close();
    this.channel = null;
  }

  private replaceChannel(): void {
    this.dropChannel();
    if (!this.attempt) this.retryLater();
  }

  private retryLater(): void {
    const { attempt } = this;
    // An attempt that hung has already done its waiting.
    const waitedMs = attempt ? this.ports.clock.nowMs() - attempt.dialledAtMs : 0;
    if (attempt) this.serverUrl = this.ports.serverUrl;
    this.dropAttempt();
    this.dialTimer.set(this.retryDelayMs - waitedMs, () => this.dial());
    this.failures++;
  }

  private noteAlive(serverNowMs: number): void {
    // The server's clock also counts the time that this device spent asleep.
    if (serverNowMs - this.aliveAtServerMs > LINK.returnsMutedAfterMs) this.listener.onLongAbsence?.();
    this.aliveAtServerMs = serverNowMs;
    this.claim.admitted = true;
    this.failures = 0;
    if (!this.attempt) this.dialTimer.clear();
    this.awaitSilence();
    this.setPresence(this.presence);
    this.setSignal('connected');
  }

  private awaitSilence(): void {
    const { silenceTimer } = this;
    silenceTimer.set(LINK.reconnectingAfterMs, () => {
      silenceTimer.set(LINK.returnsMutedAfterMs - LINK.reconnectingAfterMs, () => {
        silenceTimer.set(LINK.returnWindowMs - LINK.returnsMutedAfterMs, () => this.end('signal_lost'));
        this.listener.onLongAbsence?.();
      });
      // After an outage TCP stays silent for seconds more, and a new socket does not.
      if (this.channel) {
        this.dropChannel();
        this.redialNow();
      }
      this.setSignal('reconnecting');
    });
  }

  private setSignal(signal: Signal): void {
    if (signal === this.signal) return;
    this.signal = signal;
    this.listener.onSignal?.();
  }

  private end(reason: LinkEnd): void {
    this.stop();
    this.listener.onEnd(reason);
  }
}
