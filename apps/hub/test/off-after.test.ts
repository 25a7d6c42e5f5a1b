import { HOUR, MINUTE, SECOND } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { toIso } from './support/config';
import { startTestHome } from './support/test-home';

async function startTenMinuteCountdown() {
  const home = await startTestHome(['outlet']);
  const [outlet] = home.devices;
  await home.sendSetting(outlet, 'onoff', true);
  await home.sendSetting(outlet, 'offAfter', 10);
  return { home, outlet };
}

describe('an offAfter countdown', () => {
  it('reports offAt, and clears it at the end', async () => {
    const { home, outlet } = await startTenMinuteCountdown();
    await home.advanceClock(10 * MINUTE);
    expect(home.getReports(outlet, 'offAt').map(report => report.value)).toEqual([
      toIso('2027-01-15T12:10Z'),
      null,
    ]);
  });

  it('fires once and on time across restarts with no server', async () => {
    const { home, outlet } = await startTenMinuteCountdown();
    await home.restartHub({ downtime: 4 * MINUTE, offline: true });
    await home.advanceClockTo('2027-01-15T12:11Z');
    await home.restartHub();
    await home.advanceClock(MINUTE);
    expect(outlet.state.on).toBe(false);
    expect(home.getEntries('firing')).toMatchObject([
      {
        cause: { type: 'offAfter' },
        ts: toIso('2027-01-15T12:10Z'),
      },
    ]);
  });

  it('fires at start-up if it expired while the hub was down', async () => {
    const { home, outlet } = await startTenMinuteCountdown();
    await home.restartHub({ downtime: HOUR, offline: true });
    await home.advanceClock(SECOND);
    expect(outlet.state.on).toBe(false);
  });

  it('waits for a coordinator that is unplugged when it expires', async () => {
    const { home, outlet } = await startTenMinuteCountdown();
    home.radio.setPlugged(false);
    await home.advanceClock(20 * MINUTE);
    home.radio.setPlugged(true);
    await home.advanceClock(SECOND);
    expect(outlet.state.on).toBe(false);
  });

  it.each([
    ['offAfter', 0],
    ['onoff', false],
  ])('is cancelled by %s %s', async (cluster, value) => {
    const { home, outlet } = await startTenMinuteCountdown();
    await home.sendSetting(outlet, cluster, value);
    await home.setDeviceState(outlet, { on: true });
    await home.advanceClock(11 * MINUTE);
    expect(outlet.state.on).toBe(true);
    expect(home.getReportedValue(outlet, 'offAt')).toBeNull();
  });
});
