import type { Cancel } from '@porchlight/domain/clock';
import type { Session } from './session';
import { SECOND } from '@porchlight/contract/limits';

export type JoinWindow = {
  /** Stays true until the coordinator has closed the network, so that a device joining meanwhile is not rejected. */
  isOpen: () => boolean;
  /** `seconds` = 0 closes the network. */
  permitJoin: (seconds: number) => Promise<void>;
};

export function createJoinWindow({ controller, lifetime }: Session, onClose: () => void): JoinWindow {
  let isOpen = false;
  let cancelTimeout: Cancel | undefined;
  let previousRequest = Promise.resolve();

  function markClosed(): void {
    isOpen = false;
    onClose();
  }

  async function sendPermitJoin(seconds: number): Promise<void> {
    cancelTimeout?.();
    if (seconds === 0)
      return lifetime.bound(controller.permitJoin(0)).finally(markClosed);
    isOpen = true;
    cancelTimeout = lifetime.after(seconds * SECOND, markClosed);
    return lifetime.bound(controller.permitJoin(seconds));
  }

  return {
    isOpen: () => isOpen,
    // Serialised, because each herdsman call is several requests, and an earlier close could otherwise follow a later open.
    permitJoin(seconds) {
      const request = previousRequest.then(() => sendPermitJoin(seconds));
      previousRequest = request.catch(() => {});
      return request;
    },
  };
}
