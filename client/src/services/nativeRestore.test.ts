import { expect, test, vi } from 'vitest';
import { restoringOnlyOnScreen } from './nativeRestore';

const { AppState } = vi.hoisted(() => ({ AppState: {} }));
vi.mock('react-native', () => ({ AppState }));

function launch(state) {
  let listener;
  Object.assign(AppState, { currentState: state, addEventListener: (_, added) => (listener = added) });
  const ran = [];
  const session = restoringOnlyOnScreen({ dispatch: async ({ type }) => void ran.push(type) });
  void session.dispatch({ type: 'restore' });
  return { session, ran, become: (next) => listener((AppState.currentState = next)) };
}

test.each(['active', 'inactive'])('an app that the rider opens (%s) restores its ride at once, and once', (state) => {
  const { ran, become } = launch(state);
  expect(ran).toEqual(['restore']);
  become('active');
  expect(ran).toEqual(['restore']);
});

test('an app that starts in the background restores nothing until it is first opened', () => {
  const { session, ran, become } = launch('background');
  void session.dispatch({ type: 'mute' });
  expect(ran).toEqual(['mute']);
  for (const state of ['inactive', 'active', 'background', 'active']) become(state);
  expect(ran).toEqual(['mute', 'restore']);
});

test('a rider who was signed out meanwhile is not put back in the ride', () => {
  const { session, ran, become } = launch('background');
  void session.dispatch({ type: 'leave' });
  become('active');
  expect(ran).toEqual(['leave']);
});
