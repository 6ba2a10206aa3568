import type { Outcome, RideSession, Snapshot } from '@gcv/engine';
import { type Action, ACTIONS } from './actions';
import { type Answer, ANSWERS } from './answers';
import { panelOf, watchFaceOf } from './display';

export interface SurfaceCommand {
  id: number;
  action: Action;
  /** The ride that native code knew of when the rider asked. */
  rideKey: string;
  /** Whether the rider was muted then, which is before native code closed the gate for this command. */
  wasMuted: boolean;
}

/** The ride-surfaces module. Every call is synchronous, and all waiting is done natively. */
export interface NativeSurfaces {
  addListener(event: 'command', listener: (command: SurfaceCommand) => void): unknown;
  /** False once the command has timed out. */
  isWaiting(id: number): boolean;
  /** False if the command had timed out, so that the rider was told something else. */
  complete(id: number, sentence: string): boolean;
  /** A `Panel` as JSON, or null outside a ride. It is also how native code knows that there is a ride. */
  showPanel(json: string | null): void;
  /** A `WatchFace` as JSON. Only iOS has it. */
  showWatchFace?(json: string): void;
}

function answerFor(outcome: Outcome, wasMuted: boolean): Answer {
  // The session can hear of the closed gate before the command that closed it.
  if (outcome === 'alreadyMuted' && !wasMuted) return 'muted';
  return outcome in ANSWERS ? (outcome as Answer) : 'failed';
}

/** Names one stay in one ride: leaving and coming back gives a new key. */
function trackRideKey(): (snapshot: Snapshot) => string | null {
  let rideId: string | undefined;
  let stays = 0;
  return ({ phase, ride }) => {
    const currentId = phase === 'waiting' || phase === 'riding' ? ride?.id : undefined;
    if (currentId !== rideId) stays++;
    rideId = currentId;
    return rideId === undefined ? null : `${rideId}:${stays}`;
  };
}

function onChange<Value>(show: (value: Value) => void): (value: Value) => void {
  let shown: Value | undefined;
  return (value) => {
    if (value !== shown) show((shown = value));
  };
}

/** Runs the commands of the assistant, live activity, watch and notification, and keeps them showing the ride. */
export function connectNativeSurfaces(session: RideSession, native: NativeSurfaces): void {
  const rideKeyOf = trackRideKey();
  const showPanel = onChange((json: string | null) => native.showPanel(json));
  const showWatchFace = onChange((json: string) => native.showWatchFace?.(json));

  function show(snapshot: Snapshot): void {
    const panel = panelOf(snapshot, rideKeyOf(snapshot));
    showPanel(panel && JSON.stringify(panel));
    if (native.showWatchFace) showWatchFace(JSON.stringify(watchFaceOf(snapshot, panel)));
  }

  async function run({ id, action, rideKey, wasMuted }: SurfaceCommand): Promise<void> {
    if (!native.isWaiting(id)) return;
    const currentKey = rideKeyOf(session.snapshot());
    if (currentKey !== rideKey) {
      native.complete(id, ANSWERS[currentKey === null ? 'notInRide' : 'earlierRide']);
      return;
    }
    const outcome = await session.dispatch(ACTIONS[action].command);
    const heard = native.complete(id, ANSWERS[answerFor(outcome, wasMuted)]);
    // The rider has been told "You're muted", so an Unmute that finished late is undone.
    if (!heard && action === 'unmute' && rideKeyOf(session.snapshot()) === rideKey)
      void session.dispatch({ type: 'mute' });
  }

  native.addListener('command', (command) => void run(command));
  session.subscribe(show);
  show(session.snapshot());
}
