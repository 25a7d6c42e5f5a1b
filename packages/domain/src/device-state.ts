// How readings and settings change a device's state. The hub, the server and the app all go by this.
import type { Setting } from '@porchlight/contract/commands';
import type { DeviceState, Traits } from '@porchlight/contract/devices';
import type { Reading } from '@porchlight/contract/reports';
import { KELVIN } from '@porchlight/contract/limits';

export type StatePatch = Partial<Omit<DeviceState, 'deviceId' | 'updatedAt'>>;

export function clampKelvin(kelvin: number, range: Traits['ctRange']): number {
  const { min, max } = range ?? KELVIN;
  return Math.min(max, Math.max(min, Math.round(kelvin)));
}

/** Null for a reading that is no part of the state: battery, availability, a press or the meter. */
export function patchFromReading(reading: Reading): StatePatch | null {
  switch (reading.attr) {
    case 'battery':
    case 'online':
    case 'press':
    case 'meterKwh':
      return null;
    case 'hue':
    case 'sat':
      return { [reading.attr]: reading.value, ctKelvin: null };
    case 'ctKelvin':
      return { ctKelvin: reading.value, hue: null, sat: null };
    default:
      return { [reading.attr]: reading.value };
  }
}

/** What a setting leaves behind once the device has taken it. A level, colour or white turns the light on. */
export function patchFromSetting(setting: Setting, range: Traits['ctRange']): StatePatch {
  switch (setting.cluster) {
    case 'onoff':
      return { on: setting.value };
    case 'level':
      return setting.value === 0
        ? { on: false }
        : { on: true, level: setting.value };
    case 'color':
      return {
        on: true,
        ...setting.value,
        ctKelvin: null,
        naturalLight: false,
      };
    case 'ct':
      return {
        on: true,
        ctKelvin: clampKelvin(setting.value, range),
        hue: null,
        sat: null,
        naturalLight: false,
      };
    case 'powerOn':
      return { powerOn: setting.value };
    case 'identify':
    case 'offAfter':
      return {};
  }
}

export function accepts(traits: Traits, setting: Setting): boolean {
  switch (setting.cluster) {
    case 'identify':
      return traits.canIdentify;
    case 'powerOn':
      return traits.powerOnChoices.includes(setting.value);
    case 'offAfter':
      return traits.capabilities.includes('onoff');
    default:
      return traits.capabilities.includes(setting.cluster);
  }
}

/** Now or after a countdown: what a protected outlet asks about first. */
export function switchesOff(setting: Setting): boolean {
  return setting.cluster === 'offAfter'
    ? setting.value > 0
    : patchFromSetting(setting, null).on === false;
}
