import type { PickOption } from '@/components/ui';
import zones from '@vvo/tzdb/raw-time-zones.json';

export function formatTimeZone(zone: string): string {
  return zone.replaceAll('_', ' ');
}

/** Searchable by IANA name, country, main cities, abbreviation, and the aliases in `group`. */
export const TIME_ZONE_OPTIONS: PickOption<string>[] = zones
  .map(zone => ({
    value: zone.name,
    label: formatTimeZone(zone.name),
    detail: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: [
      ...zone.mainCities,
      ...zone.group,
      zone.abbreviation,
    ].join(' '),
  }))
  .sort((first, second) => (first.value < second.value
    ? -1
    : 1));
