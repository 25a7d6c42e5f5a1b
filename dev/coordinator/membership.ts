// Which of the house's devices are on a network, under what address, and what they do as things happen to them.
import type { TrueState, VirtualDevice } from '../house/device';
import type { House } from '../house/house';
import type { Message } from './air-types';
import type { Memory, NodeMemory } from './memory';
import type { ZigbeeNode } from './nodes/node';
import { randomInt } from 'node:crypto';
import { MINUTE } from '@porchlight/contract/limits';
import { createNode } from './nodes/node';
import { recordAddress } from './stick/flash';

type Uplink = {
  /** The network that admits devices now, if one does. */
  openNetwork: () => string | undefined;
  tell: (node: ZigbeeNode, news: 'joined' | 'announced' | 'left') => void;
  send: (node: ZigbeeNode, message: Message) => void;
};

type Membership = {
  all: () => ZigbeeNode[];
  at: (address: number) => ZigbeeNode | undefined;
  need: (ieee: string) => ZigbeeNode;
  admitWaiting: () => void;
  rejoin: (ieee: string) => void;
  announceLeave: (ieee: string) => void;
  close: () => void;
};

const AWAKE_AFTER_JOINING = MINUTE;

export function createMembership({ devices, events, clock }: House, memory: Memory, uplink: Uplink): Membership {
  const nodes = new Map<string, ZigbeeNode>();
  const addresses = new Map(Object.entries(memory.nodes).map(([ieee, { address }]) => [address, ieee]));

  function strikeOff(ieee: string): void {
    addresses.delete(memory.nodes[ieee]?.address ?? -1);
    nodes.delete(ieee);
    delete memory.nodes[ieee];
    recordAddress(memory.flash, ieee);
  }

  function depart(device: VirtualDevice): void {
    const node = remembered(device);
    strikeOff(device.ieee);
    if (node)
      uplink.tell(node, 'left');
  }

  function build(device: VirtualDevice, nodeMemory: NodeMemory): ZigbeeNode {
    const node: ZigbeeNode = createNode(device, nodeMemory, {
      clock,
      send: message => uplink.send(node, message),
      leave() {
        device.network = 'alone';
        depart(device);
      },
    });
    nodes.set(device.ieee, node);
    return node;
  }

  function remembered(device: VirtualDevice): ZigbeeNode | undefined {
    const nodeMemory = memory.nodes[device.ieee];
    return nodes.get(device.ieee) ?? (nodeMemory && build(device, nodeMemory));
  }

  function find(ieee = ''): ZigbeeNode | undefined {
    const device = devices.get(ieee);
    return device?.network === 'joined'
      ? remembered(device)
      : undefined;
  }

  function need(ieee: string): ZigbeeNode {
    const node = find(ieee);
    if (!node)
      throw new Error(`${ieee} has joined no network`);
    return node;
  }

  function join(device: VirtualDevice, kept: Omit<NodeMemory, 'address'>): void {
    let address: number;
    do address = randomInt(1, 0xFFF8);
    while (addresses.has(address));
    strikeOff(device.ieee);
    const nodeMemory = { ...kept, address };
    memory.nodes[device.ieee] = nodeMemory;
    addresses.set(address, device.ieee);
    recordAddress(memory.flash, device.ieee, address);
    const node = build(device, nodeMemory);
    node.sleep.wake(AWAKE_AFTER_JOINING);
    uplink.tell(node, 'joined');
    uplink.tell(node, 'announced');
  }

  function admit(device: VirtualDevice): void {
    const networkId = uplink.openNetwork();
    const searches = device.network === 'pairing' || (device.network === 'joined' && !memory.nodes[device.ieee]);
    if (!networkId || !device.powered || !searches)
      return;
    device.network = 'joined';
    join(device, { networkId, bindings: [], endpoints: {} });
  }

  function onPower({ ieee }: VirtualDevice, powered: boolean): void {
    // Whatever a node held outside its flash is gone.
    nodes.delete(ieee);
    const node = find(ieee);
    if (!powered || !node)
      return;
    node.sleep.wake();
    uplink.tell(node, 'announced');
  }

  const onChange = ({ ieee }: VirtualDevice, endpoint: number, patch: TrueState): void => find(ieee)?.changed(endpoint, patch);
  const onPress = ({ ieee }: VirtualDevice, action: string): void => find(ieee)?.pressed(action);
  const all = (): ZigbeeNode[] => [
    ...devices.keys(),
  ].flatMap(ieee => find(ieee) ?? []);

  events.on('pairing', admit).on('reset', depart).on('power', onPower).on('change', onChange).on('press', onPress);
  return {
    all,
    need,
    at: address => find(addresses.get(address)),
    admitWaiting: () => devices.forEach(admit),
    rejoin: ieee => join(need(ieee).device, need(ieee).memory),
    announceLeave: ieee => uplink.tell(need(ieee), 'left'),
    close: () => void events.off('pairing', admit).off('reset', depart).off('power', onPower).off('change', onChange).off('press', onPress),
  };
}
