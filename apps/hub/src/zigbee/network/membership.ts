import type { Cancel } from '@porchlight/domain/clock';
import type { Models } from 'zigbee-herdsman';
import type { Node } from '../nodes/node';
import type { Upkeep } from './incoming';
import type { Session } from './session';
import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@porchlight/contract/limits';
import { findByDevice } from 'zigbee-herdsman-converters';
import { ieeeOf } from '../mapping/describe-node';
import { findZoneEndpoint } from '../mapping/ias-zone';
import { createNode, remap } from '../nodes/node';
import { unlessRefused } from '../sending/failures';
import { completeFailedLeaves } from './failed-leaves';
import { runHooks } from './hooks';
import { createPublisher } from './incoming';
import { trackInterruptedPairings } from './interrupted-pairings';
import { createLeaveRequester, markForRemoval } from './removals';

export type Membership = {
  /** Fills the session's nodes from herdsman's database. */
  load: () => Promise<void>;
  /** Follows devices as they join and leave, and resumes the pairings that the previous session did not finish. */
  watch: () => void;
  remove: (ieee: string) => void;
  /** Sends a leave request to every removed or unsupported device that is still on the network. */
  removeMarkedDevices: () => void;
};

type JoinPolicy = {
  isPairing: () => boolean;
  /** Addresses of paired devices that left by themselves. Some firmware leaves and then rejoins with its stored key. */
  departedAddresses: Set<string>;
};

/** A backup reads the stick's whole memory, so devices that join together share one. */
const BACKUP_DELAY = 5 * SECOND;

