import type { Log } from '../log';
import process from 'node:process';

const DISK_ERROR_CODES = new Set(['ENOSPC', 'EDQUOT', 'EFBIG', 'EROFS']);
/** Thrown for a device that left while the disk was full, until `completeFailedLeaves` has run. */
const MISSING_ENTRY_MESSAGE = /^DatabaseEntry with ID '\d+' does not exist$/;

/** Keeps the process alive through the errors that the Zigbee libraries raise outside any call of ours. */
export function handleProcessErrors(log: Log): void {
  // Device converters start requests that nothing awaits.
  process.on('unhandledRejection', err => log.error({ err }, 'A background task failed'));

  // zigbee-herdsman saves its database from a 5-minute timer, and does not catch write errors.
  process.on('uncaughtException', (err: NodeJS.ErrnoException) => {
    if (DISK_ERROR_CODES.has(err.code ?? '') || MISSING_ENTRY_MESSAGE.test(err.message))
      return log.error(`Cannot write to HUB_DATA_DIR, and continuing from memory: ${err.message}`);
    console.error(err);
    process.exit(1);
  });
}
