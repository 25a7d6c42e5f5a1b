import type { Timer } from '@porchlight/contract/automations';
import type { Place } from '@porchlight/contract/hub-config';
import type { TimerRow } from './tables';
import { nextRun } from '@porchlight/domain/schedule';
import { LRUCache } from 'lru-cache';

// Zone arithmetic for a hundred timers takes longer than reading the whole home, and an answer holds until it is reached.
const answers = new LRUCache<string, { from: number; run: number | null }>({ max: 20_000 });

function upcoming(timer: TimerRow, place: Place, now: number): number | null {
  const key = [
    timer.kind,
    timer.time,
    timer.offsetMin,
    place.timeZone,
    place.lat,
    place.lon,
    timer.days,
  ].join();
  const known = answers.get(key);
  if (known?.run && known.from <= now && now < known.run)
    return known.run;
  const run = nextRun(timer, place, now);
  answers.set(key, { from: now, run });
  return run;
}

export function timerRecord(timer: TimerRow, place: Place, now: string): Timer {
  const run = timer.enabled
    ? upcoming(timer, place, Date.parse(now))
    : null;
  return {
    ...timer,
    nextRun: run === null
      ? null
      : new Date(run).toISOString(),
  };
}
