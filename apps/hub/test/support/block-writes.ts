import Database from 'libsql';
import { onTestFinished } from 'vitest';
import { getStorePath } from '../../src/host/data-directory';

/** Makes every write to the store in `dataDir` fail, by holding SQLite's write lock. Returns the function that unblocks it. */
export function blockWrites(dataDir) {
  const db = new Database(getStorePath(dataDir));
  db.exec('begin immediate');
  const unblockWrites = () => void (db.open && db.close());
  onTestFinished(unblockWrites);
  return unblockWrites;
}
