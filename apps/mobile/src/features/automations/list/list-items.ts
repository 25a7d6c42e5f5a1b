import type { Rule, Timer } from '@porchlight/contract/automations';
import type { AutomationType } from '../automation-types';

export type ListItem
  = | { type: 'heading'; key: string; automationType: AutomationType; count: number }
    | { type: 'timer'; key: string; timer: Timer }
    | { type: 'rule'; key: string; rule: Rule };

const KIND_ORDER: Record<Timer['kind'], number> = { sunrise: 0, clock: 1, sunset: 2 };

/** Ignores `enabled` and `nextRun`, so a row keeps its position when it is switched or has run. */
function compareTimers(first: Timer, second: Timer): number {
  return KIND_ORDER[first.kind] - KIND_ORDER[second.kind]
    || (first.time ?? '').localeCompare(second.time ?? '')
    || first.offsetMin - second.offsetMin;
}

/** Returns no items, not even headings, if there are no automations. */
export function createListItems(timers: Timer[], rules: Rule[]): ListItem[] {
  if (timers.length + rules.length === 0)
    return [];
  return [
    {
      type: 'heading',
      key: 'timers',
      automationType: 'timer',
      count: timers.length,
    },
    ...[...timers].sort(compareTimers).map((timer): ListItem => ({ type: 'timer', key: timer.id, timer })),
    {
      type: 'heading',
      key: 'rules',
      automationType: 'rule',
      count: rules.length,
    },
    ...rules.map((rule): ListItem => ({ type: 'rule', key: rule.id, rule })),
  ];
}
