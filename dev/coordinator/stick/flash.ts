// The stick's non-volatile memory, in the word-aligned layout of TI's ARM chips.
import type { Bytes } from './bytes';
import type { Handlers } from './commands';
import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { ieeeBytes, pack, u16 } from './bytes';
import { Status, Sys } from './commands';

/** Keyed by an item's id, or by `table/row`. */
export type Flash = Record<string, Buffer>;

export const Item = {
  ieee: 1,
  startupOption: 3,
  networkInfo: 33,
  addresses: 35,
  extendedPanId: 45,
  activeKey: 58,
  alternateKey: 59,
  linkKeyIndex: 76,
  hasConfigured: 96,
  presetKey: 98,
  frameCounters: 117,
  keyWithCounter: 130,
  panId: 131,
  channels: 132,
  linkKeySeed: 257,
} as const;

const Table = { addresses: 1, frameCounters: 7 };
const ADDRESS_ROWS = 128;
const ROW_SIZE = 12;

/** Z-Stack 3.x.0 keeps its tables row by row; 3.0.x keeps each in a plain item. */
export function blankFlash(hasTables: boolean): Flash {
  const flash: Flash = {
    [Item.ieee]: ieeeBytes(`00124b00${randomBytes(4).toString('hex')}`),
    // Hosts tell the layout from this item's length.
    [Item.keyWithCounter]: Buffer.alloc(24),
    [Item.linkKeyIndex]: pack([
      u16(0, 0xFFFE, 0, 0),
    ]),
    [Item.linkKeySeed]: randomBytes(16),
  };
  if (!hasTables) {
    return {
      ...flash,
      [Item.addresses]: Buffer.alloc(ADDRESS_ROWS * ROW_SIZE),
      [Item.frameCounters]: Buffer.alloc(ROW_SIZE),
    };
  }
  flash[`${Table.frameCounters}/0`] = Buffer.alloc(ROW_SIZE);
  for (let row = 0; row < ADDRESS_ROWS; row++)
    flash[`${Table.addresses}/${row}`] = Buffer.alloc(ROW_SIZE);
  return flash;
}

/** Keeps the table that a backup lists its devices from. Without an address, the node is struck off. */
export function recordAddress(flash: Flash, ieee: string, address?: number): void {
  const rows = Array.from({ length: ADDRESS_ROWS }, (_, row) =>
    flash[`${Table.addresses}/${row}`] ?? flash[Item.addresses]?.subarray(row * ROW_SIZE, (row + 1) * ROW_SIZE));
  const bytes = ieeeBytes(ieee);
  rows.find(row => row?.subarray(4).equals(bytes))?.fill(0);
  if (address !== undefined) {
    rows.find(row => row?.[0] === 0)?.set(pack([
      1,
      0xFF,
      u16(address),
      bytes,
    ]));
  }
}

function read(item: Buffer | undefined, offset: number): Bytes {
  const part = item?.subarray(offset, offset + 240);
  return part
    ? [Status.ok, part.length, part]
    : [Status.nvFailed, 0];
}

function write(item: Buffer | undefined, offset: number, value: Buffer): Bytes {
  if (!item || offset + value.length > item.length)
    return [Status.nvFailed];
  item.set(value, offset);
  return [Status.ok];
}

export function flashHandlers(flash: Flash): Handlers {
  const item = (data: Buffer): Buffer | undefined => flash[data.readUInt16LE(0)];
  const row = (data: Buffer): Buffer | undefined => flash[`${data.readUInt16LE(1)}/${data.readUInt16LE(3)}`];
  return {
    [Sys.osalNvLength]: data => [
      u16(item(data)?.length ?? 0),
    ],
    [Sys.osalNvReadExt]: data => read(item(data), data.readUInt16LE(2)),
    [Sys.osalNvWriteExt]: data => write(item(data), data.readUInt16LE(2), data.subarray(6)),
    [Sys.osalNvItemInit](data) {
      if (item(data))
        return [Status.ok];
      flash[data.readUInt16LE(0)] = Buffer.concat([
        data.subarray(5),
      ], data.readUInt16LE(2));
      return [Status.nvItemCreated];
    },
    [Sys.osalNvDelete](data) {
      delete flash[data.readUInt16LE(0)];
      return [Status.ok];
    },
    [Sys.nvLength]: data => [row(data)?.length ?? 0],
    [Sys.nvRead]: data => read(row(data), data.readUInt16LE(5)),
    [Sys.nvWrite]: data => write(row(data), data.readUInt16LE(5), data.subarray(8)),
  };
}
