import type { SystemDuck } from '@gcv/engine';
import { rideAudio } from '../../modules/ride-audio';

/**
 * Android lowers other apps while we hold transient may-duck focus. Focus that is refused or lost is not asked for
 * again until the next speech: whoever has it, a ringtone or a navigation prompt, matters more.
 */
export const systemDuck: SystemDuck = {
  setDucked(ducked) {
    if (ducked) rideAudio.requestDuckFocus();
    else rideAudio.abandonDuckFocus();
  },
};
