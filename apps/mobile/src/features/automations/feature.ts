import type { Feature } from '@/navigation/feature';

export type AutomationsParams = {
  TimerEditor: { timerId?: string } | undefined;
  RuleEditor: { ruleId?: string } | undefined;
};

export const automationsFeature: Feature<AutomationsParams> = {
  screens: {},
};
