import type { HubConfig } from '@porchlight/contract/hub-config';
import type { Clock } from '@porchlight/domain/clock';
import type { HubContext, HubEvents } from './context';
import type { Machine } from './hub-time';
import type { Log } from './log';
import type { Radio } from './radio';
import type { Store } from './store/open-store';
import type { HubSocket } from './uplink/socket';
import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { hubIdOf } from '@porchlight/domain/hub-id';
import { createActions } from './automations/actions';
import { runNaturalLighting } from './automations/natural-lighting';
import { createOffAfter } from './automations/off-after';
import { runRemotes } from './automations/remotes';
import { runRules } from './automations/rules';
import { runTimers } from './automations/timers';
import { watchAvailability } from './devices/availability';
import { supplyMotionClears } from './devices/motion-clears';
import { createNetwork } from './devices/network';
import { createReadingsHandler } from './devices/readings';
import { createRegistry } from './devices/registry';
import { createSender } from './devices/sender';
import { trackEnergy } from './energy/track-energy';
import { createHubTime } from './hub-time';
import { ensureSecret } from './identity';
import { silentLog } from './log';
import { createCommandHandler } from './uplink/commands';
import { createOutbox } from './uplink/outbox';
import { checkServerUrl } from './uplink/server-url';
import { startUplink } from './uplink/uplink';

type HubOptions = Machine & {
  radio: Radio;
  /** Whoever opened it closes it, after `stop`. */
  store: Store;
  clock: Clock;
  serverUrl: string;
  log?: Log;
};

export type Hub = {
  id: string;
  socket: HubSocket;
  /** Resolves once the server has all that the hub knows, or the link is down. */
  flush: () => Promise<void>;
  stop: () => Promise<void>;
};

function createContext({ radio, store, clock, log = silentLog, ...machine }: HubOptions): HubContext {
  const events: HubEvents = new EventEmitter();
  events.setMaxListeners(0);
  const time = createHubTime({ clock, store, events }, machine);
  const outbox = createOutbox({ store, time, events });
  const devices = createRegistry({ store, events });
  return {
    radio,
    store,
    clock,
    log,
    events,
    time,
    outbox,
    devices,
    status: { radioReady: false, linked: false, stopped: false },
  };
}

export function createHub(options: HubOptions): Hub {
  const server = checkServerUrl(options.serverUrl);
  const secret = ensureSecret(options.store);
  const context = createContext(options);
  const { radio, store, events, time, devices, status } = context;
  const configs = store.collection<{ hash: string; config: HubConfig }>('config');

  const sender = createSender(context);
  const availability = watchAvailability(context);
  const network = createNetwork(context, availability);
  const actions = createActions(context, sender);
  const offAfter = createOffAfter(context, actions);
  runRules(context, actions);
  runTimers(context, actions);
  runRemotes(context, actions, sender);
  runNaturalLighting(context, sender);
  supplyMotionClears(context);
  trackEnergy(context, availability);

  events.emit('config', configs.get('current')?.config ?? null);
  time.start();

  const uplink = startUplink(context, {
    server,
    secret,
    command: createCommandHandler(context, { sender, actions, offAfter }),
    pair: network.pair,
    configHash: () => configs.get('current')?.hash ?? null,
    configure(message) {
      const previous = configs.get('current');
      network.removeAll(message.config.removals);
      if (message.hash === previous?.hash)
        return;
      if (message.config.homeId !== previous?.config.homeId)
        network.introduce();
      configs.set('current', message);
      events.emit('config', message.config);
      store.flush();
    },
    release() {
      network.forget();
      events.emit('config', null);
    },
  });

  function setRadioReady(ready: boolean): void {
    status.radioReady = ready;
    events.emit('radio');
  }

  radio.start({
    ready(nodes) {
      setRadioReady(true);
      network.ready(nodes);
    },
    lost: () => setRadioReady(false),
    pairing: news => events.emit('pairing', news),
    joined: network.joined,
    left: availability.left,
    powered: ieee => devices.listByIeee(ieee).forEach(device => events.emit('powered', device)),
    heard: availability.heard,
    readings: createReadingsHandler(context, sender),
  });

  return {
    id: hubIdOf(secret),
    socket: uplink.socket,
    flush: uplink.flush,
    async stop() {
      if (status.stopped)
        return;
      status.stopped = true;
      events.emit('flush');
      events.removeAllListeners();
      time.stop();
      uplink.stop();
      sender.stop();
      await radio.stop();
      // Lets the work that was cut short record its outcome.
      await setImmediate();
      store.flush();
    },
  };
}
