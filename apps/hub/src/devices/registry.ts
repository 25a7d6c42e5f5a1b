import type { Traits } from '@porchlight/contract/devices';
import type { Address } from '@porchlight/contract/values';
import type { StatePatch } from '@porchlight/domain/device-state';
import type { HubContext } from '../context';
import type { RadioNode } from '../radio';
import { addressKey } from '@porchlight/contract/values';

type KnownState = StatePatch & { battery?: number; online?: boolean };

export type Device = {
  key: string;
  address: Address;
  node: RadioNode;
  traits: Traits;
  /** What the server was last told. */
  state: KnownState;
};

export type Registry = ReturnType<typeof createRegistry>;

export function createRegistry({ store, events }: Pick<HubContext, 'store' | 'events'>) {
  const nodes = store.collection<RadioNode>('nodes');
  const states = store.collection<KnownState>('states');
  const devices = new Map<string, Device>();
  const devicesByIeee = new Map<string, readonly Device[]>();

  function indexNode(node: RadioNode): void {
    const nodeDevices = node.endpoints.map((traits) => {
      const address = { ieee: node.ieee, endpoint: traits.endpoint };
      const key = addressKey(address);
      return Object.assign(devices.get(key) ?? { key, address, state: states.get(key) ?? {} }, { node, traits });
    });
    nodeDevices.forEach(device => devices.set(device.key, device));
    devicesByIeee.set(node.ieee, nodeDevices);
  }

  function forget(device: Device): void {
    devices.delete(device.key);
    states.delete(device.key);
    events.emit('forgotten', device);
  }

  const at = (address: Address): Device | undefined => devices.get(addressKey(address));
  const listByIeee = (ieee: string): readonly Device[] => devicesByIeee.get(ieee) ?? [];
  nodes.forEach(indexNode);

  return {
    at,
    listByIeee,
    byKey: devices as ReadonlyMap<string, Device>,
    nodes: nodes as ReadonlyMap<string, RadioNode>,
    put(node: RadioNode): void {
      listByIeee(node.ieee).filter(({ address }) => !node.endpoints.some(({ endpoint }) => endpoint === address.endpoint)).forEach(forget);
      nodes.set(node.ieee, node);
      indexNode(node);
    },
    remove(ieee: string): void {
      listByIeee(ieee).forEach(forget);
      devicesByIeee.delete(ieee);
      nodes.delete(ieee);
    },
    saveState: (device: Device): void => void states.set(device.key, device.state),
  };
}
