import { AUDIO, DUCKING } from '@gcv/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { silence } from '../../testing';
import { rideScripts, runScript } from '../../testing/eventfulRide';
import { largestStep, measureTone, musicAlone } from '../../testing/packMusic';

const SPOKEN_MS_PER_CHARACTER = 60;
const TOLERANCE = 0.005;

async function listenTo(script, playPackMusic) {
  const { ride, talkers, speaker, announcements } = await runScript(script, playPackMusic, { setDucked() {} });
  for (const talker of talkers) talker.audio.microphone = silence;
  await ride.advance(4000);
  return { sound: speaker.sound(), playsAtMs: speaker.playsAtMs, announcements };
}

/** The stretches in which the speaker ran without a break, as block numbers, less the fade with which each starts. */
function unbrokenRuns(playsAtMs) {
  const starts = playsAtMs.flatMap((atMs, block) => (atMs - playsAtMs[block - 1] === AUDIO.blockMs ? [] : [block]));
  return starts.map((start, run) => [start + 2, starts[run + 1] ?? playsAtMs.length]);
}

test('whatever happens, the gain stays from 0.2 to 1, is continuous, is low under speech and is 1 within 2 s', async () => {
  const seen = { speech: 0, low: 0, whole: 0, announcements: 0, breaks: 0 };
  await fc.assert(
    fc.asyncProperty(rideScripts, async (script) => {
      const { sound, playsAtMs, announcements } = await listenTo(script, true);
      const voices = (await listenTo(script, false)).sound;
      const music = musicAlone(sound, voices);
      const blocks = (samples, from, to) => samples.subarray(from * AUDIO.blockSamples, to * AUDIO.blockSamples);
      const isAnnounced = (atMs) =>
        announcements.some(
          (each) => atMs >= each.atMs - 30 && atMs <= each.atMs + each.text.length * SPOKEN_MS_PER_CHARACTER,
        );
      const faults = [];
      let heardAtMs = playsAtMs[0];

      for (const [from, to] of unbrokenRuns(playsAtMs)) {
        expect(largestStep(blocks(music, from, to))).toBeLessThan(0.002);
        let voicedBlocks = 0;
        measureTone(blocks(music, from, to)).forEach(({ gain }, index, readings) => {
          const [block, atMs] = [from + index, playsAtMs[from + index]];
          const isVoiced = blocks(voices, block, block + 3).some((sample) => sample > 0.01);
          voicedBlocks = isVoiced ? voicedBlocks + 1 : 0;
          if (isVoiced || isAnnounced(atMs)) heardAtMs = atMs;
          const fault = (name) => faults.push(`${name}: ${gain} at block ${block}`);

          if (gain < DUCKING.gain - TOLERANCE || gain > 1 + TOLERANCE) fault('out of range');
          if (gain - readings[index - 1]?.gain > 0.016 + TOLERANCE) fault('rose too fast');
          if (atMs - heardAtMs >= 2000 && ++seen.whole && gain < 1 - TOLERANCE) fault('left low');
          if (voicedBlocks >= 50 && ++seen.speech && gain < DUCKING.gain + TOLERANCE) seen.low++;
        });
      }
      seen.announcements += announcements.length;
      seen.breaks += unbrokenRuns(playsAtMs).length - 1;
      expect(faults.slice(0, 3)).toEqual([]);
    }),
    { numRuns: 20, endOnFailure: true },
  );
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(0);
  // Not all of it: a second talker takes 200 ms to count, and the first may stop dead meanwhile.
  expect(seen.low / seen.speech).toBeGreaterThan(0.95);
});
