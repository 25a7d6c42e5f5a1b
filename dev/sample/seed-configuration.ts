import type { Route, RouteInput } from '@porchlight/contract/route';
import type { SampleHome } from './create-sample-home';
import { ruleRoutes, timerRoutes } from '@porchlight/contract/automations';
import { deviceRoutes } from '@porchlight/contract/devices';
import { homeRoutes } from '@porchlight/contract/homes';
import { roomRoutes } from '@porchlight/contract/rooms';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { ROOM_NAMES, SAMPLE_DEVICES } from './sample-data';

type RequestBody<R extends Route & { body: unknown }> = RouteInput<R>['body'];
type SceneIds = { evening: string; night: string };

const WEEKDAYS = [1, 2, 3, 4, 5];

async function createRooms({ owner, deviceIds }: SampleHome): Promise<void> {
  for (const roomName of ROOM_NAMES) {
    const { id: roomId } = await owner.call(roomRoutes.create, {
      body: { name: roomName },
    });
    for (const name of SAMPLE_DEVICES.filter(device => device.room === roomName).flatMap(device => device.names)) {
      await owner.call(deviceRoutes.change, {
        params: { id: deviceIds[name] },
        body: { name, roomId },
      });
    }
  }
}

async function createScenes({ owner, deviceIds: ids }: SampleHome): Promise<SceneIds> {
  async function createScene(name: string, items: RequestBody<typeof sceneRoutes.create>['items']): Promise<string> {
    const scene = await owner.call(sceneRoutes.create, {
      body: { name, items },
    });
    return scene.id;
  }

  const evening = await createScene('Evening', [
    {
      deviceId: ids['Floor lamp'],
      level: 60,
      hue: 28,
      sat: 80,
    },
    { deviceId: ids['Ceiling light'], level: 35, ctKelvin: 2500 },
  ]);
  await createScene('Bright', [
    { deviceId: ids['Floor lamp'], level: 100, ctKelvin: 5000 },
    { deviceId: ids['Ceiling light'], level: 100, ctKelvin: 5000 },
    { deviceId: ids['Table light'], level: 100 },
  ]);
  await createScene('Film', [
    {
      deviceId: ids['Floor lamp'],
      level: 20,
      hue: 265,
      sat: 85,
    },
    { deviceId: ids['Ceiling light'], on: false },
    { deviceId: ids['Table light'], on: false },
  ]);
  const night = await createScene('Night light', [
    { deviceId: ids['Hall light'], level: 10, ctKelvin: 2200 },
    {
      deviceId: ids['Bedside lamp'],
      level: 5,
      hue: 15,
      sat: 90,
    },
  ]);
  return { evening, night };
}

async function createAutomations({ owner, deviceIds: ids }: SampleHome, sceneIds: SceneIds): Promise<void> {
  const timers: RequestBody<typeof timerRoutes.create>[] = [
    {
      time: '06:45',
      days: WEEKDAYS,
      action: 'on',
      targets: [ids['Coffee machine']],
    },
    {
      time: '08:30',
      days: WEEKDAYS,
      action: 'off',
      targets: [ids['Coffee machine']],
    },
    {
      kind: 'sunset',
      offsetMin: -15,
      action: 'scene',
      sceneId: sceneIds.evening,
    },
    {
      time: '23:30',
      action: 'off',
      targets: [
        ids['Floor lamp'],
        ids['Ceiling light'],
        ids['Table light'],
        ids.Television,
      ],
      enabled: false,
    },
  ];
  const rules: RequestBody<typeof ruleRoutes.create>[] = [
    {
      sensorId: ids['Front door'],
      event: 'open',
      action: 'on',
      targets: [ids['Hall light']],
    },
    {
      sensorId: ids['Porch sensor'],
      event: 'motion',
      thenOffMin: 2,
      action: 'on',
      targets: [ids['Porch light']],
    },
    {
      sensorId: ids['Hall sensor'],
      event: 'motion',
      thenOffMin: 5,
      windowStart: '23:00',
      windowEnd: '06:00',
      action: 'scene',
      sceneId: sceneIds.night,
    },
    {
      sensorId: ids['Hall sensor'],
      event: 'motion',
      awayOnly: true,
      action: 'on',
      targets: [ids['Ceiling light'], ids['Table light']],
    },
  ];
  for (const body of timers)
    await owner.call(timerRoutes.create, { body });
  for (const body of rules)
    await owner.call(ruleRoutes.create, { body });
}

async function configureDevices({ owner, deviceIds: ids }: SampleHome): Promise<void> {
  const updateDevice = (id: string, body: RequestBody<typeof deviceRoutes.change>) => owner.call(deviceRoutes.change, {
    params: { id },
    body,
  });

  await updateDevice(ids['Dimmer switch'], {
    targets: [ids['Floor lamp'], ids['Ceiling light']],
  });
  await updateDevice(ids['Bedside switch'], {
    targets: [ids['Bedside lamp']],
  });
  await updateDevice(ids['Table light'], { naturalLight: true });
  await updateDevice(ids.Fridge, { protected: true });
}

/** Creates the rooms, scenes, automations, remote targets and tariff, and switches some devices on. */
export async function seedConfiguration(home: SampleHome): Promise<void> {
  const { owner, hub, deviceIds } = home;
  await createRooms(home);
  const sceneIds = await createScenes(home);
  await createAutomations(home, sceneIds);
  await configureDevices(home);
  await owner.call(homeRoutes.change, {
    body: { tariffPerKwh: 0.3 },
  });

  await hub.settled();
  await owner.command({ sceneId: sceneIds.evening });
  for (const deviceId of [deviceIds['Table light'], deviceIds.Fridge, deviceIds.Television])
    await owner.command({ deviceId, cluster: 'onoff', value: true });
}
