import { silence } from '@gcv/engine/testing';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { rideScripts, runScript } from '../../../engine/testing/eventfulRide';
import { systemDuck as iosDuck } from './systemDuck.ts';
import { systemDuck as androidDuck } from './systemDuck.android';

// Each platform's module has only its own functions, so a call to the other's throws.
const { rideAudio } = vi.hoisted(() => ({ rideAudio: {} }));
vi.mock('../../modules/ride-audio', () => ({ rideAudio }));

const system = { isLow: false, ducks: 0, grants: () => true };
function setLow(isLow) {
  if (isLow && !system.isLow) system.ducks++;
  return (system.isLow = isLow);
}
const IOS = { setOtherAudioDucked: setLow };
const ANDROID = {
  requestDuckFocus: () => setLow(system.isLow || system.grants()),
  abandonDuckFocus: () => setLow(false),
};

describe.each([
  ['iOS', iosDuck, IOS, () => true],
  ['Android, which refuses every third request', androidDuck, ANDROID, (request) => request % 3 !== 2],
])('%s', (_, duck, native, grants) => {
  beforeEach(() => {
    for (const name of Object.keys(rideAudio)) delete rideAudio[name];
    Object.assign(rideAudio, native);
  });

  test('every duck is released, whether the talk stops or the listener leaves in the middle of it', async () => {
    await fc.assert(
      fc.asyncProperty(rideScripts, fc.boolean(), async (script, leaves) => {
        let requests = 0;
        Object.assign(system, { isLow: false, ducks: 0, grants: () => grants(requests++) });
        // With the pack's music off, as for a rider who listens to another app.
        const { ride, listener, talkers } = await runScript(script, false, duck);
        expect(system.ducks).toBeGreaterThan(0);
        if (leaves) {
          void listener.dispatch({ type: 'leave' });
          expect(system.isLow).toBe(false);
        } else {
          listener.configure({ announcements: false });
          for (const talker of talkers) talker.audio.microphone = silence;
        }
        await ride.advance(3000);
        expect(system.isLow).toBe(false);
      }),
      { numRuns: 12, endOnFailure: true },
    );
  });
});
