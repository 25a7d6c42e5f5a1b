import { HOUR, MINUTE, SECOND } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { buildRule, buildTimer, toIso } from './support/config';
import { startTestHome } from './support/test-home';

/** At 06:30 local time: timers at 07:00 and 19:00, one door rule without a window and one with. */
async function startWithAutomations() {
  const home = await startTestHome(['light', 'light', 'light', 'contact'], { startTime: '2027-01-15T06:30+01:00' });
  const [timerLight, ruleLight, windowLight, door] = home.devices;
  await home.updateConfig({
    timers: ['07:00', '19:00'].map(time => buildTimer({
      time,
      targets: [timerLight],
    })),
    rules: [
      buildRule(door, {
        event: 'open',
        targets: [ruleLight],
      }),
      buildRule(door, {
        event: 'open',
        targets: [windowLight],
        windowStart: '00:00',
        windowEnd: '23:59',
      }),
    ],
  });
  return { home, ruleLight, door };
}

describe('a hub that starts in 1970 at 18:45 with no server', () => {
  async function bootIn1970() {
    const setup = await startWithAutomations();
    setup.home.systemClockError = -Date.parse('2027-01-15T18:45+01:00');
    await setup.home.restartHub({ downtime: 12.25 * HOUR, offline: true });
    return setup;
  }

  it('runs only the rules that have no window', async () => {
    const { home, ruleLight, door } = await bootIn1970();
    await home.setDeviceState(door, { contactOpen: true });
    await home.advanceClock(HOUR);
    expect(home.sentChanges).toMatchObject([
      { ieee: ruleLight.ieee },
    ]);
  });

  it('fires the 19:00 timer and no backlog after its clock steps to 18:50', async () => {
    const { home } = await bootIn1970();
    await home.advanceClock(5 * MINUTE);
    home.systemClockError = 0;
    await home.advanceClock(15 * MINUTE);
    expect(home.sentChanges).toMatchObject([
      {
        at: toIso('2027-01-15T19:00+01:00'),
      },
    ]);
  });

  it('corrects the timestamps of its reports when its clock steps', async () => {
    const { home, door } = await bootIn1970();
    await home.advanceClock(2 * MINUTE);
    await home.setDeviceState(door, { contactOpen: true });
    await home.advanceClock(3 * MINUTE);
    home.systemClockError = 0;
    await home.advanceClock(MINUTE);
    await home.connectHub();
    expect(home.getReports(door, 'contactOpen').at(-1).ts).toBe(toIso('2027-01-15T18:47+01:00'));
  });

  it('keeps the order and spacing of reports from two such runs', async () => {
    const { home, door } = await bootIn1970();
    await home.setDeviceState(door, { contactOpen: true });
    await home.advanceClock(MINUTE);
    await home.restartHub({ offline: true });
    await home.setDeviceState(door, { contactOpen: false });
    await home.advanceClock(MINUTE);
    await home.connectHub();
    expect(home.getReports(door, 'contactOpen').slice(-2)).toMatchObject([
      {
        value: true,
        ts: toIso('2027-01-15T18:45+01:00'),
      },
      {
        value: false,
        ts: toIso('2027-01-15T18:46+01:00'),
      },
    ]);
  });
});

describe('a hub whose clock resumes from a 6 h power cut with no server', () => {
  /** Reboots with the system clock `lead` ms after its value at shutdown. Returns the clock's value at boot. */
  async function rebootWithResumedClock(home, lead = 50 * SECOND) {
    const unsyncedBootTime = home.clock.now() + home.systemClockError + lead - 20 * SECOND;
    home.systemClockError += lead - 6 * HOUR;
    await home.restartHub({ downtime: 6 * HOUR, offline: true, unsyncedBootTime });
    return unsyncedBootTime;
  }

  async function expectNoTimerForAnHour(home) {
    await home.advanceClock(HOUR);
    expect(home.sentChanges).toEqual([]);
  }

  it.each([-10 * MINUTE, 50 * SECOND])('fires no timer when the clock resumes %i ms from the shutdown', async (lead) => {
    const { home } = await startWithAutomations();
    await rebootWithResumedClock(home, lead);
    await expectNoTimerForAnHour(home);
  });

  it('fires no timer after its process restarts', async () => {
    const { home } = await startWithAutomations();
    const unsyncedBootTime = await rebootWithResumedClock(home);
    await home.advanceClock(10 * MINUTE);
    await home.restartHub({ offline: true, unsyncedBootTime });
    await expectNoTimerForAnHour(home);
  });

  it('fires no timer after further power cuts', async () => {
    const { home } = await startWithAutomations();
    for (let count = 0; count < 4; count++) {
      await rebootWithResumedClock(home);
      await home.advanceClock(5 * MINUTE);
    }
    await expectNoTimerForAnHour(home);
  });

  it('does not mistake a 30 s event loop stall for a clock step', async () => {
    const { home } = await startWithAutomations();
    await rebootWithResumedClock(home);
    await home.setClock(home.clock.now() + 30 * SECOND);
    await expectNoTimerForAnHour(home);
  });

  it('fires timers by the server time once it has connected', async () => {
    const { home } = await startWithAutomations();
    await rebootWithResumedClock(home);
    await home.connectHub();
    await home.disconnectHub();
    await home.setClock('2027-01-15T18:59+01:00');
    await home.advanceClock(2 * MINUTE);
    expect(home.sentChanges).toMatchObject([
      {
        at: toIso('2027-01-15T19:00+01:00'),
      },
    ]);
  });
});
