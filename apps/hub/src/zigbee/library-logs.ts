import type { Log } from '../log';
import { setLogger as setHerdsmanLogger } from 'zigbee-herdsman';
import { setLogger as setConvertersLogger } from 'zigbee-herdsman-converters';

/** herdsman quotes network keys when a stick's differ from ours. */
const KEY = /[0-9a-f]{32}/gi;

export function collectLibraryLogs(log: Log): void {
  const ignore = (): void => {};
  const warn = (message: string | (() => string), library: string): void => {
    log.warn({ library }, String(typeof message === 'function'
      ? message()
      : message).replace(KEY, '[key]'));
  };
  const logger = {
    debug: ignore,
    info: ignore,
    warning: warn,
    error: warn,
  };
  setHerdsmanLogger(logger);
  setConvertersLogger(logger);
}
