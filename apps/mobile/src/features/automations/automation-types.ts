import type { Rule, Timer } from '@porchlight/contract/automations';
import type { IconName, Tone } from '@/components/ui';
import { ruleRoutes, timerRoutes } from '@porchlight/contract/automations';

export type AutomationType = 'timer' | 'rule';

/** What a timer or a rule does when it fires. */
export type Effect = Pick<Timer, 'action' | 'targets' | 'sceneId'>;

export const AUTOMATION_ROUTES = { timer: timerRoutes, rule: ruleRoutes };

/** In display order. 0 is Sunday. */
export const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0] as const;

export const EVENT_ICONS: Record<Rule['event'], { icon: IconName; tone: Tone }> = {
  motion: { icon: 'motion-sensor', tone: 'info' },
  noMotion: { icon: 'motion-sensor-off', tone: 'voice' },
  open: { icon: 'door-open', tone: 'warning' },
  close: { icon: 'door-closed', tone: 'success' },
};
