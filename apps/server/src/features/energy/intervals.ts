import type { Interval } from '@porchlight/contract/energy';
import type { Span } from '@porchlight/domain/local-time';
import { DAY, HOUR, TIMINGS } from '@porchlight/contract/limits';
import { localDay, localHour } from '@porchlight/domain/local-time';

const DAY_COUNT = TIMINGS.history / DAY;

function toInterval({ start, end }: Span): Interval {
  return {
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  };
}

/** The 30 local days that end with the day of `time`, as one interval. */
export function getHistoryInterval(time: number, timeZone: string): Interval {
  return toInterval({ start: localDay(time, timeZone, 1 - DAY_COUNT).start, end: localDay(time, timeZone).end });
}

/** The same days, one interval each, oldest first. */
export function listHistoryDays(time: number, timeZone: string): Interval[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => toInterval(localDay(time, timeZone, index + 1 - DAY_COUNT)));
}

export function listHoursOfDay(time: number, timeZone: string): Interval[] {
  const { start, end } = localDay(time, timeZone);
  return Array.from({
    length: Math.ceil((end - start) / HOUR),
  }, (_, index) => toInterval(localHour(start + index * HOUR, timeZone)));
}
