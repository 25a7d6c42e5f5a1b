// The real hub core, in this process, with a virtual house behind its radio.
import type { HubCommand } from '@porchlight/contract/hub-socket';
import type { Radio, RadioListener } from '@porchlight/hub/radio';
import type { Database } from '@porchlight/server/database/connect';
import type { House } from '../house/house';
import type { ReplayedReport } from './replay';
import { openStore } from '@porchlight/hub/store/open-store';
import { hubRecord } from '../records';
import { until } from '../until';
import { replayReport } from './replay';
import { startWatchedCore } from './watched-core';

export type Faults = House['faults'] & { offline: boolean };

export type VirtualHub = {
  id: string;
  house: House;
  /** What the hub has received from the server, oldest first. */
  commands: HubCommand[];
  readonly faults: Faults;
  readonly connected: boolean;
  /** Resolves once the hub has all that the server sent, and the server all that the hub knows. */
  settled: () => Promise<void>;
  redial: () => Promise<void>;
  replay: (reports: ReplayedReport[]) => Promise<void>;
  /** Every device within reach makes itself heard. */
  rollCall: () => void;
  /** A fault that is not named ends. */
  setFaults: (faults: Partial<Faults>) => Promise<void>;
  /** Starts the hub's program anew on what it had stored. `meanwhile` runs while it is down. */
  restart: (meanwhile?: () => unknown) => Promise<void>;
  stop: () => Promise<void>;
};

type Options = {
  house: House;
  radio: Radio;
  storeFile: string;
  server: { url: string; db: Database; isRunning: () => boolean };
};

export async function startVirtualHub({ house, radio, storeFile, server }: Options): Promise<VirtualHub> {
  const store = openStore(storeFile);
  const commands: HubCommand[] = [];
  let listener: RadioListener;
  let offline = false;
  let running = false;

  const tappedRadio: Radio = {
    ...radio,
    start(hubListener) {
      listener = hubListener;
      radio.start(hubListener);
    },
  };

  function boot(): ReturnType<typeof startWatchedCore> {
    const booted = startWatchedCore({
      radio: tappedRadio,
      store,
      clock: house.clock,
      serverUrl: server.url,
    }, commands);
    running = true;
    const keepCut = () => offline && booted.socket.disconnect();
    booted.socket.on('connect', keepCut);
    keepCut();
    return booted;
  }

  let core = boot();

  async function inStep(): Promise<boolean> {
    if (!server.isRunning())
      return true;
    const record = await hubRecord(server.db, core.id);
    return running && !offline
      ? record !== undefined && core.isUpToDate(record)
      : !record?.online;
  }

  async function settled(): Promise<void> {
    await until(`hub ${core.id} and the server to agree`, inStep);
    if (running)
      await core.handIn();
  }

  // Spares the wait for the hub's own next attempt.
  async function redial(): Promise<void> {
    if (running && !offline && !core.socket.connected)
      core.socket.disconnect().connect();
    await settled();
  }

  async function shutDown(): Promise<void> {
    running = false;
    await core.stop();
  }

  await settled();
  return {
    id: core.id,
    house,
    commands,
    get faults() {
      return { ...house.faults, offline };
    },
    get connected() {
      return core.socket.connected;
    },
    settled,
    redial,
    async replay(reports) {
      await settled();
      for (const report of reports) {
        const device = house.devices.get(report.ieee);
        if (!device)
          throw new Error(`The house has no device ${report.ieee}`);
        replayReport(report, device, listener);
        // What one report sets off comes before the next report.
        await new Promise(setImmediate);
      }
      await settled();
    },
    rollCall() {
      for (const device of house.devices.values()) {
        if (running && device.powered && device.network === 'joined')
          listener.heard(device.ieee);
      }
    },
    async setFaults({ drop = false, delayMs = 0, offline: cut = false }) {
      await settled();
      Object.assign(house.faults, { drop, delayMs });
      offline = cut;
      if (offline)
        core.socket.disconnect();
      await redial();
    },
    async restart(meanwhile) {
      await shutDown();
      await meanwhile?.();
      core = boot();
      await settled();
    },
    async stop() {
      await shutDown();
      store.close();
    },
  };
}
