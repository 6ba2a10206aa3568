import type { Account } from '@gcv/protocol';
import { setAccount, useAccountStore } from '../store/accountStore';
import { callApi } from './callApi';

/** Asks the server afresh. An answer that a purchase or a sign-out overtook on its way is not kept. */
export async function refreshAccount(): Promise<Account> {
  const before = useAccountStore.getState();
  const account = await callApi('account', {});
  if (useAccountStore.getState() === before) setAccount(account);
  return account;
}

/** For a check that nobody is waiting on: with no network, the last answer stands. */
export const recheckAccount = () => void refreshAccount().catch(() => {});
