// Turns what people and automations ask for into what one device can be sent.
import type { Setting } from '@porchlight/contract/commands';
import type { Traits } from '@porchlight/contract/devices';
import type { Reading } from '@porchlight/contract/reports';
import type { StatePatch } from '@porchlight/domain/device-state';
import type { Change } from '../radio';
import { clampKelvin, patchFromSetting } from '@porchlight/domain/device-state';

/** Leaves out what the light cannot do, and everything but "off" for a light that is to be off. */
export function changeFromLook({ on, level, hue, sat, ctKelvin }: StatePatch, { capabilities, ctRange }: Traits): Change {
  if (!on)
    return { on: false };
  const change: Change = { on };
  if (level && capabilities.includes('level'))
    change.level = level;
  if (typeof hue === 'number' && typeof sat === 'number' && capabilities.includes('color'))
    change.color = { hue, sat };
  else if (ctKelvin && capabilities.includes('ct'))
    change.ctKelvin = clampKelvin(ctKelvin, ctRange);
  return change;
}

export function changeFromSetting(setting: Exclude<Setting, { cluster: 'offAfter' }>, traits: Traits): Change {
  switch (setting.cluster) {
    case 'identify':
      return { identify: true };
    case 'powerOn':
      return { powerOn: setting.value };
    default:
      return changeFromLook(patchFromSetting(setting, traits.ctRange), traits);
  }
}

/** What is true of a device that has taken the change. */
export function readingsAfter({ on, level, color, ctKelvin, powerOn }: Change): Reading[] {
  const readings: Reading[] = [];
  if (on !== undefined)
    readings.push({ attr: 'on', value: on });
  if (level)
    readings.push({ attr: 'level', value: level });
  if (color)
    readings.push({ attr: 'hue', value: color.hue }, { attr: 'sat', value: color.sat });
  if (ctKelvin)
    readings.push({ attr: 'ctKelvin', value: ctKelvin });
  if (powerOn)
    readings.push({ attr: 'powerOn', value: powerOn });
  return readings;
}
