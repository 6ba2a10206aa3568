import { core, host, wait } from '../host';

/** Half a second of one unbroken tone at each rate in turn. Returns each part at 48 kHz. */
export default async function rates({ toneHz, ratesHz }: { toneHz: number; ratesHz: number[] }) {
  core.openGate(core.onSystemMute(() => {}));
  await wait(600);
  const block = new Float32Array(480);
  return ratesHz.map((rateHz, part) => {
    const sound = Float32Array.from({ length: rateHz / 2 }, (_, index) => {
      return 0.5 * Math.sin(2 * Math.PI * toneHz * (part / 2 + index / rateHz));
    });
    host.capture(sound.buffer, rateHz, 0);
    const converted: number[] = [];
    while (core.readCapture(block.buffer) !== undefined) converted.push(...block);
    return converted;
  });
}
