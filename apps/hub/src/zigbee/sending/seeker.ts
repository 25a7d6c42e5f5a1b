import type { Clock } from '@porchlight/domain/clock';
import type { Controller } from 'zigbee-herdsman';
import type { Log } from '../../log';
import { SECOND } from '@porchlight/contract/limits';
import { Zdo, ZSpec } from 'zigbee-herdsman';

/** A Zigbee network carries about one broadcast a second, and remotes need their share. */
const SPACING = 3 * SECOND;

/**
 * Calls for a silent node across the whole network. If it is alive, its answer gives herdsman its present short
 * address and the stick a fresh route. Nothing waits for that answer, so a dead node costs no slot.
 */
export function createSeeker(controller: Controller, clock: Clock, log: Log): (ieeeAddr: string) => void {
  const sought = new Set<string>();

  function callNext(): void {
    const [ieeeAddress] = sought;
    if (!ieeeAddress)
      return;
    controller.sendRaw({
      profileId: Zdo.ZDO_PROFILE_ID,
      clusterKey: Zdo.ClusterId.NETWORK_ADDRESS_REQUEST,
      ieeeAddress,
      networkAddress: ZSpec.BroadcastAddress.RX_ON_WHEN_IDLE,
      zdoParams: [ieeeAddress, false, 0],
      disableResponse: true,
    }).catch(err => log.info({ err, ieeeAddress }, 'Could not call for a silent device'));
    clock.after(SPACING, () => {
      sought.delete(ieeeAddress);
      callNext();
    });
  }

  return (ieeeAddr) => {
    const idle = sought.size === 0;
    sought.add(ieeeAddr);
    if (idle)
      callNext();
  };
}
