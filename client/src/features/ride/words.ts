import type { Ending, Outcome } from '@gcv/engine';
import { LINK, RIDE, errorMessage } from '@gcv/protocol';
import { millisecondsToMinutes, millisecondsToSeconds } from 'date-fns';
import type { BannerContent } from '../../components/Banner';
import { microphoneAdvice } from '../../services/microphoneAdvice';
import { openSystemSettings } from '../../utils/openSystemSettings';

const warning = (title: string, hint: string): BannerContent => ({ tone: 'warning', title, hint });

export const ENDING_WORDS: Record<Ending, BannerContent> = {
  denied: warning(
    'Request declined',
    `Find another ride, or ask again in ${millisecondsToSeconds(RIDE.deniedWaitMs)} seconds.`,
  ),
  expired: warning('Request expired', 'The host did not answer in time. You can ask again.'),
  removed: warning('The host removed you', 'Start a ride of your own, or find another.'),
  ended: { tone: 'muted', title: 'The ride has ended', hint: 'Start a new ride, or find another.' },
  left: { tone: 'muted', title: 'You left the ride', hint: 'Ask to join if you want to go back.' },
  replaced: warning('Ride moved to another device', 'To bring it back here, tap Active ride on Home.'),
  not_member: warning('You are no longer in that ride', 'Find it and ask to join again.'),
  no_entitlement: warning('Your subscription has ended', 'Subscribe, then ask to join again.'),
  signed_out: warning('You were signed out', 'Sign in again to carry on.'),
  signal_lost: warning(
    `No signal for ${millisecondsToMinutes(LINK.returnWindowMs)} minutes`,
    'The microphone is off. Ask to join again when you have a signal.',
  ),
};

/** Null for an outcome that the screen already shows by itself. */
export function outcomeWords(outcome: Outcome): BannerContent | null {
  switch (outcome) {
    case 'done':
    case 'muted':
    case 'alreadyMuted':
    case 'unmuted':
    case 'alreadyUnmuted':
    case 'left':
    case 'requestWithdrawn':
      return null;
    case 'notInRide':
      return warning('You are not in a ride', 'Start one, or ask to join one.');
    case 'stillWaiting':
      return warning('Still waiting for the host', 'You can talk once you are let in.');
    case 'onCall':
      return warning('You are on a phone call', 'Try again when the call ends.');
    case 'microphoneDenied':
      return {
        tone: 'danger',
        title: 'Microphone access is off',
        hint: 'Riding needs the microphone. Allow it in Settings, then try again.',
        action: { title: 'Open Settings', run: openSystemSettings },
      };
    case 'microphoneUnavailable':
      return warning('The microphone is not available', microphoneAdvice());
    case 'unavailable':
      return warning('That did not get through', 'Check your signal and try again.');
    default:
      return { tone: 'warning', title: errorMessage(outcome) };
  }
}
