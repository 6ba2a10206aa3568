import { expect, it } from 'vitest';
import { settledRide, wordDelayMs } from './support';

it('a phone with no signal comes back muted if its rider left and asked again elsewhere', async () => {
  const {
    ride,
    phones: [sam, ana],
  } = await settledRide(['Sam', 'Ana']);
  const { userId } = ana;
  const requestId = ride.newUuid();
  ana.network.enterDeadZone();
  await ride.server.apply(ride.label.id, { type: 'leave', userId });
  await ride.server.apply(ride.label.id, { type: 'ask', userId, displayName: 'Ana', requestId });
  await ride.advance(5000);
  ana.network.restore();
  await ride.until(() => ana.snapshot.phase === 'waiting');
  expect(ana.snapshot).toMatchObject({ muted: true, riders: [] });

  await ride.finish(sam.dispatch({ type: 'approve', requestId }));
  await ride.until(() => ana.snapshot.phase === 'riding');
  expect(await wordDelayMs(ride, ana, sam)).toBeNull();
});

it('an older device that gets its signal back yields to the one now waiting', async () => {
  const { ride } = await settledRide(['Sam']);
  const phone = ride.addPhone('Ana');
  await ride.ask(phone);
  phone.network.enterDeadZone();
  const tablet = ride.addPhone('Ana', { userId: phone.userId });
  await ride.ask(tablet);
  await ride.advance(5000);
  phone.network.restore();
  await ride.advance(10_000);
  expect([phone.snapshot.ending, phone.audio.isOpen, tablet.snapshot.phase]).toEqual(['replaced', false, 'waiting']);
});
