import type { Queries } from '../../database/connect';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { rules, timers } from '../automations/tables';
import { devices } from '../devices/tables';
import { rooms } from '../rooms/tables';
import { scenes } from '../scenes/tables';

const homeId = sql.placeholder('homeId');
const roomsOf = prepared(db => db.select().from(rooms).where(eq(rooms.homeId, homeId)).orderBy(rooms.order));
const devicesOf = prepared(db => db.select().from(devices).where(eq(devices.homeId, homeId)).orderBy(devices.id));
const scenesOf = prepared(db => db.select().from(scenes).where(eq(scenes.homeId, homeId)).orderBy(scenes.id));
const timersOf = prepared(db => db.select().from(timers).where(eq(timers.homeId, homeId)).orderBy(timers.id));
const rulesOf = prepared(db => db.select().from(rules).where(eq(rules.homeId, homeId)).orderBy(rules.id));

/** Readers of one home's records, oldest first, and rooms in their order. */
export function recordsOf({ tx, home }: { tx: Queries; home: { id: string } }) {
  const values = { homeId: home.id };
  return {
    rooms: () => roomsOf(tx).execute(values),
    devices: () => devicesOf(tx).execute(values),
    scenes: () => scenesOf(tx).execute(values),
    timers: () => timersOf(tx).execute(values),
    rules: () => rulesOf(tx).execute(values),
  };
}
