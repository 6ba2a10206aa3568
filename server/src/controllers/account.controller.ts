import type { ServerContext } from '../context';
import type { Controllers } from '../routes/api.routes';
import { readAccount, type AccountRides } from '../services/account.service';
import { revokeAppleTokens } from '../services/apple.service';
import { dropSession } from '../services/session.service';
import { eraseUser, renameUser } from '../services/user.service';

export function accountControllers(context: ServerContext, rides: AccountRides): Controllers {
  return {
    account: (_, { userId }) => readAccount(context, rides, userId),
    async updateProfile({ displayName }, { userId }) {
      await renameUser(context.db, userId, displayName);
      await rides.refreshUser(userId);
      return readAccount(context, rides, userId);
    },
    async signOut(_, { sessionId }) {
      await dropSession(context, sessionId);
      await rides.closeSession(sessionId);
      return {};
    },
    async deleteAccount(_, { userId }) {
      // Apple can be slow, so it goes first: nothing then waits between leaving the ride and erasing the account.
      await revokeAppleTokens(context, userId);
      await rides.forgetUser(userId);
      await eraseUser(context.db, userId);
      return {};
    },
  };
}
