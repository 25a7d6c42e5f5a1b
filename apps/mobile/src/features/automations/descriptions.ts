import type { Rule, Schedule, Timer } from '@porchlight/contract/automations';
import type { Snapshot } from '@porchlight/contract/homes';
import type { Effect } from './automation-types';
import { i18n } from '@/lib/i18n';
import { WEEKDAY_ORDER } from './automation-types';

type NamedRecords = Pick<Snapshot, 'devices' | 'scenes'>;

const MAX_LISTED_TARGETS = 3;
const DAY_SET_NAMES: Record<string, 'everyDay' | 'weekdays' | 'weekends' | undefined> = {
  '1,2,3,4,5,6,0': 'everyDay',
  '1,2,3,4,5': 'weekdays',
  '6,0': 'weekends',
};

const t = i18n.getFixedT(null, 'automations');

/** Hermes has no `Intl.ListFormat`. */
function formatList(items: string[]): string {
  if (items.length <= 1)
    return items.join('');
  return t('sentence.list', {
    leading: items.slice(0, -1).join(', '),
    last: items.at(-1),
  });
}

export function describeTargets(targetIds: string[], devices: Snapshot['devices']): string {
  const names = targetIds.flatMap(id => devices.find(device => device.id === id)?.name ?? []);
  if (names.length <= MAX_LISTED_TARGETS)
    return formatList(names);
  const listedNames = names.slice(0, MAX_LISTED_TARGETS - 1);
  return formatList([
    ...listedNames,
    t('sentence.more', { count: names.length - listedNames.length }),
  ]);
}

export function describeDays(days: number[]): string {
  const orderedDays = WEEKDAY_ORDER.filter(day => days.includes(day));
  const daySetName = DAY_SET_NAMES[orderedDays.join()];
  if (daySetName)
    return t(`sentence.${daySetName}`);
  const nameStyle = orderedDays.length > 2
    ? 'short'
    : 'plural';
  return t('sentence.onDays', {
    days: formatList(orderedDays.map(day => t(`weekday.${nameStyle}.${day}`))),
  });
}

export function describeDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0)
    return t('duration.minutes', { minutes });
  return t(minutes === 0
    ? 'duration.hours'
    : 'duration.hoursAndMinutes', { hours, minutes });
}

function describeTime({ kind, time, offsetMin }: Schedule): string {
  if (kind === 'clock')
    return t('sentence.at', { time });
  const sunEvent = t(`sentence.${kind}`);
  if (offsetMin === 0)
    return t('sentence.at', { time: sunEvent });
  return t(offsetMin < 0
    ? 'sentence.before'
    : 'sentence.after', {
    duration: describeDuration(Math.abs(offsetMin)),
    sunEvent,
  });
}

function describeEffect({ action, targets, sceneId }: Effect, { devices, scenes }: NamedRecords): string {
  if (action === 'scene')
    return t('sentence.effect.scene', { scene: scenes.find(scene => scene.id === sceneId)?.name ?? t('sentence.deletedScene') });
  return t(`sentence.effect.${action}`, { targets: describeTargets(targets, devices) || t('sentence.deletedDevice') });
}

export function describeTimer(timer: Timer, records: NamedRecords): string {
  return t('sentence.timer', {
    days: describeDays(timer.days),
    time: describeTime(timer),
    effect: describeEffect(timer, records),
  });
}

export function describeRule(rule: Rule, records: NamedRecords): string {
  const sensor = records.devices.find(device => device.id === rule.sensorId)?.name ?? t('sentence.deletedSensor');
  const trigger = t(`sentence.trigger.${rule.event}`, { sensor, minutes: rule.noMotionMin });
  const effect = describeEffect(rule, records);
  if (rule.thenOffMin === null)
    return t('sentence.rule', { trigger, effect });
  return t('sentence.ruleThenOff', { trigger, effect, minutes: rule.thenOffMin });
}
