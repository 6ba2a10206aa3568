export type * from './types';
export { RideHub } from './rideHub';
export { applyRideAction, newRideRecord, seatSeeker } from './rules';
export { mayReturn } from './seatRules';
