import fc from 'fast-check';

export const AMSTERDAM = { timeZone: 'Europe/Amsterdam', lat: 52.37, lon: 4.9 };
export const TROMSO = { timeZone: 'Europe/Oslo', lat: 69.65, lon: 18.96 };
export const REYKJAVIK = { timeZone: 'Atlantic/Reykjavik', lat: 64.15, lon: -21.94 };

/** Includes polar latitudes, both sides of the date line, and zones that are hours away from their solar time. */
export const placeArbitrary = fc.constantFrom(
  AMSTERDAM,
  TROMSO,
  REYKJAVIK,
  { timeZone: 'Arctic/Longyearbyen', lat: 78.22, lon: 15.65 },
  { timeZone: 'Antarctica/McMurdo', lat: -77.85, lon: 166.67 },
  { timeZone: 'Pacific/Kiritimati', lat: 1.87, lon: -157.43 },
  { timeZone: 'Pacific/Chatham', lat: -43.95, lon: -176.56 },
  { timeZone: 'Pacific/Auckland', lat: -36.85, lon: 174.76 },
  { timeZone: 'America/Adak', lat: 51.88, lon: -176.66 },
  { timeZone: 'Asia/Shanghai', lat: 39.47, lon: 75.99 },
);

export const timeArbitrary = fc.integer({ min: 0, max: 365 * 86_400 }).map(seconds => Date.UTC(2027, 0, 1) + seconds * 1000);
export const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
