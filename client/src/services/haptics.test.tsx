import { expect, jest, test } from '@jest/globals';
import { AppState, Vibration } from 'react-native';
import { haptics } from './haptics';

const mockFelt = jest.fn(async (_effect) => {});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: (style) => mockFelt(style),
  notificationAsync: (type) => mockFelt(type),
  selectionAsync: () => mockFelt('selection'),
}));

const CUES = ['live', 'muted', 'unmuted', 'signalLost', 'signalBack', 'microphoneFailed', 'request', 'host', 'ended'];

test('every cue has a haptic of its own, and none needs a timer', () => {
  jest.useFakeTimers();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(mockFelt);
  CUES.forEach((cue) => haptics.play(cue));
  expect(new Set(mockFelt.mock.calls.map(String)).size).toBe(CUES.length);
  expect(jest.getTimerCount()).toBe(0);
});

test('a phone in a pocket still buzzes', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  vibrate.mockClear();
  AppState.currentState = 'background';
  haptics.play('muted');
  expect(vibrate).toHaveBeenCalledTimes(1);
});
