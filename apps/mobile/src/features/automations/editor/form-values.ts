// An editor keeps the values of hidden fields, so that switching an option back restores them. These functions clear
// them before saving, along with references to records that were deleted while the editor was open.
import type { Rule, RuleFields, Timer, TimerFields } from '@porchlight/contract/automations';
import type { DeviceType } from '@porchlight/contract/devices';
import type { Snapshot } from '@porchlight/contract/homes';
import type { Effect } from '../automation-types';

type HomeRecords = Pick<Snapshot, 'devices' | 'scenes'>;

export type TimerValues = Omit<TimerFields, 'enabled' | 'time'> & { time: string };
export type RuleValues = Omit<RuleFields, 'enabled'>;

const EMPTY_EFFECT: Effect = { action: 'on', targets: [], sceneId: null };
const NEW_TIMER: TimerValues = {
  ...EMPTY_EFFECT,
  kind: 'clock',
  time: '07:00',
  offsetMin: 0,
  days: [0, 1, 2, 3, 4, 5, 6],
};
const NEW_RULE: RuleValues = {
  ...EMPTY_EFFECT,
  sensorId: null,
  event: 'motion',
  noMotionMin: null,
  thenOffMin: null,
  windowStart: null,
  windowEnd: null,
  awayOnly: false,
};

/** The events that each type of sensor can trigger. The first is the default. */
export const SENSOR_EVENTS: Partial<Record<DeviceType, [Rule['event'], ...Rule['event'][]]>> = {
  motion: ['motion', 'noMotion'],
  contact: ['open', 'close'],
};

export function getInitialTimerValues(timer?: Timer): TimerValues {
  const { action, targets, sceneId, kind, time, offsetMin, days } = timer ?? NEW_TIMER;
  return {
    action,
    targets,
    sceneId,
    kind,
    time: time ?? NEW_TIMER.time,
    offsetMin,
    days,
  };
}

export function getInitialRuleValues(rule?: Rule): RuleValues {
  const { action, targets, sceneId, sensorId, event, noMotionMin, thenOffMin, windowStart, windowEnd, awayOnly } = rule ?? NEW_RULE;
  return {
    action,
    targets,
    sceneId,
    sensorId,
    event,
    noMotionMin,
    thenOffMin,
    windowStart,
    windowEnd,
    awayOnly,
  };
}

export function supportsThenOff({ event, action }: RuleValues): boolean {
  return event === 'motion' && action !== 'off';
}

function normalizeEffect({ action, targets, sceneId }: Effect, { devices, scenes }: HomeRecords): Effect {
  if (action === 'scene')
    return { action, targets: [], sceneId: scenes.find(scene => scene.id === sceneId)?.id ?? null };
  return {
    action,
    targets: targets.filter(id => devices.some(device => device.id === id)),
    sceneId: null,
  };
}

export function normalizeTimerValues(values: TimerValues, records: HomeRecords): TimerValues {
  return {
    ...values,
    ...normalizeEffect(values, records),
  };
}

export function normalizeRuleValues(values: RuleValues, records: HomeRecords): RuleValues {
  return {
    ...values,
    ...normalizeEffect(values, records),
    sensorId: records.devices.find(device => device.id === values.sensorId)?.id ?? null,
    thenOffMin: supportsThenOff(values)
      ? values.thenOffMin
      : null,
  };
}
