import type { Stack } from '@porchlight/dev/stack';
import { energyRoutes } from '@porchlight/contract/energy';
import { HOUR } from '@porchlight/contract/limits';
import { createSettableClock } from '@porchlight/dev/clock';
import { setUpHome } from '@porchlight/dev/homes';
import { startStack } from '@porchlight/dev/stack';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { storeSamples } from '../../src/features/energy/store-samples';

async function setUpOutlet(now: string, timeZone = 'Europe/Amsterdam') {
  const stack = await startStack({
    clock: createSettableClock({ start: now }),
  });
  onTestFinished(() => stack.close());
  const { owner, hub, devices } = await setUpHome(stack, {
    timeZone,
    devices: { Heater: 'outlet' },
  });
  return {
    stack,
    owner,
    hub,
    outlet: devices.Heater,
  };
}

/** Stores 0.1 kWh for each of `hourCount` hours. */
async function insertSamples(stack: Stack, deviceId: string, { from, hourCount }: { from: string; hourCount: number }) {
  await stack.db.execute(sql`insert into energy_samples
    select ${deviceId}, ${from}::timestamptz + make_interval(hours => n), 0.1 from generate_series(0, ${hourCount - 1}::int) n
    on conflict (device_id, hour_start) do update set kwh = excluded.kwh`);
}

describe('the summary', () => {
  it.each([
    {
      timeZone: 'Europe/Amsterdam',
      start: '2027-03-27T23:00:00.000Z',
      hourCount: 23,
      kwh: 2.3,
    },
    {
      timeZone: 'Europe/Amsterdam',
      start: '2027-10-30T22:00:00.000Z',
      hourCount: 25,
      kwh: 2.5,
    },
    {
      timeZone: 'Asia/Kolkata',
      start: '2027-01-14T18:30:00.000Z',
      hourCount: 24,
      kwh: 2.4,
    },
  ])('sums a day of $hourCount hours in $timeZone', async ({ timeZone, start, hourCount, kwh }) => {
    const shiftStart = (hours: number) => new Date(Date.parse(start) + hours * HOUR).toISOString();
    const { stack, owner, outlet } = await setUpOutlet(shiftStart(12), timeZone);
    await stack.stopHub([
      ...stack.hubs.values(),
    ][0]!);
    await insertSamples(stack, outlet.id, {
      from: shiftStart(-24),
      hourCount: 72,
    });

    const { hours, days, outlets } = await owner.call(energyRoutes.summary);

    expect(days.at(-1)).toEqual({
      start,
      end: shiftStart(hourCount),
    });
    expect(hours).toHaveLength(hourCount);
    expect(outlets[0]?.hours).toEqual(hours.map(() => ({ kwh: 0.1, sampleCount: 1 })));
    expect(outlets[0]?.days.slice(-3)).toEqual([
      null,
      { kwh: 2.4, sampleCount: 24 },
      { kwh, sampleCount: hourCount },
    ]);
  });

  it('books the running hour after midnight at +05:30 on the new day', async () => {
    const { stack, owner, hub, outlet } = await setUpOutlet('2027-01-14T12:00:00Z', 'Asia/Kolkata');
    await stack.setClock('2027-01-14T19:00:00Z');

    await hub.replay([
      {
        ieee: outlet.zigbeeIeee,
        attr: 'meterKwh',
        value: 0,
        ts: '2027-01-14T18:30:00Z',
      },
      { ieee: outlet.zigbeeIeee, attr: 'meterKwh', value: 0.5 },
    ]);

    const { outlets } = await owner.call(energyRoutes.summary);
    expect(outlets[0]?.days.slice(-2)).toEqual([
      null,
      { kwh: 0.5, sampleCount: 1 },
    ]);
    expect(outlets[0]?.hours.slice(0, 2)).toEqual([
      { kwh: 0.5, sampleCount: 1 },
      null,
    ]);
  });

  it('includes the hours that the hub kept while the server was unreachable', async () => {
    const { stack, owner, hub, outlet } = await setUpOutlet('2027-01-15T08:30:00Z');
    await hub.setFaults({ offline: true });
    for (const value of [0, 1, 2, 3]) {
      await hub.replay([
        { ieee: outlet.zigbeeIeee, attr: 'meterKwh', value },
      ]);
      await stack.setClock(stack.clock.now() + HOUR);
    }

    await hub.setFaults({});

    const { outlets } = await owner.call(energyRoutes.summary);
    expect(outlets[0]?.days.at(-1)).toEqual({
      kwh: expect.closeTo(3, 4),
      sampleCount: 4,
    });
  });
});

