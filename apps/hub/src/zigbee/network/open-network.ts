import type { Clock } from '@porchlight/domain/clock';
import type { Events } from 'zigbee-herdsman';
import type { Log } from '../../log';
import type { Radio, RadioListener } from '../../radio';
import type { JoinWindow } from './join-window';
import type { Session } from './session';
import type { StickOptions } from './stick';
import { SECOND } from '@porchlight/contract/limits';
import { collectLibraryLogs } from '../library-logs';
import { ping, send } from '../sending/requests';
import { createSeeker } from '../sending/seeker';
import { createTraffic } from '../sending/traffic';
import { createConfigurer } from './configurer';
import { assertFreeSpace } from './free-space';
import { runHooks } from './hooks';
import { listenToNodes } from './incoming';
import { createJoinWindow } from './join-window';
import { createLifetime } from './lifetime';
import { createMembership } from './membership';
import { startReadBacks } from './read-backs';
import { startStick, stopStick } from './stick';

export type NetworkOptions = StickOptions & { clock: Clock; log: Log };

/** One connection to the stick. herdsman does not reconnect, so each has a controller of its own. */
export type Network = Pick<Radio, 'permitJoin' | 'send' | 'ping'> & {
  /** Tells the listener that the radio is ready, and from then on all that happens. */
  begin: () => void;
  remove: (ieee: string) => void;
  close: () => Promise<void>;
};

/** Lamps may have been switched while the hub was away. Overdue timers and rules get the air first. */
const CATCH_UP_DELAY = 2 * SECOND;

export async function openNetwork(options: NetworkOptions, listener: RadioListener, onLost: () => void): Promise<Network> {
  const { clock, log } = options;
  let joinWindow: JoinWindow | undefined;
  const isPairing = (): boolean => joinWindow?.isOpen() ?? false;
  const departedAddresses = new Set<string>();

  collectLibraryLogs(log);
  const stick = await startStick(options, ieeeAddr => isPairing() || departedAddresses.has(ieeeAddr));
  const { controller, slotCount } = stick;
  const early: Events.MessagePayload[] = [];
  const keep = (message: Events.MessagePayload): void => void early.push(message);
  controller.on('message', keep).on('adapterDisconnected', onLost);

  const lifetime = createLifetime(clock);
  const seek = createSeeker(controller, lifetime, log);
  const traffic = createTraffic({
    slotCount,
    clock: lifetime,
    onUnanswered: device => seek(device.ieeeAddr),
    onStickSilent: onLost,
  });
  const session: Session = {
    ...stick,
    nodes: new Map(),
    traffic,
    lifetime,
    listener,
    log,
  };
  const upkeep = {
    readBacks: startReadBacks(session),
    ensureConfigured: createConfigurer(session),
  };
  const membership = createMembership(session, upkeep, { isPairing, departedAddresses });
  joinWindow = createJoinWindow(session, membership.removeMarkedDevices);
  await membership.load();

  return {
    begin() {
      listener.ready([
        ...session.nodes.values(),
      ].map(node => node.description));
      controller.off('message', keep);
      listenToNodes(session, upkeep, early.splice(0));
      membership.watch();
      lifetime.after(CATCH_UP_DELAY, () => {
        session.nodes.forEach(upkeep.readBacks.everything);
        membership.removeMarkedDevices();
      });
    },
    async permitJoin(seconds) {
      // herdsman forgets a joining device whose record it cannot write, and that device stays on the network.
      if (seconds > 0)
        assertFreeSpace(options.dataDir);
      await joinWindow.permitJoin(seconds);
    },
    send: (address, change, terms) => send(session, { address, change, ...terms }),
    ping: ieee => ping(session, ieee),
    remove: membership.remove,
    async close() {
      const nodes = [
        ...session.nodes.values(),
      ];
      session.nodes.clear();
      controller.removeAllListeners();
      traffic.close();
      lifetime.end();
      await Promise.all(nodes.map(node => runHooks(session, node, { type: 'stop' })));
      await stopStick(controller);
    },
  };
}
