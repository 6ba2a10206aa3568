import type { RideAudioCore, RideAudioDsp } from '../../modules/ride-audio/core';
import { createNativeAudio } from '../../src/services/nativeAudio';
import { createNativeClock } from '../../src/services/nativeClock';

// This runs inside `host.cpp`, not in Node.

interface Host {
  input(): string;
  finish(output: string): void;
  /** The two calls of Swift and Kotlin, made at once and on this thread. */
  capture(samples: ArrayBuffer, rateHz: number, ageMs: number): void;
  render(count: number, delayMs: number): number[];
  /** From another thread, while JavaScript stands still. */
  muteFromSystem(): void;
  startCard(sound: ArrayBuffer, rateHz: number): void;
  setCardGain(gain: number): void;
  stopCard(): number[];
  /** How many locks and allocations the card's calls have made. */
  audioThreadFaults(): number;
  /** Commits such a fault, to show that it would be counted. */
  lockOnAudioThread(): void;
}

const globals = globalThis as unknown as { host: Host; NitroModulesProxy: { createHybridObject<T>(name: string): T } };

export const { host } = globals;
export const core = globals.NitroModulesProxy.createHybridObject<RideAudioCore>('RideAudioCore');
export const dspBinding = globals.NitroModulesProxy.createHybridObject<RideAudioDsp>('RideAudioDsp');
export const clock = createNativeClock(core);
export const wait = (delayMs: number) => new Promise<void>((done) => clock.after(delayMs, done));

export async function until(condition: () => boolean) {
  const limitMs = clock.nowMs() + 60_000;
  while (!condition()) {
    if (clock.nowMs() > limitMs) throw new Error(`Never true: ${condition}`);
    await wait(5);
  }
}

/** The app's audio adapter, with the Swift and Kotlin half left out: the scenario starts the card. */
export const createDevice = () =>
  createNativeAudio(
    {
      requestMicrophone: async () => true,
      start: async () => 'started',
      stop: async () => {},
      addListener: () => ({ remove() {} }),
    },
    core,
    clock,
  );
