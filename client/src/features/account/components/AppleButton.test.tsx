import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { renderPart } from '../../../../testing/renderPart';
import { callApi } from '../../../api';
import { finishSignIn } from '../actions';
import { AppleButton } from './AppleButton';

jest.mock('../../../api', () => ({ callApi: jest.fn() }));
jest.mock('../actions', () => ({ finishSignIn: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleButton',
  signInAsync: jest.fn(),
}));

const REPLIES = { config: { appleSignIn: true }, appleNonce: { nonce: 'once' }, appleSignIn: { token: 'ours' } };
const appleButton = () => screen.UNSAFE_queryByType('AppleButton');

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(callApi).mockImplementation(async (name) => REPLIES[name]);
  renderPart(<AppleButton />);
  await act(() => new Promise((resolve) => setTimeout(resolve)));
});

if (Platform.OS === 'ios') {
  test("Apple's token goes to the server with the server's nonce", async () => {
    jest.mocked(Apple.signInAsync).mockResolvedValue({ identityToken: 'theirs', authorizationCode: 'code' });
    act(() => appleButton().props.onPress());
    await waitFor(() => expect(finishSignIn).toHaveBeenCalledWith({ token: 'ours' }));
    expect(Apple.signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'once' }));
    expect(callApi).toHaveBeenCalledWith('appleSignIn', {
      identityToken: 'theirs',
      nonce: 'once',
      authorizationCode: 'code',
    });
  });

  test("a failure in Apple's sheet is shown, and a cancel is not", async () => {
    jest.mocked(Apple.signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    act(() => appleButton().props.onPress());
    await screen.findByText('Apple could not confirm that sign-in');

    jest.mocked(Apple.signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    act(() => appleButton().props.onPress());
    await waitFor(() => expect(Apple.signInAsync).toHaveBeenCalledTimes(2));
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    expect(screen.queryByRole('alert')).toBeNull();
    expect(finishSignIn).not.toHaveBeenCalled();
  });
} else {
  test('only an iPhone shows the button', () => expect(appleButton()).toBeNull());
}
