import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { AMSTERDAM, buildScene, buildTimer, toAddress, toIso } from './support/config';
import { startTestHome } from './support/test-home';

async function startWithTimer(startTime, fields) {
  const home = await startTestHome(['light'], { startTime });
  await home.updateConfig({
    timers: [
      buildTimer({ targets: home.devices, ...fields }),
    ],
  });
  return home;
}

describe('a timer', () => {
  it('fires at 07:00 in the time zone of the home', async () => {
    const home = await startWithTimer('2027-07-01T04:58Z', { time: '07:00' });
    await home.advanceClock(10 * MINUTE);
    expect(home.getReports(home.devices[0], 'on').at(-1)).toMatchObject({
      value: true,
      source: 'timer',
      ts: toIso('2027-07-01T05:00Z'),
    });
  });

  it('records a firing with its cause, its scene and the failed devices', async () => {
    const home = await startTestHome(['light', 'light'], { startTime: '2027-07-01T04:59Z' });
    const scene = buildScene(home.devices, { level: 70 });
    const timer = buildTimer({ time: '07:00', scene });
    await home.updateConfig({
      scenes: [scene],
      timers: [timer],
    });
    home.devices[1].setPower(false);
    await home.advanceClock(2 * MINUTE);
    expect(home.getEntries('firing')).toMatchObject([
      {
        cause: { type: 'timer', id: timer.id, time: '07:00' },
        sceneId: scene.id,
        failed: [
          toAddress(home.devices[1]),
        ],
        ts: toIso('2027-07-01T05:00Z'),
      },
    ]);
  });

  it('at a time that daylight saving skips fires once, at the transition', async () => {
    const home = await startWithTimer('2027-03-28T00:20Z', { time: '02:30' });
    await home.advanceClockTo('2027-03-28T01:40Z');
    expect(home.getFiringTimes()).toEqual([
      toIso('2027-03-28T01:00Z'),
    ]);
  });

  it('at a time that daylight saving repeats fires the first time only, across a restart', async () => {
    const home = await startWithTimer('2027-10-31T00:20Z', { time: '02:30' });
    await home.advanceClockTo('2027-10-31T01:10Z');
    await home.restartHub();
    await home.advanceClockTo('2027-10-31T01:40Z');
    expect(home.getFiringTimes()).toEqual([
      toIso('2027-10-31T00:30Z'),
    ]);
  });

  it('for Friday sunset + 120 fires once, early on Saturday', async () => {
    const home = await startWithTimer('2027-06-25T21:50Z', {
      kind: 'sunset',
      offsetMin: 120,
      days: [5],
    });
    await home.advanceClockTo('2027-06-25T22:20Z');
    await home.setClock('2027-06-26T21:50Z');
    await home.advanceClockTo('2027-06-26T22:20Z');
    expect(home.getFiringTimes()).toEqual([
      expect.stringMatching(/^2027-06-25T22:0[678]/),
    ]);
  });

  it('does not repeat when the home is moved west just after sunset', async () => {
    const home = await startWithTimer('2027-06-25T20:00Z', { kind: 'sunset' });
    await home.advanceClockTo('2027-06-25T20:09Z');
    await home.updateConfig({
      place: { ...AMSTERDAM, lon: 3.9 },
    });
    await home.advanceClock(10 * MINUTE);
    expect(home.getFiringTimes()).toHaveLength(1);
  });

  it('does not repeat after a restart within the grace period', async () => {
    const home = await startWithTimer('2027-01-15T17:59Z', { time: '19:00' });
    await home.advanceClock(MINUTE + SECOND);
    await home.restartHub();
    await home.advanceClock(6 * MINUTE);
    expect(home.getFiringTimes()).toHaveLength(1);
  });

  it('does not repeat when the clock is set back by minutes', async () => {
    const home = await startWithTimer('2027-01-15T17:59Z', { time: '19:00' });
    await home.advanceClock(2 * MINUTE);
    await home.setClock('2027-01-15T17:58Z');
    await home.advanceClock(5 * MINUTE);
    expect(home.getFiringTimes()).toHaveLength(1);
  });

  it('keeps firing when the clock is set back by months', async () => {
    const home = await startWithTimer('2027-07-01T16:59Z', {
      time: '19:00',
      since: toIso('2027-07-01'),
    });
    await home.advanceClock(2 * MINUTE);
    await home.setClock('2027-01-15T17:59Z');
    await home.advanceClock(2 * MINUTE);
    expect(home.getFiringTimes()).toEqual([
      toIso('2027-07-01T17:00Z'),
      toIso('2027-01-15T18:00Z'),
    ]);
  });

  it('does not fire for a time before it was saved', async () => {
    const home = await startWithTimer('2027-01-15T18:02Z', {
      time: '19:00',
      since: toIso('2027-01-15T18:02Z'),
    });
    await home.advanceClock(MINUTE);
    expect(home.getFiringTimes()).toEqual([]);
  });
});

describe('timers that were due while the hub was down', () => {
  it.each([
    [4, 1],
    [6, 0],
  ])('%i min ago fire %i times', async (minutesLate, expectedCount) => {
    const home = await startWithTimer('2027-01-15T17:59Z', { time: '19:00' });
    await home.restartHub({ downtime: (1 + minutesLate) * MINUTE, offline: true });
    await home.advanceClock(MINUTE);
    expect(home.sentChanges).toHaveLength(expectedCount);
  });

  it('fire in the order of their times', async () => {
    const home = await startTestHome(['light'], { startTime: '2027-01-15T17:59Z' });
    const targets = home.devices;
    await home.updateConfig({
      timers: [
        buildTimer({ time: '19:02', action: 'off', targets }),
        buildTimer({ time: '19:00', targets }),
      ],
    });
    await home.restartHub({ downtime: 5 * MINUTE, offline: true });
    await home.advanceClock(SECOND);
    expect(home.sentChanges.map(({ change }) => change.on)).toEqual([true, false]);
  });
});
