import type { SignedIn } from '@gcv/protocol';
import { callApi } from '../../api';
import { rideSession } from '../../runtime/session';
import { forgetSignIn, rememberSignIn } from '../../store/accountStore';
import { clearNotice, showNotice } from '../../store/noticeStore';

export interface SentCode {
  email: string;
  resendAtMs: number;
}

export async function sendCode(email: string): Promise<SentCode> {
  const { resendAfterMs } = await callApi('sendCode', { email });
  return { email, resendAtMs: Date.now() + resendAfterMs };
}

export async function finishSignIn(signedIn: SignedIn) {
  clearNotice();
  await rememberSignIn(signedIn);
}

export async function signOut() {
  // The leave needs the token, so it goes first.
  await rideSession.dispatch({ type: 'leave' });
  // With no network the rider is still signed out here, and nothing else holds the token.
  await callApi('signOut', {}).catch(() => {});
  await forgetSignIn();
  clearNotice();
}

export async function deleteAccount() {
  await callApi('deleteAccount', {});
  await forgetSignIn();
  showNotice({ tone: 'muted', title: 'Your account was deleted' });
}
