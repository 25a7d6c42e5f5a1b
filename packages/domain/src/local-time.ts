// The home's days and hours, whatever the zone of the machine that asks. Times are epoch milliseconds.
import { HOUR } from '@porchlight/contract/limits';
import { Temporal } from 'temporal-polyfill';

/** Includes its start and excludes its end. */
export type Span = { start: number; end: number };

export function inZone(at: number, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(Math.floor(at)).toZonedDateTimeISO(timeZone);
}

/** The local day that holds `at`, or the one `shift` days after it. */
export function localDay(at: number, timeZone: string, shift = 0): Span {
  const date = inZone(at, timeZone).toPlainDate().add({ days: shift });
  return {
    start: date.toZonedDateTime(timeZone).epochMilliseconds,
    end: date.add({ days: 1 }).toZonedDateTime(timeZone).epochMilliseconds,
  };
}

/** Hours count from local midnight, so they fill every day exactly: at +05:30, and in a day of 23, 23.5 or 25 hours. */
export function localHour(at: number, timeZone: string): Span {
  const day = localDay(at, timeZone);
  const start = day.start + Math.floor((at - day.start) / HOUR) * HOUR;
  return {
    start,
    end: Math.min(start + HOUR, day.end),
  };
}

/** How far the local clock is ahead of UTC. */
export function utcOffset(at: number, timeZone: string): number {
  return inZone(at, timeZone).offsetNanoseconds / 1e6;
}
