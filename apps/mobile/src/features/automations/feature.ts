import type { Feature } from '@/navigation/feature';
import { AutomationsScreen } from './automations-screen';
import { RuleEditorScreen } from './rule-editor-screen';
import { TimerEditorScreen } from './timer-editor-screen';

export type AutomationsParams = {
  TimerEditor: { timerId?: string } | undefined;
  RuleEditor: { ruleId?: string } | undefined;
};

export const automationsFeature: Feature<AutomationsParams> = {
  tab: AutomationsScreen,
  screens: {
    TimerEditor: { component: TimerEditorScreen, access: 'owner', path: 'timer/:timerId?' },
    RuleEditor: { component: RuleEditorScreen, access: 'owner', path: 'rule/:ruleId?' },
  },
};
