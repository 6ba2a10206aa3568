import type { AudioOutput } from '@gcv/engine';
import { createStore } from 'zustand/vanilla';

/** A browser does not say where its sound goes, so this is the rider's answer: a loudspeaker until told. */
export const audioRoute = createStore<{ output: AudioOutput }>(() => ({ output: 'speaker' }));
