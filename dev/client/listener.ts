import type { AppMessage, AppMessages } from '@porchlight/contract/app-socket';
import type { Socket } from 'socket.io-client';
import { io } from 'socket.io-client';
import { until } from '../until';

type Name = keyof AppMessages;

export type Listener = {
  socket: Socket;
  /** All that has arrived, in order. Empty it to start afresh. */
  messages: AppMessage[];
  all: <N extends Name>(name: N) => AppMessages[N][];
  /** The first such message, whether it has arrived already or is still to come. */
  waitFor: <N extends Name>(name: N, matches?: (message: AppMessages[N]) => boolean) => Promise<AppMessages[N]>;
  close: () => void;
};

/** Connects as the app does, but only once. A refusal rejects with the API's `{code, message}` as the error's `data`. */
export async function listen(url: string, auth: { token?: string; homeId?: string }): Promise<Listener> {
  const socket = io(url, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const messages: AppMessage[] = [];
  socket.onAny((...message: AppMessage) => messages.push(message));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', (error) => {
      socket.close();
      reject(error);
    });
  });

  function all<N extends Name>(name: N): AppMessages[N][] {
    return messages.filter(([other]) => other === name).map(([, message]) => message as AppMessages[N]);
  }

  return {
    socket,
    messages,
    all,
    waitFor: (name, matches = () => true) => until(`a ${name} message`, () => all(name).find(matches)),
    close: () => void socket.close(),
  };
}
