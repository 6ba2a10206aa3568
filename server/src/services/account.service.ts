import type { Account } from '@gcv/protocol';
import type { ServerContext } from '../context';
import { entitlementOf } from './entitlement.service';
import { isTrialEligible } from './purchase.service';
import { readUser } from './user.service';

/** What accounts need from the rides. */
export interface AccountRides {
  ridesOf(userId: string): Promise<Pick<Account, 'activeRide' | 'awaitedRide'>>;
  refreshUser(userId: string): Promise<void>;
  forgetUser(userId: string): Promise<void>;
  closeSession(sessionId: string): void | Promise<void>;
}

export async function readAccount({ db, clock }: ServerContext, rides: AccountRides, userId: string): Promise<Account> {
  return {
    user: await readUser(db, userId),
    entitlement: await entitlementOf(db, userId, clock.nowMs()),
    trialEligible: await isTrialEligible(db, userId),
    ...(await rides.ridesOf(userId)),
  };
}
