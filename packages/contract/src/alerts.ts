import type { DeviceType } from './devices';
import type { Route } from './route';
import * as z from 'zod';
import { MINUTE } from './limits';
import { idParams, idSchema } from './values';

/** How long a hub must stay offline before its owners are alerted. */
export const HUB_OFFLINE_ALERT_DELAY = 5 * MINUTE;

/** The device types that have a NotifyPref. */
export const SENSOR_TYPES: DeviceType[] = ['contact', 'motion'];

const notifyPrefSchema = z.object({
  userId: idSchema,
  deviceId: idSchema,
  enabled: z.boolean(),
  awayOnly: z.boolean(),
});
export type NotifyPref = z.infer<typeof notifyPrefSchema>;

/** One user's options in one home. All but `email` apply to owners only. */
const alertOptionsSchema = z.object({
  email: z.boolean(),
  hubOffline: z.boolean(),
  silentSensor: z.boolean(),
  lowBattery: z.boolean(),
});
export type AlertOptions = z.infer<typeof alertOptionsSchema>;

const alertSettingsSchema = alertOptionsSchema.extend({
  notifyPrefs: z.array(notifyPrefSchema),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

const pushTokenInput = z.object({
  token: z.string().trim().max(512).regex(/^[\x21-\x7E]+$/, '`token` must be printable ASCII without spaces'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type PushTokenInput = z.infer<typeof pushTokenInput>;

export const alertRoutes = {
  readSettings: {
    method: 'GET',
    url: '/alerts/settings',
    summary: 'Your alert options in this home, with a NotifyPref for each sensor',
    access: 'member',
    response: alertSettingsSchema,
  },
  changeSettings: {
    method: 'PATCH',
    url: '/alerts/settings',
    summary: 'Change your alert options in this home',
    access: 'member',
    body: alertOptionsSchema.partial(),
    response: alertSettingsSchema,
  },
  changeNotifyPref: {
    method: 'PATCH',
    url: '/devices/:id/notify-pref',
    summary: 'Choose whether a sensor alerts you, and whether only in Away mode',
    access: 'member',
    params: idParams,
    body: notifyPrefSchema.pick({ enabled: true, awayOnly: true }).partial(),
    response: notifyPrefSchema,
  },
  sendTest: {
    method: 'POST',
    url: '/alerts/test',
    summary: 'Send yourself a test alert on every channel',
    access: 'member',
    response: z.object({
      emailed: z.boolean(),
    }),
  },
  registerPushToken: {
    method: 'POST',
    url: '/push-tokens',
    summary: 'Store this session\'s push token, until the session ends',
    access: 'user',
    body: pushTokenInput,
    response: pushTokenInput.extend({ userId: idSchema }),
  },
} as const satisfies Record<string, Route>;
