import type { Setting } from '@porchlight/contract/commands';
import type { ExposedDevice } from '../exposed-home';
import type { Directive } from './messages';
import * as z from 'zod';
import { ControlError } from '../control-error';
import { assertInRange, toColorSetting, toColorTemperatureSetting, toLevelSetting } from '../light-settings';
import { AlexaError } from './errors';

const KELVIN_STEP = 500;

/** A light that is off counts as 0, as in Amazon's test plans: +25 turns it on at 25, and -25 leaves it off. */
function adjustBrightness({ state }: ExposedDevice, delta: number): Setting {
  assertInRange('brightnessDelta', delta, [-100, 100]);
  const brightness = state.on
    ? state.level ?? 100
    : 0;
  return toLevelSetting(Math.min(100, Math.max(0, brightness + delta)));
}

function adjustColorTemperature({ name, capabilities, state }: ExposedDevice, delta: number): Setting {
  if (!capabilities.includes('ct'))
    throw new ControlError('unsupported', `${name} has no colour temperature`);
  if (state.ctKelvin === null)
    throw new AlexaError({ type: 'NOT_SUPPORTED_IN_CURRENT_MODE', currentDeviceMode: 'COLOR' }, `${name} is set to a colour`);
  return toColorTemperatureSetting(state.ctKelvin + delta);
}

export function toSetting({ header, payload }: Directive, device: ExposedDevice): Setting {
  switch (`${header.namespace}.${header.name}`) {
    case 'Alexa.PowerController.TurnOn':
      return { cluster: 'onoff', value: true };
    case 'Alexa.PowerController.TurnOff':
      return { cluster: 'onoff', value: false };
    case 'Alexa.BrightnessController.SetBrightness':
      return toLevelSetting(z.number().parse(payload?.brightness));
    case 'Alexa.BrightnessController.AdjustBrightness':
      return adjustBrightness(device, z.number().parse(payload?.brightnessDelta));
    case 'Alexa.ColorController.SetColor':
      return toColorSetting(z.object({
        hue: z.number(),
        saturation: z.number(),
      }).parse(payload?.color));
    case 'Alexa.ColorTemperatureController.SetColorTemperature':
      return toColorTemperatureSetting(z.number().parse(payload?.colorTemperatureInKelvin));
    case 'Alexa.ColorTemperatureController.IncreaseColorTemperature':
      return adjustColorTemperature(device, KELVIN_STEP);
    case 'Alexa.ColorTemperatureController.DecreaseColorTemperature':
      return adjustColorTemperature(device, -KELVIN_STEP);
    default:
      throw new ControlError('unsupported', `${header.namespace}.${header.name} is not supported`);
  }
}
