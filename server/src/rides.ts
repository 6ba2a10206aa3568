import { carryInCluster } from './cluster/carrier';
import type { ServerContext } from './context';
import { rideControllers } from './controllers/ride.controller';
import { carryAlone } from './realtime/carrier';
import { apiRouter } from './routes/api.routes';
import { forgetRider, renameRider, ridesOf } from './services/ride.service';

/** Everything that the rest of the server needs of rides: their routes, their sockets and their ties to accounts. */
export function createRides(context: ServerContext) {
  const carrier = context.redis ? carryInCluster(context, context.redis) : carryAlone(context);
  return {
    router: apiRouter(rideControllers(context, carrier.noteChange)),
    attach: carrier.start,
    ridesOf: (userId: string) => ridesOf(context, userId),
    refreshUser: (userId: string) => renameRider(context, userId, carrier.noteChange),
    async forgetUser(userId: string) {
      // First, so that none of the account's phones can get back into a ride meanwhile.
      await context.db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
      carrier.signOut(userId);
      await forgetRider(context, userId, carrier.noteChange);
    },
    closeSession: carrier.signOut,
    close: carrier.close,
  };
}
