import { DAY, HOUR, MINUTE } from '@porchlight/contract/limits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nextRun } from '../src/schedule';
import { AMSTERDAM, placeArbitrary, REYKJAVIK, timeArbitrary, TROMSO } from './places';

function buildSchedule(fields) {
  return {
    kind: 'clock',
    time: null,
    offsetMin: 0,
    days: [0, 1, 2, 3, 4, 5, 6],
    ...fields,
  };
}
const getNextRunIso = (fields, place, after) => new Date(nextRun(buildSchedule(fields), place, Date.parse(after))).toISOString();

describe('the next run of a clock timer', () => {
  it.each([
    [
      'is in the time zone of the home',
      { timeZone: 'Europe/Amsterdam', time: '07:00', after: '2027-07-01T00:00Z' },
      '2027-07-01T05:00',
    ],
    [
      'is strictly after the given time',
      { timeZone: 'Europe/Amsterdam', time: '07:00', after: '2027-07-01T05:00Z' },
      '2027-07-02T05:00',
    ],
    [
      'is the transition for a skipped time',
      { timeZone: 'Europe/Amsterdam', time: '02:30', after: '2027-03-28T00:00Z' },
      '2027-03-28T01:00',
    ],
    [
      'is the first occurrence of a repeated time',
      { timeZone: 'Europe/Amsterdam', time: '02:30', after: '2027-10-31T00:00Z' },
      '2027-10-31T00:30',
    ],
    [
      'is never the second occurrence of a repeated time',
      { timeZone: 'Europe/Amsterdam', time: '02:30', after: '2027-10-31T01:10Z' },
      '2027-11-01T01:30',
    ],
    [
      'is the transition for a skipped midnight',
      { timeZone: 'America/Havana', time: '00:00', after: '2024-03-09T12:00Z' },
      '2024-03-10T05:00',
    ],
    [
      'is the transition for a 30-minute shift',
      { timeZone: 'Australia/Lord_Howe', time: '02:15', after: '2024-10-05T12:00Z' },
      '2024-10-05T15:30',
    ],
  ])('%s', (_, { timeZone, time, after }, expected) => {
    expect(getNextRunIso({ time }, { ...AMSTERDAM, timeZone }, after)).toBe(`${expected}:00.000Z`);
  });

  it('treats weekday 0 as the local Sunday', () => {
    expect(getNextRunIso({
      time: '00:30',
      days: [0],
    }, AMSTERDAM, '2027-01-13T12:00Z')).toBe('2027-01-16T23:30:00.000Z');
  });
});

describe('the next run of a sun timer', () => {
  it('for Friday sunset + 120 is on Saturday at about 00:07', () => {
    expect(getNextRunIso({
      kind: 'sunset',
      offsetMin: 120,
      days: [5],
    }, AMSTERDAM, '2027-06-26T00:01+02:00')).toMatch(/^2027-06-25T22:0[678]/);
  });

  it('for Monday sunset is on Tuesday where the sun sets after midnight', () => {
    expect(getNextRunIso({
      kind: 'sunset',
      days: [1],
    }, REYKJAVIK, '2027-06-20T12:00Z')).toMatch(/^2027-06-22T00:0/);
  });

  it('for Saturday sunrise - 120 is on Friday where the sun rises before 02:00', () => {
    expect(getNextRunIso({
      kind: 'sunrise',
      offsetMin: -120,
      days: [6],
    }, TROMSO, '2027-05-14T12:00Z')).toMatch(/^2027-05-14T21:/);
  });

  it.each([
    ['2027-06-21', /^2027-07-2[56]/],
    ['2027-12-21', /^2028-01-1[56]/],
  ])('in Tromsø on %s is the next real sunset', (date, expected) => {
    expect(getNextRunIso({ kind: 'sunset' }, TROMSO, date)).toMatch(expected);
  });

  const scheduleArbitrary = fc.record({
    kind: fc.constantFrom('sunrise', 'sunset'),
    offsetMin: fc.integer({ min: -120, max: 120 }),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }).map(buildSchedule);

  it('is the same when computed 1 ms before it', () => {
    fc.assert(fc.property(scheduleArbitrary, placeArbitrary, timeArbitrary, (schedule, place, after) => {
      const run = nextRun(schedule, place, after);
      expect(nextRun(schedule, place, run - 1)).toBe(run);
    }), { seed: 1, numRuns: 200 });
  });

  it('is at least 22 h after the previous run', () => {
    fc.assert(fc.property(scheduleArbitrary, placeArbitrary, timeArbitrary, (schedule, place, after) => {
      const run = nextRun(schedule, place, after);
      expect(nextRun(schedule, place, run) - run).toBeGreaterThan(22 * HOUR);
    }), { seed: 2, numRuns: 200 });
  });
});

describe('a daily clock timer', () => {
  const YEAR_START = Date.UTC(2027, 0, 1);
  const DATES = Array.from({ length: 365 }, (_, index) => new Date(YEAR_START + index * DAY).toISOString().slice(0, 10));

  // Most samples lie between 23:00 and 04:00, where daylight saving transitions are.
  const clockTimeArbitrary = fc
    .oneof({
      weight: 4,
      arbitrary: fc.integer({ min: -60, max: 239 }),
    }, {
      weight: 1,
      arbitrary: fc.nat(1439),
    })
    .map(minutes => new Date(minutes * MINUTE).toISOString().slice(11, 16));

  /** Chains `nextRun` through the year. Each run must be the instant at which the local clock, per Intl, reaches `time` on its date. */
  function findWrongDates(timeZone, time) {
    const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const getRunAfter = after => nextRun(buildSchedule({ time }), { timeZone, lat: 0, lon: 0 }, after);
    let run = YEAR_START - 2 * DAY;
    while (format(getRunAfter(run)) < DATES[0])
      run = getRunAfter(run);

    const wrongDates = [];
    for (const date of DATES) {
      run = getRunAfter(run);
      const scheduled = `${date} ${time}`;
      if (format(run - 1) >= scheduled || format(run) < scheduled)
        wrongDates.push(`${timeZone} ${scheduled}`);
    }
    return wrongDates;
  }

  it('fires exactly once for each date of a year in every IANA time zone', () => {
    const timeZones = Intl.supportedValuesOf('timeZone');
    const times = fc.sample(fc.noBias(clockTimeArbitrary), { seed: 2027, numRuns: timeZones.length });
    expect(timeZones.flatMap((timeZone, index) => findWrongDates(timeZone, times[index]))).toEqual([]);
  });
});
