import type { Route } from './route';
import * as z from 'zod';
import { LIMITS } from './limits';
import { nameInput } from './typed-input';
import { hueSchema, idParams, idSchema, ieeeSchema, instantSchema, kelvinSchema, labelSchema, levelSchema, percentSchema, powerOnSchema, targetIdsInput } from './values';

const deviceTypeSchema = z.enum([
  'light',
  'outlet',
  'motion',
  'contact',
  'remote',
]);
export type DeviceType = z.infer<typeof deviceTypeSchema>;

const capabilitySchema = z.enum([
  'onoff',
  'level',
  'color',
  'ct',
  'power',
]);
export type Capability = z.infer<typeof capabilitySchema>;

/** What a device is and can do, as its hub found it. */
export const traitsSchema = z.object({
  type: deviceTypeSchema,
  capabilities: z.array(capabilitySchema).max(5),
  /** The bulb's own part of 2200–6500 K. */
  ctRange: z.object({ min: kelvinSchema, max: kelvinSchema }).nullable(),
  powerOnChoices: z.array(powerOnSchema).max(3),
  canIdentify: z.boolean(),
});
export type Traits = z.infer<typeof traitsSchema>;

/** A light showing a colour has no `ctKelvin`, and one showing white has no `hue` or `sat`. */
const deviceStateSchema = z.object({
  deviceId: idSchema,
  on: z.boolean().nullable(),
  level: levelSchema.nullable(),
  hue: hueSchema.nullable(),
  sat: percentSchema.nullable(),
  ctKelvin: kelvinSchema.nullable(),
  naturalLight: z.boolean(),
  watts: z.number().nullable(),
  contactOpen: z.boolean().nullable(),
  motion: z.boolean().nullable(),
  powerOn: powerOnSchema.nullable(),
  /** When the hub will switch it off. */
  offAt: instantSchema.nullable(),
  /** Battery and availability reports leave this alone, so it is a sensor's last change. */
  updatedAt: instantSchema,
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

/** `press` is the name that the remote gives the button, as in a `press` report. */
export const buttonSchema = z.object({
  press: labelSchema,
  action: z.enum([
    'on',
    'off',
    'toggle',
    'brighter',
    'dimmer',
    'scene',
  ]),
  sceneId: idSchema.nullable(),
});
export type Button = z.infer<typeof buttonSchema>;

const buttonInput = buttonSchema
  .extend({
    sceneId: idSchema.nullable().default(null),
  })
  .refine(button => button.action !== 'scene' || button.sceneId, {
    error: 'Choose a scene',
    path: ['sceneId'],
  });

export const deviceSchema = traitsSchema.extend({
  id: idSchema,
  homeId: idSchema,
  roomId: idSchema.nullable(),
  zigbeeIeee: ieeeSchema,
  endpoint: z.int(),
  name: z.string(),
  vendor: z.string(),
  model: z.string(),
  online: z.boolean(),
  battery: percentSchema.nullable(),
  /** An outlet that the app switches off only after asking, and linked services never. */
  protected: z.boolean(),
  /** The lights and outlets that a remote works. */
  targets: z.array(idSchema),
  /** A remote's assigned buttons. Any other does what its name says. */
  buttons: z.array(buttonSchema),
  createdAt: instantSchema,
  state: deviceStateSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceRoutes = {
  change: {
    method: 'PATCH',
    url: '/devices/:id',
    summary: 'Rename, move or set up a device; `protected`, `targets` and `buttons` are for owners',
    access: 'member',
    params: idParams,
    body: z.object({
      name: nameInput,
      roomId: idSchema.nullable(),
      naturalLight: z.boolean(),
      protected: z.boolean(),
      targets: targetIdsInput,
      buttons: z.array(buttonInput).max(LIMITS.buttonsPerRemote),
    }).partial(),
    response: deviceSchema,
  },
  replace: {
    method: 'POST',
    url: '/devices/:id/replace',
    summary: 'Let a newly paired device of the same type take this one\'s id, name, room, automations and history',
    access: 'owner',
    params: idParams,
    body: z.object({ withDeviceId: idSchema }),
    response: deviceSchema,
  },
  remove: {
    method: 'DELETE',
    url: '/devices/:id',
    summary: 'Delete a device and take it off the network',
    access: 'owner',
    params: idParams,
  },
} as const satisfies Record<string, Route>;
