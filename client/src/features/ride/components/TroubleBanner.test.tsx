import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { LIVE_RIDE, commandsSent, rideSession, showSnapshot } from '../../../../testing/scriptedSession';
import { TroubleBanner } from './TroubleBanner';

jest.mock('../../../runtime/session', () => jest.requireActual('../../../../testing/scriptedSession'));

test.each(['off', 'interrupted', 'failed', 'denied'])('a microphone that is %s can be resumed', (microphone) => {
  rideSession.dispatch.mockClear();
  showSnapshot({ ...LIVE_RIDE, microphone });
  render(<TroubleBanner />);
  fireEvent.press(screen.getByRole('button', { name: 'Tap to resume' }));
  expect(commandsSent()).toEqual(['retryAudio']);
});

test('a phone call is named as the cause, with nothing to resume', () => {
  showSnapshot({ ...LIVE_RIDE, onCall: true, microphone: 'interrupted' });
  render(<TroubleBanner />);
  expect(screen.getByText('On a phone call')).toBeTruthy();
  expect(screen.queryByRole('button')).toBeNull();
});
