import type { Queries } from '../../database/connect';
import type { Delivery } from './delivery';
import { sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { outboxCursors } from './tables';

const upsertCursors = prepared(db => db
  .insert(outboxCursors)
  .select(sql`select * from json_to_recordset(${sql.placeholder('rows')}) as input_rows("hubId" text, "runId" uuid, seq bigint)`)
  .onConflictDoUpdate({
    target: [outboxCursors.hubId, outboxCursors.runId],
    set: { seq: sql`greatest(${outboxCursors.seq}, excluded.seq)` },
  })
  .returning({
    hubId: outboxCursors.hubId,
    // The subquery reads the row as it was before this statement.
    previousSeq: sql`coalesce((select seq from outbox_cursors as previous
      where previous.hub_id = outbox_cursors.hub_id and previous.run_id = outbox_cursors.run_id), 0)`.mapWith(Number),
  }));

/** Resolves with the highest `seq` that was already stored, by hub ID. */
export async function advanceCursors(tx: Queries, deliveries: Delivery[]): Promise<Map<string, number>> {
  const cursors = deliveries.filter(delivery => delivery.cursor).map(({ hubId, cursor }) => ({ hubId, ...cursor }));
  if (cursors.length === 0)
    return new Map();
  const rows = await upsertCursors(tx).execute({
    rows: JSON.stringify(cursors),
  });
  return new Map(rows.map(row => [row.hubId, row.previousSeq]));
}
