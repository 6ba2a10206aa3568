import type { RideLabel } from '@gcv/protocol';
import type { Cancel, Cue } from '../ports';
import { Timer } from '../timer';
import { createLimiter } from '../voice';
import { Alerts } from './alerts';
import { AudioKeeper } from './audioKeeper';
import { CurrentRide } from './currentRide';
import { DEFAULT_SETTINGS, IDLE_SNAPSHOT } from './defaults';
import { Departures } from './departures';
import { ENDING_MESSAGES, MICROPHONE_FAILED } from './endings';
import { SavedState } from './savedState';
import { SnapshotFeed } from './snapshotFeed';
import type { Command, Ending, Outcome, RideSession, SessionPorts } from './types';

/** The assistant has 3 s to answer, so nothing that it asks for waits longer than this. */
const ANSWER_WITHIN_MS = 2000;
/** How far the speaker may be behind the mixer. */
const OUTPUT_DELAY_MS = 300;

class Session {
  readonly feed = new SnapshotFeed();
  private ride: CurrentRide | null = null;
  private preparing = false;
  private prepares = 0;
  private muted = true;
  /** Counts every mute, so that an unmute which had to wait can tell that it was overruled. */
  private mutes = 0;
  private deviceMuted = true;
  private ending: Ending | null = null;
  private endingByChoice = false;
  private settings = DEFAULT_SETTINGS;
  private syncing: 'no' | 'once' | 'again' = 'no';
  private readonly limiter = createLimiter();
  private readonly audio: AudioKeeper;
  private readonly alerts: Alerts;
  private readonly saved: SavedState;
  private readonly departures: Departures;
  private readonly releaseTimer: Timer;

  constructor(private readonly ports: SessionPorts) {
    this.alerts = new Alerts(ports.haptics, () => this.settings);
    this.saved = new SavedState(ports.storage);
    this.departures = new Departures(ports, this.saved);
    this.releaseTimer = new Timer(ports.clock);
    this.audio = new AudioKeeper(ports, {
      onCapture: (block, atMs) => this.ride?.sound.capture(block, atMs),
      render: (block, playsAtMs) => this.render(block, playsAtMs),
      onChange: () => this.sync(),
      onRouteChange: () => this.ride?.sound.music.onRouteChange(this.audio.output),
      onMutedBySystem: () => this.mute(),
      onFailed: () => this.reportMicrophoneFailure(),
    });
  }

  async dispatch(command: Command): Promise<Outcome> {
    switch (command.type) {
      case 'restore':
        return this.restore();
      case 'prepare':
        return this.prepare();
      case 'enter':
        return this.enter(command.ride, command.how === 'asked', command.how === 'rejoined');
      case 'mute':
        return this.mute();
      case 'unmute':
        return this.unmute();
      case 'leave':
        return this.leave();
      case 'retryAudio':
        if (!this.ride) return 'notInRide';
        return (await this.recoverAudio()) ?? 'done';
      case 'dismiss':
        this.ending = null;
        break;
      case 'configure':
        this.settings = command.settings;
        break;
      default: {
        const { ride } = this;
        if (!ride) return 'notInRide';
        if (command.type === 'end') this.endingByChoice = true;
        const reply = await ride.send(command);
        if (command.type === 'end') this.endingByChoice = false;
        // The server closes an ended ride's sockets before it can reply.
        return reply.ok || (command.type === 'end' && this.ride !== ride) ? 'done' : reply.code;
      }
    }
    this.sync();
    return 'done';
  }

  private get isActive(): boolean {
    return this.preparing || this.ride !== null;
  }

  private async restore(): Promise<Outcome> {
    const { ride, leaves } = await this.saved.read();
    for (const claim of leaves) if (claim.rideId !== this.ride?.label.id) this.departures.restore(claim);
    return ride && !this.isActive ? this.enter(ride.label, ride.waiting, true) : 'done';
  }

  /** Neither platform can open a microphone from the background, and approval may come with the phone pocketed. */
  private async prepare(): Promise<Outcome> {
    if (this.ride) return 'already_in_ride';
    this.preparing = true;
    this.muted = false;
    this.departures.hurry();
    const turn = ++this.prepares;
    const start = await this.openAudio();
    if (start !== 'started') {
      // A tap that was abandoned at the permission prompt must not close a later tap's microphone.
      if (!this.ride && turn === this.prepares) this.finish(null);
      return start === 'denied' ? 'microphoneDenied' : 'microphoneUnavailable';
    }
    await this.departures.delivered(ANSWER_WITHIN_MS);
    return this.isActive ? 'done' : 'notInRide';
  }

  private openAudio() {
    this.ending = null;
    this.releaseTimer.clear();
    const start = this.audio.open();
    this.sync();
    return start;
  }

  private enter(label: RideLabel, waiting: boolean, rejoined: boolean): Outcome {
    if (this.ride) return this.ride.label.id === label.id ? 'done' : 'already_in_ride';
    // Only the tap that dispatched `prepare` is a rider's choice to go live.
    if (rejoined || !this.preparing) this.muted = true;
    this.preparing = false;
    this.departures.cancel(label.id);
    const ride: CurrentRide = new CurrentRide(this.ports, { id: label.id, name: label.name }, waiting, {
      onChange: () => this.sync(),
      onCue: (cue) => this.cue(cue),
      onPlaced: () => {
        this.saveRide(ride);
        if (ride.isSeated) this.cue(this.muted ? 'muted' : 'live');
      },
      onMayBeForgotten: () => this.mute(),
      onEnd: (ending) => this.finish(this.endingByChoice && ending === 'ended' ? null : ending),
      onWaitedTooLong: () => {
        this.departures.add(ride.link);
        this.finish('expired');
      },
    });
    this.ride = ride;
    this.saveRide(ride);
    void this.openAudio();
    return 'done';
  }

