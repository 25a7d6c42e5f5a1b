import type { Database } from 'libsql';
import type { Writer } from './writer';

/** A week of one entry every three seconds, and about 60 MB. */
export const OUTBOX_LIMIT = 200_000;
/** What waits in memory while the disk is full. */
export const UNWRITTEN_LIMIT = 50_000;
const KEPT_SHARE = 0.95;

export type OutboxRow = {
  seq: number;
  runId: string;
  /** What the entry is about. Past the limit the oldest rows go, but never a topic's newest. */
  topic: string;
  entry: string;
  at: number;
  undated: 0 | 1;
};

type FreshRow = OutboxRow & { supersedes: boolean };

export type OutboxTable = ReturnType<typeof createOutboxTable>;

export function createOutboxTable(db: Database, writer: Writer) {
  const select = db.prepare('select seq, run_id as runId, topic, entry, at, undated from outbox where seq > ? order by seq limit ?');
  const selectTopic = db.prepare('select seq from outbox where topic = ? and seq > ? limit 1');
  const insert = db.prepare('insert into outbox values (?, ?, ?, ?, ?, ?)');
  const removeUpTo = db.prepare('delete from outbox where seq <= ?');
  const removeTopic = db.prepare('delete from outbox where topic = ?');
  const opening = db.prepare('select count(*) as size, coalesce(max(seq), 0) as last from outbox').get() as { size: number; last: number };

  let fresh: FreshRow[] = [];
  let lastSeq = opening.last;
  let lastWritten = opening.last;
  let delivered = 0;
  let size = opening.size;
  let sizeAfterWrite = size;
  /** Owed to the undated rows on the disk. */
  let shift: number | null = null;

  function trimStored(): number {
    return db
      .prepare(`delete from outbox where seq in (
        select seq from outbox where seq not in (select max(seq) from outbox group by topic) order by seq limit ?)`)
      .run(sizeAfterWrite - OUTBOX_LIMIT * KEPT_SHARE)
      .changes;
  }

  function trimFresh(): void {
    const newest = new Map(fresh.map(row => [row.topic, row]));
    fresh = fresh.filter(row => !row.supersedes || newest.get(row.topic) === row);
    let excess = fresh.length - UNWRITTEN_LIMIT * KEPT_SHARE;
    fresh = fresh.filter(row => newest.get(row.topic) === row || excess-- <= 0);
  }

  writer.add({
    write() {
      sizeAfterWrite = size - removeUpTo.run(delivered).changes;
      if (shift !== null)
        db.prepare('update outbox set at = at + ?, undated = 0 where undated').run(shift);
      for (const row of fresh) {
        if (row.supersedes)
          sizeAfterWrite -= removeTopic.run(row.topic).changes;
        sizeAfterWrite += insert.run(row.seq, row.runId, row.topic, row.entry, row.at, row.undated).changes;
      }
      if (sizeAfterWrite > OUTBOX_LIMIT)
        sizeAfterWrite -= trimStored();
    },
    written() {
      fresh = [];
      lastWritten = lastSeq;
      size = sizeAfterWrite;
      shift = null;
    },
  });

  function dated<Row extends OutboxRow>(row: Row, by: number | null): Row {
    return row.undated && by !== null
      ? { ...row, at: row.at + by, undated: 0 }
      : row;
  }

  /** The rows leave the disk with the next write. Until then a crash only repeats them, which the server ignores. */
  function dropUpTo(seq: number): void {
    delivered = Math.max(delivered, seq);
    fresh = fresh.filter(row => row.seq > delivered);
  }

  return {
    dropUpTo,
    clear: (): void => dropUpTo(lastSeq),
    push(row: Omit<FreshRow, 'seq'>): void {
      if (fresh.push({ ...row, seq: ++lastSeq }) > UNWRITTEN_LIMIT && !writer.flush())
        trimFresh();
      writer.schedule();
    },
    oldest(count: number): OutboxRow[] {
      const stored = lastWritten > delivered
        ? select.all(delivered, count) as OutboxRow[]
        : [];
      return [
        ...stored.map(row => dated(row, shift)),
        ...fresh.slice(0, count - stored.length),
      ];
    },
    holds: (topic: string): boolean => fresh.some(row => row.topic === topic) || selectTopic.all(topic, delivered).length > 0,
    /** Moves every undated row by `by` ms, and counts it as dated. */
    date(by: number): void {
      shift = by;
      fresh = fresh.map(row => dated(row, by));
      writer.schedule();
    },
  };
}
