import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { TIMINGS } from '@porchlight/contract/limits';
import { and, lt, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { commands } from '../commands/tables';
import { homes } from '../homes/tables';
import { events } from './tables';

const BATCH_SIZE = 5000;

/** Batches keep each transaction short. Skipping locked rows lets several processes prune at once. */
async function deleteInBatches(db: Queries, table: typeof events | typeof commands, isExpired: SQL): Promise<void> {
  // Always true, but it lets the planner use the table's (home_id, time) index.
  const isInAnyHome = sql`${table.homeId} = any(array(select id from ${homes}))`;
  const batch = db.select({ id: table.id }).from(table).where(and(isInAnyHome, isExpired)).limit(BATCH_SIZE).for('update', { skipLocked: true });
  let deletedCount: number | null;
  do {
    deletedCount = (await db.delete(table).where(sql`${table.id} = any(array${batch})`)).rowCount;
  } while (deletedCount === BATCH_SIZE);
}

/** Deletes events and commands older than `TIMINGS.history`. An event's alerts cascade. */
export async function pruneHistory(ctx: Context): Promise<void> {
  const cutoff = isoNow(ctx, -TIMINGS.history);
  await deleteInBatches(ctx.db, events, lt(events.at, cutoff));
  await deleteInBatches(ctx.db, commands, lt(commands.createdAt, cutoff));
}
