import { Buffer } from 'node:buffer';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Several times the size of herdsman's database and backup for a hub at its device limit. */
const REQUIRED_BYTES = 1024 * 1024;

/** Writes a file instead of calling `statfs`, so that a quota or a read-only file system also throws. */
export function assertFreeSpace(directory: string): void {
  const probePath = join(directory, 'free-space.tmp');
  try {
    writeFileSync(probePath, Buffer.alloc(REQUIRED_BYTES));
  }
  catch (cause) {
    throw new Error(`Pairing needs free space on the disk that holds HUB_DATA_DIR (${(cause as Error).message})`, { cause });
  }
  finally {
    rmSync(probePath, { force: true });
  }
}
