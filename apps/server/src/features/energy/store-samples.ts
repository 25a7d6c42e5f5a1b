import type { EntryOf } from '@porchlight/contract/hub-outbox';
import type { Queries } from '../../database/connect';
import { sql } from 'drizzle-orm';
import { energySamples } from './tables';

export type HourTotal = EntryOf<'energy'> & { deviceId: string };

/** Each is its hour's running total. A restored or replaced hub restarts that total, so a stored value never decreases. */
export async function storeSamples(tx: Queries, totals: HourTotal[]): Promise<void> {
  const latest = new Map(totals.map(total => [`${total.deviceId}/${Date.parse(total.hourStart)}`, total]));
  await tx
    .insert(energySamples)
    .values(Array.from(latest.values(), ({ deviceId, hourStart, kwh }) => ({
      deviceId,
      hourStart: new Date(hourStart).toISOString(),
      kwh,
    })))
    .onConflictDoUpdate({
      target: [energySamples.deviceId, energySamples.hourStart],
      set: { kwh: sql`greatest(${energySamples.kwh}, excluded.kwh)` },
    });
}

/** Adds one device's hours to another's. */
export async function moveSamples(tx: Queries, from: string, to: string): Promise<void> {
  await tx
    .insert(energySamples)
    .select(sql`select ${to}, hour_start, kwh from ${energySamples} where device_id = ${from}`)
    .onConflictDoUpdate({
      target: [energySamples.deviceId, energySamples.hourStart],
      set: { kwh: sql`${energySamples.kwh} + excluded.kwh` },
    });
}
