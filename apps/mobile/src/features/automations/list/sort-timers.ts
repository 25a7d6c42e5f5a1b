import type { Timer } from '@porchlight/contract/automations';

const KIND_ORDER: Record<Timer['kind'], number> = { sunrise: 0, clock: 1, sunset: 2 };

function compareTimers(first: Timer, second: Timer): number {
  return KIND_ORDER[first.kind] - KIND_ORDER[second.kind]
    || (first.time ?? '').localeCompare(second.time ?? '')
    || first.offsetMin - second.offsetMin;
}

/** The order ignores `enabled` and `nextRun`, so a row stays in place when it is switched or has run. */
export function sortTimers(timers: Timer[]): Timer[] {
  return [...timers].sort(compareTimers);
}
