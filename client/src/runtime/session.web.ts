import { systemClock } from '@gcv/adapters/systemClock';
import type { RideSession } from '@gcv/engine';
import { watchNetwork } from '../web/networkChanges';
import { createSessionProxy } from '../web/sessionProxy';
import { startWorker } from '../web/workerLink';
import { appPorts } from './appPorts';

const proxy = createSessionProxy((listener) => startWorker(appPorts, listener), systemClock);
watchNetwork(proxy.onNetworkChange);

/** The whole session runs in a worker, where neither a busy page nor a hidden tab can hold up the sound. */
export const rideSession: RideSession = proxy;
