import type { Snapshot } from '@porchlight/contract/homes';
import type { Context } from '../../context';
import type { Caller } from '../access/admit';
import type { HomeRow } from './tables';
import { sunDay } from '@porchlight/domain/sun';
import { eq, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { prepared } from '../../database/prepared';
import { transaction } from '../../database/transaction';
import { found } from '../../http/errors';
import { requireRole } from '../access/admit';
import { timerRecord } from '../automations/timer-record';
import { hubRecord, statusColumns } from '../hubs/status';
import { hubs } from '../hubs/tables';
import { recordsOf } from './records';
import { homes } from './tables';

const findHome = prepared(db => db
  .select({ home: homes, hub: statusColumns })
  .from(homes)
  .leftJoin(hubs, eq(hubs.id, homes.hubId))
  .where(eq(homes.id, sql.placeholder('id'))));

function todayIn(home: HomeRow, now: string): Snapshot['today'] {
  const { start, end, sunrise, noon, sunset } = sunDay(Date.parse(now), home);
  const iso = (time: number): string => new Date(time).toISOString();
  return {
    start: iso(start),
    end: iso(end),
    sunrise: iso(sunrise),
    noon: iso(noon),
    sunset: iso(sunset),
  };
}

export async function readSnapshot(ctx: Context, caller: Caller): Promise<Snapshot> {
  const now = isoNow(ctx);
  if (!caller.homeId && !caller.strayed) {
    return {
      home: null,
      role: null,
      hub: null,
      rooms: [],
      devices: [],
      scenes: [],
      timers: [],
      rules: [],
      now,
      today: null,
    };
  }
  requireRole(caller, 'member');

  const [places, rooms, devices, scenes, timers, rules] = await transaction(ctx.db, (tx) => {
    const home = { id: caller.homeId };
    const read = recordsOf({ tx, home });
    return Promise.all([
      findHome(tx).execute(home),
      read.rooms(),
      read.devices(),
      read.scenes(),
      read.timers(),
      read.rules(),
    ]);
  }, 'repeatable read');
  const { home, hub } = found(places, 'Home');
  return {
    home,
    role: caller.role,
    hub: hub && hubRecord(hub, caller, now),
    rooms,
    devices,
    scenes,
    timers: timers.map(timer => timerRecord(timer, home, now)),
    rules,
    now,
    today: todayIn(home, now),
  };
}
