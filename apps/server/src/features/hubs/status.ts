import type { Hub, HubStatus } from '@porchlight/contract/hubs';
import type { Role } from '@porchlight/contract/values';
import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { HomeChange } from '../homes/home-change';
import type { HubRow } from './tables';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { conflict, found } from '../../http/errors';
import { hubs } from './tables';

const { secretHash, config, ...columns } = getTableColumns(hubs);
export const statusColumns = columns;
export type StatusRow = Pick<HubRow, keyof typeof statusColumns>;

/** For statements that start from the hub. `homeId` is null while it is unclaimed. */
export const locatedColumns = { ...statusColumns, homeId: sql<string | null>`(select homes.id from homes where homes.hub_id = hubs.id)` };
export type LocatedRow = StatusRow & { homeId: string | null };

export const hubOffline = () => conflict('hub_offline', 'Hub offline – check power and network');

export function openUntil({ pairingUntil }: StatusRow, now: string): string | null {
  return pairingUntil && pairingUntil > now
    ? pairingUntil
    : null;
}

function statusOf(hub: StatusRow, homeId: string, now: string): HubStatus {
  const { firmware, online, radioReady, lastSeen } = hub;
  return {
    homeId,
    firmware,
    online,
    radioReady,
    lastSeen,
    synced: hub.configHash === hub.confirmedHash,
    pairingUntil: openUntil(hub, now),
  };
}

export function hubRecord(hub: StatusRow, reader: { homeId: string; role: Role }, now: string): Hub {
  return {
    ...statusOf(hub, reader.homeId, now),
    id: reader.role === 'owner'
      ? hub.id
      : null,
  };
}

export function announceStatus(ctx: Context, hub: LocatedRow): void {
  if (hub.homeId) {
    ctx.bus.publish('news', {
      homeId: hub.homeId,
      messages: [
        [
          'hub:status',
          statusOf(hub, hub.homeId, isoNow(ctx)),
        ],
      ],
    });
  }
}

export function underConnection(hub: StatusRow): SQL | undefined {
  return and(eq(hubs.id, hub.id), eq(hubs.connectionId, hub.connectionId));
}

/** Records what the server has learnt of some hubs, and tells their homes. */
export async function noteStatus(ctx: Context, fields: Partial<HubRow>, which: SQL | undefined): Promise<void> {
  const rows = await ctx.db.update(hubs).set(fields).where(which).returning(locatedColumns);
  rows.forEach(hub => announceStatus(ctx, hub));
}

/** Records what a home wants of its hub. The hub and the apps hear of it after the commit. */
export async function instructHub(ctx: Context, change: HomeChange, fields: Partial<HubRow>): Promise<Hub> {
  const { tx, home, now } = change;
  const hub = found(await tx.update(hubs).set(fields).where(eq(hubs.id, home.hubId ?? '')).returning(statusColumns), 'Hub');
  change.messages.push([
    'hub:status',
    statusOf(hub, home.id, now),
  ]);
  change.afterCommit.push(() => ctx.bus.publish('hubChanged', { hubId: hub.id }));
  return hubRecord(hub, { homeId: home.id, role: 'owner' }, now);
}
