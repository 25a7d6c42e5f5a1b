// The part of a home that linked services can see.
import type { Device, DeviceType } from '@porchlight/contract/devices';
import type { Queries } from '../../database/connect';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { recordsOf } from '../homes/records';
import { homes } from '../homes/tables';
import { hubs } from '../hubs/tables';
import { ControlError } from './control-error';

export type ExposedDevice = Device & { type: Exclude<DeviceType, 'remote'>; roomName: string | undefined; hubOnline: boolean };
export type ExposedScene = { id: string; name: string };
export type ExposedHome = { devices: ExposedDevice[]; scenes: ExposedScene[] };

const findOnlineHub = prepared(db => db
  .select({ id: hubs.id })
  .from(homes)
  .innerJoin(hubs, eq(hubs.id, homes.hubId))
  .where(and(eq(homes.id, sql.placeholder('homeId')), hubs.online, hubs.radioReady)));

export async function readExposedHome(db: Queries, homeId: string): Promise<ExposedHome> {
  const records = recordsOf({
    tx: db,
    home: { id: homeId },
  });
  const [onlineHubs, rooms, devices, scenes] = await Promise.all([
    findOnlineHub(db).execute({ homeId }),
    records.rooms(),
    records.devices(),
    records.scenes(),
  ]);
  const home: ExposedHome = { devices: [], scenes };
  for (const { type, ...device } of devices) {
    if (type !== 'remote') {
      home.devices.push({
        ...device,
        type,
        roomName: rooms.find(room => room.id === device.roomId)?.name,
        hubOnline: onlineHubs.length > 0,
      });
    }
  }
  return home;
}

export function getDevice(home: ExposedHome, deviceId: string): ExposedDevice {
  const device = home.devices.find(({ id }) => id === deviceId);
  if (!device)
    throw new ControlError('notFound', 'That device is no longer in this home');
  return device;
}

export function getScene(home: ExposedHome, sceneId: string): ExposedScene {
  const scene = home.scenes.find(({ id }) => id === sceneId);
  if (!scene)
    throw new ControlError('notFound', 'That scene is no longer in this home');
  return scene;
}

export function isReachable(device: ExposedDevice): boolean {
  return device.hubOnline && device.online;
}

export function assertReachable(device: ExposedDevice): void {
  if (!device.hubOnline)
    throw new ControlError('hubOffline', 'The hub is offline');
  if (!device.online)
    throw new ControlError('deviceOffline', `${device.name} is offline`);
}
