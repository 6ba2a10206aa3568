import { decodePacket, encodePacket, LIMITS } from '@gcv/protocol';
import fc from 'fast-check';
import { PacketType } from 'socket.io-parser';
import { describe, expect, it } from 'vitest';
import { BINARY_EVENT, socketParser } from './socketParser';

const encode = (data, id?) => new socketParser.Encoder().encode({ type: PacketType.EVENT, nsp: '/', data, id });

function decode(message) {
  const packets = [];
  const decoder = new socketParser.Decoder();
  decoder.on('decoded', (packet) => packets.push(packet));
  decoder.add(message);
  return packets;
}

const nested = (depth) => `2["event",${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}]`;

describe('the socket parser', () => {
  it('sends a packet as one message that holds only its bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        expect(encode([BINARY_EVENT, bytes])).toEqual([bytes]);
        // Node gives a Buffer; browsers and React Native give an ArrayBuffer.
        for (const message of [Buffer.from(bytes), bytes.slice().buffer]) {
          const [{ data }] = decode(message);
          expect([data[0], ...data[1]]).toEqual([BINARY_EVENT, ...bytes]);
        }
      }),
    );
  });

  it('carries any event and its acknowledgement id in one message', () => {
    fc.assert(
      fc.property(fc.jsonValue({ maxDepth: 4 }), fc.nat(), (payload, id) => {
        const messages = encode(['ride:leave', payload], id);
        expect(messages).toHaveLength(1);
        const data = JSON.parse(JSON.stringify(['ride:leave', payload]));
        expect(decode(messages[0])).toEqual([{ type: PacketType.EVENT, nsp: '/', id, data }]);
      }),
    );
  });

  it('bounds nesting', () => {
    expect(decode(nested(LIMITS.socketMessageDepth))).toHaveLength(1);
    expect(() => decode(nested(LIMITS.socketMessageDepth + 1))).toThrow('nested');
    expect(() => decode(nested(4000))).toThrow('nested');
  });

  it.each(['51-["event",{"_placeholder":true,"num":0}]', `2["${BINARY_EVENT}",[1,2]]`, '2{}', '2["disconnect"]', '9'])(
    'refuses %s',
    (message) => expect(() => decode(message)).toThrow(),
  );

  it('turns any text into one packet or an error, and never into a binary packet', () => {
    const piece = fc.constantFrom(...'012356-/,[]{}:"\\ ', `"${BINARY_EVENT}"`, '"event"', 'null', '2["event",');
    const text = fc.oneof(
      fc.string({ unit: piece }),
      fc.string({ unit: 'binary' }),
      fc.json().map((it) => `2${it}`),
    );
    fc.assert(
      fc.property(text, (message) => {
        let packets;
        try {
          packets = decode(message);
        } catch (error) {
          // A TypeError or a RangeError would be a slip of the parser's own.
          expect(error.constructor).toBe(Error);
          return;
        }
        expect(packets).toHaveLength(1);
        expect(packets[0].data?.[0]).not.toBe(BINARY_EVENT);
      }),
      { numRuns: 5000 },
    );
  });

  it('turns any bytes into nothing, or into a packet that encodes to the same bytes', () => {
    const likely = fc
      .tuple(fc.constantFrom(1, 2, 3, 4, 0x41, 0x81, 0xc1, 0x42), fc.uint8Array({ maxLength: 13 }))
      .map(([kind, rest]) => Uint8Array.of(kind, ...rest));
    let accepted = 0;
    fc.assert(
      fc.property(fc.oneof(likely, fc.uint8Array({ maxLength: 500, size: 'max' })), (bytes) => {
        // Node hands over a view into a larger buffer.
        const [{ data }] = decode(Uint8Array.of(0xff, ...bytes, 0xff).subarray(1, -1));
        const packet = decodePacket(data[1]);
        if (!packet || (packet.kind === 'echo' && Number.isNaN(packet.serverNowMs))) return;
        accepted++;
        expect(encodePacket(packet)).toEqual(bytes);
      }),
      { numRuns: 5000 },
    );
    expect(accepted).toBeGreaterThan(100);
  });
});
