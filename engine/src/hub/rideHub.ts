import type { ErrorCode, EventReply, Hello } from '@gcv/protocol';
import type { Clock } from '../ports';
import { Timer } from '../timer';
import { Attendee } from './attendee';
import { relayPacket } from './relay';
import { pendingRequestOf } from './requestRules';
import { actionFor, parseRiderEvent } from './riderEvents';
import { nextDeadlineMs } from './rules';
import { memberOf, seatedMembers } from './seatRules';
import { Seats } from './seats';
import type { Seat } from './seats';
import type { Peer, PeerInbox, RideAction, RideRecord, RideStore, SeatIntent } from './types';
import { closeReason, musicChange, rosterChanged, rosterFor } from './views';

/** The pause between timed writes, so that a store that is away is not asked in a loop. */
const TIMED_WRITE_GAP_MS = 250;

export interface HubPorts {
  clock: Clock;
  store: RideStore;
  onEnded?(): void;
  onError?(error: unknown): void;
}

/** One ride on the server. Voice and presence stay in memory, so they go on while the store is away. */
export class RideHub {
  private readonly seats = new Seats();
  /** The one admitted socket of each person. */
  private readonly attendees = new Map<string, Attendee>();
  private arrivals = 0;
  private readonly reviewTimer: Timer;
  private timedWriteAtMs = -Infinity;
  private timedWriteUnderWay = false;
  private closed = false;

  constructor(
    private ride: RideRecord,
    private readonly ports: HubPorts,
  ) {
    this.reviewTimer = new Timer(ports.clock);
    this.keepSeats();
  }

  connect(peer: Peer, userId: string, hello: Hello): PeerInbox {
    const { clock } = this.ports;
    const presence = { muted: hello.muted, ...(hello.onCall && { onCall: hello.onCall }) };
    const who = { userId, deviceId: hello.deviceId, arrivalOrder: this.arrivals++ };
    const attendee = new Attendee(peer, who, presence, clock);
    const { intent } = hello;
    // Deferred, so that nothing is emitted before this has returned.
    void Promise.resolve().then(() => (intent === 'twin' ? this.admitTwin(attendee) : this.admit(attendee, intent)));
    return {
      onPacket: (bytes) => {
        if (!attendee.isClosed && !relayPacket(attendee, bytes, this.seats, clock.nowMs())) attendee.close();
      },
      onEvent: (name, payload, reply) => {
        if (attendee.isClosed) return;
        if (attendee.eventRate.allows(clock.nowMs())) {
          void this.handleEvent(attendee, name, payload).then(reply);
        } else {
          reply?.({ ok: false, code: 'rate_limited' });
          attendee.close();
        }
      },
      onClose: () => attendee.close(),
    };
  }

  /** Takes a newer revision of the ride, whoever wrote it, and tells each socket what that means for it. */
  update(ride: RideRecord): void {
    if (this.closed || ride.revision <= this.ride.revision) return;
    const before = this.ride;
    this.ride = ride;
    this.keepSeats();

    const alreadySeated = [...this.attendees.values()].filter(({ stage }) => stage === 'seated');
    this.place([...this.attendees.values()]);
    const music = musicChange(before, ride);
    for (const attendee of alreadySeated) {
      const { userId } = attendee.who;
      if (rosterChanged(before, ride, userId)) attendee.emit('roster:change', rosterFor(ride, this.seats, userId));
      if (music) attendee.emit('music:change', music);
    }
    if (ride.endedAtMs !== null) {
      this.close();
      this.ports.onEnded?.();
    }
  }

  /** Lets go of the ride without ending it. Phones dial again. */
  close(): void {
    this.closed = true;
    this.reviewTimer.clear();
    for (const attendee of this.attendees.values()) attendee.close();
  }

  private async write(action: RideAction): Promise<ErrorCode | null> {
    try {
      const { record, refusal } = await this.ports.store.apply(this.ride.id, action);
      this.update(record);
      return refusal;
    } catch (error) {
      this.ports.onError?.(error);
      return 'unavailable';
    }
  }

  private async admit(attendee: Attendee, intent: SeatIntent): Promise<void> {
    const { userId, deviceId, arrivalOrder } = attendee.who;
    const leaving = intent === 'leave' || intent === 'enterThenLeave';
    const member = memberOf(this.ride, userId);
    const holdsSeat = !leaving && member?.state === 'riding' && member.deviceId === deviceId;
    const refusal = holdsSeat ? null : await this.write({ type: 'connect', userId, deviceId, intent });

    if (refusal === 'replaced' || refusal === 'no_entitlement') return attendee.close(refusal);
    if (refusal === 'not_member' || refusal === 'ride_ended') return attendee.close(closeReason(this.ride, userId));
    if (leaving && !refusal) return attendee.close('left');
    if (refusal || this.closed || attendee.isClosed) return attendee.close();

    const other = this.attendees.get(userId);
    if (other && !other.isClosed) {
      const reason = other.who.deviceId === deviceId ? undefined : 'replaced';
      if (other.who.arrivalOrder > arrivalOrder) return attendee.close();
      // A request names no device, so the rules cannot make an older one yield while its rider waits.
      if (reason && intent === 'resume') return attendee.close(reason);
      other.close(reason);
    }
    this.attendees.set(userId, attendee);
    this.place([attendee]);
  }

