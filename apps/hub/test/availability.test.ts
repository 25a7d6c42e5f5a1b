import { DAY, HOUR, MINUTE, TIMINGS } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { toIso } from './support/config';
import { startTestHome } from './support/test-home';

/** Uses 5-minute jumps, because a tick for each second of several days is slow. */
async function skipTime(home, duration) {
  for (let elapsed = 0; elapsed < duration; elapsed += 5 * MINUTE)
    await home.setClock(home.clock.now() + 5 * MINUTE);
}

function getOfflineTimes(home, device) {
  return home.getReports(device, 'online').filter(report => !report.value).map(report => report.ts);
}

describe('a battery sensor that checks in every 55 min', () => {
  it('is reported online at intervals under 30 min for 48 h', async () => {
    const home = await startTestHome(['contact']);
    const [sensor] = home.devices;
    await skipTime(home, 48 * HOUR);
    const times = [
      ...home.getReports(sensor, 'online').map(report => Date.parse(report.ts)),
      home.clock.now(),
    ];
    const intervals = times.slice(1).map((time, index) => time - times[index]);
    expect(getOfflineTimes(home, sensor)).toEqual([]);
    expect(Math.max(...intervals)).toBeLessThan(TIMINGS.deviceSilence);
  });

  it('is reported offline once, 25 h after its last check-in', async () => {
    const home = await startTestHome(['contact']);
    const [sensor] = home.devices;
    await skipTime(home, 55 * MINUTE);
    sensor.setPower(false);
    await skipTime(home, 27 * HOUR);
    expect(getOfflineTimes(home, sensor)).toEqual([
      toIso('2027-01-16T13:55Z'),
    ]);
  });
});

describe('a mains device', () => {
  it('is reported offline 30 min after it loses power', async () => {
    const home = await startTestHome(['light']);
    home.devices[0].setPower(false);
    await home.advanceClock(HOUR);
    expect(getOfflineTimes(home, home.devices[0])).toEqual([
      toIso('2027-01-15T12:30Z'),
    ]);
  });

  it('is reported online as soon as its power returns', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    light.setPower(false);
    await skipTime(home, HOUR);
    light.setPower(true);
    await home.flushMessages();
    expect(home.getReports(light, 'online').slice(-2)).toMatchObject([
      { value: false },
      { value: true },
    ]);
  });

  it('stays online without reports if it answers pings', async () => {
    const home = await startTestHome(['silentBulb']);
    await skipTime(home, 2 * HOUR);
    expect(getOfflineTimes(home, home.devices[0])).toEqual([]);
  });
});

describe('downtime of the hub', () => {
  it.each(['light', 'contact'])('does not count as silence of a %s', async (kind) => {
    const home = await startTestHome([kind]);
    await home.advanceClock(MINUTE);
    await home.restartHub({ downtime: 3 * DAY });
    await home.advanceClock(15 * MINUTE);
    expect(getOfflineTimes(home, home.devices[0])).toEqual([]);
  });
});
