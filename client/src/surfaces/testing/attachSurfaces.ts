import type { Clock, RideSession } from '@gcv/engine';
import type { FakeAudioDevice } from '@gcv/engine/testing';
import { connectNativeSurfaces } from '../nativeSurfaces';
import { NativeStandIn } from './nativeStandIn';

const TURN_MS = 0.01;

/** Connects the real surfaces to a session as a phone does: native events reach JavaScript later, and in order. */
export function attachSurfaces({
  session,
  audio,
  clock,
}: {
  session: RideSession;
  audio: FakeAudioDevice;
  clock: Clock;
}) {
  let busyUntilMs = -Infinity;
  // Each event has a turn of its own, so promises settle between two of them.
  const delayMs = () => (busyUntilMs = Math.max(busyUntilMs, clock.nowMs()) + TURN_MS) - clock.nowMs();
  const native = new NativeStandIn(
    clock,
    () => audio.muteFromSystem(delayMs()),
    (event) => clock.after(delayMs(), event),
  );
  connectNativeSurfaces(session, native);

  /** Holds back native events, as a busy JavaScript thread would. */
  const stall = (durationMs: number) => void (busyUntilMs = Math.max(busyUntilMs, clock.nowMs() + durationMs));
  return Object.assign(native, { stall });
}
