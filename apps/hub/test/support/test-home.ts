import { createHash, randomUUID } from 'node:crypto';
import { TIMINGS } from '@porchlight/contract/limits';
import { createSettableClock } from '@porchlight/dev/clock';
import { createHouse } from '@porchlight/dev/house/house';
import { createVirtualRadio } from '@porchlight/dev/house/virtual-radio';
import { onTestFinished } from 'vitest';
import { createHub } from '../../src/create-hub';
import { getStorePath } from '../../src/host/data-directory';
import { openStore } from '../../src/store/open-store';
import { AMSTERDAM, buildConfig, toAddress, toIso } from './config';
import { startFakeServer } from './fake-server';
import { createTempDirectory } from './temp-directory';

/** The real hub core and SQLite store between a virtual radio and a fake server, on a frozen clock. */
class TestHome {
  /** Milliseconds by which the hub's system clock is ahead of the true time. */
  systemClockError = 0;
  /** Every `Radio.send` call, as `{ieee, endpoint, change, at}`. */
  sentChanges = [];
  /** Warnings and errors that the hub has logged. */
  logMessages = [];

  constructor({ clock, server, config }) {
    this.clock = clock;
    this.server = server;
    this.config = config;
    this.dataDir = createTempDirectory();
    this.house = createHouse(clock);
    this.radio = createVirtualRadio(this.house);
  }

  async startHub({ offline = false, unsyncedBootTime } = {}) {
    const recordMessage = message => this.logMessages.push(message);
    const log = {
      info() {},
      warn: recordMessage,
      error: recordMessage,
    };
    const radio = {
      ...this.radio,
      start: (listener) => {
        this.radioListener = listener;
        this.radio.start(listener);
      },
      send: (address, change, options) => {
        this.sentChanges.push({
          ...address,
          change,
          at: toIso(this.clock.now()),
        });
        return this.radio.send(address, change, options);
      },
    };
    const clock = {
      ...this.clock,
      now: () => this.clock.now() + this.systemClockError,
    };
    this.store = openStore(getStorePath(this.dataDir), log);
    this.hub = createHub({
      radio,
      log,
      clock,
      unsyncedBootTime,
      store: this.store,
      serverUrl: this.server.url,
      monotonic: this.clock.now,
    });
    await (offline
      ? this.disconnectHub()
      : this.connectHub());
  }

  async stopHub() {
    await this.hub.stop();
    this.store?.close();
    this.store = undefined;
  }

  async restartHub({ downtime = 0, ...options } = {}) {
    await this.stopHub();
    this.clock.set(this.clock.now() + downtime);
    await this.startHub(options);
  }

  async disconnectHub() {
    this.hub.socket.disconnect();
    await this.flushMessages();
  }

  async connectHub() {
    await new Promise(resolve => this.hub.socket.once('welcome', resolve).connect());
    await this.flushMessages();
  }

  /** Resolves once the hub and the server have each received all that the other has sent. */
  async flushMessages() {
    await this.#probeHub();
    await this.clock.advance(0);
    await this.hub.flush();
    await this.#probeHub();
  }

  async #probeHub() {
    if (this.hub.socket.connected)
      await this.server.socket.emitWithAck('probe');
  }

  /** Runs every timeout within `duration`, in order. */
  async advanceClock(duration) {
    await this.clock.advance(duration);
    await this.flushMessages();
  }

  advanceClockTo(time) {
    return this.advanceClock(Date.parse(time) - this.clock.now());
  }

  /** Steps the clock in one jump. */
  async setClock(time) {
    this.clock.set(time);
    await this.flushMessages();
  }

  async updateConfig(fields) {
    const config = this.config = {
      ...this.config,
      ...fields,
    };
    this.server.socket.emit('config', {
      hash: createHash('sha256').update(JSON.stringify(config)).digest('hex'),
      config,
    });
    await this.flushMessages();
  }

  /** Returns the command's `cmdId`. */
  async sendCommand(fields) {
    const command = {
      cmdId: randomUUID(),
      source: 'app',
      expiresAt: toIso(this.clock.now() + TIMINGS.commandLife),
      ...fields,
    };
    this.server.socket.emit('command', command);
    await this.flushMessages();
    return command.cmdId;
  }

  sendSetting(device, cluster, value) {
    return this.sendCommand({
      ...toAddress(device),
      cluster,
      value,
    });
  }

  /** Changes the device itself, as a wall switch, a door or a passer-by would. */
  async setDeviceState(device, state) {
    device.set(state);
    await this.flushMessages();
  }

  async pressButtons(remote, ...names) {
    names.forEach(name => remote.press(name));
    await this.flushMessages();
  }

  getEntries(type) {
    return this.server.entries.filter(entry => entry.type === type);
  }

  getOutcome(cmdId) {
    return this.getEntries('outcome').find(entry => entry.cmdId === cmdId);
  }

  getReports({ ieee, endpoint }, attr) {
    return this.getEntries('report').filter(entry => entry.ieee === ieee && entry.endpoint === endpoint && entry.attr === attr);
  }

  getReportedValue(device, attr) {
    return this.getReports(device, attr).at(-1)?.value;
  }

  getFiringTimes() {
    return this.getEntries('firing').map(firing => firing.ts);
  }

  clearRecordings() {
    this.sentChanges = [];
    this.server.entries = [];
    this.server.batches = [];
  }
}

/** A home with one paired device for each of `kinds`. The caller starts its hub; everything stops when the test ends. */
export async function createTestHome(kinds, { startTime = '2027-01-15T12:00Z', place = AMSTERDAM } = {}) {
  const clock = createSettableClock({ start: startTime, frozen: true });
  const home = new TestHome({
    clock,
    server: await startFakeServer(clock),
    config: buildConfig({ place }),
  });
  home.devices = kinds.map((kind, index) => home.house.add(kind, { network: 'joined', ieee: `02${String(index + 1).padStart(14, '0')}` }));
  onTestFinished(async () => {
    await home.stopHub();
    home.house.close();
    await home.server.close();
  });
  return home;
}

/** As `createTestHome`, with the hub started, connected and configured. */
export async function startTestHome(kinds, options) {
  const home = await createTestHome(kinds, options);
  await home.startHub();
  await home.updateConfig({});
  return home;
}
