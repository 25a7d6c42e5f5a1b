import type { Models } from 'zigbee-herdsman';
import type { Definition } from 'zigbee-herdsman-converters';
import type { RadioNode } from '../../radio';
import type { Part } from './part';

export function ieeeOf({ ieeeAddr }: { ieeeAddr: string }): string {
  return ieeeAddr.slice(2);
}

/** Devices pad their names with NULs, and some give none. */
function label(text: string | undefined): string {
  return text?.slice(0, 200).replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim() || 'Unknown';
}

export function productOf({ vendor, model, description, generated }: Definition): string {
  const name = generated
    ? model
    : description.replace(/(?:,| \().*/, '');
  return label(name.toLowerCase().startsWith(vendor.toLowerCase())
    ? name
    : `${vendor} ${name}`);
}

/** Many devices misstate their power source, so what they expose counts for more. */
function sleeps(device: Models.Device, parts: Part[]): boolean {
  const hasBattery = parts.some(part => part.fields.battery);
  if (device.type === 'Router')
    return hasBattery && device.powerSource === 'Battery';
  return hasBattery || !(parts.some(part => part.fields.on) || device.powerSource?.startsWith('Mains'));
}

export function describeNode(device: Models.Device, definition: Definition, parts: Part[]): RadioNode {
  return {
    ieee: ieeeOf(device),
    vendor: label(definition.vendor),
    model: label(definition.model),
    product: productOf(definition),
    endpoints: parts.map(({ endpoint, traits }) => ({ ...traits, endpoint })),
    sleeps: sleeps(device, parts),
    // The converters offer this option wherever they would have to make up the clear.
    pulses: parts.some(part => part.fields.motion) && Boolean(definition.options?.some(({ name }) => name === 'occupancy_timeout')),
  };
}
