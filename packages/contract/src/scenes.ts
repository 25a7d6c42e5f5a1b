import type { Route } from './route';
import * as z from 'zod';
import { LIMITS } from './limits';
import { nameInput } from './typed-input';
import { hueSchema, idParams, idSchema, kelvinSchema, levelSchema, percentSchema } from './values';

/** How a scene wants one light. Null leaves that part as it is. */
export const lookSchema = z.object({
  on: z.boolean(),
  level: levelSchema.nullable(),
  hue: hueSchema.nullable(),
  sat: percentSchema.nullable(),
  ctKelvin: kelvinSchema.nullable(),
});
export type Look = z.infer<typeof lookSchema>;

const sceneItemSchema = lookSchema.extend({ deviceId: idSchema });
export type SceneItem = z.infer<typeof sceneItemSchema>;

export const sceneSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  name: z.string(),
  items: z.array(sceneItemSchema),
});
export type Scene = z.infer<typeof sceneSchema>;

const sceneItemInput = z
  .object({
    deviceId: idSchema,
    on: z.boolean().default(true),
    level: lookSchema.shape.level.default(null),
    hue: lookSchema.shape.hue.default(null),
    sat: lookSchema.shape.sat.default(null),
    ctKelvin: lookSchema.shape.ctKelvin.default(null),
  })
  .refine(item => (item.hue === null) === (item.sat === null), 'A colour needs both hue and sat')
  .refine(item => item.hue === null || item.ctKelvin === null, 'Choose a colour or a white, not both');

export const sceneInput = z.object({
  name: nameInput,
  items: z
    .array(sceneItemInput)
    .min(1, 'Choose at least one light')
    .max(LIMITS.devicesPerHub)
    .refine(items => new Set(items.map(item => item.deviceId)).size === items.length, 'A light can be in a scene only once'),
});

export const sceneRoutes = {
  create: {
    method: 'POST',
    url: '/scenes',
    summary: 'Save a scene',
    access: 'owner',
    body: sceneInput,
    response: sceneSchema,
  },
  change: {
    method: 'PATCH',
    url: '/scenes/:id',
    summary: 'Change a scene',
    access: 'owner',
    params: idParams,
    body: sceneInput.partial(),
    response: sceneSchema,
  },
  remove: {
    method: 'DELETE',
    url: '/scenes/:id',
    summary: 'Delete a scene',
    access: 'owner',
    params: idParams,
  },
} as const satisfies Record<string, Route>;
