// Identity, reset, and bringing the network up.
import type { Bytes } from './bytes';
import type { Handlers } from './commands';
import type { StickState } from './stick-state';
import { createAntenna } from './antenna';
import { ieeeBytes, u16, u32 } from './bytes';
import { AppConfig, Status, Sys, Util, Zdo } from './commands';
import { Item } from './flash';
import { eraseNetwork, formNetwork, storedNetwork } from './network';

const REVISION = 20240710;
const RUNS_NETWORK = 9;
const CLEAR_NETWORK = 0x02;
const NO_ADDRESS = 'ffffffffffffffff';

export function powerDown(stick: StickState): void {
  stick.network = undefined;
  stick.descriptors = [];
  stick.air.tune(undefined);
}

export function systemHandlers(stick: StickState, product: number): Handlers {
  const { flash } = stick;
  const ownIeee = (): Uint8Array => flash[Item.ieee] ?? ieeeBytes(NO_ADDRESS);
  const deviceState = (): number => stick.network ? RUNS_NETWORK : 0;

  function start(): Bytes {
    stick.network = storedNetwork(flash);
    if (!stick.network)
      return [Status.invalid];
    stick.indicate(Zdo.stateChangeInd, [RUNS_NETWORK]);
    stick.air.tune(createAntenna(stick, stick.network.id));
    return [Status.ok];
  }

  return {
    [Sys.ping]: () => [
      u16(0x0659),
    ],
    [Sys.version]: () => [
      2,
      product,
      2,
      7,
      1,
      u32(REVISION),
    ],
    [Sys.getExtAddr]: () => [
      ownIeee(),
    ],
    [Sys.stackTune]: data => [
      data.readUInt8(1),
    ],
    [Sys.resetReq]() {
      if ((flash[Item.startupOption]?.[0] ?? 0) & CLEAR_NETWORK)
        eraseNetwork(flash);
      powerDown(stick);
      stick.indicate(Sys.resetInd, [0, 2, product, 2, 7, 1]);
    },
    [Util.getDeviceInfo]: () => [
      Status.ok,
      ownIeee(),
      u16(0),
      7,
      deviceState(),
      0,
    ],
    [Util.ledControl]: () => [Status.ok],
    // "Not my child": every node is taken to hang off a router.
    [Util.assocGetWithAddress]: () => [
      u16(0xFFFE, 0),
      0xFF,
    ],
    [AppConfig.bdbSetChannel]: () => [Status.ok],
    [AppConfig.bdbStartCommissioning]() {
      formNetwork(flash);
      return start();
    },
    [Zdo.startupFromApp]: start,
    [Zdo.extNwkInfo]() {
      const { panId = 0xFFFF, extendedPanId = NO_ADDRESS, channel = 0 } = stick.network ?? {};
      return [
        u16(0),
        deviceState(),
        u16(panId, 0),
        ieeeBytes(extendedPanId),
        ieeeBytes(NO_ADDRESS),
        channel,
      ];
    },
  };
}
