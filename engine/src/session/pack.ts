import { RIDE } from '@gcv/protocol';
import type { Presence, Roster, RosterRider } from '@gcv/protocol';
import type { News } from '../announcements/phrases';
import type { RiderView } from './types';

export interface PackListener {
  onNews(news: News): void;
  onNewsOutdated(kind: News['kind'], subjectId: string): void;
  /** Nothing more of what this rider was saying should be played. */
  onSilenced(slot: number): void;
}

/** iOS may suspend the app during a call, so a rider who shared one has not lost their connection. */
const isLost = (rider: RosterRider) => rider.connection === 'reconnecting' && !rider.onCall;
const isAudible = (rider: RosterRider) => !rider.muted && !rider.onCall && rider.connection === 'connected';

/** The riders and requests as the server last told of them, and the news in each change. */
export class Pack {
  roster: Roster | null = null;
  selfId = '';

  constructor(private readonly listener: PackListener) {}

  get isHost(): boolean {
    return this.roster?.ride.hostId === this.selfId;
  }

  setPresence(presence: Presence): void {
    if (!this.roster) return;
    const riders = this.roster.riders.map((rider) => {
      const { displayName, joinedAtMs, slot } = rider;
      return rider.userId === presence.userId ? { displayName, joinedAtMs, slot, ...presence } : rider;
    });
    this.setRoster({ ...this.roster, riders });
  }

  setRoster({ ride, riders, requests }: Roster): void {
    const { listener, roster: before, isHost: wasHost } = this;
    this.roster = { ride, riders, requests };
    if (before) this.compareRiders(before.riders, riders);
    if (before && this.isHost && !wasHost) listener.onNews({ kind: 'host', subjectId: this.selfId, name: '' });

    const earlier = before?.requests ?? [];
    for (const { id } of earlier) {
      if (!requests.some((each) => each.id === id)) listener.onNewsOutdated('asks', id);
    }
    for (const { id, displayName } of requests) {
      if (!earlier.some((each) => each.id === id)) listener.onNews({ kind: 'asks', subjectId: id, name: displayName });
    }
  }

  /** When the next rider stops being new, in server time. */
  newUntilMs(serverNowMs: number): number {
    const endsMs = (this.roster?.riders ?? []).map(({ joinedAtMs }) => joinedAtMs + RIDE.newRiderMs);
    return Math.min(...endsMs.filter((endMs) => endMs > serverNowMs));
  }

  /** The rider's own tile shows what this phone knows: the server's word on it may be late. */
  views(
    self: Pick<RiderView, 'muted' | 'speaking' | 'onCall' | 'reconnecting'>,
    speakingSlots: readonly number[],
    serverNowMs: number,
  ): RiderView[] {
    return (this.roster?.riders ?? []).map((rider) => ({
      userId: rider.userId,
      displayName: rider.displayName,
      isSelf: rider.userId === this.selfId,
      isHost: rider.userId === this.roster?.ride.hostId,
      isNew: serverNowMs < rider.joinedAtMs + RIDE.newRiderMs,
      speaking: speakingSlots.includes(rider.slot),
      muted: rider.muted,
      onCall: rider.onCall === true,
      reconnecting: isLost(rider),
      ...(rider.userId === this.selfId && self),
    }));
  }

  private compareRiders(before: RosterRider[], after: RosterRider[]): void {
    const { listener } = this;
    for (const subjectId of new Set([...before, ...after].map(({ userId }) => userId))) {
      if (subjectId === this.selfId) continue;
      const [was, is] = [before, after].map((riders) => riders.find(({ userId }) => userId === subjectId));
      const name = (is ?? was)!.displayName;
      // A restarted server gives out slots afresh.
      if (was && (was.slot !== is?.slot || (isAudible(was) && !isAudible(is)))) listener.onSilenced(was.slot);
      if (was && isLost(was) && !(is && isLost(is))) listener.onNewsOutdated('lost', subjectId);
      if (!was || !is) listener.onNews({ kind: is ? 'joined' : 'left', subjectId, name });
      else if (isLost(is) && !isLost(was)) listener.onNews({ kind: 'lost', subjectId, name });
    }
  }
}
