import { VirtualClock } from '@gcv/engine/testing';
import { expect, test } from 'vitest';
import { askToJoin, button, snapshotWhere } from '../harness';
import { sees, stageForFile, text, unattendedRide } from './steps';

const clock = new VirtualClock(Date.now());
const stage = stageForFile({ clock });

test('acceptance check 4: a request with no answer expires at 120 s', async () => {
  const host = await unattendedRide(stage(), 'Nobody Home');
  const { page } = await stage().rider('Ben');
  await askToJoin(page, 'nobody');
  await sees(page, 'Waiting for host');
  await snapshotWhere(host.session, ({ requests }) => requests.length === 1);

  const states = () => stage().server.context.db.query('SELECT state FROM join_requests');
  // A second at a time, so that the host's heartbeats get through.
  for (let second = 0; second < 119; second++) {
    await clock.advance(1000);
    expect(await states()).toEqual([{ state: 'pending' }]);
  }
  expect(await text(page, 'Waiting for host').isVisible()).toBe(true);

  await clock.advance(1000);
  await sees(page, 'Request expired');
  expect(await states()).toEqual([{ state: 'expired' }]);
  await button(page, 'Ask to join').waitFor();
});
