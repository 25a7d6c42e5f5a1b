// From the API to Zigbee frames and back: the real server, hub and zigbee-herdsman, on the emulated coordinator.
import { timerRoutes } from '@porchlight/contract/automations';
import { commandRoutes } from '@porchlight/contract/commands';
import { deviceRoutes } from '@porchlight/contract/devices';
import { hubRoutes } from '@porchlight/contract/hubs';
import { roomRoutes } from '@porchlight/contract/rooms';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { createSettableClock } from '@porchlight/dev/clock';
import { pairDevices, setUpHome } from '@porchlight/dev/homes';
import { startStack } from '@porchlight/dev/stack';
import { until } from '@porchlight/dev/until';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createRadioFixture } from './fixture';

let stack, fixture, home, owner, appSocket;
let nameCount = 0;

const getDevices = async ({ zigbeeIeee }) => (await owner.snapshot()).devices.filter(device => device.zigbeeIeee === zigbeeIeee);
const getDevice = async ({ id }) => (await owner.snapshot()).devices.find(device => device.id === id);
const pollState = device => expect.poll(async () => (await getDevice(device)).state);
const sendSetting = ({ id }, cluster, value) => owner.command({ deviceId: id, cluster, value });

/** Calls the route, and waits until the hub has the resulting configuration. */
async function callAndSync(route, input) {
  const record = await owner.call(route, input);
  await home.hub.settled();
  return record;
}
function createScene(items) {
  return callAndSync(sceneRoutes.create, {
    body: { name: `Scene ${++nameCount}`, items },
  });
}
function updateDevice({ id }, body) {
  return callAndSync(deviceRoutes.change, {
    params: { id },
    body,
  });
}

async function waitUntilIdle({ virtual }) {
  await fixture.waitUntilIdle(virtual);
  await home.hub.settled();
}

/** The hub does not await its permitJoin requests, and one still queued must not overlap a clock step or the next join. */
const waitUntilPairingClosed = () => fixture.radio.permitJoin(0);

async function pairKinds(...kinds) {
  const devices = Object.values(await pairDevices(home, Object.fromEntries(kinds.map(kind => [`Device ${++nameCount}`, kind]))));
  await waitUntilPairingClosed();
  await Promise.all(devices.map(waitUntilIdle));
  return devices;
}

beforeAll(async () => {
  stack = await startStack({
    clock: createSettableClock({ start: '2027-06-21T06:00:00Z' }),
  });
  fixture = await createRadioFixture({ clock: stack.clock });
  home = await setUpHome(stack, { hub: await stack.startHub({ house: fixture.house, radio: fixture.radio }) });
  owner = home.owner;
  appSocket = await owner.listen();
  await until('the radio to be ready', async () => (await owner.snapshot()).hub.radioReady);
});

afterAll(async () => {
  appSocket.close();
  await stack.close();
  await fixture.close();
});

describe('lights', () => {
  it('sends red as xy to an xy-only bulb, and keeps the requested hue', async () => {
    const [bulb] = await pairKinds('xyBulb');
    await sendSetting(bulb, 'color', { hue: 0, sat: 100 });
    await waitUntilIdle(bulb);
    expect(fixture.getSentFrames(bulb.virtual, 'moveToColor').at(-1).payload.colorx / 0xFFFF).toBeGreaterThanOrEqual(0.63);
    expect((await getDevice(bulb)).state).toMatchObject({
      on: true,
      hue: 0,
      sat: 100,
      ctKelvin: null,
    });
  });

  it('clamps a scene\'s 2200 K to 370 mired for a 153–370 mired bulb', async () => {
    const [bulb] = await pairKinds('narrowBulb');
    const scene = await createScene([
      { deviceId: bulb.id, ctKelvin: 2200 },
    ]);
    expect(await owner.command({ sceneId: scene.id })).toMatchObject({ status: 'done' });
    expect(fixture.getSentFrames(bulb.virtual, 'moveToColorTemp')).toMatchObject([
      {
        payload: { colortemp: 370 },
      },
    ]);
    expect(await getDevice(bulb)).toMatchObject({
      ctRange: { min: 2700 },
      state: { ctKelvin: 2700 },
    });
  });

  it('sets level and colour temperature in one activation on a bulb that ignores commands during a fade', async () => {
    const [bulb] = await pairKinds('fadeDeafBulb');
    for (const { level, ctKelvin } of [
      { level: 10, ctKelvin: 2200 },
      { level: 100, ctKelvin: 4000 },
    ]) {
      const scene = await createScene([
        { deviceId: bulb.id, level, ctKelvin },
      ]);
      await owner.command({ sceneId: scene.id });
      expect(bulb.virtual.state).toMatchObject({
        level,
        ctKelvin: expect.closeTo(ctKelvin, -1),
      });
    }
  });

  it('coalesces a burst of slider values and applies the last', async () => {
    const [bulb] = await pairKinds('light');
    const levels = Array.from({ length: 50 }, (_, index) => index + 1);
    fixture.house.faults.delayMs = 1000;
    await Promise.all(levels.map(value => owner.call(commandRoutes.send, {
      body: { deviceId: bulb.id, cluster: 'level', value },
    })));
    fixture.house.faults.delayMs = 0;
    await sendSetting(bulb, 'level', 77);
    expect(fixture.getSentFrames(bulb.virtual, 'moveToLevelWithOnOff').length).toBeLessThanOrEqual(10);
    expect(bulb.virtual.state.level).toBe(77);
  });
});

