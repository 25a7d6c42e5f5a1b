import type { Radio, RadioListener } from '../radio';
import type { Network, NetworkOptions } from './network/open-network';
import { SECOND } from '@porchlight/contract/limits';
import { deleteFiles } from './network/files';
import { STICK_LOST } from './network/lifetime';
import { openNetwork } from './network/open-network';

const LONGEST_PAUSE = 5 * SECOND;

/** herdsman's state is static, so a process can run only one of these at a time. */
export function createZigbeeRadio(options: NetworkOptions): Radio {
  const { dataDir, clock, log } = options;
  let listener: RadioListener | undefined;
  let network: Network | undefined;
  let running: { stop: () => void; done: Promise<void> } | undefined;
  let turns = Promise.resolve();

  function keepConnected(hub: RadioListener): NonNullable<typeof running> {
    const stopping = new AbortController();
    let wake = (): void => {};
    let failures = 0;

    async function connectOnce(): Promise<void> {
      const ended = new Promise<void>(resolve => wake = resolve);
      const opened = await openNetwork(options, hub, wake);
      try {
        if (stopping.signal.aborted)
          return;
        failures = 0;
        network = opened;
        opened.begin();
        log.info('The Zigbee network is up');
        await ended;
      }
      finally {
        network = undefined;
        await opened.close().catch(err => log.warn({ err }, 'The Zigbee stick did not stop cleanly'));
      }
    }

    async function run(): Promise<void> {
      while (!stopping.signal.aborted) {
        const cause = await connectOnce().then(() => 'it was disconnected', (error: Error) => error.message);
        if (stopping.signal.aborted)
          return;
        if (failures++ === 0) {
          log.warn(`${STICK_LOST}, and keeps trying: ${cause}`);
          hub.lost();
        }
        await new Promise<void>((resolve) => {
          const cancel = clock.after(Math.min(failures * SECOND / 2, LONGEST_PAUSE), resolve);
          wake = () => {
            cancel();
            resolve();
          };
        });
      }
    }

    return {
      done: run(),
      stop() {
        stopping.abort();
        wake();
      },
    };
  }

  /** Lets go of the stick, then acts. Calls take turns, as two controllers must never overlap. */
  function whileDisconnected(act: () => void): Promise<void> {
    const turn = turns.then(async () => {
      running?.stop();
      await running?.done;
      running = undefined;
      act();
    });
    turns = turn.catch(() => {});
    return turn;
  }

  function connected(): Network {
    if (!network)
      throw new Error(STICK_LOST);
    return network;
  }

  return {
    start(hub) {
      listener = hub;
      running = keepConnected(hub);
    },
    stop: () => whileDisconnected(() => listener = undefined),
    permitJoin: async seconds => connected().permitJoin(seconds),
    send: async (address, change, terms) => connected().send(address, change, terms),
    ping: async ieee => network?.ping(ieee) ?? false,
    remove: async ieee => connected().remove(ieee),
    forget: () => whileDisconnected(() => {
      deleteFiles(dataDir);
      listener?.lost();
      running = listener && keepConnected(listener);
    }),
  };
}
