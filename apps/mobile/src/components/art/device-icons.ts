import type { DeviceType } from '@porchlight/contract/devices';
import type { IconName, Tone } from '@/components/ui';

export const DEVICE_ICONS: Record<DeviceType, { icon: IconName; tone: Tone }> = {
  light: { icon: 'lightbulb-outline', tone: 'warning' },
  outlet: { icon: 'power-plug-outline', tone: 'accent' },
  motion: { icon: 'motion-sensor', tone: 'info' },
  contact: { icon: 'door', tone: 'success' },
  remote: { icon: 'remote', tone: 'voice' },
};
