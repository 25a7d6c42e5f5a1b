// Alexa and Google use the same units for lights. These convert them to the contract's, and check their ranges.
import type { Setting } from '@porchlight/contract/commands';
import type { ExposedDevice } from './exposed-home';
import { clampKelvin } from '@porchlight/domain/device-state';
import { ControlError } from './control-error';

function assertInRange(name: string, value: number, [min, max]: [number, number]): void {
  if (value < min || value > max)
    throw new ControlError('outOfRange', `${name} must be from ${min} to ${max}, not ${value}`);
}

export function toLevelSetting(brightness: number): Setting {
  assertInRange('brightness', brightness, [0, 100]);
  return {
    cluster: 'level',
    value: Math.round(brightness),
  };
}

/** A light that is off counts as 0, as in Amazon's test plans: +25 turns it on at 25, and -25 leaves it off. */
export function toRelativeLevelSetting({ state }: ExposedDevice, delta: number): Setting {
  assertInRange('brightness delta', delta, [-100, 100]);
  const brightness = state.on
    ? state.level ?? 100
    : 0;
  return toLevelSetting(Math.min(100, Math.max(0, brightness + delta)));
}

/** The colour's own brightness component is ignored, so that changing colour keeps the level. */
export function toColorSetting({ hue, saturation }: { hue: number; saturation: number }): Setting {
  assertInRange('hue', hue, [0, 360]);
  assertInRange('saturation', saturation, [0, 1]);
  return {
    cluster: 'color',
    value: {
      hue: Math.round(hue) % 360,
      sat: Math.round(saturation * 100),
    },
  };
}

/** Named whites lie outside our range ("cool white" is 7000 K), so they get the nearest one. */
export function toColorTemperatureSetting(kelvin: number): Setting {
  return {
    cluster: 'ct',
    value: clampKelvin(kelvin, null),
  };
}
