import type { Device } from '@porchlight/contract/devices';
import { useSnapshot } from '@/stores/home-store';

const collator = new Intl.Collator(undefined, { numeric: true });

/** The home's devices by room, in Home's room order, and then by name. Devices without a room come last. */
export function useSortedDevices(): Device[] {
  const devices = useSnapshot(snapshot => snapshot.devices);
  const rooms = useSnapshot(snapshot => snapshot.rooms);
  const roomIds = [
    ...rooms.map(room => room.id),
    null,
  ];
  return [...devices].sort((first, second) =>
    roomIds.indexOf(first.roomId) - roomIds.indexOf(second.roomId) || collator.compare(first.name, second.name));
}
