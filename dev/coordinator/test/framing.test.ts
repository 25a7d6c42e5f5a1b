import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFrameReader, encodeFrame, FrameType } from '../stick/framing';

it('reads the same frames however the stream is cut, past a bootloader\'s byte', () => {
  const frame = fc.record({
    command: fc.nat(0x1FFF),
    data: fc.array(fc.nat(255), { maxLength: 250 }),
  });
  fc.assert(fc.property(fc.array(frame), fc.integer({ min: 1, max: 40 }), (frames, chunkSize) => {
    const stream = Buffer.concat([
      Buffer.of(0xEF),
      ...frames.map(({ command, data }) => encodeFrame(FrameType.indication, command, data)),
    ]);
    const seen = [];
    const read = createFrameReader((command, data) => seen.push({
      command,
      data: [...data],
    }));
    for (let start = 0; start < stream.length; start += chunkSize)
      read(stream.subarray(start, start + chunkSize));
    expect(seen).toEqual(frames);
  }), { seed: 1 });
});
