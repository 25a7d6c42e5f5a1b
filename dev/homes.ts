// Sets a home up as its owner would, through the API.
import type { Device } from '@porchlight/contract/devices';
import type { RouteInput } from '@porchlight/contract/route';
import type { VirtualDevice } from './house/device';
import type { Kind } from './house/models';
import type { VirtualHub } from './hubs/virtual-hub';
import type { Person } from './people';
import type { Stack } from './stack';
import { deviceRoutes } from '@porchlight/contract/devices';
import { hubRoutes } from '@porchlight/contract/hubs';
import { signUp } from './people';
import { until } from './until';

type Place = Omit<RouteInput<typeof hubRoutes.claim>['body'], 'hubId'>;

const AMSTERDAM: Place = {
  name: 'Test home',
  timeZone: 'Europe/Amsterdam',
  lat: 52.37,
  lon: 4.9,
  currency: 'EUR',
};

/** The server's record as it was after pairing, and the simulated device behind it. */
export type PairedDevice = Device & { virtual: VirtualDevice };

export type SetUpHome<Name extends string = string> = {
  homeId: string;
  owner: Person;
  hub: VirtualHub;
  devices: Record<Name, PairedDevice>;
};

export type HomePlan<Name extends string> = Partial<Place> & {
  /** Each device's name, and its kind. */
  devices?: Record<Name, Kind>;
  owner?: Person;
  hub?: VirtualHub;
};

/** Pairs new devices and names them. Of a double socket, the first outlet takes the name. */
export async function pairDevices<Name extends string>({ owner, hub }: Pick<SetUpHome, 'owner' | 'hub'>, kinds: Record<Name, Kind>): Promise<Record<Name, PairedDevice>> {
  const paired = {} as Record<Name, PairedDevice>;
  const added = (Object.keys(kinds) as Name[]).map(name => ({
    name,
    virtual: hub.house.add(kinds[name]),
  }));
  if (added.length === 0)
    return paired;

  await owner.call(hubRoutes.startPairing);
  await hub.settled();
  const joined = await until('the devices to join', async () => {
    const { devices } = await owner.snapshot();
    const found = added.flatMap(({ name, virtual }) => devices
      .filter(device => device.zigbeeIeee === virtual.ieee && device.endpoint === virtual.endpoint)
      .map(({ id }) => ({ id, name, virtual })));
    return found.length === added.length && found;
  });
  await owner.call(hubRoutes.stopPairing);
  for (const { id, name, virtual } of joined) {
    paired[name] = {
      ...await owner.call(deviceRoutes.change, {
        params: { id },
        body: { name },
      }),
      virtual,
    };
  }
  await hub.settled();
  return paired;
}

/** An owner with a claimed hub and paired devices. What the plan leaves out is new, and in Amsterdam. */
export async function setUpHome<Name extends string = never>(stack: Stack, plan: HomePlan<Name> = {}): Promise<SetUpHome<Name>> {
  const { devices = {} as Record<Name, Kind>, owner: givenOwner, hub: givenHub, ...place } = plan;
  const [claimant, hub] = await Promise.all([givenOwner ?? signUp(stack, { displayName: 'Owner' }), givenHub ?? stack.startHub()]);
  const { homeId } = await claimant.call(hubRoutes.claim, {
    body: {
      ...AMSTERDAM,
      ...place,
      hubId: hub.id,
    },
  });
  const owner = claimant.at(homeId);
  await hub.settled();
  return {
    homeId,
    owner,
    hub,
    devices: await pairDevices({ owner, hub }, devices),
  };
}
