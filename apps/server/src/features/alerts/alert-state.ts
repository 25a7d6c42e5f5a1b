import type { HomeChange } from '../homes/home-change';
import type { Alert, AlertState } from './decide-alerts';
import { SENSOR_TYPES } from '@porchlight/contract/alerts';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { devices } from '../devices/tables';
import { events } from '../events/tables';
import { isDetection } from './decide-alerts';
import { listRecipients } from './recipients';
import { notifyPrefs } from './tables';

const selectNotifyPrefs = prepared(db => db
  .select()
  .from(notifyPrefs)
  .where(sql`${notifyPrefs.deviceId} = any(${sql.placeholder('deviceIds')})`));

const selectModeChanges = prepared(db => db
  .select({ topic: events.topic, at: events.at })
  .from(events)
  .where(and(
    eq(events.homeId, sql.placeholder('homeId')),
    gt(events.at, sql.placeholder('since')),
    lte(events.at, sql.placeholder('now')),
    inArray(events.topic, ['home', 'away']),
  ))
  .orderBy(events.at, events.id));

async function loadDetectionState({ tx, home, now, events }: HomeChange): Promise<Pick<AlertState, 'notifyPrefs' | 'modeChanges'>> {
  const detections = events.filter(isDetection);
  if (detections.length === 0)
    return { notifyPrefs: [], modeChanges: [] };
  const deviceIds = detections.map(event => event.deviceId);
  const since = new Date(Math.min(...detections.map(event => Date.parse(event.at)))).toISOString();
  const [notifyPrefs, modeChanges] = await Promise.all([
    selectNotifyPrefs(tx).execute({ deviceIds }),
    selectModeChanges(tx).execute({ homeId: home.id, since, now }),
  ]);
  return { notifyPrefs, modeChanges };
}

async function listOfflineSensorIds({ tx, events }: HomeChange): Promise<string[]> {
  const deviceIds = events.filter(event => event.topic === 'offline').flatMap(event => event.deviceId ?? []);
  if (deviceIds.length === 0)
    return [];
  const sensors = await tx.select({ id: devices.id }).from(devices).where(and(inArray(devices.id, deviceIds), inArray(devices.type, SENSOR_TYPES)));
  return sensors.map(sensor => sensor.id);
}

/** The statements are pipelined into one round trip. */
export async function loadAlertState(change: HomeChange): Promise<AlertState> {
  const [recipients, detectionState, offlineSensorIds] = await Promise.all([
    listRecipients(change.tx, change.home.id),
    loadDetectionState(change),
    listOfflineSensorIds(change),
  ]);
  return {
    ...detectionState,
    recipients,
    offlineSensorIds,
    currentMode: change.home.mode,
  };
}

export async function saveLastAlertTimes({ tx }: HomeChange, alerts: Alert[]): Promise<void> {
  // One upsert cannot update a row twice, so only the last alert for each key is kept.
  const rows = new Map<string, typeof notifyPrefs.$inferInsert>();
  for (const { event, recipient: { membershipId } } of alerts) {
    if (isDetection(event) && event.deviceId)
      rows.set(`${event.deviceId}/${membershipId}`, { deviceId: event.deviceId, membershipId, lastAlertAt: event.at });
  }
  if (rows.size === 0)
    return;
  await tx.insert(notifyPrefs).values([
    ...rows.values(),
  ]).onConflictDoUpdate({
    target: [notifyPrefs.deviceId, notifyPrefs.membershipId],
    set: { lastAlertAt: sql`excluded.last_alert_at` },
  });
}
