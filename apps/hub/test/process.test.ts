// The built hub as a process, with zigbee-herdsman, the emulated coordinator and the real server.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import process from 'node:process';
import { ruleRoutes } from '@porchlight/contract/automations';
import { eventRoutes } from '@porchlight/contract/events';
import { hubRoutes } from '@porchlight/contract/hubs';
import { startStack } from '@porchlight/dev/stack';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { setUpBuiltHome } from '../../../bench/support/home';
import { getRadioDirectory } from '../src/host/data-directory';
import { buildHub, closeAfterTest } from './support/built-hub';
import { createTempDirectory, findFilesContaining } from './support/temp-directory';

let stack;
let build;

beforeAll(async () => {
  [stack, build] = await Promise.all([
    startStack(),
    buildHub(),
  ]);
});
afterAll(() => Promise.all([
  stack.close(),
  build.close(),
]));

/** A running hub with the rule "door opens → light on". */
async function setUpHomeWithRule() {
  const home = await setUpBuiltHome(closeAfterTest, {
    serverUrl: stack.url,
    kinds: ['ikeaBulb', 'contact'],
  });
  const [light, door] = home.devices;
  await home.owner.call(ruleRoutes.create, {
    body: {
      sensorId: door.id,
      event: 'open',
      action: 'on',
      targets: [light.id],
    },
  });
  await expect.poll(home.owner.snapshot).toMatchObject({
    hub: { synced: true },
  });
  return { ...home, light, door };
}

async function startHubProcess({ coordinator }, env, startMain = build.startMain) {
  const child = startMain({
    SERVER_URL: stack.url,
    ZIGBEE_PORT: coordinator.path,
    ZIGBEE_ADAPTER: 'zstack',
    ...env,
  });
  await waitForOutput(child, 'The Zigbee network is up');
  return child;
}

function waitForOutput(child, text) {
  return child.until(`the output "${text}"`, () => child.output().includes(text));
}

async function expectRuleToFire({ door, light }) {
  door.virtual.set({ contactOpen: true });
  await expect.poll(() => light.virtual.state.on).toBe(true);
}

function expectDeviceInHome({ owner }, { ieee }) {
  return expect.poll(async () => (await owner.snapshot()).devices.map(device => device.zigbeeIeee)).toContain(ieee);
}

it('adds a device to the home whose interview a crash interrupted, after pairing has ended', async () => {
  const home = await setUpBuiltHome(closeAfterTest, { serverUrl: stack.url, kinds: [] });
  const { owner, hub, house, coordinator } = home;
  const bulb = house.add('ikeaBulb');
  const stopWatching = coordinator.watch(({ ieee }) => ieee === bulb.ieee && bulb.setPower(false));
  await owner.call(hubRoutes.startPairing);
  await expect.poll(() => bulb.powered).toBe(false);
  await hub.stop('SIGKILL');
  stopWatching();
  await owner.call(hubRoutes.stopPairing);

  bulb.setPower(true);
  await hub.start();
  await expectDeviceInHome(home, bulb);
});

describe('a backup of a running hub, restored into a new data directory', () => {
  it.each([
    [
      'the same coordinator',
      () => {},
    ],
    [
      'a blank coordinator',
      coordinator => coordinator.swapForBlank(),
    ],
  ])('controls the home on %s without pairing again', async (_, prepareCoordinator) => {
    const home = await setUpHomeWithRule();
    const { owner, hub, light } = home;
    const backupFile = join(createTempDirectory(), 'hub.backup');
    const newDataDir = join(createTempDirectory(), 'data');
    expect(await build.runAdmin(hub.dataDir, 'backup', backupFile)).toMatchObject({ exitCode: 0 });
    await hub.close();
    prepareCoordinator(home.coordinator);

    expect(await build.runAdmin(newDataDir, 'restore', backupFile)).toMatchObject({ exitCode: 0 });
    await startHubProcess(home, { HUB_DATA_DIR: newDataDir });
    await expectRuleToFire(home);
    await expect.poll(owner.snapshot).toMatchObject({
      hub: { online: true, radioReady: true },
    });
    expect(await owner.command({ deviceId: light.id, cluster: 'level', value: 80 })).toMatchObject({ status: 'done' });
  });
});

describe('a reset', () => {
  it('erases the home, and frees the hub under the same ID', async () => {
    const home = await setUpHomeWithRule();
    const { owner, hub, light } = home;
    await hub.stop();
    expect(await build.runAdmin(hub.dataDir, 'reset')).toMatchObject({ exitCode: 0 });
    expect(findFilesContaining(hub.dataDir, light.zigbeeIeee)).toEqual([]);

    const child = await startHubProcess(home, { HUB_DATA_DIR: hub.dataDir });
    expect(child.output()).toContain(`Hub ID: ${hub.id}`);
    await expect.poll(owner.snapshot).toMatchObject({ hub: null });
  });
});