  private admitTwin(twin: Attendee): void {
    const seat = this.seats.of(twin.who.userId);
    if (twin.isClosed || seat?.attendee?.who.deviceId !== twin.who.deviceId) return twin.close();
    seat.twin?.close();
    [seat.twin, twin.seat, twin.stage] = [twin, seat, 'seated'];
    twin.emit('twin:open', { serverNowMs: this.ports.clock.nowMs() });
  }

  /** Seats, parks or closes each socket, by what the record says of its person. */
  private place(attendees: Attendee[]): void {
    const { ride } = this;
    for (const attendee of attendees) {
      const { userId, deviceId } = attendee.who;
      const member = memberOf(ride, userId);
      const seat = this.seats.of(userId);
      if (attendee.isClosed) {
        this.attendees.delete(userId);
      } else if (seat && member) {
        if (member.deviceId !== null && member.deviceId !== deviceId) attendee.close('replaced');
        else if (attendee.stage !== 'seated') this.seatAttendee(attendee, seat, member.deviceId === null);
      } else if (attendee.stage === 'seated' || !pendingRequestOf(ride, userId)) {
        attendee.close(
          member?.state === 'dropped' && attendee.stage === 'seated' ? undefined : closeReason(ride, userId),
        );
      } else if (attendee.stage === 'admitting') {
        attendee.stage = 'waiting';
        attendee.emit('request:wait', {
          ride: { id: ride.id, name: ride.name },
          serverNowMs: this.ports.clock.nowMs(),
        });
      }
    }
  }

  private seatAttendee(attendee: Attendee, seat: Seat, unclaimed: boolean): void {
    const { userId, deviceId } = attendee.who;
    const { queue, playback } = this.ride;
    const serverNowMs = this.ports.clock.nowMs();
    attendee.stage = 'seated';
    attendee.seat = seat;
    seat.attendee = attendee;
    this.seats.hear(seat, serverNowMs, attendee.presence);
    const roster = rosterFor(this.ride, this.seats, userId);
    attendee.emit('ride:snapshot', { ...roster, selfId: userId, music: { queue, playback }, serverNowMs });
    if (unclaimed) void this.write({ type: 'connect', userId, deviceId, intent: 'resume' });
  }

  /** Presence is applied before this first yields, so a mute stops the very next frame. */
  private async handleEvent(attendee: Attendee, name: unknown, payload: unknown): Promise<EventReply> {
    const event = parseRiderEvent(name, payload);
    if (!event) return { ok: false, code: 'invalid_input' };
    const { seat } = attendee;
    if (event.name === 'presence:set') {
      attendee.presence = event.payload;
      if (seat) this.seats.hear(seat, this.ports.clock.nowMs(), event.payload);
      return { ok: true };
    }
    if (event.name === 'presence:speak') {
      if (!seat) return { ok: false, code: 'not_member' };
      if (!seat.presence.muted) this.seats.broadcast('presence:speak', { slot: seat.slot, ...event.payload }, seat);
      return { ok: true };
    }
    if (!seat && (event.name !== 'ride:leave' || attendee.stage !== 'waiting'))
      return { ok: false, code: 'not_member' };

    const refusal = await this.write(actionFor(event, attendee.who.userId));
    const playback = event.name === 'playback:write' && { playback: this.ride.playback };
    return refusal ? { ok: false, code: refusal, ...playback } : { ok: true, ...playback };
  }

  private keepSeats(): void {
    this.seats.keepFor(
      seatedMembers(this.ride).map(({ userId }) => userId),
      this.ports.clock.nowMs(),
    );
    this.scheduleReview();
  }

  private scheduleReview(): void {
    const nowMs = this.ports.clock.nowMs();
    const dueMs = Math.min(this.seats.nextReviewMs(nowMs), nextDeadlineMs(this.ride));
    if (dueMs === Infinity) return this.reviewTimer.clear();
    this.reviewTimer.set(Math.max(dueMs, this.timedWriteAtMs + TIMED_WRITE_GAP_MS) - nowMs, () => this.review());
  }

  private review(): void {
    const nowMs = this.ports.clock.nowMs();
    const userIds = this.seats.review(nowMs);
    if (userIds.length > 0 || nextDeadlineMs(this.ride) <= nowMs) {
      this.timedWriteAtMs = nowMs;
      if (!this.timedWriteUnderWay) {
        this.timedWriteUnderWay = true;
        void this.write(userIds.length > 0 ? { type: 'drop', userIds } : { type: 'tick' }).then(() => {
          this.timedWriteUnderWay = false;
        });
      }
    }
    this.scheduleReview();
  }
}
