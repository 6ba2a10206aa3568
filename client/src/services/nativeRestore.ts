import type { RideSession } from '@gcv/engine';
import { AppState } from 'react-native';

/**
 * Holds `restore` back until the app is on screen. Siri, the watch or a left-over live activity may start the app in
 * the background, and that must not reopen the microphone of a ride that the rider swiped away.
 */
export function restoringOnlyOnScreen(session: RideSession): RideSession {
  let isHeld = false;

  AppState.addEventListener('change', (state) => {
    if (!isHeld || state !== 'active') return;
    isHeld = false;
    void session.dispatch({ type: 'restore' });
  });

  return {
    ...session,
    dispatch(command) {
      // Signing out leaves, and there is then nothing to come back to.
      if (command.type === 'leave') isHeld = false;
      if (command.type !== 'restore' || AppState.currentState !== 'background') return session.dispatch(command);
      isHeld = true;
      return Promise.resolve('done');
    },
  };
}
