import type { RideSession, Snapshot } from '@gcv/engine';
import { type Action, ACTIONS } from './actions';

type Handlers = Record<string, MediaSessionActionHandler | null>;

function setHandlers(handlers: Handlers): void {
  for (const [name, handler] of Object.entries(handlers)) {
    try {
      navigator.mediaSession.setActionHandler(name as MediaSessionAction, handler);
    } catch {
      // A browser throws on an action that it does not have, and Firefox has no call actions.
    }
  }
}

/** Joins the browser's call controls and media keys to the session. Call it once. */
export function connectSurfaces(session: RideSession): void {
  if (!('mediaSession' in navigator)) return;
  const media = navigator.mediaSession;
  const run = (action: Action) => () => void session.dispatch(ACTIONS[action].command);
  let shown: string | undefined;

  function show({ phase, ride, muted, music }: Snapshot): void {
    const inRide = phase === 'waiting' || phase === 'riding';
    const song = music.queue[0];
    const durationMs = song?.durationMs ?? 0;
    media.setPositionState(
      song && { duration: durationMs / 1000, position: Math.min(music.positionMs, durationMs) / 1000 },
    );
    const state = JSON.stringify([inRide, ride?.id, muted, song?.id, music.playing]);
    if (state === shown) return;
    shown = state;

    const seek: MediaSessionActionHandler = ({ seekTime = 0 }) =>
      void session.dispatch({ type: 'playback', change: { action: 'seek', positionMs: Math.round(seekTime * 1000) } });
    setHandlers({
      togglemicrophone: inRide ? run(muted ? 'unmute' : 'mute') : null,
      hangup: inRide ? run('leave') : null,
      play: song ? run('play') : null,
      pause: song ? run('pause') : null,
      nexttrack: song ? run('skip') : null,
      seekto: song ? seek : null,
    });
    media.metadata =
      inRide && ride ? new MediaMetadata({ title: song?.title ?? ride.name, artist: song?.artist ?? '' }) : null;
    media.playbackState = song ? (music.playing ? 'playing' : 'paused') : 'none';
  }

  session.subscribe(show);
  show(session.snapshot());
}
