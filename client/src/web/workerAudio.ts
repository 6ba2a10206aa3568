import type { AudioDevice, AudioStream, Cancel, Clock } from '@gcv/engine';
import { AUDIO } from '@gcv/protocol';
import type { AudioLines, PageDevice } from './bridge';
import { createCaptureBlocks } from './captureBlocks';
import { createResampler } from './resampler';

type OnPiece = ReturnType<typeof createCaptureBlocks>;

function readMicrophone({ microphone, sampleRateHz }: AudioLines, onPiece: OnPiece): Cancel {
  if (microphone instanceof MessagePort) {
    microphone.onmessage = ({ data }: MessageEvent<Float32Array>) => onPiece(data, sampleRateHz);
    return () => (microphone.onmessage = null);
  }
  const reader = microphone.getReader();
  void (async () => {
    for (let { value: data } = await reader.read(); data; { value: data } = await reader.read()) {
      const piece = new Float32Array(data.numberOfFrames);
      data.copyTo(piece, { planeIndex: 0, format: 'f32-planar' });
      onPiece(piece, data.sampleRate);
      data.close();
    }
  })();
  return () => void reader.cancel();
}

function feedSpeaker({ speaker, sampleRateHz }: AudioLines, clock: Clock, stream: AudioStream): Cancel {
  const block = new Float32Array(AUDIO.blockSamples);
  const resample = createResampler(AUDIO.sampleRateHz, sampleRateHz);
  speaker.onmessage = ({ data: playsInMs }: MessageEvent<number>) => {
    stream.render(block, clock.nowMs() + playsInMs);
    speaker.postMessage(resample(block));
  };
  return () => (speaker.onmessage = null);
}

/** The worker's half of the audio device: it moves the sound, while the page holds the hardware. */
export function createWorkerAudio(page: PageDevice, clock: Clock): Omit<AudioDevice, 'onEvent'> {
  let muted = true;
  let attempt = 0;
  let flows: Cancel[] = [];

  function halt(): number {
    flows.forEach((cancel) => cancel());
    flows = [];
    return ++attempt;
  }

  return {
    async start(stream) {
      const thisAttempt = halt();
      const lines = await page.open();
      if (typeof lines === 'string') return lines;
      if (thisAttempt !== attempt) return 'unavailable';
      const onPiece = createCaptureBlocks(clock, (block, atMs) =>
        stream.onCapture(muted ? block.fill(0) : block, atMs),
      );
      flows = [readMicrophone(lines, onPiece), feedSpeaker(lines, clock, stream)];
      return 'started';
    },
    stop() {
      halt();
      page.close();
    },
    setMuted(value) {
      muted = value;
      page.setMuted(value);
    },
  };
}
