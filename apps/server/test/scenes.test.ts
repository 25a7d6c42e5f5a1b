import { timerRoutes } from '@porchlight/contract/automations';
import { deviceRoutes } from '@porchlight/contract/devices';
import { LIMITS } from '@porchlight/contract/limits';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { createSettableClock } from '@porchlight/dev/clock';
import { setUpHome } from '@porchlight/dev/homes';
import { expect, it } from 'vitest';
import { setUpHomeWithReferences } from './support/home-with-references';
import { getDevice } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack({
  clock: createSettableClock({ frozen: true }),
});

it('activates a scene immediately after it is edited', async () => {
  const { owner, devices, scene } = await setUpHomeWithReferences(stack);
  await owner.call(sceneRoutes.change, {
    params: { id: scene.id },
    body: {
      items: [
        {
          deviceId: devices.Lamp.id,
          level: 75,
          hue: 120,
          sat: 50,
        },
      ],
    },
  });
  await owner.command({ sceneId: scene.id });
  expect(devices.Lamp.virtual.state).toMatchObject({
    on: true,
    level: 75,
    hue: 120,
    sat: 50,
  });
});

it('lists only the lights of a scene that failed', async () => {
  const { owner, hub, devices, scene } = await setUpHomeWithReferences(stack);
  devices.Lamp.virtual.setPower(false);
  const activation = owner.command({ sceneId: scene.id });
  await expect.poll(() => devices.Spot.virtual.state).toMatchObject({ on: true, level: 60 });
  await stack.setClock(hub.commands.at(-1).expiresAt);
  expect(await activation).toMatchObject({
    status: 'failed',
    failedDeviceIds: [devices.Lamp.id],
  });
});

it('refuses an outlet in a scene', async () => {
  const { owner, devices } = await setUpHome(stack, {
    devices: { Plug: 'outlet' },
  });
  await expect(owner.call(sceneRoutes.create, {
    body: {
      name: 'Evening',
      items: [
        { deviceId: devices.Plug.id },
      ],
    },
  })).rejects.toMatchObject({ message: 'Plug is not a light' });
});

it('refuses a light with both a colour and a colour temperature', async () => {
  const { owner, devices } = await setUpHome(stack, {
    devices: { Lamp: 'light' },
  });
  const items = [
    {
      deviceId: devices.Lamp.id,
      hue: 10,
      sat: 10,
      ctKelvin: 3000,
    },
  ];
  await expect(owner.call(sceneRoutes.create, {
    body: { name: 'Evening', items },
  })).rejects.toMatchObject({ message: 'Choose a colour or a white, not both' });
});

it('refuses a scene past the limit', async () => {
  const { owner, devices } = await setUpHome(stack, {
    devices: { Lamp: 'light' },
  });
  const createScene = () => owner.call(sceneRoutes.create, {
    body: {
      name: 'Scene',
      items: [
        { deviceId: devices.Lamp.id },
      ],
    },
  });
  await Promise.all(Array.from({ length: LIMITS.scenesPerHome }, createScene));
  await expect(createScene()).rejects.toMatchObject({ status: 409, message: 'A home can have at most 50 scenes' });
});

it('disables and flags a timer whose scene is deleted', async () => {
  const { owner, scene, timer } = await setUpHomeWithReferences(stack);
  await owner.call(timerRoutes.change, {
    params: { id: timer.id },
    body: { action: 'scene', sceneId: scene.id },
  });
  await owner.call(sceneRoutes.remove, {
    params: { id: scene.id },
  });
  expect((await owner.snapshot()).timers).toMatchObject([
    { enabled: false, flag: 'no targets', sceneId: null },
  ]);
});

it('unassigns a remote button whose scene is deleted', async () => {
  const { owner, devices, scene } = await setUpHomeWithReferences(stack);
  await owner.call(deviceRoutes.change, {
    params: { id: devices.Remote.id },
    body: {
      buttons: [
        { press: 'on', action: 'scene', sceneId: scene.id },
      ],
    },
  });
  await owner.call(sceneRoutes.remove, {
    params: { id: scene.id },
  });
  expect((await getDevice(owner, devices.Remote.id)).buttons).toEqual([]);
});
