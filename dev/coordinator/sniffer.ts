import type { Message } from './air-types';
import { decode } from './nodes/zcl';

/** A ZCL frame as it passes the stick, in zigbee-herdsman's names. A vendor's own cluster or command goes by its number. */
export type WatchedFrame = {
  /** `performance.now()` in the coordinator's process. */
  at: number;
  /** The host sent it, whether or not a device then heard; or the stick received it. */
  direction: 'sent' | 'received';
  /** Missing for a group-cast, and for an address that nobody has. */
  ieee?: string;
  group?: number;
  endpoint: number;
  cluster: string;
  command: string;
  sequence: number;
  payload: unknown;
  /** The sender asked for a ZCL default response as acknowledgement. */
  wantsDefaultResponse: boolean;
};

export type Sniffer = {
  watch: (watcher: (frame: WatchedFrame) => void) => () => void;
  note: (direction: WatchedFrame['direction'], ieee: string | undefined, message: Message) => void;
};

export function createSniffer(): Sniffer {
  const watchers = new Set<(frame: WatchedFrame) => void>();
  return {
    watch(watcher) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    note(direction, ieee, message) {
      if (!watchers.size)
        return;
      const at = performance.now();
      // Watchers run once the stick has written, so that they add nothing to a measured time.
      queueMicrotask(() => {
        const { cluster, command, sequence, payload, wantsDefaultResponse } = decode(message);
        watchers.forEach(watcher => watcher({
          at,
          direction,
          ieee,
          group: message.group,
          endpoint: message.endpoint,
          cluster,
          command,
          sequence,
          payload,
          wantsDefaultResponse,
        }));
      });
    },
  };
}
