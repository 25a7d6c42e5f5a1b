// Direct database access for the development tools, which have no user session to call the API with.
import type { Database } from '@porchlight/server/database/connect';
import type { HubRow } from '@porchlight/server/features/hubs/tables';
import { addressKey } from '@porchlight/contract/values';
import { devices } from '@porchlight/server/features/devices/tables';
import { homes } from '@porchlight/server/features/homes/tables';
import { hubs } from '@porchlight/server/features/hubs/tables';
import { eq } from 'drizzle-orm';

export async function hubRecord(db: Database, hubId: string): Promise<HubRow | undefined> {
  const [row] = await db.select().from(hubs).where(eq(hubs.id, hubId));
  return row;
}

export async function homeExists(db: Database, homeId: string): Promise<boolean> {
  return await db.$count(homes, eq(homes.id, homeId)) > 0;
}

export async function deleteHome(db: Database, homeId: string): Promise<void> {
  await db.delete(homes).where(eq(homes.id, homeId));
}

export type HomesByHubId = Map<string | null, { name: string; timeZone: string }>;

export async function getHomesByHubId(db: Database): Promise<HomesByHubId> {
  const rows = await db.select({ hubId: homes.hubId, name: homes.name, timeZone: homes.timeZone }).from(homes);
  return new Map(rows.map(home => [home.hubId, home]));
}

/** By address key. */
export async function deviceNames(db: Database, hubId: string): Promise<Map<string, string>> {
  const rows = await db
    .select({ ieee: devices.zigbeeIeee, endpoint: devices.endpoint, name: devices.name })
    .from(devices)
    .innerJoin(homes, eq(homes.id, devices.homeId))
    .where(eq(homes.hubId, hubId));
  return new Map(rows.map(row => [
    addressKey(row),
    row.name,
  ]));
}
