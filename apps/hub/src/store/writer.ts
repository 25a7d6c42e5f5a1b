// The hub works from memory and writes behind, so neither a slow disk nor a full one holds up the house.
import type { Database } from 'libsql';
import type { Log } from '../log';
import { EventEmitter } from 'node:events';

// A commit blocks the event loop, so it is debounced: a scene's frames leave first, and their reports share one write.
const WRITE_DEBOUNCE_MS = 20;
const MAX_WRITE_DELAY_MS = 100;
const RETRY_DELAY = 5000;

/** `write` may be rolled back, so a part lets go of its changes only in `written`. */
type Part = { write: () => void; written: () => void };

export type Writer = ReturnType<typeof createWriter>;

export function createWriter(db: Database, log: Log) {
  const parts: Part[] = [];
  /** `flushed` follows every attempt, also one that failed. */
  const events = new EventEmitter<{ flushed: [] }>();
  const commitCallbacks: (() => void)[] = [];
  let timer: NodeJS.Timeout | undefined;
  let firstChangeAt = 0;
  let retry: NodeJS.Timeout | undefined;

  function commit(): void {
    try {
      db.exec('begin immediate');
      parts.forEach(part => part.write());
      db.exec('commit');
    }
    finally {
      if (db.inTransaction)
        db.exec('rollback');
    }
    parts.forEach(part => part.written());
    // A callback that throws stays queued for the retry.
    while (commitCallbacks[0]) {
      commitCallbacks[0]();
      commitCallbacks.shift();
    }
  }

  /** Answers whether everything is on the disk. */
  function flush(): boolean {
    const wasFailing = retry !== undefined;
    clearTimeout(retry);
    try {
      commit();
      retry = undefined;
      if (wasFailing)
        log.info('The hub can write to its disk again');
    }
    catch (error) {
      retry = setTimeout(flush, RETRY_DELAY);
      if (!wasFailing)
        log.error(`The hub cannot write to its disk, and runs from memory until it can: ${String(error)}`);
    }
    return retry === undefined;
  }

  return {
    events,
    flush,
    /** Calls `callback` once all pending changes are on disk: synchronously, unless the write fails. */
    runAfterCommit(callback: () => void): void {
      commitCallbacks.push(callback);
      flush();
    },
    add: (part: Part): void => void parts.push(part),
    schedule(): void {
      if (timer) {
        if (performance.now() + WRITE_DEBOUNCE_MS - firstChangeAt <= MAX_WRITE_DELAY_MS)
          timer.refresh();
        return;
      }
      firstChangeAt = performance.now();
      timer = setTimeout(() => {
        timer = undefined;
        if (!retry)
          flush();
        events.emit('flushed');
      }, WRITE_DEBOUNCE_MS);
    },
    close(): void {
      flush();
      clearTimeout(timer);
      clearTimeout(retry);
    },
  };
}
