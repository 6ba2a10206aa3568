import { positionAt } from '@gcv/protocol';
import type { EventReply, MusicChange, MusicState, PlaybackChange, PlaybackState, QueueItem } from '@gcv/protocol';
import type { MusicLink } from './types';

/** This phone's copy of the pack's queue and playback, and its writes to them. */
export class SharedQueue {
  /** The current song first. The same array until it changes. */
  items: readonly QueueItem[] = [];
  playback: PlaybackState = { itemId: null, playing: false, positionMs: 0, updatedAtServer: 0, version: 0 };
  private lastWrite: Promise<EventReply> | null = null;

  constructor(
    private readonly link: MusicLink,
    private readonly onChange: () => void,
  ) {}

  replace({ queue, playback }: MusicState): void {
    this.items = queue;
    this.playback = playback;
    this.onChange();
  }

  /** A write's reply and its broadcast carry the same change, in either order. */
  apply({ playback, added, removedIds }: MusicChange): void {
    if (playback.version > this.playback.version) this.playback = playback;
    const fresh = added.filter(({ id }) => !this.items.some((item) => item.id === id));
    const kept = [...this.items, ...fresh].filter(({ id }) => !removedIds.includes(id));
    const current = kept.findIndex(({ id }) => id === this.playback.itemId);
    const items = current < 0 ? [] : kept.slice(current);
    if (fresh.length > 0 || items.length !== this.items.length) this.items = items;
    this.onChange();
  }

  /** Runs past the song's end until the server moves on. */
  positionMs(): number {
    return positionAt(this.playback, this.link.serverNowMs());
  }

  /**
   * A write names the version that the rider saw, so two riders skipping at once move on by one song.
   * One rider's quick presses each name the outcome of the press before, so all of them count.
   */
  write(change: PlaybackChange): Promise<EventReply> {
    const write = this.lastWrite
      ? // A press that waited behind one that got no answer is too old to send.
        this.lastWrite.then((earlier) => (earlier.playback ? this.send(earlier.playback.version, change) : earlier))
      : this.send(this.playback.version, change);
    this.lastWrite = write;
    void write.then(() => {
      if (this.lastWrite === write) this.lastWrite = null;
    });
    return write;
  }

  private async send(version: number, change: PlaybackChange): Promise<EventReply> {
    const reply = await this.link.request('playback:write', { version, change });
    if (reply.playback) this.apply({ playback: reply.playback, added: [], removedIds: [] });
    return reply;
  }
}
