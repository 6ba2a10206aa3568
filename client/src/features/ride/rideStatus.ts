import type { Snapshot } from '@gcv/engine';
import { panelOf } from '../../surfaces/display';

/** "Microphone live", "Muted", and so on: the very words of the lock screen and the watch. */
export const statusOf = (snapshot: Snapshot) => panelOf(snapshot, 'screen')?.status;
