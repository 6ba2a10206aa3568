import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../testing';
import { ServerTime } from './serverTime';

function afterTrips(time, offsetMs, startMs, count) {
  const random = seededRandom(startMs);
  for (let sentAtMs = startMs; sentAtMs < startMs + count * 1000; sentAtMs += 1000) {
    const [upMs, downMs] = [50 + random() * 450, 50 + random() * 450];
    time.addTrip(sentAtMs, sentAtMs + upMs + offsetMs, sentAtMs + upMs + downMs);
  }
  return Math.abs(time.offsetMs - offsetMs);
}

describe('server time', () => {
  it('is found to within 40 ms through 50 to 500 ms of jitter', () => {
    for (const startMs of [1, 2, 3, 4, 5]) expect(afterTrips(new ServerTime(), 1.8e12, startMs, 20)).toBeLessThan(40);
  });

  it('does not take one slow answer for the usual round trip', () => {
    const time = new ServerTime();
    for (const [index, tripMs] of [60, 60, 1300, 60].entries())
      time.addTrip(index * 2000, index * 2000 + 30, index * 2000 + tripMs);
    expect(time.roundTripMs).toBe(60);
  });

  it('follows a server whose clock differs, from the first trip', () => {
    const time = new ServerTime();
    afterTrips(time, 1.8e12, 0, 20);
    expect(afterTrips(time, 1.8e12 + 300_000, 20_000, 1)).toBeLessThan(250);
  });
});
