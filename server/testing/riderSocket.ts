import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { socketTransport } from '@gcv/adapters/socketTransport';
import { systemClock } from '@gcv/adapters/systemClock';
import type { Clock, Connection } from '@gcv/engine';
import { decodePacket, encodePacket } from '@gcv/protocol';
import type { EventReply, Hello, Refusal, Roster, ServerEvent, ServerEventName, ServerEvents } from '@gcv/protocol';
import type { RiderEventName, RiderEvents, VoiceFrame } from '@gcv/protocol';

const WAIT_MS = 30_000;

/** One socket with no link behind it: it never retries or beats by itself, and it keeps all that it is told. */
export class RiderSocket {
  readonly hello: Hello;
  readonly events: ServerEvent[] = [];
  readonly heard: VoiceFrame[] = [];
  isClosed = false;
  refusal: Refusal | undefined;
  private readonly connection: Connection;
  private readonly news = new EventEmitter().setMaxListeners(0);
  private echoes = 0;
  private beats = 0;
  private sequence = 0;

  constructor(
    url: string,
    hello: Pick<Hello, 'token' | 'rideId'> & Partial<Hello>,
    private readonly clock: Clock = systemClock,
  ) {
    this.hello = { deviceId: randomUUID(), intent: 'enter', muted: false, ...hello };
    this.connection = socketTransport.dial(url, this.hello, {
      onEvent: (event) => {
        this.events.push(event);
        this.news.emit('news');
      },
      onPacket: (bytes) => {
        const packet = decodePacket(bytes);
        if (packet?.kind === 'echo') this.echoes++;
        if (packet?.kind === 'voice') this.heard.push(packet);
        this.news.emit('news');
      },
      onClose: (refusal) => {
        this.refusal = refusal;
        this.close();
      },
    });
  }

  /** Waits until `read` gives something truthy. */
  async until<Value>(read: () => Value): Promise<NonNullable<Value>> {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (let value = read(); ; value = read()) {
      if (value) return value;
      if (this.isClosed) throw new Error(`The socket closed (${this.ending}) before ${String(read)}`);
      await once(this.news, 'news', { signal }).catch(() => Promise.reject(new Error(`Never: ${String(read)}`)));
    }
  }

  all<Name extends ServerEventName>(name: Name): ServerEvents[Name][] {
    return this.events.flatMap((event) => (event.name === name ? [event.payload as ServerEvents[Name]] : []));
  }

  first<Name extends ServerEventName>(name: Name): Promise<ServerEvents[Name]> {
    return this.until(() => this.all(name)[0]);
  }

  get roster(): Roster | undefined {
    return this.all('roster:change').at(-1) ?? this.all('ride:snapshot')[0];
  }

  get names(): string[] {
    return this.roster?.riders.map(({ displayName }) => displayName) ?? [];
  }

  private get ending(): string {
    return this.refusal?.code ?? this.all('ride:close')[0]?.reason ?? 'no reason';
  }

  /** Waits for the socket to close, and gives the refusal's code, the server's reason or 'no reason'. */
  async closed(): Promise<string> {
    await this.until(() => this.isClosed);
    return this.ending;
  }

  /** The acknowledgement, or undefined if the socket closes first. */
  async send<Name extends RiderEventName>(name: Name, payload: RiderEvents[Name]): Promise<EventReply | undefined> {
    let reply: EventReply | undefined;
    this.connection.emit(name, payload, (given) => {
      reply = given;
      this.news.emit('news');
    });
    await this.until(() => reply ?? this.isClosed);
    return reply;
  }

  say(payload: Uint8Array = Uint8Array.of(1, 2, 3), slot = 0): void {
    const stamp = { sequence: this.sequence++, capturedAtMs: this.clock.nowMs() };
    this.sendBytes(encodePacket({ kind: 'voice', slot, startsUtterance: false, speaking: true, payload, ...stamp }));
  }

  sendBytes(bytes: Uint8Array): void {
    this.connection.sendPacket(bytes);
  }

  /** A round trip: the server has then handled all that we sent, and we have all that it sent us before. */
  async beat(): Promise<void> {
    const beats = ++this.beats;
    this.sendBytes(encodePacket({ kind: 'receipt', voiceCount: this.heard.length }));
    this.sendBytes(encodePacket({ kind: 'heartbeat', sentAtMs: 0 }));
    await this.until(() => this.echoes >= beats);
  }

  close(): void {
    this.connection.close();
    this.isClosed = true;
    this.news.emit('news');
  }
}
