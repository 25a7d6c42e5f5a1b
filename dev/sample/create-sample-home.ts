import type { Device } from '@porchlight/contract/devices';
import type { VirtualHub } from '../hubs/virtual-hub';
import type { Person } from '../people';
import type { Stack } from '../stack';
import type { SampleDeviceName } from './sample-data';
import { hubRoutes } from '@porchlight/contract/hubs';
import { MODELS } from '../house/models';
import { signIn, signUp } from '../people';
import { until } from '../until';
import { HOME_SETTINGS, OWNER_LOGIN, SAMPLE_DEVICES } from './sample-data';

export type SampleHome = {
  stack: Stack;
  homeId: string;
  owner: Person;
  hub: VirtualHub;
  deviceIds: Record<SampleDeviceName, string>;
};

export function ensureAccount(stack: Stack, login: typeof OWNER_LOGIN): Promise<Person> {
  return signIn(stack, login).catch(() => signUp(stack, { ...login, displayName: login.role }));
}

/** Returns null unless every sample device is among `devices` and online. */
function findDeviceIds(devices: Device[]): SampleHome['deviceIds'] | null {
  const deviceIds = {} as SampleHome['deviceIds'];
  for (const { ieee, kind, names } of SAMPLE_DEVICES) {
    for (const [index, name] of names.entries()) {
      const device = devices.find(({ zigbeeIeee, endpoint }) => zigbeeIeee === ieee && endpoint === MODELS[kind].endpoints[index]);
      if (!device?.online)
        return null;
      deviceIds[name] = device.id;
    }
  }
  return deviceIds;
}

async function pairSampleDevices(owner: Person, hub: VirtualHub): Promise<SampleHome['deviceIds']> {
  for (const sample of SAMPLE_DEVICES) {
    const device = hub.house.add(sample.kind, { ieee: sample.ieee });
    if ('loadWatts' in sample)
      sample.loadWatts.forEach((watts, index) => device.plugIn(watts, device.model.endpoints[index]));
  }
  await hub.settled();
  await owner.call(hubRoutes.startPairing);
  const deviceIds = await until('the sample devices to join', async () => findDeviceIds((await owner.snapshot()).devices));
  await owner.call(hubRoutes.stopPairing);
  return deviceIds;
}

/** Claims `hub` for the sample owner, replacing any previous hub, and pairs the sample devices. */
export async function createSampleHome(stack: Stack, hub: VirtualHub): Promise<SampleHome> {
  const account = await ensureAccount(stack, OWNER_LOGIN);
  const { home: existingHome, hub: previousHub } = await account.snapshot();
  if (previousHub)
    await account.call(hubRoutes.remove);
  const { homeId } = await account.call(hubRoutes.claim, {
    body: {
      ...HOME_SETTINGS,
      ...existingHome,
      hubId: hub.id,
    },
  });
  const owner = account.at(homeId);
  return {
    stack,
    homeId,
    owner,
    hub,
    deviceIds: await pairSampleDevices(owner, hub),
  };
}
