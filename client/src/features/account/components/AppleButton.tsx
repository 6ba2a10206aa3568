import { errorMessage } from '@gcv/protocol';
import { useMutation } from '@tanstack/react-query';
import * as Apple from 'expo-apple-authentication';
import { Platform, useColorScheme } from 'react-native';
import { callApi } from '../../../api';
import { ErrorLine } from '../../../components/States';
import { useServerConfig } from '../../../hooks/useServerConfig';
import { finishSignIn } from '../actions';

async function signInWithApple() {
  const { nonce } = await callApi('appleNonce', {});
  const credential = await Apple.signInAsync({ nonce, requestedScopes: [Apple.AppleAuthenticationScope.EMAIL] }).catch(
    (error: { code?: string }) => (error.code === 'ERR_REQUEST_CANCELED' ? 'cancelled' : null),
  );
  if (credential === 'cancelled') return;
  if (!credential?.identityToken) throw new Error(errorMessage('apple_rejected'));
  const { identityToken, authorizationCode } = credential;
  await finishSignIn(
    await callApi('appleSignIn', { identityToken, nonce, authorizationCode: authorizationCode ?? undefined }),
  );
}

/** Apple's own button, on an iPhone whose server is set up for it. */
export function AppleButton() {
  const config = useServerConfig();
  const dark = useColorScheme() === 'dark';
  const signIn = useMutation({ mutationFn: signInWithApple });
  if (Platform.OS !== 'ios' || config?.appleSignIn === false) return null;
  return (
    <>
      <Apple.AppleAuthenticationButton
        buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={dark ? Apple.AppleAuthenticationButtonStyle.WHITE : Apple.AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={12}
        style={{ height: 56 }}
        onPress={() => signIn.isPending || signIn.mutate()}
      />
      <ErrorLine message={signIn.error?.message} />
    </>
  );
}
