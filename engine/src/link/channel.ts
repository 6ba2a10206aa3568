import { AUDIO, LINK, decodePacket, encodePacket, unwrapMs } from '@gcv/protocol';
import type { EventReply, Hello, Refusal, RiderEventName, RiderEvents, ServerEvent, VoiceFrame } from '@gcv/protocol';
import type { Clock, Connection, Transport } from '../ports';
import { Timer } from '../timer';
import type { ServerTime } from './serverTime';
import { VoiceWindow } from './voiceWindow';

export const UNAVAILABLE: EventReply = { ok: false, code: 'unavailable' };

export interface ChannelListener {
  /** A round trip has just completed. Hearing voice is no proof that the pack hears us. */
  onAlive(serverNowMs: number): void;
  onEvent(event: ServerEvent): void;
  /** `capturedAtMs` is on this phone's clock. */
  onVoice(frame: VoiceFrame): void;
  onClose(refusal?: Refusal): void;
}

/** One socket, from dial to close: its heartbeat, its back-pressure and the requests that wait on it. */
export class Channel {
  /** The server has admitted this socket. */
  isOpen = false;
  readonly dialledAtMs: number;
  private readonly connection: Connection;
  private readonly window: VoiceWindow;
  private readonly heartbeat: Timer;
  private readonly waiting = new Set<(reply: EventReply) => void>();

  constructor(
    private readonly ports: { clock: Clock; transport: Transport; serverTime: ServerTime },
    serverUrl: string,
    hello: Hello,
    private readonly listener: ChannelListener,
  ) {
    this.dialledAtMs = ports.clock.nowMs();
    this.heartbeat = new Timer(ports.clock);
    this.window = new VoiceWindow(ports.clock, (bytes) => this.connection.sendPacket(bytes));
    this.connection = ports.transport.dial(serverUrl, hello, {
      onEvent: (event) => this.receiveEvent(event),
      onPacket: (bytes) => this.receivePacket(bytes),
      onClose: (refusal) => listener.onClose(refusal),
    });
  }

  emit<Name extends RiderEventName>(name: Name, payload: RiderEvents[Name]): void {
    if (this.isOpen) this.connection.emit(name, payload);
  }

  request<Name extends RiderEventName>(name: Name, payload: RiderEvents[Name]): Promise<EventReply> {
    if (!this.isOpen) return Promise.resolve(UNAVAILABLE);
    return new Promise((resolve) => {
      const settle = (reply: EventReply) => {
        cancelTimeout();
        this.waiting.delete(settle);
        resolve(reply);
      };
      const cancelTimeout = this.ports.clock.after(LINK.callTimeoutMs, () => settle(UNAVAILABLE));
      this.waiting.add(settle);
      this.connection.emit(name, payload, settle);
    });
  }

  /** Sends the frame now or never. */
  sendVoice(frame: Omit<VoiceFrame, 'slot'>): void {
    const nowMs = this.ports.clock.nowMs();
    if (!this.isOpen || nowMs - frame.capturedAtMs > AUDIO.maxFrameAgeMs || !this.window.admit(nowMs)) return;
    const capturedAtMs = frame.capturedAtMs + this.ports.serverTime.offsetMs;
    this.connection.sendPacket(encodePacket({ ...frame, kind: 'voice', slot: 0, capturedAtMs }));
  }

  close(): void {
    this.isOpen = false;
    this.heartbeat.clear();
    this.window.dispose();
    this.connection.close();
    for (const settle of this.waiting) settle(UNAVAILABLE);
  }

  private beat(): void {
    this.heartbeat.set(LINK.heartbeatMs, () => this.beat());
    this.connection.sendPacket(encodePacket({ kind: 'heartbeat', sentAtMs: Math.floor(this.ports.clock.nowMs()) }));
  }

  private receiveEvent(event: ServerEvent): void {
    if (!this.isOpen && (event.name === 'ride:snapshot' || event.name === 'request:wait')) {
      this.isOpen = true;
      this.beat();
      this.completeTrip(this.dialledAtMs, event.payload.serverNowMs);
    }
    this.listener.onEvent(event);
  }

  private receivePacket(bytes: Uint8Array): void {
    const packet = decodePacket(bytes);
    const nowMs = this.ports.clock.nowMs();
    if (packet?.kind === 'voice') {
      const { offsetMs } = this.ports.serverTime;
      this.window.noteReceived();
      packet.capturedAtMs = unwrapMs(packet.capturedAtMs, nowMs + offsetMs) - offsetMs;
      this.listener.onVoice(packet);
    } else if (packet?.kind === 'receipt') {
      this.window.acknowledge(packet.voiceCount);
    } else if (packet?.kind === 'echo') {
      this.completeTrip(unwrapMs(packet.sentAtMs, nowMs), packet.serverNowMs);
    }
  }

  private completeTrip(sentAtMs: number, serverNowMs: number): void {
    this.ports.serverTime.addTrip(sentAtMs, serverNowMs, this.ports.clock.nowMs());
    this.listener.onAlive(serverNowMs);
  }
}
