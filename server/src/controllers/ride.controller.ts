import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import type { Controllers } from '../routes/api.routes';
import { nearbyRides } from '../services/ride-nearby.service';
import { searchRides } from '../services/ride-search.service';
import { askToJoin, createRide } from '../services/ride.service';

/** `onChange` tells a ride's hub about a write that it did not make. */
export const rideControllers = (context: ServerContext, onChange: (rideId: string) => Promise<void>): Controllers => ({
  async createRide(input, { userId }) {
    const ride = await createRide(context, userId, input);
    await onChange(ride.id);
    return ride;
  },
  async askToJoin({ rideId }, { userId }) {
    const { record, refusal } = await askToJoin(context, userId, rideId);
    await onChange(rideId);
    if (refusal) throw new ApiError(refusal);
    const isWaiting = record.requests.some((request) => request.userId === userId && request.state === 'pending');
    return { ride: record, state: isWaiting ? 'pending' : 'approved' };
  },
  searchRides: async ({ q }) => ({ rides: await searchRides(context.db, q) }),
  nearbyRides: async (position) => ({ rides: await nearbyRides(context.db, position) }),
});
