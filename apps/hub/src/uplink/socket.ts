import type { HubHandshake, HubToServer, ServerToHub } from '@porchlight/contract/hub-socket';
import type { Socket } from 'socket.io-client';
import type { Log } from '../log';
import { HUB_NAMESPACE } from '@porchlight/contract/hub-socket';
import { SECOND } from '@porchlight/contract/limits';
import { io } from 'socket.io-client';

const FIRST_RETRY = SECOND / 2;
const LONGEST_RETRY = 10 * SECOND;

export type HubSocket = Socket<ServerToHub, HubToServer>;

/** Dials until `hangUp`, at jittered intervals so that a server's hubs do not all return at once. */
export function dial(server: URL, handshake: () => HubHandshake, log: Log): { socket: HubSocket; hangUp: () => void } {
  const socket: HubSocket = io(`${server.origin}${HUB_NAMESPACE}`, {
    path: `${server.pathname.replace(/\/+$/, '')}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    auth: send => send(handshake()),
    reconnectionDelay: FIRST_RETRY,
    reconnectionDelayMax: LONGEST_RETRY,
    timeout: LONGEST_RETRY,
  });
  let failures = 0;
  let redial: NodeJS.Timeout | undefined;

  function failed(reason: string): void {
    if (failures++ === 0)
      log.warn(`No link to ${server.origin} (${reason}). The house keeps running, and the hub keeps trying.`);
    // Socket.IO gives up when it is the server that refused or ended the connection.
    if (!socket.active) {
      clearTimeout(redial);
      redial = setTimeout(() => socket.connect(), Math.min(FIRST_RETRY * 2 ** (failures - 1), LONGEST_RETRY) * (0.5 + Math.random()));
    }
  }

  socket.on('connect_error', error => failed(error.message));
  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect')
      failed(reason);
  });
  socket.on('welcome', () => {
    failures = 0;
    log.info(`Connected to ${server.origin}`);
  });

  return {
    socket,
    hangUp() {
      clearTimeout(redial);
      socket.disconnect();
    },
  };
}
