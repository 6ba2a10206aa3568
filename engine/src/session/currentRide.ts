import { RIDE } from '@gcv/protocol';
import type { EventReply, RideLabel, ServerEvent } from '@gcv/protocol';
import { phraseOf } from '../announcements/phrases';
import type { News } from '../announcements/phrases';
import { RideLink } from '../link/rideLink';
import type { Cue } from '../ports';
import { Timer } from '../timer';
import type { AudioKeeper } from './audioKeeper';
import { Pack } from './pack';
import { RideSound } from './rideSound';
import type { Command, Ending, SessionPorts, Settings, Snapshot } from './types';

/** The server says when a request expires. With no signal, the phone stops waiting this much later. */
const EXPIRY_GRACE_MS = 5000;

export interface RideListener {
  onChange(): void;
  onCue(cue: Cue): void;
  /** The server has said whether this rider has a seat or is waiting for one. */
  onPlaced(): void;
  /** The rider may no longer know that this phone's microphone is open. */
  onMayBeForgotten(): void;
  onEnd(ending: Ending): void;
  /** The request ran out while the server could not be reached, so it may have been approved unseen. */
  onWaitedTooLong(): void;
}

export interface OwnState {
  muted: boolean;
  audio: Pick<AudioKeeper, 'state' | 'onCall' | 'output'>;
  settings: Settings;
}

type PackCommand = Extract<Command, { type: 'approve' | 'deny' | 'remove' | 'end' | 'addSong' | 'playback' }>;

/** One ride on this phone, from asking or creating until it is over. */
export class CurrentRide {
  readonly link: RideLink;
  readonly sound: RideSound;
  private readonly pack: Pack;
  private readonly expiryTimer: Timer;
  private readonly newRiderTimer: Timer;
  private toldOfLoss = false;

  constructor(
    private readonly ports: SessionPorts,
    public label: RideLabel,
    public waiting: boolean,
    private readonly listener: RideListener,
  ) {
    const claim = { rideId: label.id, deviceId: ports.newUuid(), admitted: false };
    this.link = new RideLink(ports, claim, {
      onEvent: (event) => this.handle(event),
      onVoice: (frame) => this.sound.hear(frame),
      onSignal: () => this.noteSignal(),
      onLongAbsence: listener.onMayBeForgotten,
      onEnd: listener.onEnd,
    });
    this.sound = new RideSound(ports, this.link, listener.onChange);
    this.pack = new Pack({
      onNews: (news) => this.tell(news),
      onNewsOutdated: (kind, subjectId) => this.sound.announcer.withdraw(kind, subjectId),
      onSilenced: (slot) => this.sound.receiver.drop(slot),
    });
    this.expiryTimer = new Timer(ports.clock);
    this.newRiderTimer = new Timer(ports.clock);
    if (waiting) this.startWaiting();
    this.link.start(ports.readToken());
  }

  /** The server has given this phone its seat. */
  get isSeated(): boolean {
    return this.pack.roster !== null;
  }

  apply({ muted, audio, settings }: OwnState): void {
    this.sound.apply({
      maySend: !muted && this.isSeated && this.link.signal === 'connected',
      running: audio.state === 'ready',
      interrupted: audio.state === 'interrupted',
      output: audio.output,
      settings,
    });
    this.link.setPresence(audio.onCall && settings.shareOnCall ? { muted, onCall: true } : { muted });
  }

  view({
    muted,
    audio,
  }: OwnState): Pick<Snapshot, 'phase' | 'ride' | 'signal' | 'isHost' | 'riders' | 'requests' | 'music'> {
    const { signal } = this.link;
    const self = {
      muted,
      speaking: this.sound.selfSpeaking,
      onCall: audio.onCall,
      reconnecting: signal === 'reconnecting' && !audio.onCall,
    };
    return {
      phase: this.waiting ? 'waiting' : 'riding',
      ride: this.label,
      signal,
      isHost: this.pack.isHost,
      riders: this.pack.views(self, this.sound.receiver.speakingSlots(), this.link.serverNowMs()),
      requests: this.pack.roster?.requests ?? [],
      music: this.sound.music.view(),
    };
  }

  send(command: PackCommand): Promise<EventReply> {
    switch (command.type) {
      case 'approve':
      case 'deny':
        return this.link.request(`request:${command.type}`, { requestId: command.requestId });
      case 'remove':
        return this.link.request('ride:remove', { userId: command.userId });
      case 'end':
        return this.link.request('ride:end', {});
      case 'addSong':
        return this.sound.music.add(command.itemId, command.song);
      case 'playback':
        return this.sound.music.control(command.change);
    }
  }

  /** Leaves the link running, since it may have a leave to deliver. */
  dispose(): void {
    this.expiryTimer.clear();
    this.newRiderTimer.clear();
    this.sound.dispose();
  }

  private startWaiting(): void {
    this.waiting = true;
    if (!this.expiryTimer.isSet)
      this.expiryTimer.set(RIDE.requestExpiresMs + EXPIRY_GRACE_MS, this.listener.onWaitedTooLong);
  }

  private handle({ name, payload }: ServerEvent): void {
    switch (name) {
      case 'request:wait':
        // While this phone had no signal, its rider left and asked again on another.
        if (this.isSeated) {
          this.pack.roster = null;
          this.listener.onMayBeForgotten();
        }
        this.label = payload.ride;
        this.startWaiting();
        this.listener.onPlaced();
        break;
      case 'ride:snapshot': {
        const first = !this.isSeated;
        this.label = { id: payload.ride.id, name: payload.ride.name };
        this.waiting = false;
        this.expiryTimer.clear();
        this.pack.selfId = payload.selfId;
        this.pack.setRoster(payload);
        this.sound.music.replace(payload.music);
        this.watchNewRiders();
        if (first) this.listener.onPlaced();
        break;
      }
      case 'roster:change':
        this.pack.setRoster(payload);
        this.watchNewRiders();
        break;
      case 'presence:change':
        this.pack.setPresence(payload);
        break;
      case 'presence:speak':
        return this.sound.receiver.noteSpeaking(payload.slot, payload.speaking, this.link.toLocalMs(payload.atMs));
      case 'music:change':
        this.sound.music.apply(payload);
    }
    this.listener.onChange();
  }

  private watchNewRiders(): void {
    const nowMs = this.link.serverNowMs();
    const untilMs = this.pack.newUntilMs(nowMs);
    if (untilMs === Infinity) return;
    this.newRiderTimer.set(Math.ceil(untilMs - nowMs), () => {
      this.watchNewRiders();
      this.listener.onChange();
    });
  }

  private noteSignal(): void {
    const lost = this.link.signal === 'reconnecting';
    if (lost) this.sound.receiver.dropAll();
    if (!this.waiting && lost !== this.toldOfLoss) {
      this.toldOfLoss = lost;
      this.listener.onCue(lost ? 'signalLost' : 'signalBack');
    }
    this.listener.onChange();
  }

  private tell(news: News): void {
    this.sound.announcer.add(news);
    if (news.kind !== 'asks' && news.kind !== 'host') return;
    this.listener.onCue(news.kind === 'asks' ? 'request' : 'host');
    this.ports.push.raise({ title: this.label.name, body: phraseOf([news]) });
  }
}
