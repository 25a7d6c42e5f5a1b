import type { Reading, Report } from '@porchlight/contract/reports';
import type { HubContext } from '../context';
import type { Device } from './registry';
import { patchFromReading } from '@porchlight/domain/device-state';

/** Who or what caused a change. */
export type Origin = Pick<Report, 'source' | 'remote'>;

export const BY_SENSOR: Origin = { source: 'sensor' };
export const BY_TIMER: Origin = { source: 'timer' };
export const BY_HAND: Origin = { source: 'remote' };

/** Bulbs count in whole mireds, so 6500 K comes back as 6494 K. */
export function sameWhite(one: number, other: number | null | undefined): boolean {
  return !!other && Math.abs(1e6 / one - 1e6 / other) <= 1;
}

export function isNews({ state }: Device, reading: Reading): boolean {
  switch (reading.attr) {
    case 'press':
    case 'meterKwh':
      return true;
    case 'ctKelvin':
      return !sameWhite(reading.value, state.ctKelvin);
    default:
      return state[reading.attr] !== reading.value;
  }
}

/** Takes a reading into the device's state, and tells the server. */
export function report({ devices, outbox, events }: HubContext, device: Device, news: { reading: Reading; origin: Origin; at?: number }): void {
  const { reading, origin, at } = news;
  const changed = isNews(device, reading);
  if (reading.attr !== 'press') {
    Object.assign(device.state, patchFromReading(reading) ?? { [reading.attr]: reading.value });
    devices.saveState(device);
  }
  outbox.add({
    type: 'report',
    ...device.address,
    ...reading,
    ...origin,
  }, at);
  if (changed)
    events.emit('changed', device, reading, origin);
}
