import type { AccountState } from '../../store/accountStore';

/** How far this rider has come. A subscription that runs out never cuts a ride in progress. */
export function stageOf({ status, account }: AccountState, inRide: boolean) {
  if (status !== 'signedIn') return 'signedOut';
  if (inRide) return 'admitted';
  if (!account?.user.displayName) return 'unnamed';
  return account.entitlement?.active ? 'admitted' : 'unpaid';
}
