import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../../../testing/renderPart';
import { LIVE_RIDE, commandsSent, rideSession, showSnapshot } from '../../../../testing/scriptedSession';
import { RideControls } from './RideControls';

jest.mock('../../../runtime/session', () => jest.requireActual('../../../../testing/scriptedSession'));

const button = (name) => screen.getByRole('button', { name });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  rideSession.dispatch.mockClear();
  showSnapshot(LIVE_RIDE);
  renderPart(<RideControls />);
});
afterEach(() => void jest.useRealTimers());

test('the mute button sets the state that it names', () => {
  fireEvent.press(button('Mute'));
  fireEvent.press(button('Mute'));
  showSnapshot({ muted: true });
  fireEvent.press(button('Unmute'));
  expect(commandsSent()).toEqual(['mute', 'mute', 'unmute']);
});

test('a finger that came down on Mute does not undo a mute from the assistant', () => {
  fireEvent(button('Mute'), 'pressIn');
  showSnapshot({ muted: true });
  fireEvent.press(button('Unmute'));
  expect(commandsSent()).toEqual(['mute']);
});

test.each([{ signal: 'reconnecting' }, { microphone: 'interrupted' }, { onCall: true }, { muted: true }])(
  'it does not say live with %j',
  (trouble) => {
    expect(screen.getByText('Microphone live')).toBeTruthy();
    showSnapshot(trouble);
    expect(screen.queryByText('Microphone live')).toBeNull();
  },
);

test('Leave needs one unbroken second', async () => {
  for (let tries = 0; tries < 2; tries++) {
    fireEvent(button('Leave'), 'pressIn');
    await pass(999);
    fireEvent(button('Leave'), 'pressOut');
  }
  await pass(5000);
  expect(commandsSent()).toEqual([]);

  fireEvent(button('Leave'), 'pressIn');
  await pass(1000);
  expect(commandsSent()).toEqual(['leave']);
});

test('a screen reader leaves by answering a question', async () => {
  fireEvent(button('Leave'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(commandsSent()).toEqual([]);
  fireEvent.press(button('Leave ride'));
  await pass(1);
  expect(commandsSent()).toEqual(['leave']);
});
