import { hubRoutes } from '@porchlight/contract/hubs';
import { setUpHome } from '@porchlight/dev/homes';
import { expect, it } from 'vitest';
import { connectHubClient, setUpClientHome } from '../../../bench/support/hub-client';
import { setUpHomeWithReferences } from './support/home-with-references';
import { getDevice } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

it('keeps the records of a home whose hub is removed, with every device offline', async () => {
  const { owner, scene, timer } = await setUpHomeWithReferences(stack);
  await owner.call(hubRoutes.remove);
  const snapshot = await owner.snapshot();
  expect(snapshot).toMatchObject({
    hub: null,
    scenes: [
      { id: scene.id },
    ],
    timers: [
      { id: timer.id, enabled: true },
    ],
  });
  expect(snapshot.devices.map(device => device.online)).toEqual([false, false, false, false, false]);
});

it('restores the name, room and scenes of each device that joins a replacement hub', async () => {
  const { owner, homeId, devices, room, scene } = await setUpHomeWithReferences(stack);
  await owner.call(hubRoutes.remove);
  const replacement = await setUpHome(stack, { owner });
  const lamp = replacement.hub.house.add('light', { ieee: devices.Lamp.zigbeeIeee });
  replacement.hub.house.add('light', { ieee: devices.Spot.zigbeeIeee });
  await owner.call(hubRoutes.startPairing);

  expect(replacement.homeId).toBe(homeId);
  await expect.poll(() => getDevice(owner, devices.Lamp.id)).toMatchObject({ name: 'Lamp', roomId: room.id, online: true });
  await expect.poll(() => getDevice(owner, devices.Spot.id)).toMatchObject({ online: true });
  expect(await owner.command({ sceneId: scene.id })).toMatchObject({ status: 'done' });
  expect(lamp.state).toMatchObject({ on: true, level: 30 });
});

it('gives the next owner nothing of a hub that was removed while offline', async () => {
  const { owner, hub, devices } = await setUpHomeWithReferences(stack);
  await hub.setFaults({ offline: true });
  devices.Door.virtual.set({ contactOpen: true });
  await owner.call(hubRoutes.remove);
  await hub.setFaults({});

  const next = await setUpHome(stack, { hub });
  const { rowCount } = await stack.db.$client.query('select from events where home_id = $1 and device_id is not null', [next.homeId]);
  expect(await next.owner.snapshot()).toMatchObject({
    devices: [],
    scenes: [],
    timers: [],
    rules: [],
  });
  expect(rowCount).toBe(0);
});

it('releases a hub that reports a local reset', async () => {
  const { owner, hub } = await setUpClientHome(stack.url, ['light']);
  hub.close();
  await connectHubClient(stack.url, { secret: hub.secret, reset: true });
  expect(await owner.snapshot()).toMatchObject({
    hub: null,
    devices: [
      { online: false },
    ],
  });
});
