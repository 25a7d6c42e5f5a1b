import type { Log } from '../log';
import Database from 'libsql';
import { silentLog } from '../log';
import { migrate } from './migrations';
import { createOutboxTable } from './outbox-table';
import { createRecords } from './records';
import { createWriter } from './writer';

/** What belongs to the hub itself, and stays when it forgets its home. */
type Own = {
  secret: string;
  /** The latest time that the hub has seen. */
  lastTime: number;
  /** The `unsyncedBootTime` of the last run that started with an untrusted system clock. */
  untrustedBootTime: number;
  /** The server has yet to hear of a reset. */
  resetUntold: boolean;
  /** The radio has yet to forget the last home's network. */
  networkStale: boolean;
};

const OWN = 'own';

export type Store = ReturnType<typeof openStore>;

function connectDatabase(file: string, lockingMode: 'normal' | 'exclusive'): Database.Database {
  const db = new Database(file);
  try {
    db.exec(`pragma locking_mode = ${lockingMode}; pragma journal_mode = wal;
      pragma synchronous = full; pragma secure_delete = on; pragma cache_size = -500;`);
    return db;
  }
  catch (error) {
    db.close();
    // A full disk has no room for SQLite's `-shm` file. Exclusive mode needs none, but locks a concurrent backup out.
    if (lockingMode === 'normal' && error instanceof Database.SqliteError && error.code.startsWith('SQLITE_IOERR_SHM'))
      return connectDatabase(file, 'exclusive');
    throw error;
  }
}

function openDatabase(file: string): Database.Database {
  try {
    return connectDatabase(file, 'normal');
  }
  catch (cause) {
    throw new Error(`Cannot open ${file} (${(cause as Error).message}). Check its owner and the free disk space. If it is corrupt, restore a backup into an empty HUB_DATA_DIR.`, { cause });
  }
}

export function openStore(file: string, log: Log = silentLog) {
  const db = openDatabase(file);
  migrate(db);
  const writer = createWriter(db, log);
  const records = createRecords(db, writer);
  const outbox = createOutboxTable(db, writer);
  const own = records.collection<unknown>(OWN);

  return {
    outbox,
    collection: records.collection,
    events: writer.events,
    flush: writer.flush,
    runAfterCommit: writer.runAfterCommit,
    own: {
      get: <Key extends keyof Own>(key: Key) => own.get(key) as Own[Key] | undefined,
      set: <Key extends keyof Own>(key: Key, value: Own[Key]): void => void own.set(key, value),
    },
    forgetHome(): void {
      records.clearAllBut(OWN);
      outbox.clear();
      own.set('networkStale', true);
      // The write-ahead log still contains the deleted rows.
      writer.runAfterCommit(() => db.exec('pragma wal_checkpoint(truncate)'));
    },
    close(): void {
      writer.close();
      db.close();
    },
  };
}
