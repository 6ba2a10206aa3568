import { SimulatedRide, hum } from '@gcv/engine/testing';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ANSWERS } from './answers';
import { attachSurfaces } from './testing/attachSurfaces';

const isShut = ({ gateClosed, phase }) => gateClosed && phase !== 'idle';

/** What must hold at the moment that each answer is spoken. `before` is the phone when the rider asked. */
const TRUE_WHEN = {
  muted: (now) => isShut(now) && now.muted,
  alreadyMuted: (now, before) => isShut(now) && now.muted && before.muted,
  unmuted: (now) => now.phase === 'riding' && !now.muted && now.signal === 'connected' && !now.onCall,
  alreadyUnmuted: (now) => TRUE_WHEN.unmuted(now),
  unmutedNoSignal: (now) => now.phase === 'riding' && !now.muted && now.signal !== 'connected',
  left: (now, before) => before.phase === 'riding' && (now.phase === 'idle' || now.entries > before.entries),
  requestWithdrawn: (now, before) => before.phase === 'waiting' && now.phase !== 'riding',
  notInRide: (now) => now.ride === null,
  stillWaiting: (now) => now.phase === 'waiting',
  onCall: (now) => now.onCall,
  microphoneUnavailable: (now) => now.microphone !== 'ready',
  earlierRide: (now, before) => now.ride !== null && (before.isOldButton || now.entries > before.entries),
  muteUnanswered: isShut,
  unmuteUnanswered: isShut,
  leaveUnanswered: isShut,
};

const action = fc.constantFrom('mute', 'unmute', 'mute', 'unmute', 'unmute', 'leave');
const step = fc.record({
  waitMs: fc.constantFrom(0, 0, 10, 300, 1500, 4500),
  event: fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({ from: fc.constantFrom('screen', 'assistant', 'assistant', 'button'), action }),
    },
    fc.record({ from: fc.constant('oldButton'), action }),
    { weight: 2, arbitrary: fc.record({ toggle: fc.constantFrom('signal', 'call', 'interruption', 'microphone') }) },
    fc.record({ stallMs: fc.constantFrom(50, 2000, 2790, 6000) }),
    fc.constant({ rejoin: true }),
  ),
});

async function play(steps, answersHeard) {
  const ride = new SimulatedRide();
  const ana = ride.addPhone('Ana');
  const native = attachSurfaces(ana);
  const [ben] = await ride.start('Ben', ana);
  ana.audio.microphone = hum();
  const firstRideKey = native.panel.rideKey;
  const faults = { signal: false, call: false, interruption: false, microphone: false };
  const lies = [];
  let entries = 0;
  let unanswered = 0;
  const state = () => ({ ...ana.snapshot, gateClosed: ana.audio.gateClosed, entries });

  ana.network.onSent = (sent) => {
    if (sent.packet?.kind === 'voice' && native.panel?.muted !== false) lies.push('voice sent while shown as muted');
  };

  function setFault(name, active) {
    if (faults[name] === active) return;
    faults[name] = active;
    if (name === 'signal') return active ? ana.network.enterAirplaneMode() : ana.network.restore();
    if (name !== 'microphone') return ana.audio.setTaken(name, active);
    ana.audio.startResult = active ? 'unavailable' : 'started';
    if (active) ana.audio.emit({ type: 'failure' });
  }

  function command({ from, action }) {
    if (from === 'screen') return void ana.dispatch({ type: action });
    const rideKey = { button: native.panel?.rideKey, oldButton: firstRideKey }[from];
    const before = { ...state(), isOldButton: rideKey !== undefined && rideKey !== native.panel?.rideKey };
    const askedAtMs = ride.clock.nowMs();
    unanswered++;
    native.send(action, rideKey, (sentence) => {
      unanswered--;
      const answer = Object.keys(ANSWERS).find((name) => ANSWERS[name] === sentence);
      answersHeard.add(answer);
      if (!TRUE_WHEN[answer](state(), before)) lies.push(`${answer} was not true of ${action}`);
      if (ride.clock.nowMs() - askedAtMs > 3000) lies.push(`${answer} came late`);
    });
  }

  async function rejoin() {
    if (ana.snapshot.ride || Object.values(faults).some(Boolean)) return;
    // Lets an undelivered leave arrive first.
    await ride.until(() => !ben.tileOf(ana) && ben.snapshot.requests.length === 0);
    entries++;
    await ride.ask(ana);
    const { id: requestId } = ride.record.requests.at(-1);
    ride.clock.after(2000, () => void ben.dispatch({ type: 'approve', requestId }));
  }

  for (const { event, waitMs } of steps) {
    if (event.action) command(event);
    else if (event.toggle) setFault(event.toggle, !faults[event.toggle]);
    else if (event.stallMs) native.stall(event.stallMs);
    else await rejoin();
    await ride.advance(waitMs);

    const { muted, ride: label } = ana.snapshot;
    const face = native.faces.at(-1);
    expect(native.panel?.muted).toBe(label ? muted : undefined);
    expect(face.panel).toEqual(native.panel);
  }

  for (const name of Object.keys(faults)) setFault(name, false);
  await ride.advance(12_000);
  expect([lies, unanswered]).toEqual([[], 0]);
  const { phase, muted } = ana.snapshot;
  expect(ben.tileOf(ana)?.muted).toBe(phase === 'riding' ? muted : undefined);
  expect(ben.tileOf(ana)?.speaking ?? false).toBe(phase === 'riding' && !muted);
}

test('whatever happens, the surfaces and the pack agree, and every spoken answer is true', async () => {
  const answersHeard = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), (steps) => play(steps, answersHeard)),
    { numRuns: 100 },
  );
  expect(answersHeard.size).toBeGreaterThanOrEqual(12);
});
