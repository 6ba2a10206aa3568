export type * from './types';
export * from './defaults';
export { ENDING_MESSAGES } from './endings';
export { createRideSession } from './rideSession';
