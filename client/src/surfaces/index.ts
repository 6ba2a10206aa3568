import type { RideSession } from '@gcv/engine';
import { requireNativeModule } from 'expo';
import { connectNativeSurfaces, type NativeSurfaces } from './nativeSurfaces';

/** Joins the assistant, the live activity, the watch and Android's notification to the session. Call it once. */
export function connectSurfaces(session: RideSession): void {
  connectNativeSurfaces(session, requireNativeModule<NativeSurfaces>('RideSurfaces'));
}
