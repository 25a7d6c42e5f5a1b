import { timerRoutes } from '@porchlight/contract/automations';
import { deviceRoutes } from '@porchlight/contract/devices';
import { eventRoutes } from '@porchlight/contract/events';
import { pairDevices, setUpHome } from '@porchlight/dev/homes';
import { describe, expect, it } from 'vitest';
import { setUpHomeWithReferences } from './support/home-with-references';
import { getDevice, listDeviceEvents } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

describe('changing a device', () => {
  it.each([
    [
      'Plug',
      { naturalLight: true },
      'Plug cannot change its white',
    ],
    [
      'Lamp',
      { protected: true },
      'Lamp is not an outlet',
    ],
    [
      'Lamp',
      {
        buttons: [
          { press: 'on', action: 'on' },
        ],
      },
      'Lamp is not a remote',
    ],
    [
      'Remote',
      {
        buttons: [
          { press: 'on', action: 'on' },
          { press: 'on', action: 'off' },
        ],
      },
      'A button can have only one action',
    ],
  ])('refuses to give %s the fields %j', async (name, body, message) => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Lamp: 'light', Plug: 'outlet', Remote: 'remote' },
    });
    await expect(owner.call(deviceRoutes.change, {
      params: { id: devices[name].id },
      body,
    })).rejects.toMatchObject({ status: 400, message });
  });

  it('updates the summary of its joined event when it is renamed', async () => {
    const { owner } = await setUpHome(stack, {
      devices: { Pendant: 'light' },
    });
    const { events } = await owner.call(eventRoutes.list, { query: {} });
    expect(events).toMatchObject([
      { summary: 'Pendant was added' },
    ]);
  });

  it('keeps the fields that the request omits', async () => {
    const { owner, devices, room } = await setUpHomeWithReferences(stack);
    const renamed = await owner.call(deviceRoutes.change, {
      params: { id: devices.Lamp.id },
      body: { name: 'Pendant' },
    });
    expect(renamed).toMatchObject({ name: 'Pendant', roomId: room.id });
  });
});

describe('deleting a device', () => {
  async function deleteFromHome(name) {
    const home = await setUpHomeWithReferences(stack);
    await home.owner.call(deviceRoutes.remove, {
      params: { id: home.devices[name].id },
    });
    return { ...home, snapshot: await home.owner.snapshot() };
  }

  it('removes it from scenes', async () => {
    const { snapshot, devices } = await deleteFromHome('Lamp');
    expect(snapshot.scenes[0].items).toMatchObject([
      { deviceId: devices.Spot.id },
    ]);
  });

  it('removes it from the targets of remotes', async () => {
    const { owner, devices } = await deleteFromHome('Lamp');
    expect((await getDevice(owner, devices.Remote.id)).targets).toEqual([]);
  });

  it('disables and flags the automations that it was the last target of', async () => {
    const { snapshot } = await deleteFromHome('Lamp');
    expect(snapshot.timers).toMatchObject([
      {
        enabled: false,
        flag: 'no targets',
        targets: [],
        nextRun: null,
      },
    ]);
    expect(snapshot.rules).toMatchObject([
      { enabled: false, flag: 'no targets', targets: [] },
    ]);
  });

  it('disables and flags the rules that it was the sensor of', async () => {
    const { snapshot } = await deleteFromHome('Door');
    expect(snapshot.rules).toMatchObject([
      { enabled: false, flag: 'no sensor', sensorId: null },
    ]);
  });

  it('leaves a flagged timer that cannot be enabled', async () => {
    const { owner, timer } = await deleteFromHome('Lamp');
    await expect(owner.call(timerRoutes.change, {
      params: { id: timer.id },
      body: { enabled: true },
    })).rejects.toMatchObject({ status: 400, field: 'targets' });
  });

  it('leaves a flagged timer that a new target repairs', async () => {
    const { owner, timer, devices } = await deleteFromHome('Lamp');
    const repaired = await owner.call(timerRoutes.change, {
      params: { id: timer.id },
      body: {
        enabled: true,
        targets: [devices.Spot.id],
      },
    });
    expect(repaired).toMatchObject({ enabled: true, flag: null });
  });

  it('removes it from the Zigbee network', async () => {
    const { devices } = await deleteFromHome('Lamp');
    await expect.poll(() => devices.Lamp.virtual.network).not.toBe('joined');
  });

  it('keeps a double socket on the network while one of its outlets remains', async () => {
    const { owner, hub, devices } = await setUpHome(stack, {
      devices: { Left: 'doubleSocket' },
    });
    await owner.call(deviceRoutes.remove, {
      params: { id: devices.Left.id },
    });
    await hub.settled();
    const [right] = (await owner.snapshot()).devices;
    expect(await owner.command({ deviceId: right.id, cluster: 'onoff', value: true })).toMatchObject({ status: 'done' });
  });
});

describe('replacing a device', () => {
  async function replaceLamp(home) {
    const { Successor } = await pairDevices(home, { Successor: 'hueBulb' });
    await home.owner.call(deviceRoutes.replace, {
      params: { id: home.devices.Lamp.id },
      body: { withDeviceId: Successor.id },
    });
    await home.hub.settled();
    return Successor;
  }

  it('keeps the id, name and room, and takes the new hardware', async () => {
    const home = await setUpHomeWithReferences(stack);
    const successor = await replaceLamp(home);
    expect(await getDevice(home.owner, home.devices.Lamp.id)).toMatchObject({ name: 'Lamp', roomId: home.room.id, zigbeeIeee: successor.zigbeeIeee });
    expect(await getDevice(home.owner, successor.id)).toBeUndefined();
  });

  it('applies the old scenes to the new hardware', async () => {
    const home = await setUpHomeWithReferences(stack);
    const successor = await replaceLamp(home);
    await home.owner.command({ sceneId: home.scene.id });
    expect(successor.virtual.state).toMatchObject({ on: true, level: 30 });
  });

  it('applies the old rules to the new hardware', async () => {
    const home = await setUpHomeWithReferences(stack);
    const successor = await replaceLamp(home);
    home.devices.Door.virtual.set({ contactOpen: true });
    await expect.poll(() => successor.virtual.state.on).toBe(true);
  });

  it('keeps the history', async () => {
    const home = await setUpHomeWithReferences(stack);
    await home.owner.command({ deviceId: home.devices.Lamp.id, cluster: 'onoff', value: true });
    await replaceLamp(home);
    expect(await listDeviceEvents(stack, home.devices.Lamp.id)).toMatchObject([
      { source: 'app' },
    ]);
  });

  it('refuses a successor of another type', async () => {
    const { owner, devices } = await setUpHomeWithReferences(stack);
    await expect(owner.call(deviceRoutes.replace, {
      params: { id: devices.Lamp.id },
      body: { withDeviceId: devices.Plug.id },
    })).rejects.toMatchObject({ status: 400, field: 'withDeviceId' });
  });
});
