import { LINK } from '@gcv/protocol';
import type { OwnPresence, Presence, ServerEventName, ServerEvents } from '@gcv/protocol';
import { Arrivals } from '../link/arrivals';
import type { Attendee } from './attendee';

const SLOTS = 256;

/** What is live about a rider. It outlasts their sockets, and is never stored. */
export interface Seat {
  readonly userId: string;
  readonly slot: number;
  attendee: Attendee | null;
  /** A second socket of the same device, which carries copies of the voice. */
  twin: Attendee | null;
  readonly arrivals: Arrivals;
  presence: OwnPresence;
  heardAtMs: number;
  reconnecting: boolean;
}

export const presenceOf = ({ userId, presence, reconnecting }: Seat): Presence => ({
  userId,
  ...presence,
  connection: reconnecting ? 'reconnecting' : 'connected',
});

/** The riders of one ride, and how lately each was heard from. */
export class Seats {
  all: Seat[] = [];
  private lastSlot = -1;

  of(userId: string): Seat | undefined {
    return this.all.find((seat) => seat.userId === userId);
  }

  keepFor(userIds: string[], nowMs: number): void {
    this.all = userIds.map((userId) => this.of(userId) ?? this.newSeat(userId, nowMs));
  }

  broadcast<Name extends ServerEventName>(name: Name, payload: ServerEvents[Name], except?: Seat): void {
    for (const seat of this.all) if (seat !== except) seat.attendee?.emit(name, payload);
  }

  hear(seat: Seat, nowMs: number, presence = seat.presence): void {
    const changed =
      seat.reconnecting || presence.muted !== seat.presence.muted || presence.onCall !== seat.presence.onCall;
    seat.heardAtMs = nowMs;
    seat.presence = presence;
    seat.reconnecting = false;
    if (changed) this.broadcast('presence:change', presenceOf(seat), seat);
  }

  /** Marks who has gone quiet, and returns who has been quiet for so long that they are gone. */
  review(nowMs: number): string[] {
    for (const seat of this.all) {
      if (seat.reconnecting || nowMs < seat.heardAtMs + LINK.reconnectingAfterMs) continue;
      seat.reconnecting = true;
      this.broadcast('presence:change', presenceOf(seat), seat);
    }
    return this.all.filter((seat) => nowMs >= seat.heardAtMs + LINK.goneAfterMs).map((seat) => seat.userId);
  }

  /** Never more than 3 s away while there are seats: a rider who is heard again can go quiet again. */
  nextReviewMs(nowMs: number): number {
    const dueMs = ({ heardAtMs, reconnecting }: Seat) =>
      reconnecting
        ? Math.min(heardAtMs + LINK.goneAfterMs, nowMs + LINK.reconnectingAfterMs)
        : heardAtMs + LINK.reconnectingAfterMs;
    return Math.min(...this.all.map(dueMs));
  }

  /** A seat new to this process starts with a full 60 s, and shows as muted until its phone says otherwise. */
  private newSeat(userId: string, nowMs: number): Seat {
    const seat: Seat = {
      userId,
      slot: this.freeSlot(),
      attendee: null,
      twin: null,
      arrivals: new Arrivals((rescued) => seat.attendee?.emit('voice:holdup', { rescued })),
      presence: { muted: true },
      heardAtMs: nowMs,
      reconnecting: false,
    };
    return seat;
  }

  // Slots go round, so a frame still on its way is never taken for the next rider's.
  private freeSlot(): number {
    do this.lastSlot = (this.lastSlot + 1) % SLOTS;
    while (this.all.some(({ slot }) => slot === this.lastSlot));
    return this.lastSlot;
  }
}
