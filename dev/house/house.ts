import type { Clock } from '@porchlight/domain/clock';
import type { DeviceEvents, DeviceMemory } from './device';
import type { Kind } from './models';
import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { MINUTE } from '@porchlight/contract/limits';
import { every, systemClock } from '@porchlight/domain/clock';
import { VirtualDevice } from './device';

const CHECK_IN_EVERY = 55 * MINUTE;
const METER_EVERY = MINUTE;

export type House = {
  clock: Clock;
  /** By IEEE address. */
  devices: Map<string, VirtualDevice>;
  /** Every device's events. */
  events: EventEmitter<DeviceEvents>;
  /** What befalls commands on their way to a device. */
  faults: { drop: boolean; delayMs: number };
  /** Unless `memory` says otherwise, the device is new from its box: powered, and in pairing. */
  add: (kind: Kind, memory?: Partial<DeviceMemory>) => VirtualDevice;
  /** Ends the check-ins and meter readings. */
  close: () => void;
};

export function createHouse(clock: Clock = systemClock): House {
  const devices = new Map<string, VirtualDevice>();
  const events = new EventEmitter<DeviceEvents>();
  const routines = [
    every(clock, CHECK_IN_EVERY, () => devices.forEach(device => device.checkIn())),
    every(clock, METER_EVERY, () => devices.forEach(device => device.readMeter())),
  ];

  return {
    clock,
    devices,
    events,
    faults: { drop: false, delayMs: 0 },
    add(kind, memory) {
      const device = new VirtualDevice({ ...memory, kind, ieee: memory?.ieee ?? `02${randomBytes(7).toString('hex')}` }, events, clock);
      devices.set(device.ieee, device);
      if (device.powered && device.network === 'pairing')
        events.emit('pairing', device);
      return device;
    },
    close() {
      routines.forEach(cancel => cancel());
      devices.forEach(device => device.rest());
    },
  };
}
