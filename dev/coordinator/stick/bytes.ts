import { Buffer } from 'node:buffer';

/** A number stands for one byte. */
export type Bytes = (number | Uint8Array)[];

export function pack(parts: Bytes): Buffer {
  return Buffer.concat(parts.map(part => typeof part === 'number'
    ? Uint8Array.of(part)
    : part));
}

export function u16(...values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap(value => [value, value >> 8]));
}

export function u32(value: number): Uint8Array {
  return u16(value, value >>> 16);
}

export function ieeeBytes(ieee: string): Buffer {
  return Buffer.from(ieee, 'hex').reverse();
}

export function readIeee(data: Buffer, offset: number): string {
  return data.readBigUInt64LE(offset).toString(16).padStart(16, '0');
}
