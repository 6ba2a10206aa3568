import { beforeEach, describe, expect, test } from 'vitest';
import { appleSongs, ListeningPack } from '../../testing/listeningPack';
import { press } from '../../testing/packMusic';

let ride, sam, ana;
beforeEach(async () => {
  ride = new ListeningPack();
  [sam, ana] = [ride.addListener('Sam'), ride.addListener('Ana')];
  await ride.startPlaying([sam, ana], appleSongs(8));
});

function expectTogetherOn(title) {
  for (const rider of [sam, ana]) {
    expect(rider.player.heard?.title).toBe(title);
    expect(ride.errorMs(rider)).toBeLessThan(100);
  }
}

describe('the lock screen and earbuds control the whole pack', () => {
  test('pause and play, each sent once', async () => {
    ana.player.become('paused');
    await ride.advance(1000);
    expect([sam.player.heard, ana.player.heard]).toEqual([null, null]);
    ana.player.become('playing');
    await ride.advance(2000);
    expectTogetherOn('Song 1');
    expect(ana.writes.map(({ change }) => change.action)).toEqual(['pause', 'play']);
    expect(sam.writes).toEqual([]);
  });

  test.each([120_000, 0])('a scrub to %i ms is passed on, not undone as drift', async (positionMs) => {
    ana.player.jumpTo(positionMs);
    await ride.advance(2000);
    expectTogetherOn('Song 1');
    expect(Math.abs(sam.player.heard.positionMs - positionMs - 2000)).toBeLessThan(200);
  });

  test('winding on is passed on where it ends', async () => {
    ana.player.become('seeking');
    for (let positionMs = 6000; positionMs < 20_000; positionMs += 1000) {
      ana.player.jumpTo(positionMs);
      await ride.advance(250);
    }
    ana.player.become('playing');
    await ride.advance(2000);
    expectTogetherOn('Song 1');
    expect(sam.player.heard.positionMs).toBeGreaterThan(20_000);
    expect(ana.writes).toHaveLength(1);
  });

  test.each([
    [1, 0],
    [5, 50],
    [5, 300],
    [5, 700],
  ])('%i presses of Next, %i ms apart, all count', async (presses, gapMs) => {
    ana.network.profile = { delayMs: [100, 100] };
    for (let count = 0; count < presses; count++) {
      ana.player.pressNext();
      await ride.advance(gapMs);
    }
    await ride.advance(5000);
    expectTogetherOn(`Song ${1 + presses}`);
  });

  test("Next on the earbuds just after another rider's skip moves on by one song", async () => {
    void press(sam, { action: 'skip' });
    ana.player.pressNext();
    await ride.advance(3000);
    expectTogetherOn('Song 2');
  });
});

describe('what happens to one phone never pauses the pack', () => {
  async function expectOnlyAnaSilent() {
    await ride.advance(4000);
    expect(ana.player.heard).toBeNull();
    expect(ride.errorMs(sam)).toBeLessThan(100);
    expect(ana.writes).toEqual([]);
  }

  test('buffering, after which one seek catches up', async () => {
    void ana.player.stall(5000);
    await expectOnlyAnaSilent();
    await ride.advance(2500);
    expectTogetherOn('Song 1');
    expect([ana.player.seeks, ana.writes]).toEqual([1, []]);
  });

  test('a player that gives up buffering and pauses', async () => {
    void ana.player.stall(5000);
    await ride.advance(1000);
    ana.player.become('paused');
    await ride.advance(7000);
    expectTogetherOn('Song 1');
    expect(ana.writes).toEqual([]);
  });

  test.each([-200, 0, 250])('a phone call reported %i ms after the player stopped', async (lagMs) => {
    ride.clock.after(Math.max(0, -lagMs), () => ana.player.become('paused'));
    ride.clock.after(Math.max(0, lagMs), () => ana.audio.setTaken('call', true));
    await expectOnlyAnaSilent();
    ana.audio.setTaken('call', false);
    await ride.advance(2000);
    expectTogetherOn('Song 1');
  });

  test('the system resuming after a call does not restart a pack that paused meanwhile', async () => {
    ana.audio.setTaken('call', true);
    await ride.finish(press(sam, { action: 'pause' }));
    await ride.advance(3000);
    ana.player.become('playing');
    ana.audio.setTaken('call', false);
    await ride.advance(3000);
    expect([sam.player.heard, ana.player.heard, ana.writes]).toEqual([null, null, []]);
  });

  test('another app taking the sound, which is not fought for', async () => {
    ana.player.become('interrupted');
    await expectOnlyAnaSilent();
  });

  test.each([
    [-200, () => ana.audio.setOutput('headphones')],
    [0, () => press(ana, { action: 'play' })],
    [250, () => ana.player.become('playing')],
  ])('earbuds that come out, reported %i ms after the pause, stay off the loudspeaker', async (lagMs, resume) => {
    ride.clock.after(Math.max(0, -lagMs), () => ana.player.become('paused'));
    ride.clock.after(Math.max(0, lagMs), () => ana.audio.setOutput('speaker'));
    await expectOnlyAnaSilent();
    expect(ana.snapshot.music).toMatchObject({ playability: 'pausedHere', playing: false });

    // Nor does the pack's pausing and playing again bring it out of the loudspeaker.
    for (const action of ['pause', 'play']) await ride.finish(press(sam, { action }));
    await expectOnlyAnaSilent();
    resume();
    await ride.advance(2000);
    expectTogetherOn('Song 1');
    expect(ana.writes).toEqual([]);
  });

  test.each(['unavailable', 'needsSubscription', 'needsPermission'])('a song that is %s here', async (playability) => {
    ana.player.playability = (song) => (song.title === 'Song 2' ? playability : 'playable');
    void press(sam, { action: 'skip' });
    await expectOnlyAnaSilent();
    expect(ana.snapshot.music.playability).toBe(playability);
    void press(sam, { action: 'skip' });
    await ride.advance(1000);
    expectTogetherOn('Song 3');
    expect(ana.snapshot.music.playability).toBe('playable');
  });

  test('a missing song is not held against the next one while the pack is paused', async () => {
    ana.player.playability = () => 'unavailable';
    void press(sam, { action: 'skip' });
    await expectOnlyAnaSilent();
    for (const action of ['pause', 'skip']) await ride.finish(press(sam, { action }));
    await ride.advance(100);
    expect(ana.snapshot.music.playability).toBe('playable');
  });

  test('a player that throws, and is tried again later', async () => {
    ana.player.loadMs = () => {
      throw new Error('No network');
    };
    void press(sam, { action: 'skip' });
    await expectOnlyAnaSilent();
    ana.player.loadMs = () => 0;
    await ride.advance(2500);
    expectTogetherOn('Song 2');
  });

  test('a pause with no signal, which quiets this phone and is not sent later', async () => {
    ana.network.enterAirplaneMode();
    await ride.advance(100);
    expect(await ride.finish(press(ana, { action: 'pause' }))).toBe('unavailable');
    ana.network.restore();
    await expectOnlyAnaSilent();
  });
});
