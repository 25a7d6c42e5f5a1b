import type { Context } from '../../context';
import type { HubConnection } from './connection';
import { DAY, SECOND, TIMINGS } from '@porchlight/contract/limits';
import { and, eq, isNull, lt, not, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { hangUp } from './hub-socket';
import { locatedColumns, noteStatus } from './status';
import { hubs } from './tables';

const PROBE_WAIT = 2 * SECOND;

/** Keeps `online` and `lastSeen` true to the connections, with one statement for many heartbeats. */
export function watchPresence(ctx: Context, connections: Map<string, HubConnection>): void {
  let recorded = new WeakMap<HubConnection, number>();
  const probed = new Set<HubConnection>();

  // The silence may be this process's own, after a pause or a step of the clock, so the hub is asked before it is dropped.
  function probeSilent(): void {
    const since = ctx.clock.now() - TIMINGS.hubSilence;
    for (const connection of connections.values()) {
      if (connection.heardAt > since || probed.has(connection))
        continue;
      probed.add(connection);
      connection.socket.timeout(PROBE_WAIT).emit('probe', (silence) => {
        probed.delete(connection);
        if (silence)
          hangUp(connection.socket);
        else
          connection.heardAt = ctx.clock.now();
      });
    }
  }

  async function recordHeard(): Promise<void> {
    const heard = [
      ...connections.values(),
    ]
      .filter(connection => recorded.get(connection) !== connection.heardAt)
      .map(connection => ({ connection, at: connection.heardAt }));
    const ids = sql.param(heard.map(({ connection }) => connection.hubId));
    const times = sql.param(heard.map(({ at }) => new Date(at).toISOString()));
    const rows = await ctx.db
      .update(hubs)
      .set({ lastSeen: sql`heard.at` })
      .from(sql`unnest(${ids}::text[], ${times}::timestamptz[]) as heard(hub_id, at)`)
      .where(eq(hubs.id, sql`heard.hub_id`))
      .returning(locatedColumns);
    const current = new Map(rows.map(hub => [hub.connectionId, hub]));
    // This also mends what a lost signal or another process's wrong guess has left.
    for (const { connection, at } of heard) {
      const hub = current.get(connection.connectionId);
      recorded.set(connection, at);
      if (!hub?.online)
        hangUp(connection.socket);
      else if (connection.isBehind(hub))
        connection.sync();
    }
  }

  // These were held by a process that ended without saying so.
  function markAbandoned(): Promise<void> {
    const held = sql`${hubs.id} in (select unnest(${sql.param([
      ...connections.keys(),
    ])}::text[]))`;
    return noteStatus(ctx, { online: false }, and(hubs.online, lt(hubs.lastSeen, isoNow(ctx, -TIMINGS.hubSilence)), not(held)));
  }

  ctx.repeat(SECOND, async () => probeSilent());
  ctx.repeat(5 * SECOND, () => recordHeard().then(markAbandoned));
  ctx.repeat(DAY, () => ctx.db.delete(hubs).where(and(not(hubs.online), isNull(hubs.config), not(hubs.releasePending), lt(hubs.lastSeen, isoNow(ctx, -TIMINGS.history)))));
  ctx.bus.on('missed', () => {
    recorded = new WeakMap();
  });
}
