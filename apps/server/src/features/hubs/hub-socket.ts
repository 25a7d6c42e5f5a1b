import type { HubToServer, ServerToHub } from '@porchlight/contract/hub-socket';
import type { Socket } from 'socket.io';

/** What arrives is only claimed to be what the contract says. */
export type HubSocket = Socket<Record<keyof HubToServer, (message: unknown, reply: unknown) => void>, ServerToHub>;

/** Ends the transport rather than the socket, after which a hub dials again by itself. */
export function hangUp(socket: HubSocket): void {
  socket.conn.close(true);
}
