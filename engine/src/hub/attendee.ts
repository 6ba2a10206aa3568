import { LIMITS } from '@gcv/protocol';
import type { CloseReason, OwnPresence, ServerEventName, ServerEvent, ServerEvents } from '@gcv/protocol';
import { VoiceWindow } from '../link/voiceWindow';
import type { Clock } from '../ports';
import { RateLimit } from './rateLimit';
import type { Seat } from './seats';
import type { Peer } from './types';

/** One socket in a ride: being admitted, waiting for the host, or in a seat. */
export class Attendee {
  stage: 'admitting' | 'waiting' | 'seated' | 'closed' = 'admitting';
  seat: Seat | null = null;
  readonly window: VoiceWindow;
  readonly packetRate: RateLimit;
  readonly eventRate: RateLimit;

  constructor(
    readonly peer: Peer,
    readonly who: { userId: string; deviceId: string; arrivalOrder: number },
    public presence: OwnPresence,
    clock: Clock,
  ) {
    this.window = new VoiceWindow(clock, (bytes) => peer.sendPacket(bytes));
    this.packetRate = new RateLimit(LIMITS.binaryMessages, clock.nowMs());
    this.eventRate = new RateLimit(LIMITS.events, clock.nowMs());
  }

  get isClosed(): boolean {
    return this.stage === 'closed';
  }

  emit<Name extends ServerEventName>(name: Name, payload: ServerEvents[Name]): void {
    if (!this.isClosed) this.peer.emit({ name, payload } as ServerEvent);
  }

  sendVoice(bytes: Uint8Array, nowMs: number): void {
    if (this.window.admit(nowMs)) this.peer.sendPacket(bytes);
  }

  /** With no reason given, the phone dials again. */
  close(reason?: CloseReason): void {
    if (this.isClosed) return;
    if (reason) this.emit('ride:close', { reason });
    this.stage = 'closed';
    const { seat } = this;
    if (seat?.twin === this) seat.twin = null;
    if (seat?.attendee === this) {
      seat.attendee = null;
      seat.twin?.close();
    }
    this.seat = null;
    this.window.dispose();
    this.peer.close();
  }
}
