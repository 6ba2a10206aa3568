import type { Peer } from '@gcv/engine';
import type { Socket } from 'socket.io';
import { hangUp } from './guard';

const FINAL_BINARY_FRAME = 0x82;
const LENGTH_FOLLOWS = 126;

let framedBytes: Uint8Array | undefined;
let lastFrame: Buffer;

/** A WebSocket frame (RFC 6455, 5.2). A server's frames are not masked, so one serves every listener. */
function frameOf(bytes: Uint8Array): Buffer {
  if (bytes === framedBytes) return lastFrame;
  const isShort = bytes.length < LENGTH_FOLLOWS;
  const headerBytes = isShort ? 2 : 4;
  const frame = Buffer.allocUnsafe(headerBytes + bytes.length);
  frame[0] = FINAL_BINARY_FRAME;
  frame[1] = isShort ? bytes.length : LENGTH_FOLLOWS;
  if (!isShort) frame.writeUInt16BE(bytes.length, 2);
  frame.set(bytes, headerBytes);
  framedBytes = bytes;
  return (lastFrame = frame);
}

export function peerOf(socket: Socket): Peer {
  const { conn } = socket;
  const tcp = socket.request.socket;
  return {
    emit: ({ name, payload }) => void socket.emit(name, payload),
    sendPacket(bytes) {
      // Straight to the socket, unless that would overtake an event that Engine.IO still holds.
      if (conn.transport.writable && socket.connected) tcp.write(frameOf(bytes));
      else conn.write(bytes);
    },
    close() {
      socket.disconnect();
      hangUp(conn);
    },
  };
}
