import type { Route } from './route';
import * as z from 'zod';
import { createOptionalParam, instantParam } from './query-params';
import { idSchema, instantSchema, sourceSchema } from './values';

export const eventKindSchema = z.enum([
  'state',
  'sensor',
  'automation',
  'voice',
  'ifttt',
  'hub',
]);
export type EventKind = z.infer<typeof eventKindSchema>;

export const eventSchema = z.object({
  id: z.string(),
  homeId: idSchema,
  deviceId: idSchema.nullable(),
  kind: eventKindSchema,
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

export const eventRoutes = {
  list: {
    method: 'GET',
    url: '/events',
    summary: 'A page of the last 30 days of events, newest first',
    access: 'member',
    query: z.object({
      before: createOptionalParam(z.union([instantParam, idSchema], 'Give `before` as an ISO 8601 time or an event id'))
        .describe('Only events older than this time, or than the event with this id'),
      deviceId: createOptionalParam(idSchema),
      kind: createOptionalParam(z.string().toLowerCase().pipe(eventKindSchema)),
      limit: createOptionalParam(z.coerce.number<number>().int().min(1).max(500))
        .describe('50 by default. A page also holds the events that share the time of its last one'),
    }),
    response: z.object({
      events: z.array(eventSchema),
      /** The `before` of the next page, or null on the last page. */
      nextBefore: z.string().nullable(),
    }),
  },
} as const satisfies Record<string, Route>;
