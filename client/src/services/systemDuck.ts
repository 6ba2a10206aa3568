import type { SystemDuck } from '@gcv/engine';
import { rideAudio } from '../../modules/ride-audio';

/** iOS: voice processing lowers everything that is not played through it, Apple Music included. */
export const systemDuck: SystemDuck = {
  setDucked: (ducked) => rideAudio.setOtherAudioDucked(ducked),
};
