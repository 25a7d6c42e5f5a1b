import type { CommandInput, Setting } from '@porchlight/contract/commands';
import type { HubCommand } from '@porchlight/contract/hub-socket';
import type { Source } from '@porchlight/contract/values';
import type { Queries } from '../../database/connect';
import type { CommandRow } from './tables';
import { accepts, clampKelvin, switchesOff } from '@porchlight/domain/device-state';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { conflict, forbidden, found, invalid } from '../../http/errors';
import { addressOf } from '../devices/address';
import { devices } from '../devices/tables';
import { tellScene, tellSetting, tellSwitch } from '../events/wording';
import { findOwn } from '../homes/own-record';
import { recordsOf } from '../homes/records';
import { rooms } from '../rooms/tables';
import { scenes } from '../scenes/tables';

type Without<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never;
type Scope = { tx: Queries; home: { id: string }; source: Source };

/** What is stored of a command, and the `order` that goes to the hub. */
type Plan = Pick<CommandRow, 'deviceId' | 'sceneId' | 'payload' | 'targets' | 'telling'> & {
  order: Without<HubCommand, 'cmdId' | 'source' | 'expiresAt'>;
};

const LACKS: Record<Setting['cluster'], string> = {
  onoff: 'be switched',
  level: 'be dimmed',
  color: 'show colours',
  ct: 'change its white',
  identify: 'blink',
  powerOn: 'do that after a power cut',
  offAfter: 'be switched',
};

const findDevice = prepared(db => db
  .select({
    zigbeeIeee: devices.zigbeeIeee,
    endpoint: devices.endpoint,
    name: devices.name,
    type: devices.type,
    capabilities: devices.capabilities,
    ctRange: devices.ctRange,
    powerOnChoices: devices.powerOnChoices,
    canIdentify: devices.canIdentify,
    protected: devices.protected,
  })
  .from(devices)
  .where(and(eq(devices.id, sql.placeholder('id')), eq(devices.homeId, sql.placeholder('homeId')))));

async function planSetting({ tx, home, source }: Scope, { deviceId, confirmed, ...setting }: Extract<CommandInput, { deviceId: string }>): Promise<Plan> {
  const device = found(await findDevice(tx).execute({ id: deviceId, homeId: home.id }), 'Device');
  if (!accepts(device, setting))
    throw invalid(`${device.name} cannot ${LACKS[setting.cluster]}`, 'cluster');
  if (device.protected && switchesOff(setting)) {
    if (source !== 'app')
      throw forbidden('protected', `${device.name} is protected, and can be switched off only in the app`);
    if (!confirmed)
      throw conflict('protected', `${device.name} is protected. Confirm that you want to switch it off.`);
  }
  const shown = setting.cluster === 'ct'
    ? {
        ...setting,
        value: clampKelvin(setting.value, device.ctRange),
      }
    : setting;
  return {
    deviceId,
    sceneId: null,
    payload: setting,
    targets: [deviceId],
    telling: tellSetting(device.name, shown),
    order: {
      ...addressOf(device),
      ...setting,
    },
  };
}

async function planScene(scope: Scope, { sceneId }: { sceneId: string }): Promise<Plan> {
  const scene = await findOwn(scope, scenes, sceneId);
  return {
    deviceId: null,
    sceneId,
    payload: { sceneId },
    targets: scene.items.map(item => item.deviceId),
    telling: tellScene(scene.name),
    order: { sceneId },
  };
}

async function planLights(scope: Scope, payload: { lights: string; on: boolean }): Promise<Plan> {
  const room = payload.lights === 'all'
    ? null
    : await findOwn(scope, rooms, payload.lights);
  const lights = (await recordsOf(scope).devices()).filter(device => device.type === 'light' && (!room || device.roomId === room.id));
  return {
    deviceId: null,
    sceneId: null,
    payload,
    targets: lights.map(light => light.id),
    telling: tellSwitch(`${room?.name ?? 'All'} lights`, payload.on),
    order: {
      targets: lights.map(addressOf),
      cluster: 'onoff',
      value: payload.on,
    },
  };
}

export async function planCommand(scope: Scope, input: CommandInput): Promise<Plan> {
  if ('deviceId' in input)
    return planSetting(scope, input);
  const plan = await ('sceneId' in input
    ? planScene(scope, input)
    : planLights(scope, input));
  if (plan.targets.length === 0)
    throw conflict('no_lights', 'There are no lights to switch');
  return plan;
}
