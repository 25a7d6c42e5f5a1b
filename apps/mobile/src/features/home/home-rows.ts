import type { Device, DeviceType } from '@porchlight/contract/devices';
import type { Room } from '@porchlight/contract/rooms';

/** What can be switched comes first. */
const RANKS: Record<DeviceType, number> = {
  light: 0,
  outlet: 1,
  contact: 2,
  motion: 3,
  remote: 4,
};

export type HomeRow
  = | { kind: 'room'; key: string; room: Room | null }
    | { kind: 'tiles'; key: string; deviceIds: string[] };

export function tileOrder(devices: Device[]): string[] {
  return [...devices].sort((one, other) => RANKS[one.type] - RANKS[other.type]).map(device => device.id);
}

type Layout = { rooms: (Room | null)[]; order: string[]; roomIdOf: Record<string, string | null>; columns: number };

/** Each room that holds anything, then its tiles. The room `null` holds the devices that have none. */
export function homeRows({ rooms, order, roomIdOf, columns }: Layout): HomeRow[] {
  return rooms.flatMap((room): HomeRow[] => {
    const key = room?.id ?? 'none';
    const ids = order.filter(id => roomIdOf[id] === (room?.id ?? null));
    const tiles = Array.from({
      length: Math.ceil(ids.length / columns),
    }, (_, line): HomeRow => ({
      kind: 'tiles',
      key: `${key}/${line}`,
      deviceIds: ids.slice(line * columns, (line + 1) * columns),
    }));
    return tiles.length > 0
      ? [
          { kind: 'room', key, room },
          ...tiles,
        ]
      : [];
  });
}
