// herdsman interviews a device only when it joins, so it never continues an interview that a restart interrupted.
import type { Models } from 'zigbee-herdsman';
import type { Session } from './session';
import { ieeeOf } from '../mapping/describe-node';
import { createAttemptLimiter } from './attempt-limiter';

type InterruptedPairings = {
  /** Interviews each device now unless it is known to sleep, and again on its frames until it has been admitted. */
  resume: () => void;
  /** Call when the device is being admitted or removed. */
  cancel: (device: Models.Device) => void;
};

/** herdsman stores a new device as PENDING before it emits the event that sets `pendingAdmission`. */
function isInterrupted({ meta, interviewState }: Models.Device): boolean {
  return !meta.pendingRemoval && (Boolean(meta.pendingAdmission) || interviewState === 'PENDING');
}

function isKnownToSleep({ type, powerSource }: Models.Device): boolean {
  return type === 'EndDevice' && !powerSource?.startsWith('Mains');
}

export function trackInterruptedPairings(session: Session, admit: (device: Models.Device) => Promise<void>): InterruptedPairings {
  const { controller, traffic, lifetime, log } = session;
  const devices = new Set<Models.Device>();
  const runAttempt = createAttemptLimiter(lifetime);
  const needsInterview = (device: Models.Device): boolean => devices.has(device) && !device.isDeleted && device.interviewState !== 'IN_PROGRESS';

  async function interviewAndAdmit(device: Models.Device): Promise<void> {
    // An interview of an unpowered device takes minutes, and must not occupy the slots that commands need.
    await traffic.runLast(device, async () => {
      if (needsInterview(device))
        await device.interview(true);
    });
    if (lifetime.isOver() || !needsInterview(device))
      return;
    try {
      await admit(device);
    }
    catch (error) {
      devices.add(device);
      throw error;
    }
  }

  function resumePairing(device: Models.Device): void {
    if (!needsInterview(device))
      return;
    runAttempt(device, () => interviewAndAdmit(device))
      .catch(err => log.info({
        err,
        ieee: ieeeOf(device),
      }, 'Could not resume a pairing; it is retried on the next frame from the device'));
  }

  return {
    resume() {
      for (const device of controller.getDevicesIterator(isInterrupted)) {
        devices.add(device);
        if (!isKnownToSleep(device))
          resumePairing(device);
      }
      controller.on('lastSeenChanged', ({ device, reason }) => {
        // A join starts its own interview.
        if (reason !== 'deviceJoined')
          resumePairing(device);
      });
    },
    cancel: device => void devices.delete(device),
  };
}
