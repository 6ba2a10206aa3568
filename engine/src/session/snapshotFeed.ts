import type { Cancel } from '../ports';
import { IDLE_SNAPSHOT } from './defaults';
import type { Snapshot } from './types';

/** Hands out snapshots. Each part keeps its identity until it changes, so a screen redraws only what did. */
export class SnapshotFeed {
  current = IDLE_SNAPSHOT;
  private readonly listeners = new Set<(snapshot: Snapshot) => void>();

  subscribe(listener: (snapshot: Snapshot) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  publish(next: Snapshot): void {
    const { current } = this;
    // The music keeps its own identity, and a long queue is not worth comparing.
    const changes = (Object.entries(next) as [keyof Snapshot, unknown][]).filter(
      ([key, value]) =>
        value !== current[key] && (key === 'music' || JSON.stringify(value) !== JSON.stringify(current[key])),
    );
    if (changes.length === 0) return;
    this.current = { ...current, ...Object.fromEntries(changes) };
    // A listener may dispatch, so each is given the latest rather than the one that began the loop.
    for (const listener of [...this.listeners]) listener(this.current);
  }
}
