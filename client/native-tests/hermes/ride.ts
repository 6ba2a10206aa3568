import type { Clock } from '@gcv/engine';
import { SimulatedRide, hum, type SimulatedPhone } from '@gcv/engine/testing';
import { AUDIO } from '@gcv/protocol';
import type { RideAudioDsp } from '../../modules/ride-audio/core';
import { createNativeDsp } from '../../src/services/nativeDsp';

// This runs inside Hermes, not in Node.

export interface RideCase {
  talkers: number;
  /** Whether the measured rider talks as well. */
  talking: boolean;
  seconds: number;
}

export interface RideCost {
  /** The measured phone's JavaScript, for each 20 ms of the ride. */
  msPerFrame: number;
  ridersShownSpeaking: number;
  audibleShare: number;
  globals: string[];
}

const DECODED = Float32Array.from({ length: AUDIO.frameSamples }, (_, index) => 0.1 * Math.sin((index * Math.PI) / 80));

/** In place of the C++ module, whose time is not JavaScript's: any sound is speech, and every frame decodes to a hum. */
const instantDsp: RideAudioDsp = {
  createDenoiser: () => 1,
  createEncoder: () => 2,
  createDecoder: () => 3,
  denoise: (_id, block) => (new Float32Array(block)[1] === 0 ? 0 : 1),
  encode: () => 60,
  decode(_id, _packet, _bytes, frame) {
    new Float32Array(frame).set(DECODED);
    return true;
  },
  release() {},
};

async function measureRide({ talkers, talking, seconds }: RideCase): Promise<RideCost> {
  // Hermes tells the time in whole milliseconds, whose rounding cancels out over thousands of calls.
  let busyMs = 0;
  const timed =
    <Args extends unknown[]>(work: (...args: Args) => void) =>
    (...args: Args) => {
      const startMs = Date.now();
      work(...args);
      busyMs += Date.now() - startMs;
    };

  // All of a phone's work begins with one of its timers or with something that arrives.
  function timeTimers(clock: Clock) {
    const { after } = clock;
    clock.after = (delayMs, run) => after(delayMs, timed(run));
    return {};
  }
  function timeArrivals({ network }: SimulatedPhone) {
    const dial = network.dial.bind(network);
    network.dial = (url, hello, listener) =>
      dial(url, hello, {
        onEvent: timed((event) => listener.onEvent(event)),
        onPacket: timed((bytes) => listener.onPacket(bytes)),
        onClose: (refusal) => listener.onClose(refusal),
      });
  }

  const ride = new SimulatedRide({ dsp: createNativeDsp(instantDsp) });
  const rider = ride.addPhone('Rider', { ports: timeTimers });
  timeArrivals(rider);
  const [, ...others] = await ride.start(rider, ...Array.from({ length: talkers }, (_, index) => `Talker ${index}`));
  for (const phone of talking ? [rider, ...others] : others) phone.audio.microphone = hum();
  await ride.advance(2000);

  let audibleBlocks = 0;
  rider.audio.onOutput = (block) => void (audibleBlocks += block[7] === 0 ? 0 : 1);
  busyMs = 0;
  await ride.advance(seconds * 1000);
  return {
    msPerFrame: busyMs / ((seconds * 1000) / AUDIO.frameMs),
    ridersShownSpeaking: rider.snapshot.riders.filter(({ speaking }) => speaking).length,
    audibleShare: audibleBlocks / ((seconds * 1000) / AUDIO.blockMs),
    globals: ['HermesInternal', 'WebAssembly', 'window', 'performance', 'process'].filter((name) => name in globalThis),
  };
}

export async function measureRides(cases: RideCase[]): Promise<RideCost[]> {
  const costs = [];
  for (const each of cases) costs.push(await measureRide(each));
  return costs;
}
