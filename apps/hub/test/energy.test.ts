import { HOUR, MINUTE } from '@porchlight/contract/limits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { advanceMeter } from '../src/energy/meter';
import { toAddress, toIso } from './support/config';
import { startTestHome } from './support/test-home';

/** The latest kWh total for each hourStart, of endpoint 1. */
function getHourlyKwh(home) {
  return Object.fromEntries(home.getEntries('energy').filter(entry => entry.endpoint === 1).map(entry => [entry.hourStart, entry.kwh]));
}

const getTotalKwh = home => Object.values(getHourlyKwh(home)).reduce((sum, kwh) => sum + kwh, 0);

async function replayMeter(home, values, { from = '2027-01-14T08:00Z', interval = 5 * MINUTE } = {}) {
  for (const [index, value] of values.entries()) {
    home.radioListener.readings(toAddress(home.devices[0]), [
      { attr: 'meterKwh', value },
    ], Date.parse(from) + index * interval);
  }
  await home.flushMessages();
}

async function startWithLoad(kind, watts, options) {
  const home = await startTestHome([kind], options);
  home.devices[0].plugIn(watts);
  await home.sendSetting(home.devices[0], 'onoff', true);
  return home;
}

describe('usage from a meter', () => {
  it.each([
    [
      'a transient 0 and an impossible jump',
      [120, 0, 120.05, 670, 120.1],
      0.1,
    ],
    [
      'a reset',
      [50, 0, 0.1, 0.2],
      0.2,
    ],
    [
      'a repeated transient 0',
      [120, 0, 0, 0, 120.05],
      0.05,
    ],
    [
      'a first reading of 0',
      [0, 120, 120.05],
      0.05,
    ],
    [
      'a permanent jump',
      [120, 670, 670, 670.1],
      0.1,
    ],
    [
      'a small step back',
      [120, 120.05, 120.04, 120.05, 120.1],
      0.1,
    ],
    [
      'a reset that soon passes the old total',
      [0.2, 0.3, 0, 0.1, 0.2, 0.4],
      0.5,
    ],
  ])('excludes %s', async (_, values, expectedKwh) => {
    const home = await startTestHome(['outlet']);
    await replayMeter(home, values);
    expect(getTotalKwh(home)).toBeCloseTo(expectedKwh, 6);
  });

  it('equals the true rise for any isolated glitches', () => {
    const stepsArbitrary = fc.array(fc.record({
      rise: fc.nat(30),
      glitch: fc.constantFrom(null, 0, 670, 42_949_672.95),
    }), { maxLength: 50 });
    fc.assert(fc.property(stepsArbitrary, (steps) => {
      const values = [120];
      for (const { rise, glitch } of steps)
        values.push(glitch ?? values.at(-1), values.at(-1) + rise / 100);
      let meter;
      let totalKwh = 0;
      for (const [index, kwh] of values.entries()) {
        const result = advanceMeter(meter, { kwh, at: index * 5 * MINUTE });
        meter = result.meter;
        totalKwh += result.usage?.kwh ?? 0;
      }
      expect(totalKwh).toBeCloseTo(values.at(-1) - 120, 6);
    }), { seed: 7 });
  });

  it('from 00:00 to 00:30 in Kolkata belongs to the new day', async () => {
    const home = await startTestHome(['outlet'], {
      place: { timeZone: 'Asia/Kolkata', lat: 22.57, lon: 88.36 },
    });
    await replayMeter(home, [10, 10.5], { from: '2027-01-15T00:00+05:30', interval: 30 * MINUTE });
    expect(getHourlyKwh(home)).toEqual({ [toIso('2027-01-15T00:00+05:30')]: 0.5 });
  });

  it.each([
    ['2026-03-29T00:00+01:00', 23],
    ['2026-10-25T00:00+02:00', 25],
  ])('fills the day from %s with %i hours', async (from, hourCount) => {
    const home = await startTestHome(['outlet']);
    await replayMeter(home, Array.from({ length: hourCount + 1 }, (_, hour) => 5 + hour / 10), { from, interval: HOUR });
    expect(Object.values(getHourlyKwh(home))).toEqual(Array.from({ length: hourCount }).fill(0.1));
  });

  it('is 0 for an hour in which the meter reported no rise', async () => {
    const home = await startTestHome(['outlet']);
    await replayMeter(home, [5, 5], { interval: HOUR });
    expect(getHourlyKwh(home)).toEqual({ [toIso('2027-01-14T08:00Z')]: 0 });
  });

  it('has a gap for hours with no report and no rise', async () => {
    const home = await startTestHome(['outlet']);
    await replayMeter(home, [5, 5], { interval: 6 * HOUR });
    expect(getHourlyKwh(home)).toEqual({});
  });

  it('includes the downtime of the hub and the current hour', async () => {
    const home = await startWithLoad('outlet', 600);
    await home.disconnectHub();
    await home.advanceClock(30 * MINUTE);
    await home.restartHub({ downtime: 10 * MINUTE, offline: true });
    await home.advanceClockTo('2027-01-15T13:30Z');
    await home.restartHub();
    expect(getHourlyKwh(home)).toEqual({ [toIso('2027-01-15T12:00Z')]: 0.6, [toIso('2027-01-15T13:00Z')]: 0.3 });
  });

  it('takes one outbox entry for each hour of an outage', async () => {
    const home = await startWithLoad('outlet', 600);
    await home.disconnectHub();
    await home.advanceClock(90 * MINUTE);
    await home.restartHub();
    expect(home.getEntries('energy')).toHaveLength(2);
  });
});

