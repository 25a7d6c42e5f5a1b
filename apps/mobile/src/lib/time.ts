import { MINUTE } from '@porchlight/contract/limits';
import { timeZoneInput } from '@porchlight/contract/typed-input';
import zones from '@vvo/tzdb/raw-time-zones.json';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { useEffect, useState } from 'react';
import { useHomeCache, useSnapshot } from '@/stores/home-store';

dayjs.extend(utc);
dayjs.extend(timezone);

export function serverNow(): number {
  return Date.now() + useHomeCache.getState().clockOffset;
}

export function useServerNow(everyMs: number): number {
  const offset = useHomeCache(cache => cache.clockOffset);
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return phoneNow + offset;
}

export function phoneTimeZone(): string {
  return dayjs.tz.guess();
}

/** Hermes throws for a zone that is newer than the phone's data. An alias replaces it, or else a zone with the same standard time. */
function getSupportedZoneName(timeZone: string): string {
  const { group: aliases = [], alternativeName } = zones.find(zone => zone.group.includes(timeZone)) ?? {};
  const sameStandardTime = zones.filter(zone => zone.alternativeName === alternativeName).map(zone => zone.name);
  return [
    timeZone,
    ...aliases,
    ...sameStandardTime,
  ].find(name => timeZoneInput.safeParse(name).success) ?? timeZone;
}

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** dayjs's own `tz()` has the engine parse a US date in the phone's zone, which is an hour off where that zone skips one. */
export function formatInZone(instant: string | number, timeZone: string, pattern: string): string {
  const clock = wallClocks.get(timeZone)
    ?? new Intl.DateTimeFormat('en-US', {
      timeZone: getSupportedZoneName(timeZone),
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  wallClocks.set(timeZone, clock);
  const [month = 0, day, year = 0, hour = 0, minute, second] = clock.format(new Date(instant)).split(/\D+/).map(Number);
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second)).format(pattern);
}

/** Formats `instant` in the home's time zone: the time alone if it is today, and otherwise the date and time. */
export function useTimestampText(instant: string | number | null | undefined): string | undefined {
  const timeZone = useSnapshot(snapshot => snapshot.home?.timeZone) ?? phoneTimeZone();
  const now = useServerNow(MINUTE);
  if (instant === null || instant === undefined)
    return undefined;
  const isToday = formatInZone(instant, timeZone, 'YYYY-MM-DD') === formatInZone(now, timeZone, 'YYYY-MM-DD');
  return formatInZone(instant, timeZone, isToday ? 'HH:mm' : 'D MMM, HH:mm');
}