describe('a 12-lamp scene whose first lamp is unpowered', () => {
  let unpoweredLamp, poweredLamps, command;

  beforeAll(async () => {
    const lamps = await pairKinds(...Array.from({ length: 12 }).fill('ikeaBulb'));
    [unpoweredLamp, ...poweredLamps] = lamps;
    const scene = await createScene(lamps.map(({ id }) => ({ deviceId: id, level: 50 })));
    unpoweredLamp.virtual.setPower(false);
    fixture.frames.length = 0;
    command = await owner.command({ sceneId: scene.id });
  });

  it('sends to the other eleven before the first retry', () => {
    const recipients = fixture.frames.filter(frame => frame.command === 'moveToLevelWithOnOff').map(({ ieee }) => ieee);
    expect(recipients.slice(0, 12)).toEqual(expect.arrayContaining(poweredLamps.map(({ zigbeeIeee }) => zigbeeIeee)));
  });

  it('lists only the unpowered lamp as failed', () => {
    expect(command).toMatchObject({
      status: 'failed',
      failedDeviceIds: [unpoweredLamp.id],
    });
  });
});

describe('remotes', () => {
  it('reports source remote when a remote directly switches a bulb that cannot report', async () => {
    const [bulb, remote] = await pairKinds('silentBulb', 'remote');
    bulb.virtual.set({ on: true });
    remote.virtual.press('on');
    const findReport = () => appSocket.all('report').find(({ ieee, attr, value }) => ieee === bulb.zigbeeIeee && attr === 'on' && value);
    await expect.poll(findReport).toMatchObject({ source: 'remote' });
  });

  it('toggles twice for sequence 74 at 0, 1 and 11 s, and 75 at 12 s', async () => {
    const [plug, remote] = await pairKinds('ikeaOutlet', 'toggleRemote');
    await updateDevice(remote, {
      targets: [plug.id],
    });
    // The converters deduplicate by Date.now, which the stack's clock also follows.
    const getSystemTime = Date.now;
    let offsetMs = 0;
    vi.spyOn(Date, 'now').mockImplementation(() => getSystemTime() + offsetMs);

    fixture.coordinator.setSequence(remote.zigbeeIeee, 74);
    const pressToggle = () => remote.virtual.press('toggle');
    const repeatFrame = () => fixture.coordinator.repeat(remote.zigbeeIeee);
    for (const [seconds, sendFrame] of [
      [0, pressToggle],
      [1, repeatFrame],
      [11, repeatFrame],
      [12, pressToggle],
    ]) {
      offsetMs = seconds * 1000;
      sendFrame();
      await waitUntilIdle(plug);
    }
    const switchFrames = fixture.frames.filter(({ ieee, command }) => ieee === plug.zigbeeIeee && ['on', 'off'].includes(command));
    expect(switchFrames.map(({ command }) => command)).toEqual(['on', 'off']);
  });
});

describe('a double socket', () => {
  async function pairDoubleSocket() {
    const [socket] = await pairKinds('doubleSocket');
    return {
      virtual: socket.virtual,
      outlets: (await getDevices(socket)).sort((a, b) => a.endpoint - b.endpoint),
    };
  }

  it('switches only the addressed endpoint', async () => {
    const { virtual, outlets } = await pairDoubleSocket();
    await sendSetting(outlets[1], 'onoff', true);
    await waitUntilIdle({ virtual });
    expect([1, 2].map(endpoint => virtual.stateOf(endpoint).on)).toEqual([false, true]);
    expect(await Promise.all(outlets.map(getDevice))).toMatchObject([
      {
        state: { on: false },
      },
      {
        state: { on: true },
      },
    ]);
  });

  it('leaves the network only when its last outlet is deleted', async () => {
    const { virtual, outlets } = await pairDoubleSocket();
    await callAndSync(deviceRoutes.remove, {
      params: { id: outlets[0].id },
    });
    expect(await sendSetting(outlets[1], 'onoff', true)).toMatchObject({ status: 'done' });
    await callAndSync(deviceRoutes.remove, {
      params: { id: outlets[1].id },
    });
    await expect.poll(() => virtual.network).toBe('alone');
  });
});

