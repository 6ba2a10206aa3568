import type { SpeakerTiming } from './bridge';

/** Added to the lead after each gap, so that a slow machine soon stops having them. */
const LEAD_STEP_MS = 5;
const MAX_SPARE_MS = 100;
/** After this long, half of the lead that was never needed is given back. */
const REVIEW_MS = 1500;

/**
 * The few blocks between the worker and the speaker. The device takes `burstMs` of sound at a time and messages
 * only arrive between its bursts, so one burst ahead is the least that can play without gaps.
 */
export function createSpeakerQueue(
  rateHz: number,
  { burstMs, blockMs }: SpeakerTiming,
  askForBlock: (playsInMs: number) => void,
) {
  const blocks: Float32Array[] = [];
  let playedOfFirst = 0;
  let queuedSamples = 0;
  let awaitedBlocks = 0;
  let spareMs = 0;
  let unneededMs = Infinity;
  let sinceReviewMs = 0;
  let starvedMs = 0;
  let flowing = false;
  const toMs = (samples: number) => (samples * 1000) / rateHz;
  const leadMs = () => toMs(queuedSamples) + awaitedBlocks * blockMs;

  function review(playedMs: number): void {
    unneededMs = Math.min(unneededMs, toMs(queuedSamples));
    sinceReviewMs += playedMs;
    if (sinceReviewMs < REVIEW_MS) return;
    spareMs = Math.max(0, spareMs - unneededMs / 2);
    unneededMs = Infinity;
    sinceReviewMs = 0;
  }

  return {
    add(block: Float32Array): void {
      awaitedBlocks--;
      queuedSamples += block.length;
      blocks.push(block);
    },

    /** Fills `output`, which starts silent. Returns how long the worker has left the speaker with nothing. */
    play(output: Float32Array): number {
      let filled = 0;
      for (let first = blocks[0]; first && filled < output.length; first = blocks[0]) {
        output[filled++] = first[playedOfFirst++]!;
        if (playedOfFirst < first.length) continue;
        blocks.shift();
        playedOfFirst = 0;
      }
      queuedSamples -= filled;

      const whole = filled === output.length;
      if (flowing && !whole) spareMs = Math.min(MAX_SPARE_MS, spareMs + LEAD_STEP_MS);
      review(toMs(output.length));
      flowing = whole;
      starvedMs = whole ? 0 : starvedMs + toMs(output.length);

      for (; leadMs() < burstMs + spareMs; awaitedBlocks++) askForBlock(leadMs());
      return starvedMs;
    },
  };
}
