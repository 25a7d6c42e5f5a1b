import * as z from 'zod';
import { idSchema, instantSchema, sourceSchema } from './values';

export const eventSchema = z.object({
  id: z.string(),
  homeId: idSchema,
  deviceId: idSchema.nullable(),
  kind: z.enum([
    'state',
    'sensor',
    'automation',
    'voice',
    'ifttt',
    'hub',
  ]),
  source: sourceSchema,
  /** What happened, for programs. `online` and `offline` without a device are the hub's. */
  topic: z.enum([
    'on',
    'off',
    'level',
    'color',
    'ct',
    'scene',
    'setting',
    'motion',
    'clear',
    'open',
    'close',
    'online',
    'offline',
    'lowBattery',
    'joined',
    'home',
    'away',
    'test',
  ]),
  /** What happened, for people. */
  summary: z.string(),
  /** Who or what did it: a person, a remote, a linked service, a timer or a rule. */
  actor: z.string().nullable(),
  at: instantSchema,
});
export type HomeEvent = z.infer<typeof eventSchema>;
