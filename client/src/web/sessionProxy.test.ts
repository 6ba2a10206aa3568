import { DEFAULT_SETTINGS, IDLE_SNAPSHOT } from '@gcv/engine';
import { expect, test } from 'vitest';
import { createSessionProxy } from './sessionProxy';

const ride = { id: 'ride', name: 'Sunday Loop' };
const configure = { type: 'configure', settings: { ...DEFAULT_SETTINGS, noiseCancel: false } };
const rejoin = { type: 'enter', ride, how: 'rejoined' };
const live = {
  ...IDLE_SNAPSHOT,
  phase: 'riding',
  ride,
  signal: 'connected',
  muted: false,
  microphone: 'ready',
  riders: [{ isSelf: true, speaking: true, muted: false }],
};

function riding() {
  const workers = [];
  const proxy = createSessionProxy(
    (listener) => {
      const commands = [];
      workers.push({ ...listener, commands });
      return { dispatch: async (command) => commands.push(command), onNetworkChange() {} };
    },
    { nowMs: () => 0 },
  );
  proxy.dispatch(configure);
  workers[0].onSnapshot(live);
  return { proxy, workers };
}

test('a failed worker shows as muted, and its replacement rejoins with the same settings', () => {
  const { proxy, workers } = riding();
  workers[0].onFailure();
  expect(proxy.snapshot()).toMatchObject({
    muted: true,
    microphone: 'failed',
    riders: [{ speaking: false, muted: true }],
  });
  expect(workers[1].commands).toEqual([configure, rejoin]);
});

test("a worker that keeps failing waits for the rider's next command", () => {
  const { proxy, workers } = riding();
  workers[0].onFailure();
  workers[1].onFailure();
  expect(workers).toHaveLength(2);
  proxy.dispatch({ type: 'leave' });
  expect(workers[2].commands).toEqual([configure, rejoin, { type: 'leave' }]);
});

test('a failure before there is a ride leaves the session idle', () => {
  const { proxy, workers } = riding();
  workers[0].onSnapshot({ ...IDLE_SNAPSHOT, phase: 'preparing', microphone: 'ready' });
  workers[0].onFailure();
  expect(proxy.snapshot()).toBe(IDLE_SNAPSHOT);
  expect(workers).toHaveLength(1);
});
