import { withTestTone, type MusicPlayer, type Playability, type PlayerStatus } from '@gcv/engine';
import { songSchema, type QueueItem, type Song } from '@gcv/protocol';
import type { MusicKit } from '../../modules/apple-music';

/** One filling of MusicKit's queue. */
interface Lineup {
  /** The pack's queue items, in the order of MusicKit's entries. */
  itemIds: string[];
  /** `closed` once a song could not be added: those after it would make Next jump over it for the whole pack. */
  state: 'open' | 'adding' | 'closed';
}

const emptyLineup = (): Lineup => ({ itemIds: [], state: 'closed' });

export class AppleMusicPlayer implements MusicPlayer {
  private readonly kit: MusicKit;
  private lineup = emptyLineup();
  /** The `play` that is still wanted, if any. */
  private wanted: object | null = null;
  /** Native calls may run in any order, so a `play` waits for the pause or stop before it. */
  private silenced: Promise<void> = Promise.resolve();

  constructor(kit: MusicKit) {
    this.kit = kit;
  }

  async search(text: string): Promise<Song[]> {
    const found = await this.kit.search(text);
    return withTestTone(
      text,
      found.flatMap((song) => songSchema.safeParse(song).data ?? []),
    );
  }

  async play(at: { song: QueueItem; positionMs: number }): Promise<Playability> {
    const askedAtMs = performance.now();
    this.wanted = at;
    if (!this.kit.isAuthorized()) return 'needsPermission';
    await this.silenced;
    if ((await this.status()).itemId !== at.song.id) {
      if (!(await this.kit.hasSubscription())) return 'needsSubscription';
      if (this.wanted !== at) return 'playable';
      const lineup = (this.lineup = emptyLineup());
      if (!(await this.kit.load(at.song.catalogSongId))) return this.wanted === at ? 'unavailable' : 'playable';
      lineup.itemIds.push(at.song.id);
      lineup.state = 'open';
    }
    // The pack has moved on while the song loaded.
    if (this.wanted === at) await this.kit.seek(at.positionMs + performance.now() - askedAtMs);
    if (this.wanted === at) await this.kit.play();
    if (!this.wanted) this.pause();
    return 'playable';
  }

  pause(): void {
    this.wanted = null;
    this.silenced = this.kit.pause();
  }

  seek(positionMs: number): Promise<void> {
    return this.kit.seek(positionMs);
  }

  /** MusicKit has no volume. The system's duck lowers it instead. */
  setVolume(): void {}

  stop(): void {
    this.wanted = null;
    this.lineup = emptyLineup();
    this.silenced = this.kit.unload();
  }

  async status(): Promise<PlayerStatus> {
    const { entry, state, positionMs } = await this.kit.status();
    return { itemId: this.lineup.itemIds[entry] ?? null, state, positionMs };
  }

  /** Adds one song a call, because MusicKit misplaces an entry that follows one that it has yet to resolve. */
  lineUp(following: readonly QueueItem[]): void {
    const { lineup } = this;
    const next = following.find(({ id }) => !lineup.itemIds.includes(id));
    if (!next || lineup.state !== 'open') return;
    lineup.state = 'adding';
    void this.kit
      .append(next.catalogSongId)
      .catch(() => false)
      .then((added) => {
        if (added) lineup.itemIds.push(next.id);
        lineup.state = added ? 'open' : 'closed';
      });
  }
}
