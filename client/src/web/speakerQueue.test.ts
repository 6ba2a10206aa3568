import { expect, test } from 'vitest';
import { createSpeakerQueue } from './speakerQueue';

const BURST_MS = 512 / 48;

/** A device that takes 512 samples at a time, and a worker whose blocks count upward. */
function speaker() {
  const played = [];
  const leadsMs = [];
  let answered = 0;
  const queue = createSpeakerQueue(48_000, { burstMs: BURST_MS, blockMs: 10 }, (playsInMs) => leadsMs.push(playsInMs));
  function run(bursts, isWorkerBusy = (_burst) => false) {
    let starvedMs = 0;
    for (let burst = 0; burst < bursts; burst++) {
      for (let quantum = 0; quantum < 4; quantum++) {
        const output = new Float32Array(128);
        starvedMs = queue.play(output);
        if (bursts < 1000) played.push(...output);
      }
      if (isWorkerBusy(burst)) continue;
      for (; answered < leadsMs.length; answered++) {
        queue.add(Float32Array.from({ length: 480 }, (_, i) => answered * 480 + i + 1));
      }
    }
    return starvedMs;
  }
  return { played, leadsMs, run };
}

test('plays every sample in order with no gap, asking only one burst ahead', () => {
  const { played, leadsMs, run } = speaker();
  run(200);
  expect(played.slice(512).every((sample, i) => sample === i + 1)).toBe(true);
  expect(Math.max(...leadsMs)).toBeLessThan(BURST_MS);
});

test('asks earlier once a slow worker has caused gaps, and gives the delay back when it recovers', () => {
  const { played, leadsMs, run } = speaker();
  const oftenBusy = (burst) => burst % 10 > 7;
  run(100, oftenBusy);
  played.length = 0;
  run(900, oftenBusy);
  expect(played).not.toContain(0);

  run(2000);
  expect(Math.max(...leadsMs.slice(-100))).toBeLessThan(BURST_MS + 1);
});

test('piles up no requests behind a stuck worker, and says how long it has been starved', () => {
  const { leadsMs, run } = speaker();
  expect(run(600, () => true)).toBeCloseTo(600 * BURST_MS);
  expect(leadsMs).toHaveLength(2);
});
