import type { Entry } from '@porchlight/contract/hub-outbox';
import type { Address } from '@porchlight/contract/values';
import type { Queries } from '../../database/connect';
import type { DeviceRow } from '../devices/tables';
import type { HourTotal } from '../energy/store-samples';
import type { HomeChange } from '../homes/home-change';
import { addressKey } from '@porchlight/contract/values';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { users } from '../accounts/tables';
import { commands } from '../commands/tables';
import { addressOf } from '../devices/address';
import { devices } from '../devices/tables';
import { storeSamples } from '../energy/store-samples';

const hubsHome = sql`(select id from homes where hub_id = ${sql.placeholder('hubId')})`;
const commandIds = sql.placeholder('commandIds');

const findDevices = prepared(db => db.select().from(devices).where(and(
  eq(devices.homeId, hubsHome),
  sql`(${devices.zigbeeIeee} = any(${sql.placeholder('ieees')})
    or ${devices.id} = any(array(select unnest(targets) from commands where id = any(${commandIds}))))`,
)));

const findCommands = prepared(db => db
  .select({
    id: commands.id,
    homeId: commands.homeId,
    status: commands.status,
    deviceId: commands.deviceId,
    targets: commands.targets,
    telling: commands.telling,
    source: commands.source,
    userId: commands.userId,
    actor: sql<string | null>`coalesce(${users.name}, ${commands.actor})`,
  })
  .from(commands)
  .leftJoin(users, eq(users.id, commands.userId))
  .where(and(sql`${commands.id} = any(${commandIds})`, eq(commands.hubId, sql.placeholder('hubId')))));

const saveDevices = prepared(db => db
  .update(devices)
  .set({
    online: sql`given.online`,
    battery: sql`given.battery`,
    batteryLow: sql`given."batteryLow"`,
    state: sql`given.state`,
    gesture: sql`given.gesture`,
  })
  .from(sql`json_to_recordset(${sql.placeholder('rows')}) as given(id uuid, online boolean, battery int, "batteryLow" boolean, state json, gesture json)`)
  .where(and(eq(devices.homeId, sql.placeholder('homeId')), eq(devices.id, sql`given.id`))));

/** The records that one batch is about. Entries change them in memory, and each is written once. */
export type Intake = Awaited<ReturnType<typeof loadRecords>> & {
  change: HomeChange;
  touched: Set<DeviceRow>;
  hourTotals: HourTotal[];
};

function addressesIn(entry: Entry): { ieee: string }[] {
  switch (entry.type) {
    case 'joined':
    case 'described':
      return [entry.node];
    case 'firing':
      return entry.cause.type === 'rule'
        ? [entry.cause.sensor, ...entry.targets]
        : entry.targets;
    case 'outcome':
      return [];
    case 'report':
      return entry.remote
        ? [entry, entry.remote]
        : [entry];
    default:
      return [entry];
  }
}

export async function loadRecords(tx: Queries, hubId: string, entries: Entry[]) {
  const ieees = [
    ...new Set(entries.flatMap(addressesIn).map(address => address.ieee)),
  ];
  const commandIds = entries.flatMap(entry => (entry.type === 'outcome'
    ? entry.cmdId
    : []));
  const [deviceRows, commandRows] = await Promise.all([
    findDevices(tx).execute({ hubId, ieees, commandIds }),
    commandIds.length > 0
      ? findCommands(tx).execute({ hubId, commandIds })
      : [],
  ]);
  return {
    devices: new Map(deviceRows.map(device => [
      addressKey(addressOf(device)),
      device,
    ])),
    commands: new Map(commandRows.map(command => [command.id, command])),
  };
}

/** Addresses that are no longer, or never were, in the home are left out. */
export function devicesAt(intake: Intake, addresses: Address[]): DeviceRow[] {
  return addresses.flatMap(address => intake.devices.get(addressKey(address)) ?? []);
}

export function saveRecords({ change, touched, hourTotals }: Intake): void {
  const rows = Array.from(touched, ({ id, online, battery, batteryLow, state, gesture }) => ({
    id,
    online,
    battery,
    batteryLow,
    state,
    gesture,
  }));
  if (rows.length > 0) {
    change.writes.push(() => saveDevices(change.tx).execute({
      homeId: change.home.id,
      rows: JSON.stringify(rows),
    }));
  }
  if (hourTotals.length > 0)
    change.writes.push(() => storeSamples(change.tx, hourTotals));
}
