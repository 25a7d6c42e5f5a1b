// A backup is one SQLite file: a snapshot of the store, with the radio's files in a table beside it.
import { Buffer } from 'node:buffer';
import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import Database from 'libsql';
import { migrate } from '../store/migrations';
import { expectHub, lockFolder, radioFolder, storeFile } from './data-folder';

// The rest describes the moment of the backup: an old countdown must not run, nor an old meter reading count twice.
const LASTING_RECORDS = [
  'own',
  'nodes',
  'config',
  'timers',
  'naturalEnded',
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

/** Builds the file under another name, so that a failure leaves no half of one. */
function writeWhole(file: string, build: (draft: string) => void): void {
  const draft = `${file}.partial`;
  writeFileSync(draft, '', { mode: 0o600 });
  try {
    build(draft);
    renameSync(draft, file);
  }
  finally {
    rmSync(draft, { force: true });
  }
}

function readRadioFiles(folder: string): RadioFile[] {
  const entries = existsSync(folder)
    ? readdirSync(folder, { withFileTypes: true })
    : [];
  return entries
    .filter(entry => entry.isFile() && !entry.name.endsWith('.tmp'))
    .map(({ name }) => ({
      name,
      content: readFileSync(join(folder, name), 'base64'),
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

/** Safe while the hub runs. */
export function backUp(dataDir: string, file: string): void {
  expectHub(dataDir);
  if (existsSync(file) && !radioFilesIn(file))
    throw new Error(`${file} exists and is not a hub's backup. Choose another file name.`);
  writeWhole(file, (draft) => {
    withDatabase(storeFile(dataDir), db => db.prepare('vacuum into ?').run(draft));
    withDatabase(draft, (db) => {
      db.exec('create table radio_files (name text primary key, content text not null)');
      for (const { name, content } of readRadioFiles(radioFolder(dataDir)))
        db.prepare('insert into radio_files values (?, ?)').run(name, content);
    });
  });
}

function holdsHome(file: string): boolean {
  return existsSync(file) && withDatabase(file, db => db.prepare(`select 1 from records where kind in ('config', 'nodes')`).all().length > 0);
}

export function restore(dataDir: string, file: string): void {
  const radioFiles = existsSync(file) && radioFilesIn(file);
  if (!radioFiles)
    throw new Error(`${file} is not a hub's backup. Nothing was changed.`);
  const target = storeFile(dataDir);
  const folder = radioFolder(dataDir);
  const unlock = lockFolder(dataDir);
  try {
    if (holdsHome(target))
      throw new Error(`${dataDir} already holds a home's hub. Restore into an empty folder, or reset that hub first.`);
    writeWhole(target, (draft) => {
      copyFileSync(file, draft);
      withDatabase(draft, (db) => {
        migrate(db);
        db.exec('drop table radio_files');
        db.prepare('delete from records where kind not in (select value from json_each(?))').run(JSON.stringify(LASTING_RECORDS));
      });
      for (const stale of [folder, `${target}-wal`, `${target}-shm`])
        rmSync(stale, { recursive: true, force: true });
      mkdirSync(folder, { mode: 0o700 });
      for (const { name, content } of radioFiles)
        writeFileSync(join(folder, basename(name)), Buffer.from(content, 'base64'), { mode: 0o600, flush: true });
    });
  }
  finally {
    unlock();
  }
}
