import type { EventKind, HomeEvent } from '@porchlight/contract/events';
import type { IconName, Tone } from '@/components/ui';

type TintedIcon = { icon: IconName; tone: Tone };

export const KIND_ICONS: Record<EventKind, TintedIcon> = {
  state: { icon: 'toggle-switch-outline', tone: 'accent' },
  sensor: { icon: 'motion-sensor', tone: 'info' },
  automation: { icon: 'clock-outline', tone: 'warning' },
  voice: { icon: 'microphone-outline', tone: 'voice' },
  ifttt: { icon: 'link-variant', tone: 'info' },
  hub: { icon: 'router-wireless', tone: 'success' },
};

export const TOPIC_ICONS: Record<HomeEvent['topic'], TintedIcon> = {
  on: { icon: 'power', tone: 'accent' },
  off: { icon: 'power', tone: 'neutral' },
  level: { icon: 'brightness-6', tone: 'accent' },
  color: { icon: 'palette-outline', tone: 'accent' },
  ct: { icon: 'white-balance-sunny', tone: 'accent' },
  scene: { icon: 'palette-outline', tone: 'voice' },
  setting: { icon: 'tune-variant', tone: 'neutral' },
  motion: { icon: 'motion-sensor', tone: 'info' },
  clear: { icon: 'motion-sensor-off', tone: 'neutral' },
  open: { icon: 'door-open', tone: 'warning' },
  close: { icon: 'door-closed', tone: 'neutral' },
  online: { icon: 'access-point', tone: 'success' },
  offline: { icon: 'access-point-off', tone: 'danger' },
  lowBattery: { icon: 'battery-alert-variant-outline', tone: 'danger' },
  joined: { icon: 'plus', tone: 'success' },
  home: { icon: 'home-account', tone: 'success' },
  away: { icon: 'shield-home-outline', tone: 'info' },
  test: { icon: 'bell-outline', tone: 'info' },
};
