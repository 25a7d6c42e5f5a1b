import type { Batch, Entry } from '@porchlight/contract/hub-outbox';
import type { HubContext } from '../context';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '@porchlight/contract/limits';
import { addressKey } from '@porchlight/contract/values';

// Leaves room for three bytes to a character, and for what each item gains on its way out.
const BATCH_CHARACTERS = LIMITS.socketMessageBytes / 4;

/** An entry gets its `ts` when it leaves, as the time may not be known before. */
type Undated<Each = Entry> = Each extends unknown ? Omit<Each, 'ts'> : never;

function topicOf(entry: Undated): string {
  switch (entry.type) {
    case 'report':
      return `${addressKey(entry)}/${entry.attr}`;
    case 'energy':
      return `${addressKey(entry)}/${entry.hourStart}`;
    case 'joined':
    case 'described':
      return `${entry.node.ieee}/${entry.type}`;
    case 'removed':
      return `${entry.ieee}/${entry.type}`;
    default:
      return entry.type;
  }
}

export type Outbox = ReturnType<typeof createOutbox>;

export function createOutbox({ store, time, events }: Pick<HubContext, 'store' | 'time' | 'events'>) {
  const table = store.outbox;
  const runId = randomUUID();
  events.on('dated', table.date);

  return {
    add(entry: Undated, at = time.now()): void {
      table.push({
        runId,
        at,
        topic: topicOf(entry),
        entry: JSON.stringify(entry),
        undated: time.trusted()
          ? 0
          : 1,
        supersedes: entry.type === 'energy',
      });
    },
    holds: (entry: Undated): boolean => table.holds(topicOf(entry)),
    nextBatch(): Batch | null {
      const rows = table.oldest(LIMITS.entriesPerBatch);
      if (!rows[0])
        return null;
      const batch: Batch = { runId: rows[0].runId, items: [] };
      let characters = 0;
      for (const row of rows) {
        if (row.runId !== batch.runId || characters > BATCH_CHARACTERS)
          break;
        characters += row.entry.length;
        batch.items.push({
          seq: row.seq,
          entry: {
            ...JSON.parse(row.entry) as Undated,
            ts: new Date(row.at).toISOString(),
          },
        });
      }
      return batch;
    },
    delivered: (batch: Batch): void => table.dropUpTo(batch.items.at(-1)?.seq ?? 0),
  };
}
