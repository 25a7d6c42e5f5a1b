import type * as z from 'zod';
import type { Effect } from '../automation-types';
import type { RuleValues, TimerValues } from './form-values';
import { flagOf, ruleInput, timerInput } from '@porchlight/contract/automations';
import { i18n } from '@/lib/i18n';

/** Error messages by field name. A missing scene is reported under `targets`. */
export type FieldErrors = Partial<Record<keyof TimerValues | keyof RuleValues, string>>;

function getSchemaErrors(schema: z.ZodType, values: unknown): FieldErrors {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

function getEffectErrors({ action, targets, sceneId }: Effect): FieldErrors {
  if (flagOf({ action, targets, sceneId }) === null)
    return {};
  return {
    targets: i18n.t(action === 'scene'
      ? 'automations:errors.scene'
      : 'automations:errors.targets'),
  };
}

export function validateTimer(values: TimerValues): FieldErrors {
  return {
    ...getSchemaErrors(timerInput, values),
    ...getEffectErrors(values),
  };
}

export function validateRule(values: RuleValues): FieldErrors {
  return {
    ...getSchemaErrors(ruleInput, values),
    ...getEffectErrors(values),
    ...(values.sensorId === null && {
      sensorId: i18n.t('automations:errors.sensor'),
    }),
  };
}
