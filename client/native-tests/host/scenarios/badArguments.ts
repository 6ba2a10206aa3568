import { createNativeDsp } from '../../../src/services/nativeDsp';
import { core, dspBinding as dsp, host } from '../host';

const bytes = (count: number) => new ArrayBuffer(count);
const NUMBERS = [NaN, Infinity, -Infinity, -1, 0.5, 1e300];
const NOT_NUMBERS = [undefined, null, '1', {}, true];

function throws(call: () => unknown): boolean {
  try {
    call();
    return false;
  } catch {
    return true;
  }
}

export default function badArguments() {
  const [denoiser, encoder, decoder] = [
    dsp.createDenoiser(),
    dsp.createEncoder('voip', 24_000, 5),
    dsp.createDecoder(),
  ];
  const released = dsp.createDecoder();
  dsp.release(released);
  const [block, frame, packet] = [bytes(1920), bytes(3840), bytes(400)];
  const badBuffers = [bytes(0), bytes(1919), bytes(3841), new Float32Array(480), ...NOT_NUMBERS] as ArrayBuffer[];
  const badNumbers = [...NUMBERS, ...NOT_NUMBERS] as number[];

  const mustThrow = [
    ...badBuffers.flatMap((bad) => [
      () => core.readCapture(bad),
      () => core.writePlayout(bad),
      () => dsp.denoise(denoiser, bad),
      () => dsp.encode(encoder, bad, packet),
      () => dsp.decode(decoder, packet, 10, bad),
    ]),
    ...badNumbers.flatMap((bad) => [
      () => dsp.denoise(bad, block),
      () => dsp.encode(bad, frame, packet),
      () => dsp.decode(bad, packet, 10, frame),
      () => dsp.decode(decoder, packet, bad, frame),
      () => dsp.createEncoder('voip', bad, 5),
      () => dsp.createEncoder('voip', 24_000, bad),
    ]),
    () => dsp.denoise(decoder, block),
    () => dsp.decode(encoder, packet, 10, frame),
    () => dsp.decode(released, packet, 10, frame),
    () => dsp.decode(decoder, packet, 401, frame),
    () => dsp.encode(encoder, frame, bytes(0)),
    () => dsp.createEncoder('music' as 'voip', 24_000, 5),
    () => core.onWake(7 as never),
  ];
  const accepted = mustThrow.filter((call) => !throws(call)).map(String);

  // These are ignored or made harmless, and so the sanitizers are the judge.
  const wild = Float32Array.from({ length: 480 }, (_, index) => NUMBERS[index % NUMBERS.length]!);
  core.openGate(core.onSystemMute(() => {}));
  for (const number of NUMBERS) {
    dsp.release(number);
    core.wakeAt(number);
    host.capture(wild.buffer, number, 0);
    host.capture(wild.buffer, 16_000, number);
    host.render(480, number);
  }
  dsp.release(released);
  host.capture(bytes(0), 48_000, 0);
  host.render(-5, 0);
  core.writePlayout(wild.buffer);
  const played = host.render(480, 0);
  throws(() => dsp.denoise(denoiser, wild.slice().buffer));
  throws(() => dsp.encode(encoder, Float32Array.from([...wild, ...wild]).buffer, packet));

  // Codecs come and go with every utterance, and their heap is fixed: a leak would exhaust it here.
  const adapter = createNativeDsp(dsp);
  for (let turn = 0; turn < 1500; turn++) {
    adapter.createEncoder({ application: 'voip', bitrateBps: 24_000, complexity: 5 }).dispose();
    adapter.createDecoder().dispose();
    adapter.createDenoiser().dispose();
  }
  const stillDecodes = dsp.decode(
    decoder,
    packet,
    dsp.encode(dsp.createEncoder('voip', 24_000, 5), frame, packet),
    frame,
  );
  const refusesWhenFull = throws(() => Array.from({ length: 5000 }, () => dsp.createDecoder()));

  return { accepted, playedInRange: played.every((sample) => Math.abs(sample) <= 1), stillDecodes, refusesWhenFull };
}
