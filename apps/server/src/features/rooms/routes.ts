import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { roomRoutes } from '@porchlight/contract/rooms';
import { editHome } from '../homes/home-change';
import { createRoom, removeRoom, updateRoom } from './service';

export function addRooms({ serve }: Api, ctx: Context): void {
  serve(roomRoutes.create, ({ caller, body }) => editHome(ctx, caller.homeId, change => createRoom(change, body)));
  serve(roomRoutes.change, ({ caller, params, body }) => editHome(ctx, caller.homeId, change => updateRoom(change, params.id, body)));
  serve(roomRoutes.remove, ({ caller, params }) => editHome(ctx, caller.homeId, change => removeRoom(change, params.id)));
}
