import type { EnergySummary, Interval, Usage } from '@porchlight/contract/energy';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { and, count, sql } from 'drizzle-orm';
import { listHistoryDays, listHoursOfDay } from './intervals';
import { energySamples, isSampleOfHome } from './tables';
import { getTimeZone } from './time-zone';

function createGaps(intervals: Interval[]): Usage[] {
  return intervals.map(() => null);
}

/** Maps each device id to its usage in each of `intervals`, which must be consecutive. */
async function sumByInterval(db: Queries, homeId: string, intervals: Interval[]): Promise<Map<string, Usage[]>> {
  const { deviceId, hourStart, kwh } = energySamples;
  const starts = intervals.map(interval => interval.start);
  const rows = await db
    .select({
      deviceId,
      index: sql<number>`width_bucket(${hourStart}, ${sql.param(starts)}::timestamptz[]) - 1`.as('interval_index'),
      kwh: sql`sum(${kwh}::numeric)`.mapWith(Number),
      sampleCount: count(),
    })
    .from(energySamples)
    .where(and(isSampleOfHome(homeId), sql`${hourStart} >= ${starts[0]} and ${hourStart} < ${intervals.at(-1)?.end}`))
    .groupBy(row => [row.deviceId, row.index]);

  const usageByDevice = new Map<string, Usage[]>();
  for (const { deviceId, index, ...usage } of rows)
    usageByDevice.set(deviceId, (usageByDevice.get(deviceId) ?? createGaps(intervals)).with(index, usage));
  return usageByDevice;
}

export async function summariseEnergy({ db, clock }: Context, homeId: string): Promise<EnergySummary> {
  const timeZone = await getTimeZone(db, homeId);
  const now = clock.now();
  const hours = listHoursOfDay(now, timeZone);
  const days = listHistoryDays(now, timeZone);
  const [hourlyUsage, dailyUsage] = await Promise.all([
    sumByInterval(db, homeId, hours),
    sumByInterval(db, homeId, days),
  ]);
  const outlets = Array.from(dailyUsage, ([deviceId, usage]) => ({ deviceId, hours: hourlyUsage.get(deviceId) ?? createGaps(hours), days: usage }));
  return { hours, days, outlets };
}
