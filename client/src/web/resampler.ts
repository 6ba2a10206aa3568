/** Zero crossings of the filter on each side: flat across speech, for a third of a millisecond at 48 kHz. */
const ZERO_CROSSINGS = 16;
const TABLE_STEPS = 256;
/** Leaves the filter room to close below half the lower rate. */
const BANDWIDTH = 0.9;

// One side of a sinc under a Hann window.
const KERNEL = Float32Array.from({ length: (ZERO_CROSSINGS + 1) * TABLE_STEPS + 1 }, (_, step) => {
  const angle = (Math.PI * step) / TABLE_STEPS;
  if (step === 0) return 1;
  return step < ZERO_CROSSINGS * TABLE_STEPS
    ? (Math.sin(angle) / angle) * Math.cos(angle / ZERO_CROSSINGS / 2) ** 2
    : 0;
});

/** Converts a stream, in pieces of any length. At equal rates a piece comes back as it is. */
export function createResampler(fromHz: number, toHz: number): (piece: Float32Array) => Float32Array {
  if (fromHz === toHz) return (piece) => piece;
  const cutoff = BANDWIDTH * Math.min(1, toHz / fromHz);
  const reach = Math.ceil(ZERO_CROSSINGS / cutoff);
  let held = new Float32Array(2 * reach);
  // In input samples times `toHz`, a whole number, so that no rounding builds up over a long ride.
  let position = reach * toHz;

  return (piece) => {
    const input = new Float32Array(held.length + piece.length);
    input.set(held);
    input.set(piece, held.length);
    const output = new Float32Array(Math.max(0, Math.ceil(((input.length - reach) * toHz - position) / fromHz)));
    for (let index = 0; index < output.length; index++, position += fromHz) {
      const centre = position / toHz;
      let sum = 0;
      for (let tap = Math.floor(centre) - reach + 1; tap < centre + reach; tap++) {
        const step = Math.abs(tap - centre) * cutoff * TABLE_STEPS;
        const below = Math.floor(step);
        sum += input[tap]! * (KERNEL[below]! + (KERNEL[below + 1]! - KERNEL[below]!) * (step - below));
      }
      output[index] = sum * cutoff;
    }
    held = input.subarray(piece.length);
    position -= piece.length * toHz;
    return output;
  };
}
