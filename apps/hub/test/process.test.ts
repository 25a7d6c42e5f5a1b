// The built hub as a process, with zigbee-herdsman, the emulated coordinator and the real server.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import process from 'node:process';
import { ruleRoutes } from '@porchlight/contract/automations';
import { eventRoutes } from '@porchlight/contract/events';
import { hubRoutes } from '@porchlight/contract/hubs';
import { startStack } from '@porchlight/dev/stack';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { setUpBuiltHome } from '../../../bench/support/home';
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

async function startHubProcess({ coordinator }, env) {
  const child = build.startMain({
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

  it('does not stop rules when the periodic database save of zigbee-herdsman fails', async () => {
    const home = await setUpHomeWithRule();
    await home.hub.stop();
    const preload = new URL('support/shorten-save-interval.js', import.meta.url);
    const child = await startHubProcess(home, { HUB_DATA_DIR: home.hub.dataDir, NODE_OPTIONS: `--import=${preload}` });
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
