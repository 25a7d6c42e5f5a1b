import type { Device, deviceRoutes } from '@porchlight/contract/devices';
import type { RouteRequest } from '@porchlight/contract/route';
import type { HomeChange } from '../homes/home-change';
import { and, eq } from 'drizzle-orm';
import { invalid } from '../../http/errors';
import { events } from '../events/tables';
import { formatJoinedSummary } from '../events/wording';
import { findOwn } from '../homes/own-record';
import { rooms } from '../rooms/tables';
import { scenes } from '../scenes/tables';
import { checkTargets } from './check-targets';
import { devices } from './tables';

type DeviceInput = RouteRequest<typeof deviceRoutes.change>['body'];

function checkFit(device: Device, { naturalLight, targets = [], buttons = [], ...input }: DeviceInput): void {
  if (naturalLight && !device.capabilities.includes('ct'))
    throw invalid(`${device.name} cannot change its white`, 'naturalLight');
  if (input.protected && device.type !== 'outlet')
    throw invalid(`${device.name} is not an outlet`, 'protected');
  if (targets.length + buttons.length > 0 && device.type !== 'remote')
    throw invalid(`${device.name} is not a remote`, 'targets');
  if (new Set(buttons.map(button => button.press)).size < buttons.length)
    throw invalid('A button can have only one action', 'buttons');
}

async function checkReferences(change: HomeChange, { roomId, targets = [], buttons = [] }: DeviceInput): Promise<void> {
  if (roomId)
    await findOwn(change, rooms, roomId);
  await checkTargets(change, targets);
  for (const sceneId of new Set(buttons.flatMap(button => button.sceneId ?? [])))
    await findOwn(change, scenes, sceneId);
}

/** A device joins under its product name, which means little in Activity once the user has named it. */
async function renameJoinedEvent({ tx }: HomeChange, { id, name }: Device): Promise<void> {
  await tx.update(events).set({
    summary: formatJoinedSummary(name),
  }).where(and(eq(events.deviceId, id), eq(events.kind, 'hub'), eq(events.topic, 'joined')));
}

export async function updateDevice(change: HomeChange, id: string, input: DeviceInput): Promise<Device> {
  const before = await findOwn(change, devices, id);
  checkFit(before, input);
  await checkReferences(change, input);
  const { naturalLight = before.state.naturalLight, ...fields } = input;
  const device = {
    ...before,
    ...fields,
    state: { ...before.state, naturalLight },
  };
  if (input.naturalLight) {
    // The hub knows a fresh switching-on by this time, so it must differ from the last even on a clock that stands still.
    device.naturalSince = new Date(Math.max(Date.parse(change.now), Date.parse(before.naturalSince ?? change.now) + 1)).toISOString();
  }
  await change.tx.update(devices).set(device).where(eq(devices.id, id));
  if (device.name !== before.name)
    await renameJoinedEvent(change, device);
  return device;
}
