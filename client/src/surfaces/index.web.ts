import type { RideSession, Snapshot } from '@gcv/engine';
import { type Action, ACTIONS } from './actions';

/** `isActivating` says which way a microphone button is going, in the browsers that know. */
type Handler = (details: MediaSessionActionDetails & { isActivating?: boolean }) => void;

function setHandlers(handlers: Record<string, Handler | null>): void {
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
  const media = navigator.mediaSession;
  // Android's web views have none.
  if (!media) return;
  const run = (action: Action) => void session.dispatch(ACTIONS[action].command);
  const seek: Handler = ({ seekTime = 0 }) =>
    void session.dispatch({ type: 'playback', change: { action: 'seek', positionMs: Math.round(seekTime * 1000) } });
  let shown: string | undefined;

  function show({ ride, muted, music }: Snapshot): void {
    const song = music.queue[0];
    media.setPositionState(
      song && { duration: song.durationMs / 1000, position: Math.min(music.positionMs, song.durationMs) / 1000 },
    );
    const state = JSON.stringify([ride, muted, song?.id, music.playing]);
    if (state === shown) return;
    shown = state;

    setHandlers({
      togglemicrophone: ride && (({ isActivating = muted }) => run(isActivating ? 'unmute' : 'mute')),
      hangup: ride && (() => run('leave')),
      play: song ? () => run('play') : null,
      pause: song ? () => run('pause') : null,
      nexttrack: song ? () => run('skip') : null,
      seekto: song ? seek : null,
    });
    media.metadata = ride && new MediaMetadata({ title: song?.title ?? ride.name, artist: song?.artist ?? '' });
    media.playbackState = song ? (music.playing ? 'playing' : 'paused') : 'none';
    // In Chromium this only draws the button. Safari, known by its audio session, would stop the capture itself.
    if (!('audioSession' in navigator)) void media.setMicrophoneActive?.(!muted);
  }

  session.subscribe(show);
  show(session.snapshot());
}