export function createMembership(session: Session, upkeep: Upkeep, { isPairing, departedAddresses }: JoinPolicy): Membership {
  const { controller, nodes, traffic, lifetime, listener, log } = session;
  const publish = createPublisher(session, upkeep.readBacks);
  const admitting = new Map<Models.Device, symbol>();
  const requestLeave = createLeaveRequester(session);
  const interruptedPairings = trackInterruptedPairings(session, admit);
  let cancelBackup: Cancel | undefined;

  async function define(device: Models.Device): Promise<Node> {
    // Generating a definition may read from the device.
    const definition = await findByDevice(traffic.pace(device, { background: true, sleeps: device.type === 'EndDevice' }), true);
    if (!definition)
      throw new Error('The device has no definition');
    return createNode(device, definition, publish);
  }

  function drop(ieee: string): boolean {
    const node = nodes.get(ieee);
    if (node)
      void runHooks(session, node, { type: 'stop' });
    return nodes.delete(ieee);
  }

  function handleLeave(device: { ieeeAddr: string }): void {
    if (!drop(ieeeOf(device)))
      return;
    departedAddresses.add(device.ieeeAddr);
    listener.left(ieeeOf(device));
  }

  function fail(device: Models.Device, err?: unknown): void {
    log.warn({
      err,
      ieee: ieeeOf(device),
    }, 'Could not pair a device');
    if (!lifetime.isOver()) {
      listener.pairing({
        ieee: ieeeOf(device),
        status: 'failed',
        product: null,
      });
    }
  }

  async function admit(device: Models.Device): Promise<void> {
    const turn = Symbol('admission');
    const isOvertaken = (): boolean => lifetime.isOver() || device.isDeleted || admitting.get(device) !== turn;
    admitting.set(device, turn);
    interruptedPairings.cancel(device);
    delete device.meta.pendingRemoval;
    delete device.meta.setUp;
    departedAddresses.delete(device.ieeeAddr);
    const node = await define(device);
    if (node.parts.length === 0 || node.definition.generated) {
      await findZoneEndpoint(device)?.read('ssIasZone', ['zoneType'], { sendPolicy: 'immediate' }).catch(unlessRefused);
      remap(node);
      device.save();
    }
    const { ieee, product } = node.description;
    if (isOvertaken())
      return;
    if (node.parts.length === 0) {
      markForRemoval(device);
      listener.pairing({ ieee, status: 'unsupported', product });
      if (!isPairing())
        requestLeave(device);
      return;
    }
    listener.pairing({ ieee, status: 'joining', product });
    drop(ieee);
    await runHooks(session, node, { type: 'start' });
    await runHooks(session, node, { type: 'deviceInterview', status: 'successful' });
    const configured = upkeep.ensureConfigured(node);
    // A lamp's white range is known only now. A sleeper may take until it next wakes.
    if (!node.description.sleeps)
      await configured;
    if (isOvertaken())
      return;
    delete device.meta.pendingAdmission;
    device.save();
    nodes.set(ieee, node);
    listener.joined(node.description);
    node.publish({ ...node.state });
    upkeep.readBacks.everything(node);
    cancelBackup?.();
    cancelBackup = lifetime.after(BACKUP_DELAY, () => {
      controller.backup().catch(err => log.warn({ err }, 'Could not back the Zigbee stick up'));
    });
  }

  /** herdsman takes a known device that joins for one that never left, though a reset has wiped its bindings and enrolment. */
  async function admitAgain(device: Models.Device): Promise<void> {
    listener.pairing({
      ieee: ieeeOf(device),
      status: 'joining',
      product: null,
    });
    device.meta.pendingAdmission = true;
    device.save();
    await device.interview(true);
    await admit(device);
  }

  return {
    async load() {
      // One whose second interview failed is still the device that it was.
      const devices = controller.getDevicesIterator(({ type, meta, interviewState }) =>
        type !== 'Coordinator' && !meta.pendingRemoval && (interviewState === 'SUCCESSFUL' || Boolean(meta.setUp)));
      await Promise.all([...devices].map(async (device) => {
        try {
          const node = await define(device);
          if (node.parts.length === 0)
            return;
          nodes.set(node.description.ieee, node);
          void runHooks(session, node, { type: 'start' });
        }
        catch (err) {
          log.warn({
            err,
            ieee: ieeeOf(device),
          }, 'Could not load a device\'s definition');
        }
      }));
      // Hooks add makers' clusters at once, but may then wait on a dead device, so they are not awaited.
      await setImmediate();
    },

    watch() {
      controller.on('deviceJoined', ({ device }) => void runHooks(session, device, { type: 'deviceJoined' }));
      controller.on('deviceInterview', ({ device, status }) => {
        if (status === 'successful') {
          admit(device).catch(err => fail(device, err));
          return;
        }
        void runHooks(session, device, { type: 'deviceInterview', status });
        if (status === 'started') {
          // herdsman saves it together with the interview's result.
          device.meta.pendingAdmission = true;
          listener.pairing({
            ieee: ieeeOf(device),
            status: 'joining',
            product: null,
          });
        }
        else {
          fail(device);
        }
      });
      controller.on('lastSeenChanged', ({ device, reason }) => {
        if (reason === 'deviceJoined' && isPairing() && device.interviewState === 'SUCCESSFUL')
          admitAgain(device).catch(err => fail(device, err));
        // While the network is open it would only join again.
        else if (device.meta.pendingRemoval && !isPairing())
          requestLeave(device);
      });
      controller.on('deviceLeave', handleLeave);
      completeFailedLeaves(session, handleLeave);
      interruptedPairings.resume();
    },

    remove(ieee) {
      const device = controller.getDeviceByIeeeAddr(`0x${ieee}`);
      drop(ieee);
      departedAddresses.delete(`0x${ieee}`);
      if (!device || device.type === 'Coordinator')
        return;
      admitting.delete(device);
      interruptedPairings.cancel(device);
      markForRemoval(device);
      requestLeave(device);
    },

    removeMarkedDevices() {
      if (!isPairing()) {
        [
          ...controller.getDevicesIterator(({ meta }) => Boolean(meta.pendingRemoval)),
        ].forEach(requestLeave);
      }
    },
  };
}
