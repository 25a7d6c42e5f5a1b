import type { Antenna } from '../air-types';
import type { StickState } from './stick-state';
import { ieeeBytes, u16, u32 } from './bytes';
import { Af, Zdo } from './commands';

const LINK_QUALITY = 180;

export function macCapabilities(sleeps: boolean): number {
  return sleeps ? 0x80 : 0x8E;
}

/** Passes what the stick hears on to its host. */
export function createAntenna({ indicate }: StickState, networkId: string): Antenna {
  return {
    networkId,
    joined: ({ address, ieee }) => indicate(Zdo.tcDeviceInd, [
      u16(address),
      ieeeBytes(ieee),
      u16(0),
    ]),
    announced: ({ address, ieee, sleeps }) => indicate(Zdo.endDeviceAnnceInd, [
      u16(address, address),
      ieeeBytes(ieee),
      macCapabilities(sleeps),
    ]),
    left: ({ address, ieee }) => indicate(Zdo.leaveInd, [
      u16(address),
      ieeeBytes(ieee),
      0,
      0,
      0,
    ]),
    heard: ({ address }, { endpoint, cluster, data, group = 0 }) =>
      indicate(Af.incomingMsg, [
        u16(group, cluster, address),
        endpoint,
        1,
        group ? 1 : 0,
        LINK_QUALITY,
        0,
        u32(0),
        0,
        data.length,
        data,
      ]),
  };
}
