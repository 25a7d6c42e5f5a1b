import type { Button } from '@porchlight/contract/devices';
import type { IconName } from '@/components/ui';

export const ACTION_ICONS: Record<Button['action'], IconName> = {
  on: 'lightbulb-on-outline',
  off: 'lightbulb-off-outline',
  toggle: 'power',
  brighter: 'brightness-7',
  dimmer: 'brightness-4',
  scene: 'palette-outline',
};
