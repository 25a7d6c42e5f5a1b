import * as z from 'zod';
import { actionSchema, scheduleSchema, triggerSchema } from './automations';
import { buttonSchema } from './devices';
import { lookSchema } from './scenes';
import { timeZoneInput } from './typed-input';
import { addressSchema, idSchema, ieeeSchema, instantSchema, modeSchema } from './values';

const effect = {
  id: idSchema,
  action: actionSchema,
  targets: z.array(addressSchema),
  sceneId: idSchema.nullable(),
};

/** All that a hub needs to run the house alone. It holds only enabled timers and rules. */
export const hubConfigSchema = z.object({
  homeId: idSchema,
  place: z.object({
    // The hub's time zone database can be older than the server's.
    timeZone: timeZoneInput,
    lat: z.number(),
    lon: z.number(),
  }),
  mode: modeSchema,
  scenes: z.array(z.object({
    id: idSchema,
    items: z.array(lookSchema.extend(addressSchema.shape)),
  })),
  /** `since` is when the timer was last saved or enabled: nothing before it is owed. */
  timers: z.array(scheduleSchema.extend({ ...effect, since: instantSchema })),
  rules: z.array(triggerSchema.extend({ ...effect, sensor: addressSchema })),
  remotes: z.array(addressSchema.extend({
    targets: z.array(addressSchema),
    buttons: z.array(buttonSchema),
  })),
  /** `since` tells a fresh switching-on from one that a manual colour has already ended on the hub. */
  naturalLights: z.array(addressSchema.extend({ since: instantSchema })),
  /** Addresses to take off the network. Each stays listed until the hub's `removed` entry arrives. */
  removals: z.array(ieeeSchema),
});
export type HubConfig = z.infer<typeof hubConfigSchema>;
export type Place = HubConfig['place'];
