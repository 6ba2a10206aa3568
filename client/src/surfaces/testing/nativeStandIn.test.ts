import { expect, test } from 'vitest';
import { BRIDGE_SCENARIOS } from './bridgeScenarios';
import { NativeStandIn } from './nativeStandIn';

test.each(Object.entries(BRIDGE_SCENARIOS))('the stand-in %s', (_name, script) => {
  const transcript = [];
  const note = (...words) => transcript.push(['>', ...words].join(' '));
  let nowMs = 0;
  let timers = [];
  const clock = { nowMs: () => nowMs, after: (delayMs, run) => timers.push({ dueMs: nowMs + delayMs, run }) };
  const native = new NativeStandIn(clock, () => note('gate'));
  const steps = {
    listen: () =>
      native.addListener('command', ({ id, action, rideKey, wasMuted }) =>
        note('event', id, action, rideKey, wasMuted ? 'muted' : 'live'),
      ),
    ride: (rideKey, state) => native.showPanel(JSON.stringify({ rideKey, muted: state === 'muted' })),
    noRide: () => native.showPanel(null),
    send: (action, rideKey) => native.send(action, rideKey, (sentence) => note('reply', action, sentence)),
    waiting: (id) => note(native.isWaiting(Number(id))),
    complete: (id, sentence) => native.complete(Number(id), sentence),
    suspend: (durationMs) => (nowMs += Number(durationMs)),
    advance(durationMs) {
      nowMs += Number(durationMs);
      const due = timers.filter(({ dueMs }) => dueMs <= nowMs);
      timers = timers.filter(({ dueMs }) => dueMs > nowMs);
      due.forEach(({ run }) => run());
    },
  };

  for (const line of script.filter((line) => !line.startsWith('>'))) {
    transcript.push(line);
    const [step, ...words] = line.split(' ');
    steps[step](...words);
  }
  expect(transcript).toEqual(script);
});
