// TI's serial framing: start byte, length, type and subsystem, command id, data, checksum.
import type { Bytes } from './bytes';
import { Buffer } from 'node:buffer';
import { pack } from './bytes';

const START = 0xFE;
const OVERHEAD = 5;

export const FrameType = { indication: 0x40, response: 0x60 };

export function encodeFrame(type: number, command: number, parts: Bytes): Buffer {
  const frame = pack([
    START,
    0,
    type | command >> 8,
    command,
    ...parts,
    0,
  ]);
  frame[1] = frame.length - OVERHEAD;
  frame[frame.length - 1] = frame.reduce((sum, byte) => sum ^ byte, START);
  return frame;
}

/** Takes a stream's chunks, however they are cut. Bytes between frames, such as a bootloader's, are skipped. */
export function createFrameReader(onFrame: (command: number, data: Buffer) => void): (chunk: Buffer) => void {
  let rest: Buffer = Buffer.alloc(0);
  return (chunk) => {
    rest = rest.length
      ? Buffer.concat([rest, chunk])
      : chunk;
    while (rest.length >= OVERHEAD) {
      const size = rest[0] === START
        ? rest.readUInt8(1) + OVERHEAD
        : 1;
      if (rest.length < size)
        return;
      if (size > 1)
        onFrame(rest.readUInt16BE(2) & 0x1FFF, rest.subarray(4, size - 1));
      rest = rest.subarray(size);
    }
  };
}
