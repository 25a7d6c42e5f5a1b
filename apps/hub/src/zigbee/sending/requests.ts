import type { Address } from '@porchlight/contract/values';
import type { Change } from '../../radio';
import type { Session } from '../network/session';
import { sendChange } from '../nodes/convert-change';
import { isRefusal } from './failures';

type Request = { address: Address; change: Change; within: number; background?: boolean };

export function send({ nodes, traffic, lifetime }: Session, { address, change, within, background = false }: Request): Promise<void> {
  const node = nodes.get(address.ieee);
  const part = node?.parts.find(({ endpoint }) => endpoint === address.endpoint);
  if (!node || !part)
    return Promise.reject(new Error('The device is not on the Zigbee network'));

  let late = within <= 0;
  const device = traffic.pace(node.device, {
    background,
    sleeps: node.description.sleeps,
    isLate: () => late,
  });
  // The first frame leaves before any bookkeeping.
  const sent = sendChange({ node, part, device }, change);
  return lifetime.bound(new Promise((resolve, reject) => {
    const cancel = lifetime.after(within, () => {
      late = true;
      reject(new Error('The device did not answer in time'));
    });
    void sent.then(resolve, reject).then(cancel);
  }));
}

export async function ping({ nodes, traffic, lifetime }: Session, ieee: string): Promise<boolean> {
  const node = nodes.get(ieee);
  const endpoints = node
    ? traffic.pace(node.device, { background: true, sleeps: node.description.sleeps }).endpoints
    : [];
  const endpoint = endpoints.find(candidate => candidate.supportsInputCluster('genBasic')) ?? endpoints[0];
  return endpoint
    ? lifetime.bound(endpoint.read('genBasic', ['zclVersion'])).then(() => true, isRefusal)
    : false;
}
