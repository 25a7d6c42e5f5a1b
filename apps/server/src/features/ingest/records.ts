// The statements of the ingest path. Each covers every hub in a transaction.
import type { Entry } from '@porchlight/contract/hub-outbox';
import type { Queries } from '../../database/connect';
import type { HomeRow } from '../homes/tables';
import type { Delivery } from './delivery';
import type { Intake } from './intake';
import { eq, sql } from 'drizzle-orm';
import { createArrayPlaceholder, prepared } from '../../database/prepared';
import { users } from '../accounts/tables';
import { commands } from '../commands/tables';
import { devices } from '../devices/tables';
import { storeSamples } from '../energy/store-samples';
import { homes } from '../homes/tables';

export type IngestRecords = Awaited<ReturnType<typeof loadRecords>>;

const selectHomesForUpdate = prepared(db => db
  .select()
  .from(homes)
  .where(sql`${homes.hubId} = any(${createArrayPlaceholder('hubIds', 'text')}) and not (select release_pending from hubs where hubs.id = ${homes.hubId})`)
  .orderBy(homes.id)
  .for('no key update'));

// Correlated subqueries use an index even in a plan that was made while the tables were small.
const findDevices = prepared(db => db.select().from(devices).where(sql`${devices.id} = any(array(
  select unnest(array(select id from devices where zigbee_ieee = address.ieee and home_id = (select id from homes where hub_id = address.hub_id)))
    from unnest(${createArrayPlaceholder('hubIds', 'text')}, ${createArrayPlaceholder('ieees', 'text')}) as address(hub_id, ieee)
  union all
  select unnest((select targets from commands where id = command_id)) from unnest(${createArrayPlaceholder('commandIds', 'uuid')}) as command_id))`));

const findCommand = prepared(db => db
  .select({
    id: commands.id,
    homeId: commands.homeId,
    hubId: commands.hubId,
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
  .where(eq(commands.id, sql.placeholder('id'))));

const saveDevices = prepared(db => db
  .update(devices)
  .set({
    online: sql`input_rows.online`,
    battery: sql`input_rows.battery`,
    batteryLow: sql`input_rows."batteryLow"`,
    state: sql`input_rows.state`,
    gesture: sql`input_rows.gesture`,
  })
  .from(sql`json_to_recordset(${sql.placeholder('rows')}) as input_rows(id uuid, online boolean, battery int, "batteryLow" boolean, state json, gesture json)`)
  // The planner cannot estimate the recordset's size. `ids` makes it use the primary key.
  .where(sql`${devices.id} = input_rows.id and ${devices.id} = any(${createArrayPlaceholder('ids', 'uuid')})`));

function listAddresses(entry: Entry): { ieee: string }[] {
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

/** Leaves out a hub with a pending release: its entries are about its previous home, and must not reach the next. */
export function lockHomes(tx: Queries, hubIds: string[]): Promise<HomeRow[]> {
  return selectHomesForUpdate(tx).execute({ hubIds });
}

/** Reads the devices and commands that the entries of `deliveries` refer to. */
export async function loadRecords(tx: Queries, deliveries: Delivery[]) {
  const addresses = deliveries.flatMap(({ hubId, items }) => {
    const ieees = new Set(items.flatMap(item => listAddresses(item.entry)).map(address => address.ieee));
    return Array.from(ieees, ieee => ({ hubId, ieee }));
  });
  const entries = deliveries.flatMap(delivery => delivery.items).map(item => item.entry);
  const commandIds = entries.filter(entry => entry.type === 'outcome').map(entry => entry.cmdId);

  const [deviceRows, ...commandResults] = await Promise.all([
    findDevices(tx).execute({
      hubIds: addresses.map(address => address.hubId),
      ieees: addresses.map(address => address.ieee),
      commandIds,
    }),
    ...commandIds.map(id => findCommand(tx).execute({ id })),
  ]);
  return {
    deviceRows,
    commandRows: commandResults.flat(),
  };
}

export async function saveRecords(tx: Queries, intakes: Intake[]): Promise<void> {
  const rows = intakes.flatMap(intake => Array.from(intake.touched, ({ id, online, battery, batteryLow, state, gesture }) => ({
    id,
    online,
    battery,
    batteryLow,
    state,
    gesture,
  })));
  const hourTotals = intakes.flatMap(intake => intake.hourTotals);
  await Promise.all([
    rows.length > 0 && saveDevices(tx).execute({
      ids: rows.map(row => row.id),
      rows: JSON.stringify(rows),
    }),
    hourTotals.length > 0 && storeSamples(tx, hourTotals),
  ]);
}
