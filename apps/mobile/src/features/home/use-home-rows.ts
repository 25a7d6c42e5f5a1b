import type { Room } from '@porchlight/contract/rooms';
import type { HomeRow } from './home-rows';
import { useShallow } from 'zustand/react/shallow';
import { useColumns } from '@/components/layout';
import { useSnapshot } from '@/stores/home-store';
import { homeRows, tileOrder } from './home-rows';

/** Reads only where devices are, so that a report never renders the list. */
export function useHomeRows(only: Room | undefined): HomeRow[] {
  const columns = useColumns();
  const rooms = useSnapshot(snapshot => snapshot.rooms);
  const order = useSnapshot(useShallow(snapshot => tileOrder(snapshot.devices)));
  const roomIdOf = useSnapshot(useShallow(snapshot => Object.fromEntries(snapshot.devices.map(device => [device.id, device.roomId]))));
  return homeRows({
    rooms: only
      ? [only]
      : [...rooms, null],
    order,
    roomIdOf,
    columns,
  });
}
