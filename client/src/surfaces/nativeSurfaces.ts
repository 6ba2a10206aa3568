import type { Outcome, RideSession, Snapshot } from '@gcv/engine';
import type { rideSurfaces, SurfaceCommand } from '../../modules/ride-surfaces';
import { ACTIONS } from './actions';
import { type Answer, ANSWERS } from './answers';
import { panelOf, watchFaceOf } from './display';

export type NativeSurfaces = Pick<typeof rideSurfaces, 'isWaiting' | 'complete' | 'showPanel' | 'showWatchFace'> & {
  addListener(event: 'command', listener: (command: SurfaceCommand) => void): unknown;
};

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

/** Runs the commands of the assistant, live activity, watch and notification, and keeps them showing the ride. */
export function connectNativeSurfaces(session: RideSession, native: NativeSurfaces): void {
  const rideKeyOf = trackRideKey();
  let shownPanel: string | null | undefined;
  let shownFace: string | undefined;
  let cueCount = session.snapshot().cue?.count;

  // The snapshot changes every second while music plays, and neither display shows the position.
  function show(snapshot: Snapshot): void {
    const panel = panelOf(snapshot, rideKeyOf(snapshot));
    const panelJson = panel && JSON.stringify(panel);
    if (panelJson !== shownPanel) native.showPanel((shownPanel = panelJson));
    if (!native.showWatchFace) return;

    const { cue } = snapshot;
    const newCue = cue && cue.count !== cueCount ? cue.name : null;
    cueCount = cue?.count ?? cueCount;
    const face = watchFaceOf(snapshot, panel, newCue);
    const lasting = JSON.stringify([panelJson, face.riders]);
    if (newCue || lasting !== shownFace) native.showWatchFace(JSON.stringify(face));
    shownFace = lasting;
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
