import type { eventRoutes } from '@porchlight/contract/events';
import type { RouteReply, RouteRequest } from '@porchlight/contract/route';
import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { TIMINGS } from '@porchlight/contract/limits';
import { idSchema } from '@porchlight/contract/values';
import { and, desc, eq, getTableColumns, gte, lt, not, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { users } from '../accounts/tables';
import { events } from './tables';

type ListRoute = typeof eventRoutes.list;

const DEFAULT_PAGE_SIZE = 50;
const MAX_TIE_COUNT = 1000;

/** `before` is an event id or an ISO 8601 time. */
function isOlderThan(before: string, homeId: string): SQL {
  return idSchema.safeParse(before).success
    ? sql`(${events.at}, ${events.id}) < (select at, id from ${events} where id = ${before} and home_id = ${homeId})`
    : lt(events.at, before);
}

export async function listEvents(ctx: Context, homeId: string, query: RouteRequest<ListRoute>['query']): Promise<RouteReply<ListRoute>> {
  const { before, deviceId, kind, limit = DEFAULT_PAGE_SIZE } = query;
  const matchesFilter = and(
    eq(events.homeId, homeId),
    deviceId
      ? eq(events.deviceId, deviceId)
      : not(events.echo),
    kind && eq(events.kind, kind),
    gte(events.at, isoNow(ctx, -TIMINGS.history)),
  );

  function selectEvents(condition: SQL | undefined, rowCount: number) {
    return ctx.db
      .select({
        ...getTableColumns(events),
        actor: sql<string | null>`coalesce(${users.name}, ${events.actor})`,
      })
      .from(events)
      .leftJoin(users, eq(users.id, events.userId))
      .where(and(matchesFilter, condition))
      .orderBy(desc(events.at), desc(events.id))
      .limit(rowCount);
  }

  const rows = await selectEvents(before
    ? isOlderThan(before, homeId)
    : undefined, limit + 1);
  const [last, next] = rows.slice(limit - 1);
  if (!last || !next)
    return { events: rows, nextBefore: null };

  // Completing a tie lets a client page by the last event's `at`, as well as by `nextBefore`, without skipping events.
  const ties = next.at === last.at
    ? await selectEvents(and(eq(events.at, last.at), lt(events.id, last.id)), MAX_TIE_COUNT)
    : [];
  return {
    events: [
      ...rows.slice(0, limit),
      ...ties,
    ],
    nextBefore: (ties.at(-1) ?? last).id,
  };
}
