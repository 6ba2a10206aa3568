import type { SpeakerTiming } from './bridge';

/** Time for the worker to finish cleaning a block, render one and post it. */
const MIN_LEAD_MS = 5;
/** Added to the lead after each gap, so that a slow machine soon stops having them. */
const LEAD_STEP_MS = 5;
const MAX_LEAD_MS = 100;
/** After this long, half of the lead that was never needed is given back, and a millisecond at least. */
const REVIEW_MS = 3000;
/** Blocks are ordered this early, so that a device which runs late and then catches up finds them waiting. */
const NOTICE_MS = 40;

/**
 * The few blocks between the worker and the speaker. Each is ordered well ahead, with the time at which to make it:
 * as late as is safe, because until then the playout buffers can still use what arrives.
 */
export function createSpeakerQueue(
  rateHz: number,
  { burstMs, blockMs }: SpeakerTiming,
  order: (dueInMs: number) => void,
) {
  const blocks: Float32Array[] = [];
  let playedOfFirst = 0;
  let queuedSamples = 0;
  let awaitedBlocks = 0;
  let leadMs = MIN_LEAD_MS;
  let unneededMs = Infinity;
  let sinceReviewMs = 0;
  let starvedMs = 0;
  let flowing = false;
  const toMs = (samples: number) => (samples * 1000) / rateHz;
  const orderedMs = () => toMs(queuedSamples) + awaitedBlocks * blockMs;

  function review(playedMs: number): void {
    unneededMs = Math.min(unneededMs, toMs(queuedSamples));
    sinceReviewMs += playedMs;
    if (sinceReviewMs < REVIEW_MS) return;
    leadMs = Math.max(MIN_LEAD_MS, leadMs - Math.max(1, unneededMs / 2));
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
      if (flowing && !whole) leadMs = Math.min(MAX_LEAD_MS, leadMs + LEAD_STEP_MS);
      review(toMs(output.length));
      flowing = whole;
      starvedMs = whole ? 0 : starvedMs + toMs(output.length);

      for (; orderedMs() < burstMs + leadMs + NOTICE_MS; awaitedBlocks++) order(orderedMs() - leadMs);
      return starvedMs;
    },
  };
}
