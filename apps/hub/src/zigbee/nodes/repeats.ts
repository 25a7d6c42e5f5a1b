import type { Clock } from '@porchlight/domain/clock';
import type { Events } from 'zigbee-herdsman';
import { MINUTE } from '@porchlight/contract/limits';

type Seen = { at: number; endpoint: number; cluster: string | number; meta: Events.MessagePayload['meta'] };

/** Far fewer than the 256 sequence numbers, so that one which comes round again is new. */
const REMEMBERED = 16;

export type Repeats = {
  isRepeat: (message: Events.MessagePayload) => boolean;
  /** A node that restarts counts from the beginning again. */
  reset: (ieeeAddr: string) => void;
};

/** A device sends a frame again when it misses the acknowledgement, and routers repeat what goes to a group. */
export function createRepeats(clock: Clock): Repeats {
  const recent = new Map<string, Seen[]>();
  return {
    isRepeat({ device, endpoint, cluster, type, meta }) {
      // An answer carries our sequence number, not the device's.
      if (type === 'readResponse')
        return false;
      const at = clock.now();
      const seen = recent.get(device.ieeeAddr) ?? [];
      // Only the latest under that number counts, since some sensors number every frame alike.
      const twin = seen.findLast(other => other.meta.zclTransactionSequenceNumber === meta.zclTransactionSequenceNumber
        && other.cluster === cluster
        && other.endpoint === endpoint.ID);
      if (twin && Math.abs(at - twin.at) < MINUTE && twin.meta.rawData.equals(meta.rawData))
        return true;
      recent.set(device.ieeeAddr, [
        ...seen.slice(1 - REMEMBERED),
        {
          at,
          endpoint: endpoint.ID,
          cluster,
          meta,
        },
      ]);
      return false;
    },
    reset: ieeeAddr => void recent.delete(ieeeAddr),
  };
}
