import type { Command, Outcome, Snapshot } from '@gcv/engine';
import { expose, wrap } from 'comlink';
import { SCRIPT_FOLDER } from './bridge';
import type { PageApi, PagePorts, WorkerApi } from './bridge';
import { createPageDevice } from './pageDevice';

export interface WorkerListener {
  onSnapshot(snapshot: Snapshot): void;
  /** The worker did not load, threw or hung. Its microphone, speaker and socket are closed already. */
  onFailure(): void;
}

export interface WorkerLink {
  /** Gives `unavailable` if the worker fails first. */
  dispatch(command: Command): Promise<Outcome>;
  onNetworkChange(): void;
}

/** One worker and the hardware that it uses. Calls both ways share a channel, so they stay in order. */
export function startWorker(ports: PagePorts, listener: WorkerListener): WorkerLink {
  const worker = new Worker(`${SCRIPT_FOLDER}/worker.js`, { type: 'module' });
  const remote = wrap<WorkerApi>(worker);
  const device = createPageDevice({
    onEvent: (event) => void remote.onAudioEvent(event).catch(fail),
    onWorkerHung: fail,
  });
  const unanswered = new Map<(outcome: Outcome) => void, Command>();
  let sessionMuted = true;

  // A mute on its way to the worker holds the track shut, whatever the worker asked for before hearing of it.
  function setGate(): void {
    device.setMuted(sessionMuted || [...unanswered.values()].some(({ type }) => type === 'mute' || type === 'leave'));
  }

  function fail(): void {
    worker.onerror = null;
    worker.terminate();
    device.close();
    ports.speech.stop();
    unanswered.forEach((_command, answer) => answer('unavailable'));
    listener.onFailure();
  }

  function setMuted(muted: boolean): void {
    sessionMuted = muted;
    setGate();
  }

  worker.onerror = fail;
  expose({ ports, device: { ...device, setMuted }, publish: listener.onSnapshot } satisfies PageApi, worker);

  return {
    dispatch: (command) =>
      new Promise((answer) => {
        unanswered.set(answer, command);
        setGate();
        void remote.dispatch(command).then((outcome) => {
          unanswered.delete(answer);
          setGate();
          answer(outcome);
        }, fail);
      }),
    onNetworkChange: () => void remote.onNetworkChange().catch(fail),
  };
}
