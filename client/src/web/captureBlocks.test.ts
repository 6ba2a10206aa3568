import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCaptureBlocks } from './captureBlocks';

function microphone() {
  let nowMs = 0;
  const blocks = [];
  const onPiece = createCaptureBlocks({ nowMs: () => nowMs }, (block, atMs) => blocks.push({ first: block[0], atMs }));
  return {
    blocks,
    /** Every sample holds the true time of its piece. */
    deliver(capturedAtMs, arrivesAtMs, length = 480, rateHz = 48_000) {
      nowMs = Math.max(nowMs, arrivesAtMs);
      onPiece(new Float32Array(length).fill(capturedAtMs), rateHz);
    },
  };
}

test('never dates a block later than it was captured, however long the worker stalls', () => {
  const stall = fc.record({ atPiece: fc.integer({ min: 1, max: 500 }), forMs: fc.nat(3000) });
  fc.assert(
    fc.property(fc.array(stall, { maxLength: 4 }), fc.nat(80), (stalls, latencyMs) => {
      const { blocks, deliver } = microphone();
      let freeAtMs = 0;
      for (let piece = 0; piece < 600; piece++) {
        const dueAtMs = piece * 10 + 10 + latencyMs;
        const stallMs = stalls.find(({ atPiece }) => atPiece === piece)?.forMs;
        if (stallMs && dueAtMs > freeAtMs) freeAtMs = dueAtMs + stallMs;
        deliver(piece * 10, Math.max(dueAtMs, freeAtMs));
      }
      expect(blocks.filter(({ first, atMs }) => atMs > first)).toEqual([]);
    }),
  );
});

test('dates blocks 10 ms apart although they arrive unevenly', () => {
  const { blocks, deliver } = microphone();
  for (let piece = 0; piece < 500; piece++) deliver(piece * 10, piece * 10 + 10 + (piece % 3) * 4);
  expect(new Set(blocks.slice(1).map(({ atMs }, i) => atMs - blocks[i].atMs))).toEqual(new Set([10]));
});

test('catches up after the device loses sound, so that frames are not taken for stale', () => {
  const { blocks, deliver } = microphone();
  for (let atMs = 0; atMs < 9000; atMs += 10) if (atMs < 1000 || atMs >= 6000) deliver(atMs, atMs + 10);
  expect(blocks.at(-1).first - blocks.at(-1).atMs).toBe(100);
});

test('makes 100 blocks a second from any piece length, across a change of rate', () => {
  const { blocks, deliver } = microphone();
  for (let piece = 0; piece < 125; piece++) deliver(0, piece * 8, 128, 16_000);
  for (let piece = 0; piece < 50; piece++) deliver(0, 1000 + piece * 20, 882, 44_100);
  expect(blocks).toHaveLength(200);
});
