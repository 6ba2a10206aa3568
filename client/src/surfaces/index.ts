import type { RideSession } from '@gcv/engine';
import { rideSurfaces } from '../../modules/ride-surfaces';
import { connectNativeSurfaces } from './nativeSurfaces';

/** Joins the assistant, the live activity, the watch and Android's notification to the session. Call it once. */
export function connectSurfaces(session: RideSession): void {
  connectNativeSurfaces(session, rideSurfaces);
}