  private saveRide({ label, waiting, link }: CurrentRide): void {
    this.saved.change(() => ({ ride: { label, waiting, deviceId: link.claim.deviceId } }));
  }

  private mute(cue: Cue | null = 'muted'): Outcome {
    const wasMuted = this.muted;
    this.muted = true;
    this.mutes++;
    this.sync();
    if (!this.isActive) return 'notInRide';
    if (cue && !wasMuted) this.cue(cue);
    return wasMuted ? 'alreadyMuted' : 'muted';
  }

  private async unmute(): Promise<Outcome> {
    const { ride, mutes } = this;
    if (!ride) return 'notInRide';
    if (this.audio.isBroken) {
      const trouble = await this.recoverAudio();
      if (this.ride !== ride) return 'notInRide';
      if (trouble) return trouble;
      if (mutes !== this.mutes) return 'muted';
    }
    if (this.audio.onCall) return 'onCall';
    const wasMuted = this.muted;
    this.muted = false;
    this.sync();
    if (ride.waiting) return 'stillWaiting';
    if (wasMuted) this.cue('unmuted');
    return wasMuted ? 'unmuted' : 'alreadyUnmuted';
  }

  private reportMicrophoneFailure(): void {
    if (!this.isActive) return;
    this.mute(null);
    this.cue('microphoneFailed');
    if (!this.ride) return;
    this.ports.push.raise(MICROPHONE_FAILED);
    // The tone needs the same device. The system's voice does not.
    if (!this.audio.isStarted && this.settings.sounds) this.ride.sound.announcer.sayNow(MICROPHONE_FAILED.title);
  }

  /** Null once sound is arriving again, and otherwise why it is not. */
  private async recoverAudio(): Promise<Outcome | null> {
    const { audio } = this;
    if (audio.state !== 'ready' && !audio.onCall) {
      const cancels: Cancel[] = [];
      await new Promise<void>((resolve) => {
        cancels.push(this.ports.clock.after(ANSWER_WITHIN_MS, resolve));
        cancels.push(this.feed.subscribe(({ microphone }) => microphone === 'ready' && resolve()));
        audio.restart();
      });
      for (const cancel of cancels) cancel();
    }
    if (audio.onCall) return 'onCall';
    if (audio.state === 'ready') return null;
    return audio.state === 'denied' ? 'microphoneDenied' : 'microphoneUnavailable';
  }

  private async leave(): Promise<Outcome> {
    const { ride } = this;
    if (!ride) {
      if (this.preparing) this.finish(null);
      return 'notInRide';
    }
    const hasSignal = ride.link.isOpen;
    this.departures.add(ride.link);
    this.finish(null);
    // Signing out comes straight after, and would close the socket under the leave.
    if (hasSignal) await this.departures.delivered(ANSWER_WITHIN_MS / 2);
    return ride.waiting ? 'requestWithdrawn' : 'left';
  }

  private finish(ending: Ending | null): void {
    const { ride } = this;
    this.ride = null;
    this.preparing = false;
    this.muted = true;
    this.ending = ending;
    if (ride) {
      ride.dispose();
      // Another tab may have saved the same ride as its own.
      this.saved.change((saved) => (saved.ride?.deviceId === ride.link.claim.deviceId ? { ride: null } : {}));
    }
    const toneMs = ending ? this.alerts.play('ended') : 0;
    if (ending) this.ports.push.raise(ENDING_MESSAGES[ending]);
    const release = () => {
      this.alerts.dropUnplayed();
      this.audio.close();
    };
    // The gate is closed, and the device stays open only to finish the tone.
    if (toneMs > 0) this.releaseTimer.set(toneMs + OUTPUT_DELAY_MS, release);
    else release();
    this.sync();
  }

  private cue(cue: Cue): void {
    this.alerts.play(cue);
    this.sync();
  }

  private render(block: Float32Array, playsAtMs: number): void {
    block.fill(0);
    if (this.audio.onCall) return;
    this.ride?.sound.mixInto(block, playsAtMs);
    this.alerts.mixInto(block);
    this.limiter.process(block);
  }

  /** Brings the gates, the server and the snapshot into line with the state. Every change ends here. */
  private sync(): void {
    if (this.syncing !== 'no') {
      this.syncing = 'again';
      return;
    }
    const { audio, ride, muted } = this;
    const own = { muted, audio, settings: this.settings };
    const deviceMuted = muted || !ride?.isSeated;
    if (deviceMuted !== this.deviceMuted) this.ports.audio.setMuted((this.deviceMuted = deviceMuted));
    try {
      // Closing the gate lowers the speaking flag, which may let an announcement start, and so on.
      do {
        this.syncing = 'once';
        ride?.apply(own);
      } while ((this.syncing as string) === 'again');
    } finally {
      this.syncing = 'no';
    }
    this.feed.publish({
      ...IDLE_SNAPSHOT,
      phase: this.preparing ? 'preparing' : 'idle',
      ...ride?.view(own),
      ending: this.ending,
      muted,
      microphone: audio.state,
      onCall: audio.onCall,
      output: audio.output,
      cue: this.settings.haptics ? this.alerts.latest : null,
    });
  }
}

export function createRideSession(ports: SessionPorts): RideSession {
  const session = new Session(ports);
  return {
    dispatch: (command) => session.dispatch(command),
    snapshot: () => session.feed.current,
    subscribe: (listener) => session.feed.subscribe(listener),
  };
}
