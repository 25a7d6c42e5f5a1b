import { ruleRoutes, timerRoutes } from '@porchlight/contract/automations';
import { deviceRoutes } from '@porchlight/contract/devices';
import { roomRoutes } from '@porchlight/contract/rooms';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { setUpHome } from '@porchlight/dev/homes';

/** A home in which a room, a scene, a timer, a rule and a remote all reference `devices.Lamp`. */
export async function setUpHomeWithReferences(stack) {
  const home = await setUpHome(stack, {
    devices: {
      Lamp: 'light',
      Spot: 'light',
      Plug: 'outlet',
      Door: 'contact',
      Remote: 'remote',
    },
  });
  const { owner, devices } = home;
  const targets = [devices.Lamp.id];
  const room = await owner.call(roomRoutes.create, {
    body: { name: 'Hall' },
  });
  await owner.call(deviceRoutes.change, {
    params: { id: devices.Lamp.id },
    body: { roomId: room.id },
  });
  await owner.call(deviceRoutes.change, {
    params: { id: devices.Remote.id },
    body: { targets },
  });
  const scene = await owner.call(sceneRoutes.create, {
    body: {
      name: 'Evening',
      items: [
        { deviceId: devices.Lamp.id, level: 30 },
        { deviceId: devices.Spot.id, level: 60 },
      ],
    },
  });
  const timer = await owner.call(timerRoutes.create, {
    body: { time: '07:00', action: 'on', targets },
  });
  const rule = await owner.call(ruleRoutes.create, {
    body: {
      sensorId: devices.Door.id,
      event: 'open',
      action: 'on',
      targets,
    },
  });
  await home.hub.settled();
  return { ...home, room, scene, timer, rule };
}
