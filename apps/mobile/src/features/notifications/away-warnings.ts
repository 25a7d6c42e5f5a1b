import type { AlertSettings } from '@porchlight/contract/alerts';
import type { Device } from '@porchlight/contract/devices';
import type { Hub } from '@porchlight/contract/hubs';
import { i18n } from '@/lib/i18n';

function describeSensors(state: 'open' | 'offline', sensors: Device[]): string | false {
  return sensors.length > 0 && i18n.t(`notifications:away.${state}`, {
    count: sensors.length,
    names: sensors.map(sensor => sensor.name).join(', '),
  });
}

/** What someone who is leaving should know, most urgent first. `settings` is null if they could not be loaded. */
export function listAwayWarnings(sensors: Device[], hub: Hub | null, settings: AlertSettings | null): string[] {
  const isHubReady = hub?.online && hub.radioReady;
  const warnings = [
    describeSensors('open', sensors.filter(sensor => sensor.online && sensor.state.contactOpen)),
    isHubReady
      ? describeSensors('offline', sensors.filter(sensor => !sensor.online))
      : i18n.t('notifications:away.hubOffline'),
    settings?.notifyPrefs.every(pref => !pref.enabled) && i18n.t('notifications:away.sensorsOff'),
    settings?.email === false && i18n.t('notifications:away.emailOff'),
  ];
  return warnings.filter(warning => typeof warning === 'string');
}
