import type { Queries } from '../../database/connect';
import type { Caller } from './admit';
import { and, eq, gt, sql } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import { memberships } from '../members/tables';

/** Those who were admitted once, and whose session or membership is gone by now. */
export async function lapsed(db: Queries, callers: Caller[]): Promise<Set<Caller>> {
  const asked = callers.map(caller => ({ caller, key: `${caller.sessionId}/${caller.homeId}` }));
  const rows = await db
    .select({ sessionId: sessions.id, homeId: memberships.homeId })
    .from(sessions)
    .leftJoin(memberships, eq(memberships.userId, sessions.userId))
    .where(and(sql`${sessions.id} = any(${sql.param(callers.map(caller => caller.sessionId))})`, gt(sessions.expiresAt, sql`now()`)));
  const standing = new Set(rows.flatMap(row => [`${row.sessionId}/null`, `${row.sessionId}/${row.homeId}`]));
  return new Set(asked.filter(({ key }) => !standing.has(key)).map(({ caller }) => caller));
}
