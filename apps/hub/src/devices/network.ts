// Which nodes belong to the home: pairing, the device limit, and removals.
import type { Reading } from '@porchlight/contract/reports';
import type { HubContext } from '../context';
import type { RadioNode } from '../radio';
import type { Availability } from './availability';
import { isDeepStrictEqual } from 'node:util';
import { LIMITS, SECOND, TIMINGS } from '@porchlight/contract/limits';
import { BY_SENSOR } from './report';

const PERMIT_JOIN_RETRY_DELAY = 5 * SECOND;

export function createNetwork(context: HubContext, availability: Availability) {
  const { radio, store, devices, outbox, events, time, status, log } = context;
  const removals = store.collection<true>('removals');
  const removing = new Set<string>();
  let pairingUntil = 0;
  let permitJoinRetryAt = Infinity;
  let forgetting = false;

  function tell(type: 'joined' | 'described', { sleeps, pulses, ...node }: RadioNode): void {
    outbox.add({ type, node });
  }

  function permitJoin(): void {
    const remaining = Math.min(Math.max(0, pairingUntil - time.now()), TIMINGS.pairing);
    permitJoinRetryAt = Infinity;
    if (!status.radioReady || forgetting)
      return;
    radio.permitJoin(Math.ceil(remaining / SECOND)).catch((error) => {
      log.warn(`Could not open or close pairing: ${String(error)}`);
      if (remaining > 0)
        permitJoinRetryAt = time.monotonic() + PERMIT_JOIN_RETRY_DELAY;
    });
  }

  function joined(node: RadioNode): void {
    const { ieee, product } = node;
    if (store.own.get('networkStale') || removals.has(ieee))
      return;
    if (devices.byKey.size - devices.listByIeee(ieee).length + node.endpoints.length > LIMITS.devicesPerHub) {
      events.emit('pairing', { ieee, product, status: 'full' });
      radio.remove(ieee).catch(error => log.warn(`Could not turn ${ieee} away: ${String(error)}`));
      return;
    }
    devices.put(node);
    tell('joined', node);
    for (const device of devices.listByIeee(ieee)) {
      device.state = {};
      events.emit('powered', device);
    }
    availability.heard(ieee);
  }

  async function remove(ieee: string): Promise<void> {
    if (!status.radioReady || removing.has(ieee))
      return;
    removing.add(ieee);
    // A failure means that the stick is lost, and `ready` tries again.
    const gone = await radio.remove(ieee).then(() => true, () => false);
    removing.delete(ieee);
    if (gone && !status.stopped && removals.delete(ieee))
      outbox.add({ type: 'removed', ieee });
  }

  async function forgetStaleNetwork(): Promise<void> {
    if (forgetting)
      return;
    forgetting = true;
    const failure = await radio.forget().then(() => null, String);
    forgetting = false;
    if (status.stopped)
      return;
    if (failure !== null)
      return log.error(`Could not forget the Zigbee network: ${failure}`);
    store.own.set('networkStale', false);
    store.flush();
    if (pairingUntil > time.now())
      permitJoin();
  }

  function ready(nodes: RadioNode[]): void {
    if (store.own.get('networkStale'))
      return void forgetStaleNetwork();
    const missing = new Set(devices.nodes.keys());
    for (const node of nodes) {
      if (!missing.delete(node.ieee)) {
        joined(node);
      }
      else if (!isDeepStrictEqual(devices.nodes.get(node.ieee), node)) {
        devices.put(node);
        tell('described', node);
      }
    }
    missing.forEach(availability.left);
    removals.forEach((_, ieee) => void remove(ieee));
    if (pairingUntil > time.now())
      permitJoin();
  }

  events.on('tick', () => time.monotonic() >= permitJoinRetryAt && permitJoin());
  events.on('minute', () => store.own.get('networkStale') && status.radioReady && void forgetStaleNetwork());

  return {
    ready,
    joined,
    pair(until: string | null): void {
      pairingUntil = until === null
        ? 0
        : Date.parse(until);
      permitJoin();
    },
    /** An address whose `removed` entry is still on its way is done, and may have been paired again since. */
    removeAll(addresses: string[]): void {
      for (const ieee of addresses.filter(ieee => !outbox.holds({ type: 'removed', ieee }))) {
        removals.set(ieee, true);
        devices.remove(ieee);
        void remove(ieee);
      }
    },
    /** Tells a home that has never heard of them about the devices that the hub already has. */
    introduce(): void {
      devices.nodes.forEach(node => tell('joined', node));
      for (const { address, state } of devices.byKey.values()) {
        for (const [attr, value] of Object.entries(state).filter(([, value]) => value !== null)) {
          outbox.add({
            type: 'report',
            ...address,
            ...{ attr, value } as Reading,
            ...BY_SENSOR,
          });
        }
      }
    },
    forget(): void {
      pairingUntil = 0;
      [
        ...devices.nodes.keys(),
      ].forEach(devices.remove);
      store.forgetHome();
      void forgetStaleNetwork();
    },
  };
}
