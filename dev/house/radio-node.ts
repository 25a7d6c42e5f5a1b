import type { Traits } from '@porchlight/contract/devices';
import type { RadioNode } from '@porchlight/hub/radio';
import type { VirtualDevice } from './device';
import { clampKelvin } from '@porchlight/domain/device-state';

/** What an interview would find. Null for a kind that Porchlight does not support. */
export function nodeOf({ ieee, model }: VirtualDevice): RadioNode | null {
  const { type, capabilities, mireds } = model;
  if (type === 'lock')
    return null;
  const traits: Traits = {
    type,
    capabilities,
    ctRange: mireds
      ? {
          min: clampKelvin(1e6 / mireds.max, null),
          max: clampKelvin(1e6 / mireds.min, null),
        }
      : null,
    powerOnChoices: model.powerOn
      ? ['on', 'off', 'previous']
      : [],
    canIdentify: type === 'light',
  };
  return {
    ieee,
    vendor: model.vendor,
    model: model.model,
    product: model.product,
    endpoints: model.endpoints.map(endpoint => ({ ...traits, endpoint })),
    sleeps: model.sleeps ?? false,
    pulses: model.pulses ?? false,
  };
}
