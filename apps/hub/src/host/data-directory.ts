import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'libsql';

export const getStorePath = (dataDir: string): string => join(dataDir, 'hub.db');
export const getRadioDirectory = (dataDir: string): string => join(dataDir, 'zigbee');

export function assertStoreExists(dataDir: string): void {
  if (!existsSync(getStorePath(dataDir)))
    throw new Error(`${dataDir} contains no readable hub.db. Set HUB_DATA_DIR to the hub's data directory, and run this as its owner.`);
}

/** Takes an exclusive file lock, which the operating system releases when the process exits. Returns the unlock function. */
export function lockDataDirectory(dataDir: string): () => void {
  let lock: Database.Database;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
    lock = new Database(join(dataDir, 'lock'));
  }
  catch (cause) {
    throw new Error(`Cannot write to ${dataDir}. Set HUB_DATA_DIR to a directory that this user owns.`, { cause });
  }
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  }
  catch (cause) {
    lock.close();
    throw new Error(`A hub is running on ${dataDir}. Stop it first.`, { cause });
  }
  return () => void lock.close();
}
