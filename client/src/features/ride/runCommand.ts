import type { Command, Outcome } from '@gcv/engine';
import { rideSession } from '../../runtime/session';
import { showNotice } from '../../store/noticeStore';
import { outcomeWords } from './words';

/** Dispatches at once, and tells the rider if the command did not do what they asked. */
export async function runCommand(command: Command): Promise<Outcome> {
  const outcome = await rideSession.dispatch(command);
  const words = outcomeWords(outcome);
  if (words) showNotice(words);
  return outcome;
}
