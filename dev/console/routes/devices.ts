import type { VirtualDevice } from '../../house/device';
import type { ConsoleRoutes, OfHub } from './context';
import { percentSchema } from '@porchlight/contract/values';
import * as z from 'zod';
import { KINDS } from '../../house/models';
import { ConsoleError } from '../console-error';
import { findDevice, findHub, ieeeInput } from './context';

const newDeviceInput = z.object({
  type: z.enum(KINDS),
  ieee: ieeeInput.optional(),
});

/** What a person in the house can do to a device. */
const touchInput = z.strictObject({
  endpoint: z.int(),
  powered: z.boolean(),
  reset: z.literal(true),
  press: z.string(),
  walkPast: z.literal(true),
  loadWatts: z.number().min(0).max(3680),
  on: z.boolean(),
  contactOpen: z.boolean(),
  motion: z.boolean(),
  battery: percentSchema,
}).partial();
export type Touch = z.infer<typeof touchInput>;

function touch(device: VirtualDevice, { endpoint, powered, reset, press, walkPast, loadWatts, ...state }: Touch): void {
  const lacks = press !== undefined && !device.model.presses?.includes(press)
    ? `button ${press}`
    : Object.keys({
        ...state,
        ...(walkPast && { motion: true }),
      }).find(attr => !(attr in device.state));
  if (lacks)
    throw new ConsoleError(400, 'invalid_input', `${device.model.product} has no ${lacks}`);

  if (powered !== undefined)
    device.setPower(powered);
  if (reset)
    device.reset();
  if (loadWatts !== undefined)
    device.plugIn(loadWatts, endpoint);
  if (Object.keys(state).length > 0)
    device.set(state, endpoint);
  if (walkPast)
    device.walkPast();
  if (press)
    device.press(press);
}

export const deviceRoutes: ConsoleRoutes = (app, { stack }) => {
  app.post<OfHub>('/hubs/:id/devices', async ({ params, body }) => {
    const hub = findHub(stack, params.id);
    const { type, ieee } = newDeviceInput.parse(body ?? {});
    if (ieee && hub.house.devices.has(ieee))
      throw new ConsoleError(409, 'device_exists', `Hub ${hub.id} already has a device ${ieee}`);
    await hub.settled();
    const device = hub.house.add(type, { ieee });
    await hub.settled();
    return { ieee: device.ieee };
  });

  app.patch<{ Params: { id: string; ieee: string } }>('/hubs/:id/devices/:ieee', async ({ params, body }) => {
    const hub = findHub(stack, params.id);
    const wanted = touchInput.parse(body ?? {});
    const device = findDevice(hub, { ieee: params.ieee, endpoint: wanted.endpoint });
    await hub.settled();
    touch(device, wanted);
    await hub.settled();
    return { ieee: device.ieee };
  });
};
