import { LIMITS } from '@gcv/protocol';
import { Decoder, Encoder, PacketType } from 'socket.io-parser';
import type { Packet } from 'socket.io-parser';

/** The event under which Socket.IO hands over a binary packet. The name never travels. */
export const BINARY_EVENT = 'packet';

function isNestedPast(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((child) => isNestedPast(child, depth - 1));
}

class RideEncoder extends Encoder {
  override encode(packet: Packet): unknown[] {
    const isBinary = packet.type === PacketType.EVENT && packet.data[0] === BINARY_EVENT;
    return isBinary ? [packet.data[1]] : super.encode(packet);
  }
}

/** Socket.IO closes the connection when `add` throws. */
class RideDecoder extends Decoder {
  constructor() {
    super({ maxAttachments: 0 });
    this.on('decoded', (packet) => {
      const isBinary = packet.data?.[1] instanceof Uint8Array;
      if (isBinary) return;
      if (packet.data?.[0] === BINARY_EVENT) throw new Error('A packet must be binary');
      if (isNestedPast(packet.data, LIMITS.socketMessageDepth)) throw new Error('Message is nested too deeply');
    });
  }

  override add(message: string | ArrayBuffer | Uint8Array): void {
    if (typeof message === 'string') return super.add(message);
    const bytes = message instanceof Uint8Array ? message : new Uint8Array(message);
    this.emitReserved('decoded', { type: PacketType.EVENT, nsp: '/', data: [BINARY_EVENT, bytes] });
  }
}

/**
 * Socket.IO's own text format for events, and bare bytes for packets. Its default parser would send each voice frame
 * as two WebSocket messages, a JSON placeholder and the bytes.
 */
export const socketParser = { Encoder: RideEncoder, Decoder: RideDecoder };
