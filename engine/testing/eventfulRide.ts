import fc from 'fast-check';
import type { SystemDuck } from '../src';
import { hum, silence } from './fakeAudioDevice';
import { NETWORK_PROFILES } from './networkProfiles';
import { playSongs, press, recordSpeaker, TEST_TONE } from './packMusic';
import type { SimulatedPhone } from './simulatedPhone';
import { SimulatedRide } from './simulatedRide';

interface Cast {
  ride: SimulatedRide;
  listener: SimulatedPhone;
  talker: SimulatedPhone;
}

/** Quiet enough that three at once over the music stay clear of the limiter. */
const VOICE = hum(0.08);

const HAPPENINGS = {
  talks: ({ talker }) => (talker.audio.microphone = VOICE),
  stopsTalking: ({ talker }) => (talker.audio.microphone = silence),
  mutes: ({ talker }) => talker.dispatch({ type: 'mute' }),
  unmutes: ({ talker }) => talker.dispatch({ type: 'unmute' }),
  losesSignal: ({ talker }) => talker.network.enterDeadZone(),
  regainsSignal: ({ talker }) => talker.network.restore(),
  leaves: ({ talker }) => talker.dispatch({ type: 'leave' }),
  isRemoved: ({ listener, talker }) => listener.dispatch({ type: 'remove', userId: talker.userId }),
  takesCall: ({ talker }) => talker.audio.setTaken('call', true),
  endsCall: ({ talker }) => talker.audio.setTaken('call', false),
  skipsSong: ({ talker }) => press(talker, { action: 'skip' }),
  listenerLosesSignal: ({ listener }) => listener.network.enterAirplaneMode(),
  listenerRegainsSignal: ({ listener }) => listener.network.restore(),
  listenerStalls: ({ listener }) => listener.network.stall(1500),
  listenerTakesCall({ ride, listener }) {
    listener.audio.setTaken('call', true);
    ride.clock.after(1200, () => listener.audio.setTaken('call', false));
  },
  listenerDeviceStops: ({ listener }) => listener.audio.stall(),
  listenerChangesOutput({ ride, listener }) {
    listener.audio.setOutput('speaker');
    ride.clock.after(300, () => listener.audio.setOutput('headphones'));
  },
} satisfies Record<string, (cast: Cast) => unknown>;

const MAX_STEPS = 14;

const happenings = fc.constantFrom(...(Object.keys(HAPPENINGS) as (keyof typeof HAPPENINGS)[]));

/** Random rides. Joining, leaving and dropping out bring their own announcements. */
export const rideScripts = fc.record({
  profile: fc.constantFrom('steady' as const, 'cellularJitter' as const, 'loss' as const),
  steps: fc.array(
    fc.record({
      what: fc.oneof({ arbitrary: happenings, weight: 3 }, fc.constantFrom('talks' as const, 'stopsTalking' as const)),
      who: fc.nat(2),
      thenMs: fc.oneof(fc.nat(700), fc.nat(3500)),
    }),
    { minLength: 4, maxLength: MAX_STEPS, size: 'max' },
  ),
});
type RideScript = typeof rideScripts extends fc.Arbitrary<infer Script> ? Script : never;

/** Plays a script to a listener. One rider is talking as it begins, and whoever talks at its end carries on. */
export async function runScript({ profile, steps }: RideScript, playPackMusic: boolean, systemDuck: SystemDuck) {
  const ride = new SimulatedRide();
  const listener = ride.addPhone('Kit', { ports: () => ({ systemDuck }) });
  listener.configure({ playPackMusic, sounds: false });
  listener.audio.setOutput('headphones');
  const [, ...talkers] = await ride.start(listener, 'Sam', 'Ana', 'Bo');
  await playSongs(ride, listener, Array(MAX_STEPS + 1).fill(TEST_TONE));
  for (const talker of talkers) talker.network.profile = NETWORK_PROFILES[profile];

  talkers[0].audio.microphone = VOICE;
  await ride.advance(1500);
  const speaker = recordSpeaker(listener);
  const announcements: { atMs: number; text: string }[] = [];
  const record = listener.audio.onOutput;
  listener.audio.onOutput = (block, atMs) => {
    record(block, atMs);
    for (const text of listener.spoken.splice(0)) announcements.push({ atMs, text });
  };

  await ride.advance(100);
  for (const { what, who, thenMs } of steps) {
    HAPPENINGS[what]({ ride, listener, talker: talkers[who]! });
    await ride.advance(thenMs);
  }
  return { ride, listener, talkers, speaker, announcements };
}
