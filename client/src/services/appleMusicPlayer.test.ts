import { VirtualClock } from '@gcv/engine/testing';
import { expect, test } from 'vitest';
import { AppleMusicPlayer } from './appleMusicPlayer';

const item = (name, catalogSongId = name) => ({
  id: name,
  catalogSongId,
  title: name,
  artist: '',
  durationMs: 200_000,
});

/** Each call that needs Apple's servers takes 100 ms, and a song named "missing" is not in the store. */
function setUp(changes = {}) {
  const clock = new VirtualClock();
  const delay = () => new Promise((resolve) => clock.after(100, resolve));
  const native = { entries: [], entry: -1, state: 'stopped', positionMs: 0 };
  const player = new AppleMusicPlayer({
    isAuthorized: () => true,
    hasSubscription: async () => true,
    async load(id) {
      await delay();
      if (id !== 'missing') Object.assign(native, { entries: [id], entry: 0, state: 'paused' });
      return id !== 'missing';
    },
    async append(id) {
      await delay();
      return id !== 'missing' && native.entries.push(id) > 0;
    },
    play: () => delay().then(() => void (native.state = 'playing')),
    pause: async () => void (native.state = 'paused'),
    seek: async (positionMs) => void (native.positionMs = positionMs),
    unload: async () => void Object.assign(native, { entries: [], entry: -1, state: 'stopped' }),
    status: async () => native,
    ...changes,
  });
  async function play(song, positionMs = 0) {
    const playing = player.play({ song, positionMs });
    await clock.advance(1000);
    return playing;
  }
  async function lineUp(following) {
    for (let poll = 0; poll < 20; poll++) {
      player.lineUp(following);
      await clock.advance(50);
    }
  }
  return { clock, native, player, play, lineUp };
}

test('plays a song from a position, and resumes it without loading it again', async () => {
  const { native, player, play, lineUp } = setUp();
  expect(await play(item('a'), 60_000)).toBe('playable');
  expect(await player.status()).toMatchObject({ itemId: 'a', state: 'playing' });
  expect(native.positionMs).toBeGreaterThanOrEqual(60_000);
  await lineUp([item('b')]);
  player.pause();
  await play(item('a'));
  expect(native).toMatchObject({ entries: ['a', 'b'], state: 'playing' });
});

test.each([
  ['needsPermission', { isAuthorized: () => false }, 'a'],
  ['needsSubscription', { hasSubscription: async () => false }, 'a'],
  ['unavailable', {}, 'missing'],
])('reports %s and plays nothing', async (playability, changes, name) => {
  const { native, play } = setUp(changes);
  expect(await play(item(name))).toBe(playability);
  expect(native.state).toBe('stopped');
});

test.each([0, 50, 150].flatMap((ms) => ['pause', 'stop'].map((how) => [how, ms])))(
  'a %s %i ms into a play leaves the player silent',
  async (how, ms) => {
    const { clock, native, player } = setUp();
    void player.play({ song: item('a'), positionMs: 0 });
    await clock.advance(ms);
    player[how]();
    await clock.advance(1000);
    expect(native.state).not.toBe('playing');
  },
);

test('tells one song that is queued twice from itself', async () => {
  const { native, player, play, lineUp } = setUp();
  await play(item('first', 'same'));
  await lineUp([item('second', 'same'), item('third')]);
  expect(native.entries).toEqual(['same', 'same', 'third']);
  native.entry = 1;
  expect((await player.status()).itemId).toBe('second');
});

test("lines up nothing past a song that this rider's store lacks", async () => {
  const { native, play, lineUp } = setUp();
  await play(item('a'));
  await lineUp([item('b'), item('missing'), item('d')]);
  expect(native.entries).toEqual(['a', 'b']);
});

test('a search leaves out what the server would refuse to queue', async () => {
  const { player } = setUp({ search: async () => [item('a'), { ...item('unreleased'), durationMs: 0 }] });
  expect((await player.search('x')).map(({ title }) => title)).toEqual(['a']);
});
