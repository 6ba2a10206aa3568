import { expect, vi } from 'vitest';
import { likenessTo } from './harness';

/** Other words in the same voice reach about 0.3, and the same words at the wrong pitch no more. */
const SAME_SPEECH = 0.6;

/** Repeats a check on real-time sound, which a starved machine breaks up for a while whatever the app does. */
export const onceSteady = (check: () => Promise<void>) => vi.waitFor(check, { timeout: 60_000 });

export function expectSameSpeech(speech: Float32Array, heard: Float32Array): void {
  expect(likenessTo(speech, heard)).toBeGreaterThan(SAME_SPEECH);
}

export const hears = (rider: { listen(durationMs: number): Promise<Float32Array> }, speech: Float32Array) =>
  onceSteady(async () => expectSameSpeech(speech, await rider.listen(1500)));
