import { VirtualClock } from '@gcv/engine/testing';
import { expect, test } from 'vitest';
import { feedSpeaker } from './speakerFeed';
import { createSpeakerQueue } from './speakerQueue';

const BURST_MS = 512 / 48;

/** A device that takes 512 samples at a time, joined to a worker whose blocks hold the time they were made. */
function speaker() {
  const clock = new VirtualClock(1);
  const machine = { workerLateMs: () => 0, deviceLateMs: () => 0 };
  const port = { postMessage: (block) => clock.after(machine.workerLateMs(), queue.add.bind(null, block.slice())) };
  const queue = createSpeakerQueue(48_000, { burstMs: BURST_MS, blockMs: 10 }, (data) => port.onmessage({ data }));
  feedSpeaker({ speaker: port, sampleRateHz: 48_000 }, clock, { render: (block) => block.fill(clock.nowMs()) });

  let burst = 0;
  async function run(seconds) {
    const heard = { gaps: 0, leastWaitMs: Infinity, starvedMs: 0 };
    for (const last = burst + (seconds * 1000) / BURST_MS; burst < last; burst++) {
      await clock.advance(Math.max(0, 1 + burst * BURST_MS + machine.deviceLateMs(burst) - clock.nowMs()));
      for (let quantum = 0; quantum < 4; quantum++) {
        const output = new Float32Array(128);
        heard.starvedMs = queue.play(output);
        if (output.includes(0)) heard.gaps++;
        else heard.leastWaitMs = Math.min(heard.leastWaitMs, clock.nowMs() - output[127]);
      }
    }
    return heard;
  }
  return { machine, run };
}

test('plays without a gap, making blocks only just ahead, though the device runs late and catches up', async () => {
  const { machine, run } = speaker();
  machine.deviceLateMs = (burst) => (burst % 7 === 3 ? 25 : 0);
  await run(3);
  const { gaps, leastWaitMs } = await run(5);
  expect(gaps).toBe(0);
  expect(leastWaitMs).toBeLessThan(8);
});

test('makes blocks earlier once a slow worker has caused gaps, and gives the delay back when it recovers', async () => {
  const { machine, run } = speaker();
  machine.workerLateMs = () => 32;
  await run(10);
  expect((await run(10)).gaps).toBeLessThan(5);

  machine.workerLateMs = () => 0;
  await run(0.2);
  expect((await run(1)).leastWaitMs).toBeGreaterThan(25);
  await run(30);
  expect((await run(1)).leastWaitMs).toBeLessThan(8);
});

test('says how long a stuck worker has starved the speaker', async () => {
  const { machine, run } = speaker();
  machine.workerLateMs = () => 60_000;
  expect((await run(6)).starvedMs).toBeCloseTo(6000, -2);
});
