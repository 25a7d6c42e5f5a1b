// When a timer fires. The hub fires by this and the server shows it, so the two cannot disagree.
import type { Schedule } from '@porchlight/contract/automations';
import type { Place } from '@porchlight/contract/hub-config';
import type { Temporal } from 'temporal-polyfill';
import { MINUTE } from '@porchlight/contract/limits';
import { inZone } from './local-time';
import { sunEvents } from './sun';

// A late sunset and its offset can land two dates on, and a polar night can last for half a year.
const DAYS_BACK = 2;
const DAYS_AHEAD = 372;

/** A doubled time counts the first time. A skipped one counts at the moment of the jump. */
function clockRun(wanted: Temporal.PlainDateTime, timeZone: string): number {
  const earliest = wanted.toZonedDateTime(timeZone, { disambiguation: 'earlier' });
  const jump = earliest.toPlainDateTime().equals(wanted)
    ? null
    : earliest.getTimeZoneTransition('next');
  return (jump ?? earliest).epochMilliseconds;
}

function runOn(date: Temporal.PlainDate, schedule: Schedule, place: Place): number | null {
  if (!schedule.days.includes(date.dayOfWeek % 7))
    return null;
  if (schedule.kind === 'clock') {
    return schedule.time === null
      ? null
      : clockRun(date.toPlainDateTime(schedule.time), place.timeZone);
  }
  const event = sunEvents(date, place)[schedule.kind];
  return event === null
    ? null
    : event + schedule.offsetMin * MINUTE;
}

/** The first run later than `after`, in epoch milliseconds. Null if the coming year has none. */
export function nextRun(schedule: Schedule, place: Place, after: number): number | null {
  const today = inZone(after, place.timeZone).toPlainDate();
  for (let days = schedule.kind === 'clock'
    ? 0
    : -DAYS_BACK; days <= DAYS_AHEAD; days++) {
    const run = runOn(today.add({ days }), schedule, place);
    if (run !== null && run > after)
      return run;
  }
  return null;
}
