export type * from './types';
export { RideHub } from './rideHub';
export { applyRideAction, newRideRecord, seatSeeker } from './rules';
export { hasSeat, mayReturn } from './seatRules';
