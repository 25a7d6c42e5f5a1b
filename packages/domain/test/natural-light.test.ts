import { HOUR, KELVIN } from '@porchlight/contract/limits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { naturalKelvin } from '../src/natural-light';
import { sunDay } from '../src/sun';
import { placeArbitrary, timeArbitrary, timeZoneArbitrary, TROMSO } from './places';

describe('the sun times of a day', () => {
  it('have solar noon within that local day, between sunrise and sunset', () => {
    fc.assert(fc.property(timeArbitrary, placeArbitrary, (time, place) => {
      const { start, sunrise, noon, sunset, end } = sunDay(time, place);
      expect(noon).toBeGreaterThan(Math.max(start, sunrise));
      expect(noon).toBeLessThan(Math.min(end, sunset));
    }), { seed: 1, numRuns: 300 });
  });

  it.each(['2027-06-21', '2027-12-21'])('are 6 h either side of noon in Tromsø on %s', (date) => {
    const { sunrise, noon, sunset } = sunDay(Date.parse(date), TROMSO);
    expect([noon - sunrise, sunset - noon]).toEqual([6 * HOUR, 6 * HOUR]);
  });
});

describe('the natural lighting curve', () => {
  it.each([
    [3, 2200],
    [6, 2200],
    [9, 4350],
    [12, 6500],
    [16, 4350],
    [20, 2200],
    [23, 2200],
  ])('at %i:00 of a 06:00–20:00 day is %i K', (hour, expectedKelvin) => {
    expect(naturalKelvin(hour * HOUR, { sunrise: 6 * HOUR, noon: 12 * HOUR, sunset: 20 * HOUR })).toBe(expectedKelvin);
  });

  it('stays within 2200–6500 K for any coordinates and time zone', () => {
    const anyPlace = fc.record({
      timeZone: timeZoneArbitrary,
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(fc.property(timeArbitrary, anyPlace, (time, place) => {
      const kelvin = naturalKelvin(time, sunDay(time, place));
      expect(kelvin).toBeGreaterThanOrEqual(KELVIN.min);
      expect(kelvin).toBeLessThanOrEqual(KELVIN.max);
    }), { seed: 2, numRuns: 300 });
  });
});
