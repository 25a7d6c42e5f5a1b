import type { Route } from './route';
import * as z from 'zod';
import { ruleSchema, timerSchema } from './automations';
import { deviceSchema } from './devices';
import { hubSchema } from './hubs';
import { roomSchema } from './rooms';
import { sceneSchema } from './scenes';
import { currencyInput, latitudeInput, longitudeInput, nameInput, tariffInput, timeZoneInput } from './typed-input';
import { idSchema, instantSchema, modeSchema, roleSchema } from './values';

const homeSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  lat: z.number(),
  lon: z.number(),
  mode: modeSchema,
  tariffPerKwh: z.number().nullable(),
  currency: z.string(),
});
export type Home = z.infer<typeof homeSchema>;

/** The home's current day, and the three corners of its natural lighting curve. */
const todaySchema = z.object({
  start: instantSchema,
  end: instantSchema,
  sunrise: instantSchema,
  noon: instantSchema,
  sunset: instantSchema,
});

/** For a user with no home, `home`, `role`, `hub` and `today` are null and the lists are empty. */
const snapshotSchema = z.object({
  home: homeSchema.nullable(),
  role: roleSchema.nullable(),
  hub: hubSchema.nullable(),
  rooms: z.array(roomSchema),
  devices: z.array(deviceSchema),
  scenes: z.array(sceneSchema),
  timers: z.array(timerSchema),
  rules: z.array(ruleSchema),
  /** The server's time, which the app trusts over the phone's. */
  now: instantSchema,
  today: todaySchema.nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const homeRoutes = {
  read: {
    method: 'GET',
    url: '/home',
    summary: 'Everything in the home, with each device\'s state',
    access: 'user',
    response: snapshotSchema,
  },
  change: {
    method: 'PATCH',
    url: '/home',
    summary: 'Change the home\'s name, place, mode or tariff',
    access: 'owner',
    body: z.object({
      name: nameInput,
      timeZone: timeZoneInput,
      lat: latitudeInput,
      lon: longitudeInput,
      mode: modeSchema,
      tariffPerKwh: tariffInput.nullable(),
      currency: currencyInput,
    }).partial(),
    response: homeSchema,
  },
} as const satisfies Record<string, Route>;
