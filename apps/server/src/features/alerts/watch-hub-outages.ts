// Records a hub that stays offline or without its Zigbee stick, and its recovery, as events. `raiseAlerts` then alerts the owners.
import type { Context } from '../../context';
import { HUB_OFFLINE_ALERT_DELAY } from '@porchlight/contract/alerts';
import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { and, eq, isNull, lte, ne, not, or, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { addEvent } from '../events/store-events';
import { changeHomes } from '../homes/home-change';
import { homes } from '../homes/tables';
import { statusColumns } from '../hubs/status';
import { hubs } from '../hubs/tables';
import { hubOutages } from './tables';

const CHECK_PERIOD = 5 * SECOND;
const RECONNECT_GRACE_PERIOD = 2 * MINUTE;
const BATCH_SIZE = 200;
const HUB_EVENT = { kind: 'hub', source: 'sensor' } as const;
const SUMMARIES = {
  connection: { offline: 'Hub went offline', online: 'Hub is back online' },
  radio: { offline: 'Hub lost its Zigbee stick', online: 'Hub found its Zigbee stick again' },
};

// Every process runs both checks. Only the one whose insert or delete affects the row adds the event.
function openOutages(ctx: Context): Promise<void> {
  const latestStart = isoNow(ctx, -HUB_OFFLINE_ALERT_DELAY);
  const isConnectionLost = and(not(hubs.online), lte(hubs.lastSeen, latestStart));
  const isRadioLost = and(hubs.online, not(hubs.radioReady), lte(hubs.radioStatusSince, latestStart));
  return changeHomes(ctx, async (tx, open) => {
    const rows = await tx
      .select({ home: homes, hub: statusColumns })
      .from(homes)
      .innerJoin(hubs, eq(hubs.id, homes.hubId))
      .leftJoin(hubOutages, eq(hubOutages.homeId, homes.id))
      .where(and(or(isConnectionLost, isRadioLost), isNull(hubOutages.homeId)))
      .limit(BATCH_SIZE)
      .for('no key update', { of: homes, skipLocked: true });
    for (const { home, hub } of rows) {
      const cause = hub.online ? 'radio' : 'connection';
      const startedAt = hub.online ? hub.radioStatusSince : hub.lastSeen;
      const { rowCount } = await tx.insert(hubOutages).values({
        homeId: home.id,
        hubId: hub.id,
        cause,
        startedAt,
      }).onConflictDoNothing();
      if (rowCount) {
        addEvent(open(home), {
          ...HUB_EVENT,
          topic: 'offline',
          summary: SUMMARIES[cause].offline,
          at: startedAt,
        });
      }
    }
  });
}

function closeOutages(ctx: Context): Promise<void> {
  const isHubRemoved = sql`${homes.hubId} is distinct from ${hubOutages.hubId}`;
  // Any contact counts, however brief.
  const isConnectionRestored = and(eq(hubOutages.cause, 'connection'), ne(hubs.lastSeen, hubOutages.startedAt));
  const isRadioRestored = and(eq(hubOutages.cause, 'radio'), hubs.radioReady);
  return changeHomes(ctx, async (tx, open) => {
    const rows = await tx
      .select({
        home: homes,
        hubId: hubOutages.hubId,
        cause: hubOutages.cause,
        lastSeen: hubs.lastSeen,
      })
      .from(hubOutages)
      .innerJoin(homes, eq(homes.id, hubOutages.homeId))
      .leftJoin(hubs, eq(hubs.id, homes.hubId))
      .where(or(isHubRemoved, isConnectionRestored, isRadioRestored))
      .limit(BATCH_SIZE)
      .for('no key update', { of: homes, skipLocked: true });
    for (const { home, hubId, cause, lastSeen } of rows) {
      const { rowCount } = await tx.delete(hubOutages).where(eq(hubOutages.homeId, home.id));
      if (rowCount && lastSeen && home.hubId === hubId) {
        addEvent(open(home), {
          ...HUB_EVENT,
          topic: 'online',
          summary: SUMMARIES[cause].online,
          at: lastSeen,
        });
      }
    }
  });
}

export function watchHubOutages(ctx: Context): void {
  // After a server or database outage every hub looks long offline, so hubs first get time to reconnect.
  let healthySince = ctx.clock.now();
  ctx.repeat(CHECK_PERIOD, async () => {
    try {
      await closeOutages(ctx);
      if (Math.abs(ctx.clock.now() - healthySince) >= RECONNECT_GRACE_PERIOD)
        await openOutages(ctx);
    }
    catch (error) {
      healthySince = ctx.clock.now();
      throw error;
    }
  });
}