describe('usage of an outlet with no meter', () => {
  it('is its watts over time, split at the hour', async () => {
    const home = await startWithLoad('doubleSocket', 2000, { startTime: '2027-01-15T12:45Z' });
    await home.advanceClock(45 * MINUTE);
    expect(getHourlyKwh(home)).toEqual({ [toIso('2027-01-15T12:00Z')]: 0.5, [toIso('2027-01-15T13:00Z')]: 1 });
  });

  it('excludes the downtime of the hub', async () => {
    const home = await startWithLoad('doubleSocket', 2000);
    await home.restartHub({ downtime: 2 * HOUR });
    await home.advanceClock(3 * MINUTE);
    expect(getHourlyKwh(home)).toEqual({ [toIso('2027-01-15T14:00Z')]: 0.1 });
  });

  it('stops at the first failed ping after it is unplugged', async () => {
    const home = await startWithLoad('doubleSocket', 600);
    home.devices[0].setPower(false);
    await home.advanceClock(40 * MINUTE);
    expect(getTotalKwh(home)).toBe(0.1);
  });

  it('under an untrusted clock is assigned to its hour once the time is known', async () => {
    const home = await startWithLoad('doubleSocket', 2000);
    home.systemClockError = -home.clock.now();
    await home.restartHub({ downtime: 2 * HOUR, offline: true });
    await home.advanceClock(3 * MINUTE);
    await home.connectHub();
    expect(getHourlyKwh(home)).toEqual({ [toIso('2027-01-15T14:00Z')]: 0.1 });
  });
});

describe('a watts reading', () => {
  it('is sent live and bypasses the outbox', async () => {
    const home = await startWithLoad('outlet', 600);
    expect(home.server.liveReports.at(-1)).toMatchObject({ attr: 'watts', value: 600 });
    expect(home.getReports(home.devices[0], 'watts')).toEqual([]);
  });

  it('that changed during an outage is sent on reconnection', async () => {
    const home = await startWithLoad('outlet', 600);
    await home.disconnectHub();
    await home.setDeviceState(home.devices[0], { watts: 45 });
    await home.connectHub();
    expect(home.server.liveReports.at(-1)).toMatchObject({ attr: 'watts', value: 45 });
  });
});