describe('the sample list', () => {
  it('includes `from`, excludes `to`, and accepts a UTC offset', async () => {
    const { stack, owner, outlet } = await setUpOutlet('2027-01-20T12:00:00Z');
    await insertSamples(stack, outlet.id, { from: '2027-01-15T00:00:00Z', hourCount: 5 });

    const { samples } = await owner.call(energyRoutes.list, {
      query: { from: '2027-01-15T02:00:00+01:00', to: '2027-01-15T03:00:00Z' },
    });

    expect(samples).toEqual(['01', '02'].map(hour => ({ deviceId: outlet.id, hourStart: `2027-01-15T${hour}:00:00.000Z`, kwh: 0.1 })));
  });

  it('covers the last 30 local days by default', async () => {
    const { owner } = await setUpOutlet('2027-04-10T12:00:00Z');

    expect(await owner.call(energyRoutes.list, {
      query: { from: '', to: '' },
    })).toMatchObject({ from: '2027-03-11T23:00:00.000Z', to: '2027-04-10T22:00:00.000Z' });
  });

  it('rejects a `from` that is later than `to`', async () => {
    const { owner } = await setUpOutlet('2027-01-20T12:00:00Z');

    await expect(owner.call(energyRoutes.list, {
      query: { from: '2027-01-16T00:00:00Z', to: '2027-01-15T00:00:00Z' },
    })).rejects.toMatchObject({ status: 400, field: 'from' });
  });

  it('rejects a range of more than 80,000 samples', async () => {
    const { stack, owner, outlet } = await setUpOutlet('2027-01-20T12:00:00Z');
    await insertSamples(stack, outlet.id, { from: '2010-01-01T00:00:00Z', hourCount: 80_001 });

    await expect(owner.call(energyRoutes.list, {
      query: { from: '2010-01-01T00:00:00Z' },
    })).rejects.toThrow('shorter range');
  });
});

it('returns no samples of another home', async () => {
  const { stack, outlet } = await setUpOutlet('2027-01-20T12:00:00Z');
  await insertSamples(stack, outlet.id, { from: '2027-01-20T00:00:00Z', hourCount: 5 });
  const { owner: neighbour } = await setUpHome(stack);

  expect((await neighbour.call(energyRoutes.list, {
    query: { deviceId: outlet.id },
  })).samples).toEqual([]);
  expect((await neighbour.call(energyRoutes.summary)).outlets).toEqual([]);
});

it('keeps an hour\'s total when a restored hub reports a lower one', async () => {
  const { stack, owner, outlet } = await setUpOutlet('2027-01-20T12:00:00Z');
  const hour = {
    type: 'energy',
    ieee: outlet.zigbeeIeee,
    endpoint: outlet.endpoint,
    deviceId: outlet.id,
    hourStart: '2027-01-20T08:00:00Z',
  } as const;

  for (const kwh of [0.5, 0.1]) {
    await storeSamples(stack.db, [
      { ...hour, kwh },
    ]);
  }

  expect((await owner.call(energyRoutes.list, {
    query: { to: '2027-01-20T09:00:00Z' },
  })).samples).toMatchObject([
    { kwh: 0.5 },
  ]);
});
