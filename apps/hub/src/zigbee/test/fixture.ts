// Runs the production radio, on unmodified zigbee-herdsman, against the emulated coordinator.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSettableClock } from '@porchlight/dev/clock';
import { startCoordinator } from '@porchlight/dev/coordinator/coordinator';
import { createHouse } from '@porchlight/dev/house/house';
import { until } from '@porchlight/dev/until';
import { createZigbeeRadio } from '../create-zigbee-radio';

/** Returns a radio that has not been started, with its coordinator and a log of all frames. */
export async function createRadioFixture({ clock = createSettableClock(), ...coordinatorOptions } = {}) {
  const house = createHouse(clock);
  const coordinator = await startCoordinator({ house, ...coordinatorOptions });
  const dataDir = mkdtempSync(join(tmpdir(), 'porchlight-zigbee-'));
  const frames = [];
  const warnings = [];
  const warn = (...args) => warnings.push(args);
  const radio = createZigbeeRadio({
    port: coordinator.path,
    adapter: 'zstack',
    dataDir,
    clock,
    log: {
      info() {},
      warn,
      error: warn,
    },
  });
  const countFrames = ieee => frames.filter(frame => frame.ieee === ieee && frame.cluster !== 'genBasic').length;
  coordinator.watch(frame => frames.push(frame));

  return {
    clock,
    house,
    coordinator,
    dataDir,
    frames,
    warnings,
    radio,
    getSentFrames: ({ ieee }, command) => frames.filter(frame => frame.direction === 'sent' && frame.ieee === ieee && frame.command === command),
    /** Pings the device until a whole ping passes with no other frame to or from it. */
    waitUntilIdle: ({ ieee }) => until(`traffic to ${ieee} to end`, async () => {
      const initialCount = countFrames(ieee);
      return await radio.ping(ieee) && await radio.ping(ieee) && countFrames(ieee) === initialCount;
    }),
    async close() {
      await radio.stop();
      house.close();
      await coordinator.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}

/** Starts the radio with a listener that records its calls in `events`. `events.nodes` is null while the radio is down. */
export async function startRadioFixture(options) {
  const fixture = await createRadioFixture(options);
  const { radio, house } = fixture;
  const events = {
    nodes: null,
    joined: [],
    left: [],
    pairing: [],
    powered: [],
    heard: [],
    readings: [],
  };
  const listener = {
    ready: nodes => events.nodes = nodes,
    lost: () => events.nodes = null,
    pairing: update => events.pairing.push(update),
    joined: node => events.joined.push(node),
    left: ieee => events.left.push(ieee),
    powered: ieee => events.powered.push(ieee),
    heard: ieee => events.heard.push(ieee),
    readings: (address, readings) => events.readings.push(...readings.map(reading => ({
      ...address,
      ...reading,
    }))),
  };
  const getJoins = ({ ieee }) => events.joined.filter(node => node.ieee === ieee);
  const waitUntilReady = () => until('the radio to be ready', () => events.nodes);

  async function permitJoinUntil(isComplete) {
    await radio.permitJoin(180);
    await until('pairing to complete', isComplete);
    await radio.permitJoin(0);
  }

  radio.start(listener);
  await waitUntilReady();
  return {
    ...fixture,
    events,
    getJoins,
    waitUntilReady,
    permitJoinUntil,
    getValues: ({ ieee, endpoint }, attr) => events.readings
      .filter(reading => reading.ieee === ieee && reading.endpoint === endpoint && reading.attr === attr)
      .map(({ value }) => value),
    send: ({ ieee, endpoint }, change, timeoutMs = 10_000) => radio.send({ ieee, endpoint }, change, { within: timeoutMs }),
    /** Pairs one new device per kind, and waits for its configuration and first read-back. */
    async pairDevices(...kinds) {
      const devices = kinds.map(kind => house.add(kind));
      await permitJoinUntil(() => devices.every(device => getJoins(device).length > 0));
      await Promise.all(devices.map(fixture.waitUntilIdle));
      return devices;
    },
    async restartRadio(whileStopped = () => {}) {
      await radio.stop();
      events.nodes = null;
      whileStopped();
      radio.start(listener);
    },
  };
}
