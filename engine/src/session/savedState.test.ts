import { describe, expect, it } from 'vitest';
import { SavedState } from './savedState';

const storageWith = (text) => ({ load: async () => text, save: async (next) => void (text = next) });

describe('saved state', () => {
  it('opens version 1 whole', async () => {
    const text =
      '{"version":1,"ride":{"label":{"id":"3b1f8a52-6c0d-4e7a-9f21-5d8c7b6a4e10","name":"Sunday Loop"},"waiting":false,"deviceId":"a"},"leaves":[{"rideId":"b","deviceId":"c","admitted":true}]}';
    expect(await new SavedState(storageWith(text)).read()).toEqual(JSON.parse(text));
  });

  it('starts afresh from damaged text, and keeps changes made at the same moment', async () => {
    const saved = new SavedState(storageWith('{"version":1,"ri'));
    for (const rideId of ['a', 'b'])
      saved.change(({ leaves }) => ({ leaves: [...leaves, { rideId, deviceId: '', admitted: true }] }));
    expect(await saved.read()).toMatchObject({ ride: null, leaves: [{ rideId: 'a' }, { rideId: 'b' }] });
  });
});
