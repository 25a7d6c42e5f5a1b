import type { Batch, Entry } from '@porchlight/contract/hub-outbox';
import type { LiveReport } from '@porchlight/contract/hub-socket';
import type { PairingNews } from '@porchlight/contract/hubs';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { Intake } from './intake';
import { entrySchema } from '@porchlight/contract/hub-outbox';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { changeHomes } from '../homes/home-change';
import { homes } from '../homes/tables';
import { saveHome } from '../homes/update-home';
import { applyFiring } from './apply-firing';
import { applyNode } from './apply-node';
import { applyOutcome } from './apply-outcome';
import { applyReport } from './apply-report';
import { devicesAt, loadRecords, saveRecords } from './intake';
import { outboxCursors } from './tables';

const [hubId, runId] = [
  sql.placeholder('hubId'),
  sql.placeholder('runId'),
];

// Until a hub has forgotten its last home, what it says is about that one, and must not reach its next.
const lockHome = prepared(db => db
  .select()
  .from(homes)
  .where(and(eq(homes.hubId, hubId), sql`not (select release_pending from hubs where id = ${hubId})`))
  .for('no key update'));

// The subquery sees the row as it was before this statement.
const advanceCursor = prepared(db => db
  .insert(outboxCursors)
  .values({
    hubId,
    runId,
    seq: sql.placeholder('seq'),
  })
  .onConflictDoUpdate({
    target: [outboxCursors.hubId, outboxCursors.runId],
    set: { seq: sql`greatest(${outboxCursors.seq}, excluded.seq)` },
  })
  .returning({
    before: sql`coalesce((select seq from outbox_cursors where hub_id = ${hubId} and run_id = ${runId}), 0)`.mapWith(Number),
  }));

function applyEntry(intake: Intake, entry: Entry): Promise<void> | void {
  const { change } = intake;
  switch (entry.type) {
    case 'report':
      return applyReport(intake, entry);
    case 'outcome':
      return applyOutcome(intake, entry);
    case 'firing':
      return applyFiring(intake, entry);
    case 'joined':
    case 'described':
      return applyNode(intake, entry);
    case 'energy':
      return devicesAt(intake, [entry]).forEach(device => intake.hourTotals.push({ ...entry, deviceId: device.id }));
    case 'removed':
      change.setupChanged = true;
      return saveHome(change, {
        removals: change.home.removals.filter(ieee => ieee !== entry.ieee),
      });
  }
}

type Delivery = {
  hubId: string;
  entries: Entry[];
  /** How many of the first entries were stored before. */
  repeats?: (tx: Queries) => Promise<number>;
};

function ingest(ctx: Context, { hubId, entries, repeats }: Delivery): Promise<void> {
  return changeHomes(ctx, async (tx, open) => {
    // One round trip: the database runs these in order, so the reads come after the lock.
    const [[home], records, skip = 0] = await Promise.all([
      lockHome(tx).execute({ hubId }),
      loadRecords(tx, hubId, entries),
      repeats?.(tx),
    ]);
    if (!home)
      return;
    const intake: Intake = {
      ...records,
      change: open(home),
      touched: new Set(),
      hourTotals: [],
    };
    // The first time was cut short after its commit, perhaps before the apps had heard.
    if (skip > 0) {
      intake.change.messages.push([
        'home:changed',
        { homeId: home.id },
      ]);
    }
    for (const entry of entries.slice(skip))
      await applyEntry(intake, entry);
    saveRecords(intake);
  });
}

/** Stores each entry exactly once. One that makes no sense is dropped, as it would otherwise block the outbox for ever. */
export function ingestBatch(ctx: Context, hubId: string, { runId, items }: Batch): Promise<void> {
  const valid = items.flatMap(({ seq, entry }) => {
    const { data } = entrySchema.safeParse(entry);
    return data
      ? { seq, entry: data }
      : [];
  });
  if (valid.length < items.length)
    ctx.log.warn({ count: items.length - valid.length }, 'A hub sent entries that make no sense');
  return ingest(ctx, {
    hubId,
    entries: valid.map(item => item.entry),
    async repeats(tx) {
      const [cursor] = await advanceCursor(tx).execute({
        hubId,
        runId,
        seq: Math.max(...items.map(item => item.seq)),
      });
      return valid.findLastIndex(item => item.seq <= (cursor?.before ?? 0)) + 1;
    },
  });
}

export function ingestLive(ctx: Context, hubId: string, reports: LiveReport[]): Promise<void> {
  return ingest(ctx, {
    hubId,
    entries: reports.map(report => ({ ...report, type: 'report', source: 'sensor' })),
  });
}

export function ingestPairingNews(ctx: Context, hubId: string, news: PairingNews): Promise<void> {
  return changeHomes(ctx, async (tx, open) => {
    for (const home of await lockHome(tx).execute({ hubId }))
      open(home).messages.push(['pairing:news', news]);
  });
}
