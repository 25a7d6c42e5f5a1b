import type { HubSocket } from './socket';
import { SECOND } from '@porchlight/contract/limits';

const REPLY_TIMEOUT = 20 * SECOND;

/** Wraps the handler of a reply. If the reply does not come, the link is taken for dead and dialled again. */
export type ExpectReply = <Reply>(handle: (reply: Reply) => void) => (reply: Reply) => void;

export function createWatchdog(socket: HubSocket): ExpectReply {
  const waits = new Set<NodeJS.Timeout>();

  const expectReply: ExpectReply = (handle) => {
    const wait = setTimeout(() => socket.io.engine.close(), REPLY_TIMEOUT);
    waits.add(wait);
    return (reply) => {
      clearTimeout(wait);
      if (waits.delete(wait))
        handle(reply);
    };
  };

  let welcomed: ((message: unknown) => void) | undefined;
  socket.on('connect', () => welcomed = expectReply(() => {}));
  socket.on('welcome', message => welcomed?.(message));
  socket.on('disconnect', () => {
    waits.forEach(clearTimeout);
    waits.clear();
  });
  return expectReply;
}
