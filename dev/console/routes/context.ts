import type { FastifyInstance } from 'fastify';
import type { VirtualDevice } from '../../house/device';
import type { VirtualHub } from '../../hubs/virtual-hub';
import type { Stack } from '../../stack';
import type { Welcome } from '../views';
import { hubIdInput } from '@porchlight/contract/typed-input';
import * as z from 'zod';
import { ConsoleError } from '../console-error';

export type ConsoleContext = {
  stack: Stack;
  welcome: Welcome;
  /** Starts a hub that outlasts a restart. */
  startKeptHub: () => Promise<VirtualHub>;
};

export type ConsoleRoutes = (app: FastifyInstance, context: ConsoleContext) => void | Promise<void>;

export type OfHub = { Params: { id: string } };

export const ieeeInput = z.string().toLowerCase().overwrite(text => text.trim().replace(/^0x|:/g, '')).regex(/^[0-9a-f]{16}$/, 'An IEEE address is 16 hex digits');

/** ISO 8601 or epoch milliseconds, as epoch milliseconds. */
export const timeInput = z
  .union([
    z.string(),
    z.number(),
  ])
  .transform(time => new Date(time).getTime())
  .pipe(z.number('Give a time like 2030-06-21T12:00:00Z').min(0).max(Date.UTC(9999)));

export function findHub(stack: Stack, id: string): VirtualHub {
  const hub = stack.hubs.get(hubIdInput.safeParse(id).data ?? id);
  if (!hub)
    throw new ConsoleError(404, 'hub_not_found', `No virtual hub has the ID ${id}`);
  return hub;
}

export function findDevice(hub: VirtualHub, { ieee, endpoint }: { ieee: string; endpoint?: number }): VirtualDevice {
  const device = hub.house.devices.get(ieeeInput.parse(ieee));
  if (!device)
    throw new ConsoleError(404, 'device_not_found', `Hub ${hub.id} has no device ${ieee}`);
  if (endpoint !== undefined && !device.model.endpoints.includes(endpoint))
    throw new ConsoleError(404, 'device_not_found', `Device ${ieee} has no endpoint ${endpoint}`);
  return device;
}
