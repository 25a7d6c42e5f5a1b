// A backup is one SQLite file: a snapshot of the store, with the radio's files in a table beside it.
import { Buffer } from 'node:buffer';
import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import Database from 'libsql';
import { migrate } from '../store/migrations';
import { openStore } from '../store/open-store';
import { assertStoreExists, getRadioDirectory, getStorePath, lockDataDirectory } from './data-directory';

// Other kinds are stale by the time of a restore: an old countdown must not run, nor an old meter reading count twice.
const RESTORED_KINDS = [
  'own',
  'nodes',
  'states',
  'config',
  'timers',
  'naturalEnded',
  'hours',
];

type RadioFile = { name: string; content: string };

function withDatabase<Result>(file: string, work: (db: Database.Database) => Result): Result {
  const db = new Database(file);
  try {
    return work(db);
  }
  finally {
    db.close();
  }
}

/** Builds `file` under a temporary name, so that a failure leaves no partial file. */
function writeAtomically(file: string, build: (tempFile: string) => void): void {
  const tempFile = `${file}.partial`;
  writeFileSync(tempFile, '', { mode: 0o600 });
  try {
    build(tempFile);
    renameSync(tempFile, file);
  }
  finally {
    rmSync(tempFile, { force: true });
  }
}

function readRadioFiles(directory: string): RadioFile[] {
  const entries = existsSync(directory)
    ? readdirSync(directory, { withFileTypes: true })
    : [];
  return entries
    .filter(entry => entry.isFile() && !entry.name.includes('.tmp'))
    .map(({ name }) => ({
      name,
      content: readFileSync(join(directory, name), 'base64'),
    }));
}

function radioFilesIn(backup: string): RadioFile[] | null {
  try {
    return withDatabase(backup, db => db.prepare('select name, content from radio_files').all() as RadioFile[]);
  }
  catch {
    return null;
  }
}

function writeSnapshot(dataDir: string, file: string): void {
  withDatabase(getStorePath(dataDir), db => db.prepare('vacuum into ?').run(file));
  withDatabase(file, (db) => {
    db.exec('create table radio_files (name text primary key, content text not null)');
    for (const { name, content } of readRadioFiles(getRadioDirectory(dataDir)))
      db.prepare('insert into radio_files values (?, ?)').run(name, content);
  });
}

/** Safe while the hub runs. */
export function backUp(dataDir: string, file: string): void {
  assertStoreExists(dataDir);
  if (existsSync(file) && !radioFilesIn(file))
    throw new Error(`${file} exists and is not a hub's backup. Choose another file name.`);
  try {
    writeAtomically(file, tempFile => writeSnapshot(dataDir, tempFile));
  }
  catch (cause) {
    throw new Error(`Cannot write ${file} (${(cause as Error).message}). Choose an existing, writable directory with free space.`, { cause });
  }
}

function containsHome(storePath: string): boolean {
  if (!existsSync(storePath))
    return false;
  const store = openStore(storePath);
  const recordCount = store.collection('config').size + store.collection('nodes').size;
  store.close();
  return recordCount > 0;
}

export function restore(dataDir: string, file: string): void {
  const radioFiles = existsSync(file) && radioFilesIn(file);
  if (!radioFiles)
    throw new Error(`${file} is not a hub's backup. Nothing was changed.`);
  const target = getStorePath(dataDir);
  const directory = getRadioDirectory(dataDir);
  const unlock = lockDataDirectory(dataDir);
  try {
    if (containsHome(target))
      throw new Error(`${dataDir} already holds a home's hub. Restore into an empty directory, or reset that hub first.`);
    writeAtomically(target, (tempFile) => {
      copyFileSync(file, tempFile);
      withDatabase(tempFile, (db) => {
        migrate(db);
        db.exec('drop table radio_files');
        db.prepare('delete from records where kind not in (select value from json_each(?))').run(JSON.stringify(RESTORED_KINDS));
        // Of a device's state only `online` is kept, so that a sleeping sensor stays online until its next check-in.
        db.exec(`update records set value = json_object('online', value -> 'online') where kind = 'states'`);
      });
      for (const stale of [directory, `${target}-wal`, `${target}-shm`])
        rmSync(stale, { recursive: true, force: true });
      mkdirSync(directory, { mode: 0o700 });
      for (const { name, content } of radioFiles)
        writeFileSync(join(directory, basename(name)), Buffer.from(content, 'base64'), { mode: 0o600, flush: true });
    });
  }
  finally {
    unlock();
  }
}
