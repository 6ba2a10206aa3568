import { RideLink } from '../link/rideLink';
import type { LinkPorts } from '../link/rideLink';
import type { SavedState } from './savedState';
import type { SessionPorts } from './types';

/** Leaves that the server has yet to hear of. They outlive the ride, a lost signal and the app. */
export class Departures {
  private readonly underWay = new Map<string, { link: RideLink; delivered: Promise<void> }>();

  constructor(
    private readonly ports: LinkPorts & Pick<SessionPorts, 'readToken'>,
    private readonly saved: SavedState,
  ) {}

  add(link: RideLink): void {
    const { rideId } = link.claim;
    this.cancel(rideId);
    this.saved.change(({ leaves }) => ({ leaves: [...leaves, { ...link.claim }] }));
    const delivered = new Promise<void>((resolve) =>
      link.leave(() => {
        this.cancel(rideId);
        resolve();
      }),
    );
    this.underWay.set(rideId, { link, delivered });
  }

  cancel(rideId: string): void {
    this.underWay.get(rideId)?.link.stop();
    this.underWay.delete(rideId);
    this.saved.change(({ leaves }) => ({ leaves: leaves.filter((each) => each.rideId !== rideId) }));
  }

  restore(claim: RideLink['claim']): void {
    if (this.underWay.has(claim.rideId)) return;
    const link = new RideLink(this.ports, claim, { onEnd() {} });
    this.add(link);
    link.start(this.ports.readToken());
  }

  /** The server refuses a new ride while it thinks that the last one goes on, so try again now. */
  hurry(): void {
    for (const { link } of this.underWay.values()) if (!link.isOpen) link.redialNow();
  }

  /** Settles once every leave is delivered, or after `limitMs`. */
  delivered(limitMs: number): Promise<void> {
    return new Promise((resolve) => {
      const cancel = this.ports.clock.after(limitMs, resolve);
      void Promise.all([...this.underWay.values()].map(({ delivered }) => delivered)).then(() => {
        cancel();
        resolve();
      });
    });
  }
}
