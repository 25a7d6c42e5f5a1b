import Database from 'libsql';
import { describe, expect, it, onTestFinished } from 'vitest';
import { silentLog } from '../src/log';
import { migrate } from '../src/store/migrations';
import { createOutboxTable, OUTBOX_LIMIT, UNWRITTEN_LIMIT } from '../src/store/outbox-table';
import { createWriter } from '../src/store/writer';

function openTable(db = new Database(':memory:')) {
  migrate(db);
  const writer = createWriter(db, silentLog);
  onTestFinished(writer.close);
  return {
    db,
    writer,
    table: createOutboxTable(db, writer),
  };
}

function pushRows(table, rowCount, fields) {
  for (let index = 0; index < rowCount; index++) {
    table.push({
      runId: 'run',
      topic: 'motion',
      entry: '{}',
      at: index,
      undated: 0,
      supersedes: false,
      ...fields,
    });
  }
}

const readAllRows = table => table.oldest(2 * OUTBOX_LIMIT);

/** Above `max_page_count`, SQLite fails with SQLITE_FULL as it does on a full disk. */
function openFullTable() {
  const { db, writer, table } = openTable();
  pushRows(table, 10, { topic: 'stored' });
  writer.flush();
  db.exec('pragma max_page_count = 1');
  return { db, writer, table };
}

describe('an outbox above OUTBOX_LIMIT', () => {
  it('drops its oldest rows, except the newest of each topic', () => {
    const { writer, table } = openTable();
    pushRows(table, 1, { topic: 'door' });
    pushRows(table, OUTBOX_LIMIT);
    writer.flush();
    const rows = readAllRows(table);
    expect(rows.length).toBeLessThanOrEqual(OUTBOX_LIMIT);
    expect([rows[0].topic, rows.at(-1).seq]).toEqual(['door', OUTBOX_LIMIT + 1]);
  });
});

describe('an outbox on a full disk', () => {
  it('returns the stored rows, then the unwritten ones', () => {
    const { writer, table } = openFullTable();
    pushRows(table, 1000);
    expect(writer.flush()).toBe(false);
    expect(readAllRows(table).map(row => row.seq)).toEqual(Array.from({ length: 1010 }, (_, index) => index + 1));
  });

  it('writes every row once there is space', () => {
    const { db, writer, table } = openFullTable();
    pushRows(table, 1000);
    writer.flush();
    db.exec('pragma max_page_count = 100000');
    writer.flush();
    expect(readAllRows(openTable(db).table)).toHaveLength(1010);
  });

  it('keeps at most UNWRITTEN_LIMIT rows in memory', () => {
    const { table } = openFullTable();
    pushRows(table, UNWRITTEN_LIMIT + 100);
    expect(readAllRows(table).filter(row => row.topic === 'motion').length).toBeLessThanOrEqual(UNWRITTEN_LIMIT);
  });

  it('drops superseded energy totals before any report', () => {
    const { table } = openFullTable();
    pushRows(table, 1000);
    pushRows(table, UNWRITTEN_LIMIT, { topic: 'energy', supersedes: true });
    expect(readAllRows(table).filter(row => row.topic === 'motion')).toHaveLength(1000);
  });
});
