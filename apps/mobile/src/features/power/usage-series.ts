import type { Device } from '@porchlight/contract/devices';
import type { EnergySummary, Interval } from '@porchlight/contract/energy';
import { HOUR } from '@porchlight/contract/limits';

export const PERIODS = ['today', 'week', 'month'] as const;
export type Period = typeof PERIODS[number];

/** `kwh` is null for an interval without samples. */
export type UsagePoint = Interval & { kwh: number | null; missingHourCount: number };

const DAYS_PER_WEEK = 7;

function sumOrNull(values: (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length > 0
    ? knownValues.reduce((total, value) => total + value)
    : null;
}

/** The combined usage of `outlets`: by hour for today, and otherwise by day. */
export function buildSeries(summary: EnergySummary, outlets: Device[], period: Period): UsagePoint[] {
  const resolution = period === 'today'
    ? 'hours'
    : 'days';
  const selectedOutlets = summary.outlets.filter(({ deviceId }) => outlets.some(outlet => outlet.id === deviceId));
  const series = summary[resolution].map((interval, index) => {
    const usages = selectedOutlets.flatMap(outlet => outlet[resolution][index] ?? []);
    const hourCount = Math.ceil((Date.parse(interval.end) - Date.parse(interval.start)) / HOUR);
    const recordedHourCount = Math.max(0, ...usages.map(usage => usage.sampleCount));
    return {
      ...interval,
      kwh: sumOrNull(usages.map(usage => usage.kwh)),
      missingHourCount: Math.max(0, hourCount - recordedHourCount),
    };
  });
  return period === 'week'
    ? series.slice(-DAYS_PER_WEEK)
    : series;
}

export function sumKwh(series: UsagePoint[]): number | null {
  return sumOrNull(series.map(point => point.kwh));
}

/** The last reading of an offline outlet is stale, so it is excluded. */
export function sumWatts(outlets: Device[]): number | null {
  return sumOrNull(outlets.filter(outlet => outlet.online).map(outlet => outlet.state.watts));
}
