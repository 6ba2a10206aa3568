import { describe, expect, it } from 'vitest';
import { SimulatedRide, watchSoundHeard } from '../testing';
import { settledRide } from './support';

describe('the alert for a failed microphone', () => {
  it.each([
    ['a tone while the speaker still runs', true, 'started', { tone: true, spoken: [] }],
    ['spoken when the device will not start', true, 'unavailable', { tone: false, spoken: ['Microphone stopped'] }],
    ['silent with sounds off', false, 'unavailable', { tone: false, spoken: [] }],
  ])('is %s', async (_, sounds, startResult, expected) => {
    const {
      ride,
      phones: [sam],
    } = await settledRide(['Sam']);
    sam.configure({ sounds });
    const heard = watchSoundHeard(sam, ride.clock);
    Object.assign(sam.audio, { microphoneIsDead: true, startResult });
    await ride.advance(20_000);
    expect({ tone: heard.length > 0, spoken: sam.spoken }).toEqual(expected);
  });

  it('is not left over for the next ride when access was denied', async () => {
    const ride = new SimulatedRide();
    const sam = ride.addPhone('Sam');
    sam.audio.nextStarts.push('denied');
    expect(await ride.finish(sam.dispatch({ type: 'prepare' }))).toBe('microphoneDenied');
    const heard = watchSoundHeard(sam, ride.clock);
    expect(await ride.finish(sam.dispatch({ type: 'prepare' }))).toBe('done');
    await ride.advance(2000);
    expect([sam.snapshot.microphone, heard]).toEqual(['ready', []]);
  });
});
