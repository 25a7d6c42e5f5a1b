import type { AlertOptions, AlertSettings, NotifyPref } from '@porchlight/contract/alerts';
import type { Queries } from '../../database/connect';
import type { Member } from '../access/admit';
import { SENSOR_TYPES } from '@porchlight/contract/alerts';
import { and, eq, inArray } from 'drizzle-orm';
import { found } from '../../http/errors';
import { devices } from '../devices/tables';
import { getRecipient } from './recipients';
import { alertOptions, DEFAULT_ALERT_OPTIONS, DEFAULT_NOTIFY_PREF, notifyPrefs } from './tables';

const prefColumns = { enabled: notifyPrefs.enabled, awayOnly: notifyPrefs.awayOnly };

function isSensorOfHome(homeId: string) {
  return and(eq(devices.homeId, homeId), inArray(devices.type, SENSOR_TYPES));
}

export async function getAlertSettings(db: Queries, caller: Member): Promise<AlertSettings> {
  const { membershipId, userId, options } = await getRecipient(db, caller);
  const sensors = await db
    .select({ deviceId: devices.id, pref: prefColumns })
    .from(devices)
    .leftJoin(notifyPrefs, and(eq(notifyPrefs.deviceId, devices.id), eq(notifyPrefs.membershipId, membershipId)))
    .where(isSensorOfHome(caller.homeId))
    .orderBy(devices.id);
  return {
    ...options,
    notifyPrefs: sensors.map(({ deviceId, pref }) => ({
      userId,
      deviceId,
      ...pref ?? DEFAULT_NOTIFY_PREF,
    })),
  };
}

export async function updateAlertOptions(db: Queries, caller: Member, fields: Partial<AlertOptions>): Promise<AlertSettings> {
  const { membershipId } = await getRecipient(db, caller);
  const row = { ...fields, membershipId };
  await db.insert(alertOptions).values({
    ...DEFAULT_ALERT_OPTIONS,
    ...row,
  }).onConflictDoUpdate({ target: alertOptions.membershipId, set: row });
  return getAlertSettings(db, caller);
}

export async function updateNotifyPref(db: Queries, caller: Member, fields: { deviceId: string; enabled?: boolean; awayOnly?: boolean }): Promise<NotifyPref> {
  const { membershipId, userId } = await getRecipient(db, caller);
  const sensor = found(await db.select({ id: devices.id }).from(devices).where(and(isSensorOfHome(caller.homeId), eq(devices.id, fields.deviceId))), 'Sensor');
  const row = { ...fields, membershipId };
  const savedRows = await db
    .insert(notifyPrefs)
    .values(row)
    .onConflictDoUpdate({
      target: [notifyPrefs.deviceId, notifyPrefs.membershipId],
      set: row,
    })
    .returning(prefColumns);
  return {
    ...found(savedRows, 'Sensor'),
    userId,
    deviceId: sensor.id,
  };
}
