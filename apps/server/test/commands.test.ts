import { commandRoutes } from '@porchlight/contract/commands';
import { deviceRoutes } from '@porchlight/contract/devices';
import { SECOND, TIMINGS } from '@porchlight/contract/limits';
import { setUpHome } from '@porchlight/dev/homes';
import { describe, expect, it } from 'vitest';
import { setUpClientHome } from '../../../bench/support/hub-client';
import { setUpHomeWithReferences } from './support/home-with-references';
import { getDevice } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

describe('a device command', () => {
  it('delivers the resulting reports before its final command:update', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });
    const listener = await owner.listen();
    await owner.call(commandRoutes.send, {
      body: { deviceId: devices.Lamp.id, cluster: 'level', value: 80 },
    });
    await listener.waitFor('command:update', update => update.status === 'done');
    const updateIndex = listener.messages.findIndex(([name]) => name === 'command:update');
    expect(listener.messages.slice(0, updateIndex)).toContainEqual([
      'report',
      expect.objectContaining({ attr: 'level', value: 80, source: 'app' }),
    ]);
  });

  it.each([
    [40, true],
    [0, false],
  ])('with level %i leaves on as %s', async (value, expectedOn) => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });
    await owner.command({ deviceId: devices.Lamp.id, cluster: 'onoff', value: !expectedOn });
    await owner.command({ deviceId: devices.Lamp.id, cluster: 'level', value });
    expect((await getDevice(owner, devices.Lamp.id)).state.on).toBe(expectedOn);
  });

  it('clears the colour when it sets a colour temperature', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });
    await owner.command({
      deviceId: devices.Lamp.id,
      cluster: 'color',
      value: { hue: 120, sat: 90 },
    });
    await owner.command({ deviceId: devices.Lamp.id, cluster: 'ct', value: 4000 });
    expect((await getDevice(owner, devices.Lamp.id)).state).toMatchObject({ hue: null, sat: null, ctKelvin: 4000 });
  });

  it('is refused for a capability that the device lacks', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Plug: 'outlet' },
    });
    await expect(owner.command({ deviceId: devices.Plug.id, cluster: 'level', value: 40 })).rejects.toMatchObject({ status: 400, message: 'Plug cannot be dimmed' });
  });

  it('is not queued for an offline hub', async () => {
    const { owner, hub, devices } = await setUpHome(stack, {
      devices: { Heater: 'outlet' },
    });
    await hub.setFaults({ offline: true });
    await expect(owner.command({ deviceId: devices.Heater.id, cluster: 'onoff', value: true })).rejects.toMatchObject({ code: 'hub_offline' });
    await hub.setFaults({});
    expect(hub.commands).toEqual([]);
  });

  it('needs confirmation to switch off a protected outlet', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Freezer: 'outlet' },
    });
    await owner.call(deviceRoutes.change, {
      params: { id: devices.Freezer.id },
      body: { protected: true },
    });
    const switchOff = { deviceId: devices.Freezer.id, cluster: 'onoff', value: false };
    await expect(owner.command(switchOff)).rejects.toMatchObject({ status: 409, code: 'protected' });
    expect(await owner.command({ ...switchOff, confirmed: true })).toMatchObject({ status: 'done' });
  });
});

describe('a command without an outcome', () => {
  async function sendUnansweredCommand() {
    const home = await setUpClientHome(stack.url, ['outlet']);
    const { id } = await home.owner.call(commandRoutes.send, {
      body: { deviceId: home.devices[0].id, cluster: 'onoff', value: true },
    });
    return {
      ...home,
      outcome: {
        type: 'outcome',
        cmdId: id,
        error: null,
        failed: [],
        ts: new Date().toISOString(),
      },
      getCommand: () => home.owner.call(commandRoutes.read, {
        params: { id },
      }),
    };
  }

  it('has status sent once it is forwarded', async () => {
    const { getCommand } = await sendUnansweredCommand();
    await expect.poll(getCommand).toMatchObject({ status: 'sent' });
  });

  it('fails after 10 s', async () => {
    const { owner } = await sendUnansweredCommand();
    const listener = await owner.listen();
    await stack.setClock(stack.clock.now() + TIMINGS.commandLife + SECOND);
    expect(await listener.waitFor('command:update')).toMatchObject({ status: 'failed', error: 'Device did not respond' });
  });

  it('stays failed when the outcome arrives late', async () => {
    const { hub, outcome, getCommand } = await sendUnansweredCommand();
    await stack.setClock(stack.clock.now() + TIMINGS.commandLife + SECOND);
    await expect.poll(getCommand).toMatchObject({ status: 'failed' });
    await hub.sendEntries([outcome]);
    expect(await getCommand()).toMatchObject({ status: 'failed' });
  });

  it('cannot be completed by the hub of another home', async () => {
    const otherHome = await setUpClientHome(stack.url, ['outlet']);
    const { outcome, getCommand } = await sendUnansweredCommand();
    await otherHome.hub.sendEntries([outcome]);
    expect((await getCommand()).status).not.toBe('done');
  });
});

describe('a lights command', () => {
  it('for a room switches only the lights of that room', async () => {
    const { owner, devices, room } = await setUpHomeWithReferences(stack);
    await owner.call(deviceRoutes.change, {
      params: { id: devices.Plug.id },
      body: { roomId: room.id },
    });
    await owner.command({ lights: room.id, on: true });
    expect([devices.Lamp, devices.Spot, devices.Plug].map(device => device.virtual.state.on)).toEqual([true, false, false]);
  });

  it('for the whole home switches every light and no outlet', async () => {
    const { owner, devices } = await setUpHomeWithReferences(stack);
    await owner.command({ lights: 'all', on: true });
    expect([devices.Lamp, devices.Spot, devices.Plug].map(device => device.virtual.state.on)).toEqual([true, true, false]);
  });
});
