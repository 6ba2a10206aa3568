import type { VoiceFrame } from '@gcv/protocol';
import { Announcer } from '../announcements/announcer';
import type { RideLink } from '../link/rideLink';
import { createPackMusic } from '../music';
import type { PackMusic } from '../music';
import type { AudioOutput } from '../ports';
import { createVoiceReceiver, createVoiceSender } from '../voice';
import type { VoiceReceiver, VoiceSender } from '../voice';
import type { SessionPorts, Settings } from './types';

export interface SoundConditions {
  /** The rider has a seat and a signal, and is not muted. */
  maySend: boolean;
  /** The device is delivering sound. */
  running: boolean;
  /** A call or an interruption has the device. */
  interrupted: boolean;
  output: AudioOutput;
  settings: Settings;
}

/** Everything heard and said in one ride on one phone, and the one gate on what is sent. */
export class RideSound {
  readonly receiver: VoiceReceiver;
  readonly music: PackMusic;
  readonly announcer: Announcer;
  selfSpeaking = false;
  private readonly sender: VoiceSender;
  private running = false;
  private shownSlots: readonly number[] = [];

  constructor(
    private readonly ports: SessionPorts,
    link: RideLink,
    private readonly onChange: () => void,
  ) {
    this.receiver = createVoiceReceiver(ports.dsp);
    this.music = createPackMusic(ports, link, onChange);
    this.announcer = new Announcer(ports, onChange);
    this.sender = createVoiceSender(ports.dsp, {
      onFrame: (frame) => link.sendVoice(frame),
      onSpeaking: (speaking, atMs) => {
        this.selfSpeaking = speaking;
        link.sendSpeaking(speaking, atMs);
        onChange();
      },
    });
  }

  apply({ maySend, running, interrupted, output, settings }: SoundConditions): void {
    if (this.running && !running) this.receiver.dropAll();
    this.running = running;
    this.shownSlots = this.receiver.speakingSlots();
    const mayAnnounce = settings.announcements && output === 'headphones' && running;
    this.announcer.setConditions(mayAnnounce, this.selfSpeaking || this.shownSlots.length > 0);

    const gate = !maySend || !running ? 'closed' : this.announcer.isPlaying ? 'listening' : 'open';
    this.sender.setGate(gate, this.ports.clock.nowMs());
    this.sender.setNoiseCancel(settings.noiseCancel);
    this.music.setEnabled(settings.playPackMusic);
    this.music.setHeld(interrupted);
    if (!running) this.music.setDuckWanted(false);
  }

  capture(block: Float32Array, capturedAtMs: number): void {
    this.sender.capture(block, capturedAtMs);
  }

  hear(frame: VoiceFrame): void {
    if (this.running) this.receiver.insert(frame, this.ports.clock.nowMs());
  }

  mixInto(block: Float32Array, playsAtMs: number): void {
    this.receiver.mixInto(block, playsAtMs);
    if (this.receiver.speakingSlots() !== this.shownSlots) this.onChange();
    this.music.setDuckWanted(this.shownSlots.length > 0 || this.announcer.isPlaying);
    this.music.mixInto(block, playsAtMs);
  }

  dispose(): void {
    this.sender.setGate('closed', this.ports.clock.nowMs());
    this.announcer.setConditions(false, false);
    this.music.dispose();
    this.receiver.dropAll();
    this.sender.dispose();
  }
}
