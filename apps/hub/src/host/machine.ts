import type { Machine } from '../hub-time';
import { existsSync, readFileSync } from 'node:fs';
import { uptime } from 'node:os';
import { DAY, SECOND } from '@porchlight/contract/limits';

const BATTERY_CLOCK = '/sys/class/rtc/rtc0/since_epoch';
const SET_BY_TIME_SERVICE = '/run/systemd/timesync/synchronized';

// One that has no battery reads 1970, or cannot be read.
function hasBatteryClock(): boolean {
  try {
    return Math.abs(Number(readFileSync(BATTERY_CLOCK, 'utf8')) * SECOND - Date.now()) < DAY;
  }
  catch {
    return false;
  }
}

export function inspectMachine(): Machine {
  return {
    monotonic: () => performance.now(),
    unsyncedBootTime: existsSync(SET_BY_TIME_SERVICE) || hasBatteryClock()
      ? undefined
      : Date.now() - uptime() * SECOND,
  };
}
