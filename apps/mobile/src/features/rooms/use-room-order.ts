import type { Room } from '@porchlight/contract/rooms';
import { roomRoutes } from '@porchlight/contract/rooms';
import { useWrite } from '@/lib/api/hooks';
import { useSnapshot } from '@/stores/home-store';

/** The rooms in display order, with a pending move applied optimistically. */
export function useRoomOrder() {
  const savedRooms = useSnapshot(snapshot => snapshot.rooms);
  const updateRoom = useWrite(roomRoutes.change, { refreshesHome: true });
  const pendingMove = updateRoom.isPending ? updateRoom.variables : undefined;
  const movedRoom = savedRooms.find(room => room.id === pendingMove?.params.id);
  const rooms = savedRooms.filter(room => room !== movedRoom);
  if (movedRoom)
    rooms.splice(pendingMove?.body.order ?? 0, 0, movedRoom);

  function moveRoom({ id }: Room, index: number) {
    // Concurrent moves could reach the server in either order.
    if (!pendingMove) {
      updateRoom.mutate({
        params: { id },
        body: { order: index },
      });
    }
  }

  return { rooms, moveRoom };
}
