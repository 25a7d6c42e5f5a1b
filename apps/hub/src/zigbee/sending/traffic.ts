import type { Clock } from '@porchlight/domain/clock';
import type { Models } from 'zigbee-herdsman';
import type { Pace } from './paced-device';
import { SECOND } from '@porchlight/contract/limits';
import { isCongestion, isRefusal, isStickSilent } from './failures';
import { pacedDevice } from './paced-device';
import { createSlots } from './slots';

type Terms = {
  background: boolean;
  /** It fetches its frames from its parent, every few seconds at best. */
  sleeps: boolean;
  isLate?: () => boolean;
};

export type Traffic = {
  /** The device, with every request to it sent on these terms. */
  pace: (device: Models.Device, terms: Terms) => Models.Device;
  /** Runs `request` at the lowest priority, that of a background request to an unresponsive device. */
  runLast: (device: Models.Device, request: () => Promise<void>) => Promise<void>;
  /** Its last request went unanswered, and it has not been heard since. */
  doubts: (device: Models.Device) => boolean;
  /** Answers whether the device was doubted until now. */
  trust: (device: Models.Device) => boolean;
  close: () => void;
};

type TrafficOptions = {
  slotCount: number;
  clock: Clock;
  onUnanswered: (device: Models.Device) => void;
  onStickSilent: () => void;
};

/** The first wait is short, so that newly dead bulbs give their slots back before a person gives up. */
const TIMEOUTS = [2 * SECOND, 4 * SECOND];
const SLEEPER_TIMEOUTS = [10 * SECOND];
const PAUSE = SECOND / 4;
const CONGESTION_RETRIES = 20;

export function createTraffic({ slotCount, clock, onUnanswered, onStickSilent }: TrafficOptions): Traffic {
  const doubted = new Set<string>();
  const slots = createSlots(slotCount, ieee => doubted.has(ieee));
  let closed = false;

  function paceOf(device: Models.Device, { background, sleeps, isLate }: Terms): Pace {
    const claim = { ieee: device.ieeeAddr, background };
    const timeouts = sleeps ? SLEEPER_TIMEOUTS : TIMEOUTS;
    const isOver = (): boolean => closed || Boolean(isLate?.());
    const check = (): void => {
      if (isOver())
        throw new Error('It is too late to send');
    };
    return {
      check,
      async request(attempt) {
        let misses = 0;
        for (let tries = 0; ; tries++) {
          try {
            return await slots.run(claim, async () => {
              check();
              try {
                return await attempt(timeouts[misses] ?? 0);
              }
              catch (error) {
                // Settled before the slot is given up, so that the node's next request goes to the back.
                if (isStickSilent(error)) {
                  onStickSilent();
                }
                else if (!isRefusal(error) && !isCongestion(error)) {
                  doubted.add(claim.ieee);
                  misses++;
                  onUnanswered(device);
                }
                throw error;
              }
            });
          }
          catch (error) {
            if (isOver() || isRefusal(error) || misses === timeouts.length || tries === CONGESTION_RETRIES)
              throw error;
            await new Promise<void>(resolve => clock.after(PAUSE, resolve));
          }
        }
      },
    };
  }

  return {
    pace: (device, terms) => pacedDevice(device, paceOf(device, terms)),
    runLast(device, request) {
      doubted.add(device.ieeeAddr);
      return slots.run({ ieee: device.ieeeAddr, background: true }, async () => closed
        ? undefined
        : request());
    },
    doubts: device => doubted.has(device.ieeeAddr),
    trust: device => doubted.delete(device.ieeeAddr),
    close() {
      closed = true;
    },
  };
}
