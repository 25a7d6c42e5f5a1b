// Zigbee device object requests: discovery, binding, joining and leaving.
import type { Buffer } from 'node:buffer';
import type { Peer } from '../air-types';
import type { Bytes } from './bytes';
import type { Handlers } from './commands';
import type { StickState } from './stick-state';
import { macCapabilities } from './antenna';
import { ieeeBytes, pack, readIeee, u16 } from './bytes';
import { Status, Zdo } from './commands';

type Described = Pick<Peer, 'address' | 'sleeps' | 'manufacturerCode' | 'descriptors'>;

const RESPONSE = 0x80;
const COORDINATOR = 0;
const TO_GROUP = 1;
const STACK_REVISION = 22;

function nodeDescriptor({ address, sleeps, manufacturerCode }: Described): Bytes {
  const role = address === COORDINATOR
    ? 0
    : sleeps ? 2 : 1;
  return [
    Status.ok,
    u16(address),
    role,
    0x40,
    macCapabilities(sleeps),
    u16(manufacturerCode),
    82,
    u16(82, STACK_REVISION << 9, 82),
    0,
  ];
}

function activeEndpoints({ address, descriptors }: Described): Bytes {
  return [
    Status.ok,
    u16(address),
    descriptors.length,
    ...descriptors.map(({ id }) => id),
  ];
}

function simpleDescriptor({ address, descriptors }: Described, data: Buffer): Bytes {
  const found = descriptors.find(({ id }) => id === data[4]);
  if (!found) {
    return [
      Status.notActive,
      u16(address),
      0,
    ];
  }
  const { id, profile, deviceType, inputs, outputs } = found;
  const descriptor = pack([
    id,
    u16(profile, deviceType),
    1,
    inputs.length,
    u16(...inputs),
    outputs.length,
    u16(...outputs),
  ]);
  return [
    Status.ok,
    u16(address),
    descriptor.length,
    descriptor,
  ];
}

export function deviceObjectHandlers(stick: StickState): Handlers {
  const { air } = stick;
  const respond = (request: number, address: number, parts: Bytes): void => stick.indicate(request | RESPONSE, [
    u16(address),
    ...parts,
  ]);

  function ask(address: number | undefined, answer: (node: Peer) => void): Bytes {
    if (address !== undefined)
      air.reach(address, answer);
    return [Status.ok];
  }

  const describe = (request: number, description: (node: Described, data: Buffer) => Bytes) => (data: Buffer): Bytes => {
    const address = data.readUInt16LE(0);
    const answer = (node: Described): void => respond(request, address, description(node, data));
    if (address !== COORDINATOR)
      return ask(address, answer);
    answer({
      address,
      sleeps: false,
      manufacturerCode: 0,
      descriptors: stick.descriptors,
    });
    return [Status.ok];
  };

  const tellAddresses = (request: number) => ({ ieee, address }: Peer): void =>
    stick.indicate(request | RESPONSE, [
      Status.ok,
      ieeeBytes(ieee),
      u16(address),
      0,
      0,
    ]);

  const bind = (request: number) => (data: Buffer): Bytes => ask(data.readUInt16LE(0), (node) => {
    const group = data[13] === TO_GROUP
      ? data.readUInt16LE(14)
      : undefined;
    node.setBinding({
      endpoint: data.readUInt8(10),
      cluster: data.readUInt16LE(11),
      group,
    }, request === Zdo.bindReq);
    respond(request, node.address, [Status.ok]);
  });

  return {
    [Zdo.nwkAddrReq]: data => ask(air.addressOf(readIeee(data, 0)), tellAddresses(Zdo.nwkAddrReq)),
    [Zdo.ieeeAddrReq]: data => ask(data.readUInt16LE(0), tellAddresses(Zdo.ieeeAddrReq)),
    [Zdo.nodeDescReq]: describe(Zdo.nodeDescReq, nodeDescriptor),
    [Zdo.activeEpReq]: describe(Zdo.activeEpReq, activeEndpoints),
    [Zdo.simpleDescReq]: describe(Zdo.simpleDescReq, simpleDescriptor),
    [Zdo.bindReq]: bind(Zdo.bindReq),
    [Zdo.unbindReq]: bind(Zdo.unbindReq),
    [Zdo.mgmtLeaveReq]: data => ask(data.readUInt16LE(0), (node) => {
      respond(Zdo.mgmtLeaveReq, node.address, [Status.ok]);
      node.leave();
    }),
    [Zdo.mgmtPermitJoinReq](data) {
      const address = data.readUInt16LE(1);
      respond(Zdo.mgmtPermitJoinReq, address >= 0xFFF8
        ? COORDINATOR
        : address, [Status.ok]);
      air.permitJoin(data.readUInt8(3));
      return [Status.ok];
    },
    [Zdo.extRouteDisc]: () => [Status.ok],
    // The stick passes on every group's frames, as the usual coordinator firmware does, so it keeps no list.
    [Zdo.extFindGroup]: data => [
      Status.failure,
      data.subarray(1, 3),
      0,
    ],
    [Zdo.extAddGroup]: () => [Status.ok],
  };
}
