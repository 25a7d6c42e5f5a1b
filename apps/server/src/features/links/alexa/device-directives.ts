import type { Setting } from '@porchlight/contract/commands';
import type { ExposedDevice } from '../exposed-home';
import type { Directive } from './messages';
import * as z from 'zod';
import { ControlError } from '../control-error';
import { toColorSetting, toColorTemperatureSetting, toLevelSetting, toRelativeLevelSetting } from '../light-settings';
import { AlexaError } from './errors';

const KELVIN_STEP = 500;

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
      return toRelativeLevelSetting(device, z.number().parse(payload?.brightnessDelta));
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
