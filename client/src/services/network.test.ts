import { expect, test, vi } from 'vitest';
import { network } from './network';

const system = vi.hoisted(() => ({ report: undefined }));
vi.mock('expo-network', () => ({
  addNetworkStateListener(listener) {
    system.report = listener;
    return { remove: () => (system.report = undefined) };
  },
}));

test('only a gained or a different network is a change', () => {
  const changes = [];
  let type;
  const cancel = network.onChange(() => changes.push(type));
  for (type of ['WIFI', 'WIFI', 'CELLULAR', 'CELLULAR', 'NONE', 'NONE', 'CELLULAR']) {
    system.report({ type, isConnected: type !== 'NONE' });
  }
  expect(changes).toEqual(['CELLULAR', 'CELLULAR']);
  cancel();
  expect(system.report).toBeUndefined();
});
