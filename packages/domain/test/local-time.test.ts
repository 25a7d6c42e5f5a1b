import { HOUR } from '@porchlight/contract/limits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { localDay, localHour, utcOffset } from '../src/local-time';
import { timeArbitrary, timeZoneArbitrary } from './places';

describe('a local day', () => {
  it.each([
    ['Europe/Amsterdam', '2027-03-28T12:00Z', 23],
    ['Europe/Amsterdam', '2027-10-31T12:00Z', 25],
    ['America/Havana', '2024-03-10T12:00Z', 23],
    ['Australia/Lord_Howe', '2024-10-06T00:00Z', 23.5],
  ])('in %s at %s has %d hours', (timeZone, time, expectedHours) => {
    const { start, end } = localDay(Date.parse(time), timeZone);
    expect((end - start) / HOUR).toBe(expectedHours);
  });

  it('ends where the next one starts', () => {
    fc.assert(fc.property(timeArbitrary, timeZoneArbitrary, (time, timeZone) => {
      expect(localDay(time, timeZone).end).toBe(localDay(time, timeZone, 1).start);
    }), { seed: 1 });
  });
});

describe('a local hour', () => {
  it('starts at half past in UTC at +05:30', () => {
    expect(localHour(Date.parse('2027-01-15T00:15+05:30'), 'Asia/Kolkata').start).toBe(Date.parse('2027-01-14T18:30Z'));
  });

  it('ends at midnight in a day of 23.5 hours', () => {
    const midnight = Date.parse('2024-10-07T00:00+11:00');
    expect(localHour(midnight - 1, 'Australia/Lord_Howe')).toEqual({ start: midnight - HOUR / 2, end: midnight });
  });

  it('contains the given time', () => {
    fc.assert(fc.property(timeArbitrary, timeZoneArbitrary, (time, timeZone) => {
      const { start, end } = localHour(time, timeZone);
      expect(start).toBeLessThanOrEqual(time);
      expect(end).toBeGreaterThan(time);
    }), { seed: 2 });
  });
});

describe('the UTC offset', () => {
  it.each([
    ['2027-03-28T00:59:59Z', 1],
    ['2027-03-28T01:00:00Z', 2],
  ])('of Amsterdam at %s is %i h', (time, expectedHours) => {
    expect(utcOffset(Date.parse(time), 'Europe/Amsterdam')).toBe(expectedHours * HOUR);
  });
});
