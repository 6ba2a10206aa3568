import { positionAt, type Song } from '@gcv/protocol';
import { FakeAppleMusic } from './fakeAppleMusic';
import { playSongs } from './packMusic';
import type { SimulatedPhone } from './simulatedPhone';
import { SimulatedRide, type PhoneOptions } from './simulatedRide';

export type Listener = SimulatedPhone & { player: FakeAppleMusic; writes: unknown[] };

/** "Song 1", "Song 2" and so on, from Apple Music. */
export const appleSongs = (count: number, durationMs = 200_000): Song[] =>
  Array.from({ length: count }, (_, index) => ({
    catalogSongId: String(index + 1),
    title: `Song ${index + 1}`,
    artist: '',
    durationMs,
  }));

/** A ride whose phones each have Apple Music, and a note of the playback writes that each has sent. */
export class ListeningPack extends SimulatedRide {
  addListener(name: string, options: PhoneOptions = {}): Listener {
    let player!: FakeAppleMusic;
    const phone = this.addPhone(name, {
      ...options,
      ports: (clock) => ({ appleMusic: (player = new FakeAppleMusic(clock)) }),
    });
    const writes: unknown[] = [];
    phone.audio.setOutput('headphones');
    phone.network.onSent = (sent) =>
      sent.type === 'event' && sent.name === 'playback:write' && writes.push(sent.payload);
    return Object.assign(phone, { player, writes });
  }

  /** Starts the ride and its music, and lets every player settle. */
  async startPlaying(listeners: [Listener, ...Listener[]], songs: Song[]): Promise<void> {
    await this.start(...listeners);
    await playSongs(this, listeners[0], songs);
    await this.advance(5000);
    listeners[0].writes.length = 0;
  }

  /** How far what a rider hears is from where the server has the pack. Infinite for silence or another song. */
  errorMs({ player: { heard } }: Listener): number {
    const { queue, playback } = this.record;
    if (!heard || heard.title !== queue[0]?.title) return Infinity;
    return Math.abs(heard.positionMs - positionAt(playback, this.clock.nowMs()));
  }
}