// A file size limit of 0 makes every write of the process fail. prlimit exists only on Linux.
describe.runIf(process.platform === 'linux')('a full disk', () => {
  const setFileSizeLimit = (child, limit) => execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${limit}:`]);
  const shortSaveIntervalOption = `--import=${new URL('support/shorten-save-interval.js', import.meta.url)}`;
  const readRadioFiles = ({ dataDir }) => ['keys.json', 'devices.jsonl', 'stick-backup.json']
    .map(name => readFileSync(join(getRadioDirectory(dataDir), name), 'utf8'));

  /** Resolves once the hub is connected to its coordinator and to the server. */
  async function restartOnFullDisk(home, env?) {
    const { owner, hub } = home;
    await hub.stop();
    await expect.poll(owner.snapshot).toMatchObject({
      hub: { online: false },
    });
    const child = await startHubProcess(home, { HUB_DATA_DIR: hub.dataDir, ...env }, build.startMainOnFullDisk);
    await expect.poll(owner.snapshot).toMatchObject({
      hub: { online: true, radioReady: true },
    });
    return child;
  }

  it('at start-up does not stop rules or commands', async () => {
    const home = await setUpHomeWithRule();
    const { owner, light } = home;
    await restartOnFullDisk(home);
    await expectRuleToFire(home);
    expect(await owner.command({ deviceId: light.id, cluster: 'level', value: 80 })).toMatchObject({ status: 'done' });
  });

  it('from start-up to shutdown damages no file', async () => {
    const home = await setUpHomeWithRule();
    const { owner, hub } = home;
    await hub.stop();
    const expectedFiles = readRadioFiles(hub);
    const child = await startHubProcess(home, { HUB_DATA_DIR: hub.dataDir }, build.startMainOnFullDisk);
    await child.stop();
    expect(readRadioFiles(hub)).toEqual(expectedFiles);

    await expect.poll(owner.snapshot).toMatchObject({
      hub: { online: false },
    });
    await hub.start();
    await expect.poll(owner.snapshot).toMatchObject({
      hub: { online: true },
    });
  });

  it('stops a new hub before it shows an ID that it cannot store', async () => {
    const child = build.startMainOnFullDisk({
      SERVER_URL: stack.url,
      HUB_DATA_DIR: createTempDirectory(),
    });
    await waitForOutput(child, 'free disk space');
    expect(child.output()).not.toContain('Hub ID');
  });

  it('keeps the network closed to a new device until space is freed', async () => {
    const home = await setUpHomeWithRule();
    const { owner, house } = home;
    const child = await restartOnFullDisk(home);
    const bulb = house.add('ikeaBulb');
    await owner.call(hubRoutes.startPairing);
    await waitForOutput(child, 'Pairing needs free space');
    expect(bulb.network).toBe('pairing');

    setFileSizeLimit(child, 'unlimited');
    await expectDeviceInHome(home, bulb);
  });

  it('does not hide that a device has left the network', async () => {
    const home = await setUpHomeWithRule();
    const { owner, light } = home;
    await restartOnFullDisk(home, { NODE_OPTIONS: shortSaveIntervalOption });
    light.virtual.reset();
    await expect.poll(() => owner.call(eventRoutes.list, {
      query: { deviceId: light.id },
    })).toMatchObject({
      events: expect.arrayContaining([
        expect.objectContaining({ topic: 'offline' }),
      ]),
    });
  });

  it('does not stop rules when the periodic database save of zigbee-herdsman fails', async () => {
    const home = await setUpHomeWithRule();
    await home.hub.stop();
    const child = await startHubProcess(home, { HUB_DATA_DIR: home.hub.dataDir, NODE_OPTIONS: shortSaveIntervalOption });
    setFileSizeLimit(child, 0);
    await waitForOutput(child, 'Cannot write to HUB_DATA_DIR');
    await expectRuleToFire(home);
  });

  it('during a server outage loses no event once space is freed, even if the hub then crashes', async () => {
    const home = await setUpHomeWithRule();
    const { owner, hub } = home;
    onTestFinished(stack.startServer);
    await stack.stopServer();
    setFileSizeLimit(hub.child(), 0);
    await expectRuleToFire(home);
    await waitForOutput(hub.child(), 'cannot write to its disk');

    setFileSizeLimit(hub.child(), 'unlimited');
    await waitForOutput(hub.child(), 'can write to its disk again');
    await hub.stop('SIGKILL');
    await stack.startServer();
    await hub.start();
    await expect.poll(() => owner.call(eventRoutes.list, {
      query: { kind: 'sensor' },
    })).toMatchObject({
      events: [
        { topic: 'open' },
      ],
    });
  });
});