it('removes a device from the network that was deleted while the hub was offline', async () => {
  const [plug] = await pairKinds('outlet');
  await home.hub.setFaults({ offline: true });
  await owner.call(deviceRoutes.remove, {
    params: { id: plug.id },
  });
  await home.hub.setFaults({ offline: false });
  await expect.poll(() => plug.virtual.network).toBe('alone');
});

describe('a lamp that is reset and joins again', () => {
  let lamp, room, scene;

  beforeAll(async () => {
    [lamp] = await pairKinds('light');
    room = await owner.call(roomRoutes.create, {
      body: { name: 'Hall' },
    });
    await updateDevice(lamp, { roomId: room.id });
    scene = await createScene([
      { deviceId: lamp.id, level: 25 },
    ]);
    await callAndSync(timerRoutes.create, {
      body: {
        targets: [lamp.id],
        action: 'off',
        time: '09:00',
      },
    });
    lamp.virtual.reset();
    await until('the lamp to be offline', async () => !(await getDevice(lamp)).online);
    await owner.call(hubRoutes.startPairing);
    await until('the lamp to be online', async () => (await getDevice(lamp)).online);
    await callAndSync(hubRoutes.stopPairing);
    await waitUntilPairingClosed();
  });

  it('remains one device with its name and room', async () => {
    expect(await getDevices(lamp)).toMatchObject([
      { id: lamp.id, name: lamp.name, roomId: room.id },
    ]);
  });

  it('follows its scene', async () => {
    await owner.command({ sceneId: scene.id });
    expect(lamp.virtual.state).toMatchObject({ on: true, level: 25 });
  });

  it('follows its timer', async () => {
    await sendSetting(lamp, 'onoff', true);
    await stack.setClock('2027-06-21T07:00:00Z');
    await expect.poll(() => lamp.virtual.state.on).toBe(false);
  });
});

describe('natural lighting', () => {
  let dayOfMonth = 21;
  const setUtcTime = time => stack.setClock(`2027-06-${dayOfMonth}T${time}:00Z`);

  /** Moves to the next day's solar noon, and pairs a lit bulb with natural lighting on. */
  async function pairNaturalBulb(kind) {
    dayOfMonth++;
    await setUtcTime('11:42');
    const [bulb] = await pairKinds(kind);
    await sendSetting(bulb, 'onoff', true);
    await updateDevice(bulb, { naturalLight: true });
    await waitUntilIdle(bulb);
    return bulb;
  }

  it.each([
    ['hueBulb', 6500],
    ['ikeaBulb', 4000],
    ['xyBulb', 6500],
  ])('stays enabled for a %s that reports about %i K at noon', async (kind, kelvin) => {
    const bulb = await pairNaturalBulb(kind);
    await pollState(bulb).toMatchObject({
      naturalLight: true,
      ctKelvin: expect.closeTo(kelvin, -2),
    });
  });

  it('leaves a bulb off whose "off" report has not arrived when an update is due', async () => {
    const bulb = await pairNaturalBulb('hueBulb');
    bulb.virtual.setQuietly({ on: false });
    fixture.frames.length = 0;
    await setUtcTime('12:10');
    await expect.poll(() => fixture.getSentFrames(bulb.virtual, 'moveToColorTemp')).not.toEqual([]);
    await waitUntilIdle(bulb);
    expect(bulb.virtual.state.on).toBe(false);
  });

  it('sets 2200 K as soon as a bulb is switched on at night', async () => {
    const bulb = await pairNaturalBulb('light');
    await sendSetting(bulb, 'onoff', false);
    await setUtcTime('21:01');
    bulb.virtual.set({ on: true });
    await expect.poll(() => bulb.virtual.state.ctKelvin).toBeCloseTo(2200, -1);
  });

  it('is disabled when a remote changes the bulb\'s colour temperature', async () => {
    const bulb = await pairNaturalBulb('hueBulb');
    await setUtcTime('11:44');
    bulb.virtual.set({ ctKelvin: 4000 });
    await pollState(bulb).toMatchObject({ naturalLight: false, ctKelvin: 4000 });
  });
});
