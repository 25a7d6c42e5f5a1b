import type { Route } from './route';
import * as z from 'zod';
import { LIMITS } from './limits';
import { hueSchema, idParams, idSchema, instantSchema, kelvinSchema, percentSchema, powerOnSchema, sourceSchema } from './values';

/** Every thing that one device can be told, each with the given fields beside it. */
export function settingWith<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.discriminatedUnion('cluster', [
    z.object({
      cluster: z.literal('onoff'),
      value: z.boolean(),
    }).extend(shape),
    z.object({
      cluster: z.literal('level'),
      value: percentSchema,
    }).extend(shape),
    z.object({
      cluster: z.literal('color'),
      value: z.object({ hue: hueSchema, sat: percentSchema }),
    }).extend(shape),
    z.object({
      cluster: z.literal('ct'),
      value: kelvinSchema,
    }).extend(shape),
    z.object({
      cluster: z.literal('identify'),
      value: z.literal(true),
    }).extend(shape),
    z.object({
      cluster: z.literal('powerOn'),
      value: powerOnSchema,
    }).extend(shape),
    // Minutes from now; 0 cancels.
    z.object({
      cluster: z.literal('offAfter'),
      value: z.int().min(0).max(LIMITS.offAfterMin),
    }).extend(shape),
  ]);
}

const settingSchema = settingWith({});
export type Setting = z.infer<typeof settingSchema>;

/** Switches the lights of one room, or of the whole home. Never outlets. */
const lightsSchema = z.object({
  lights: z.union([
    z.literal('all'),
    idSchema,
  ]),
  on: z.boolean(),
});

const commandInput = z.union([
  // Switching a protected outlet off needs `confirmed`.
  settingWith({
    deviceId: idSchema,
    confirmed: z.boolean().optional(),
  }),
  z.object({ sceneId: idSchema }),
  lightsSchema,
]);
export type CommandInput = z.infer<typeof commandInput>;

export const NO_RESPONSE = 'Device did not respond';

export const commandUpdateSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'sent', 'done', 'failed']),
  error: z.string().nullable(),
  /** A scene or a room has failed if any of its lights has. These are the ones. */
  failedDeviceIds: z.array(idSchema),
});
export type CommandUpdate = z.infer<typeof commandUpdateSchema>;

const commandSchema = commandUpdateSchema.extend({
  /** Null for anyone but an owner. */
  hubId: z.string().nullable(),
  deviceId: idSchema.nullable(),
  sceneId: idSchema.nullable(),
  payload: z.union([
    settingSchema,
    z.object({ sceneId: idSchema }),
    lightsSchema,
  ]),
  source: sourceSchema,
  createdAt: instantSchema,
});
export type Command = z.infer<typeof commandSchema>;

export const commandRoutes = {
  send: {
    method: 'POST',
    url: '/commands',
    summary: 'Set a device, activate a scene, or switch a room\'s lights',
    access: 'member',
    body: commandInput,
    response: commandSchema,
  },
  read: {
    method: 'GET',
    url: '/commands/:id',
    summary: 'A command and its outcome',
    access: 'member',
    params: idParams,
    response: commandSchema,
  },
} as const satisfies Record<string, Route>;
