import { readFileSync } from 'node:fs';
import { MINUTE } from '@porchlight/contract/limits';
import { hubIdOf } from '@porchlight/domain/hub-id';
import Database from 'libsql';
import { describe, expect, it } from 'vitest';
import { getStorePath } from '../src/host/data-directory';
import { toIso } from './support/config';
import { createTestHome } from './support/test-home';

/** Starts a hub on the fixture, one minute after the fixture's hub stopped. */
async function startFromFixture(name) {
  const home = await createTestHome(['light', 'outlet', 'motion'], { startTime: '2027-01-15T12:02Z' });
  const [light, outlet, sensor] = home.devices;
  light.setQuietly({ on: true, ctKelvin: 3000 });
  outlet.setQuietly({ on: true });
  const db = new Database(getStorePath(home.dataDir));
  db.exec(readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8'));
  db.close();
  await home.startHub();
  return { home, light, outlet, sensor };
}

describe.each(['store-v1.sql'])('a hub started on %s', (name) => {
  it('keeps its ID', async () => {
    const { home } = await startFromFixture(name);
    expect(home.hub.id).toBe(hubIdOf('0'.repeat(64)));
  });

  it('recognises its devices', async () => {
    const { home } = await startFromFixture(name);
    expect(home.getEntries('joined')).toEqual([]);
  });

  it('delivers the stored outbox', async () => {
    const { home, sensor } = await startFromFixture(name);
    expect(home.getReports(sensor, 'motion')).toMatchObject([
      {
        value: true,
        ts: toIso('2027-01-15T12:01Z'),
      },
      { value: false },
    ]);
  });

  it('completes the stored countdowns without repeating the last timer run', async () => {
    const { home } = await startFromFixture(name);
    home.clearRecordings();
    await home.advanceClock(10 * MINUTE);
    expect(home.getEntries('firing')).toMatchObject([
      {
        cause: { type: 'rule', event: 'noMotion' },
        ts: toIso('2027-01-15T12:06Z'),
      },
      {
        cause: { type: 'offAfter' },
        ts: toIso('2027-01-15T12:11Z'),
      },
    ]);
  });

  it('keeps a manual colour that disabled natural lighting', async () => {
    const { home, light } = await startFromFixture(name);
    await home.advanceClock(MINUTE);
    expect(light.state.ctKelvin).toBe(3000);
  });

  it('continues the energy total of the current hour', async () => {
    const { home, outlet } = await startFromFixture(name);
    await home.setDeviceState(outlet, { meterKwh: 10.3 });
    expect(home.getEntries('energy')).toMatchObject([
      {
        hourStart: toIso('2027-01-15T12:00Z'),
        kwh: 0.3,
      },
    ]);
  });
});
