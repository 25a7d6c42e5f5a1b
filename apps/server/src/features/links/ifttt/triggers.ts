import type { HomeEvent } from '@porchlight/contract/events';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../../database/connect';
import type { ActiveLink } from '../active-links';
import type { OptionLists } from './fields';
import { SECOND } from '@porchlight/contract/limits';
import { idSchema } from '@porchlight/contract/values';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import { readInput } from '../../../http/read-input';
import { devices } from '../../devices/tables';
import { events } from '../../events/tables';
import { rooms } from '../../rooms/tables';
import { linkAlerts } from '../tables';
import { listDeviceOptions } from './fields';

type Trigger = {
  optionLists: OptionLists;
  /** Selects this trigger's rows among a home's events. `getField` throws a 400 if the request lacks the field. */
  buildFilter: (link: ActiveLink, getField: (slug: string) => string) => SQL | undefined;
};

const ANY_SENSOR = 'any';

function createSensorTrigger(sensorType: 'motion' | 'contact', topic: HomeEvent['topic']): Trigger {
  return {
    optionLists: {
      sensor: home => [
        { label: 'Any sensor', value: ANY_SENSOR },
        ...listDeviceOptions(home, device => device.type === sensorType),
      ],
    },
    buildFilter(_link, getField) {
      const sensorId = getField('sensor');
      return and(eq(events.topic, topic), sensorId === ANY_SENSOR
        ? undefined
        : eq(events.deviceId, readInput(idSchema, sensorId)));
    },
  };
}

const alertTrigger: Trigger = {
  optionLists: {},
  buildFilter: link => sql`${events.id} in (select ${linkAlerts.eventId} from ${linkAlerts} where ${linkAlerts.linkId} = ${link.id})`,
};

export const TRIGGERS = new Map<string, Trigger>([
  [
    'motion_detected',
    createSensorTrigger('motion', 'motion'),
  ],
  [
    'sensor_opened',
    createSensorTrigger('contact', 'open'),
  ],
  [
    'sensor_closed',
    createSensorTrigger('contact', 'close'),
  ],
  ['alert_raised', alertTrigger],
]);

/** Newest first, including events that IFTTT has already seen: it recognises those by `meta.id`. */
export async function listTriggerEvents(db: Queries, { homeId, filter, limit }: { homeId: string; filter: SQL | undefined; limit: number }): Promise<object[]> {
  const rows = await db
    .select({
      id: events.id,
      summary: events.summary,
      at: events.at,
      deviceName: devices.name,
      roomName: rooms.name,
    })
    .from(events)
    .leftJoin(devices, eq(devices.id, events.deviceId))
    .leftJoin(rooms, eq(rooms.id, devices.roomId))
    .where(and(eq(events.homeId, homeId), not(events.echo), filter))
    .orderBy(desc(events.at), desc(events.id))
    .limit(limit);
  return rows.map(({ id, summary, at, deviceName, roomName }) => ({
    summary,
    device_name: deviceName ?? '',
    room_name: roomName ?? '',
    created_at: at,
    meta: {
      id,
      timestamp: Math.floor(Date.parse(at) / SECOND),
    },
  }));
}
