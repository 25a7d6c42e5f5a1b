import type { Place } from '@porchlight/contract/hub-config';
import type { Temporal } from 'temporal-polyfill';
import type { Span } from './local-time';
import type { SunCorners } from './natural-light';
import { HOUR, SECOND } from '@porchlight/contract/limits';
import { getTimes } from 'suncalc';
import { inZone, localDay } from './local-time';

type SunEvents = { sunrise: number | null; noon: number; sunset: number | null };

const POLAR_HALF_DAY = 6 * HOUR;

function toSecond(date: Date): number {
  return Math.round(date.getTime() / SECOND) * SECOND;
}

/** The sunrise before a date's solar noon and the sunset after it, also when that comes after midnight. */
export function sunEvents(date: Temporal.PlainDate, place: Place): SunEvents {
  const midday = date.toZonedDateTime({ timeZone: place.timeZone, plainTime: '12:00' });
  const { sunrise, solarNoon, sunset } = getTimes(new Date(midday.epochMilliseconds), place.lat, place.lon);
  return {
    sunrise: sunrise && toSecond(sunrise),
    noon: toSecond(solarNoon),
    sunset: sunset && toSecond(sunset),
  };
}

/** The local day that holds `at`, and the corners of its natural lighting curve. */
export function sunDay(at: number, place: Place): Span & SunCorners {
  const { sunrise, noon, sunset } = sunEvents(inZone(at, place.timeZone).toPlainDate(), place);
  const corners = sunrise === null || sunset === null
    ? { sunrise: noon - POLAR_HALF_DAY, noon, sunset: noon + POLAR_HALF_DAY }
    : { sunrise, noon, sunset };
  return {
    ...localDay(at, place.timeZone),
    ...corners,
  };
}
