import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'libsql';

export const storeFile = (dataDir: string): string => join(dataDir, 'hub.db');
export const radioFolder = (dataDir: string): string => join(dataDir, 'zigbee');

export function expectHub(dataDir: string): void {
  if (!existsSync(storeFile(dataDir)))
    throw new Error(`${dataDir} holds no hub. Set HUB_DATA_DIR to the hub's data folder.`);
}

/** Keeps the folder to this process. It is the system's lock, so it ends with the process however that ends. */
export function lockFolder(dataDir: string): () => void {
  let lock: Database.Database;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    lock = new Database(join(dataDir, 'lock'));
  }
  catch (cause) {
    throw new Error(`Cannot write to ${dataDir}. Set HUB_DATA_DIR to a folder that this user owns.`, { cause });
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
