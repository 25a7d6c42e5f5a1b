import type { Route } from './route';
import * as z from 'zod';
import { createOptionalParam, instantParam } from './query-params';
import { idSchema, instantSchema } from './values';

/** Includes `start` and excludes `end`. */
const intervalSchema = z.object({ start: instantSchema, end: instantSchema });
export type Interval = z.infer<typeof intervalSchema>;

/** The samples of one interval, summed. Null when the interval has none, which is a gap and not zero. */
const usageSchema = z.object({
  kwh: z.number(),
  sampleCount: z.int(),
}).nullable();
export type Usage = z.infer<typeof usageSchema>;

const energySummarySchema = z.object({
  /** Every hour of the home's current day: 23, 24 or 25. */
  hours: z.array(intervalSchema),
  /** The home's last 30 days, ending with the current one. */
  days: z.array(intervalSchema),
  /** Outlets with a sample in those days. Their `hours` and `days` have the indexes of the intervals above. */
  outlets: z.array(z.object({
    deviceId: idSchema,
    hours: z.array(usageSchema),
    days: z.array(usageSchema),
  })),
});
export type EnergySummary = z.infer<typeof energySummarySchema>;

export const energyRoutes = {
  list: {
    method: 'GET',
    url: '/energy',
    summary: 'Hourly energy samples, oldest first. An hour without a sample is omitted',
    access: 'member',
    query: z.object({
      from: createOptionalParam(instantParam).describe('The earliest `hourStart`. By default, the start of the 30 local days that end at `to`'),
      to: createOptionalParam(instantParam).describe('Exclusive. By default, the end of the home\'s current day'),
      deviceId: createOptionalParam(idSchema),
    }),
    response: z.object({
      samples: z.array(z.object({
        deviceId: idSchema,
        hourStart: instantSchema,
        kwh: z.number(),
      })),
      from: instantSchema,
      to: instantSchema,
    }),
  },
  summary: {
    method: 'GET',
    url: '/energy/summary',
    summary: 'Each outlet\'s energy by hour for today and by day for 30 days, in the home\'s time zone',
    access: 'member',
    response: energySummarySchema,
  },
} as const satisfies Record<string, Route>;
