import type { Route } from './route';
import * as z from 'zod';
import { LIMITS } from './limits';
import { clockTimeInput } from './typed-input';
import { idParams, idSchema, instantSchema, targetIdsInput } from './values';

export const actionSchema = z.enum(['on', 'off', 'scene']);
const quietMinutes = z.int().min(1).max(LIMITS.noMotionMin);

/** When a timer fires. Weekday 0 is Sunday. */
export const scheduleSchema = z.object({
  kind: z.enum(['clock', 'sunrise', 'sunset']),
  time: clockTimeInput.nullable(),
  offsetMin: z.int().min(-LIMITS.sunOffsetMin).max(LIMITS.sunOffsetMin),
  days: z.array(z.int().min(0).max(6)).max(50).overwrite(days => [
    ...new Set(days),
  ].sort()).min(1, 'Choose at least one day'),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** When a rule fires. */
export const triggerSchema = z.object({
  event: z.enum(['motion', 'open', 'close', 'noMotion']),
  noMotionMin: quietMinutes.nullable(),
  /** For a motion rule: switch its lights off again after this long without motion. */
  thenOffMin: quietMinutes.nullable(),
  windowStart: clockTimeInput.nullable(),
  windowEnd: clockTimeInput.nullable(),
  awayOnly: z.boolean(),
});

const effect = {
  targets: targetIdsInput,
  action: actionSchema,
  sceneId: idSchema.nullable(),
  enabled: z.boolean(),
};

const record = {
  id: idSchema,
  homeId: idSchema,
  /** Why it is disabled and cannot be enabled until mended. */
  flag: z.enum(['no targets', 'no sensor']).nullable(),
  lastRun: instantSchema.nullable(),
};

const timerFields = scheduleSchema.extend(effect);
const ruleFields = triggerSchema.extend({
  ...effect,
  sensorId: idSchema.nullable(),
});
export type TimerFields = z.infer<typeof timerFields>;
export type RuleFields = z.infer<typeof ruleFields>;

export const timerSchema = timerFields.extend({
  ...record,
  nextRun: instantSchema.nullable(),
});
export const ruleSchema = ruleFields.extend(record);
export type Timer = z.infer<typeof timerSchema>;
export type Rule = z.infer<typeof ruleSchema>;

export function flagOf(automation: Pick<RuleFields, 'action' | 'targets' | 'sceneId'> & { sensorId?: string | null }): Rule['flag'] {
  if (automation.action === 'scene'
    ? automation.sceneId === null
    : automation.targets.length === 0) {
    return 'no targets';
  }
  return automation.sensorId === null
    ? 'no sensor'
    : null;
}

const effectDefaults = {
  targets: effect.targets.default([]),
  sceneId: effect.sceneId.default(null),
  enabled: effect.enabled.default(true),
};

export const timerInput = timerFields
  .extend({
    ...effectDefaults,
    kind: timerFields.shape.kind.default('clock'),
    time: timerFields.shape.time.default(null),
    offsetMin: timerFields.shape.offsetMin.default(0),
    days: timerFields.shape.days.default([0, 1, 2, 3, 4, 5, 6]),
  })
  .refine(timer => timer.kind !== 'clock' || timer.time, {
    error: 'Choose a time',
    path: ['time'],
  });

export const ruleInput = ruleFields
  .extend({
    ...effectDefaults,
    noMotionMin: ruleFields.shape.noMotionMin.default(null),
    thenOffMin: ruleFields.shape.thenOffMin.default(null),
    windowStart: ruleFields.shape.windowStart.default(null),
    windowEnd: ruleFields.shape.windowEnd.default(null),
    awayOnly: ruleFields.shape.awayOnly.default(false),
  })
  .refine(rule => rule.event !== 'noMotion' || rule.noMotionMin, {
    error: 'Choose how many minutes without motion',
    path: ['noMotionMin'],
  })
  .refine(rule => (rule.windowStart === null) === (rule.windowEnd === null), {
    error: 'A time window needs a start and an end',
    path: ['windowEnd'],
  })
  .refine(rule => rule.windowStart === null || rule.windowStart !== rule.windowEnd, {
    error: 'A time window cannot end when it starts',
    path: ['windowEnd'],
  });

export const timerRoutes = {
  create: {
    method: 'POST',
    url: '/timers',
    summary: 'Add a timer',
    access: 'owner',
    body: timerInput,
    response: timerSchema,
  },
  change: {
    method: 'PATCH',
    url: '/timers/:id',
    summary: 'Change, enable or disable a timer',
    access: 'owner',
    params: idParams,
    body: timerFields.partial(),
    response: timerSchema,
  },
  remove: {
    method: 'DELETE',
    url: '/timers/:id',
    summary: 'Delete a timer',
    access: 'owner',
    params: idParams,
  },
} as const satisfies Record<string, Route>;

export const ruleRoutes = {
  create: {
    method: 'POST',
    url: '/rules',
    summary: 'Add a sensor rule',
    access: 'owner',
    body: ruleInput,
    response: ruleSchema,
  },
  change: {
    method: 'PATCH',
    url: '/rules/:id',
    summary: 'Change, enable or disable a rule',
    access: 'owner',
    params: idParams,
    body: ruleFields.partial(),
    response: ruleSchema,
  },
  remove: {
    method: 'DELETE',
    url: '/rules/:id',
    summary: 'Delete a rule',
    access: 'owner',
    params: idParams,
  },
} as const satisfies Record<string, Route>;
