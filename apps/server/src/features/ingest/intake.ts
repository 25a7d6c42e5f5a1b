import type { Address } from '@porchlight/contract/values';
import type { DeviceRow } from '../devices/tables';
import type { HourTotal } from '../energy/store-samples';
import type { HomeChange } from '../homes/home-change';
import type { IngestRecords } from './records';
import { addressKey } from '@porchlight/contract/values';
import { addressOf } from '../devices/address';

/** The records that one home's entries refer to. Entries modify them in memory, and each is written once. */
export type Intake = {
  change: HomeChange;
  /** By address key. */
  devices: Map<string, DeviceRow>;
  /** By command id. */
  commands: Map<string, IngestRecords['commandRows'][number]>;
  touched: Set<DeviceRow>;
  hourTotals: HourTotal[];
};

/** Selects the records of `change.home`, so that no entry can modify those of another home in the same transaction. */
export function createIntake(change: HomeChange, { deviceRows, commandRows }: IngestRecords): Intake {
  const { id: homeId, hubId } = change.home;
  const homeDevices = deviceRows.filter(device => device.homeId === homeId);
  const homeCommands = commandRows.filter(command => command.homeId === homeId && command.hubId === hubId);
  return {
    change,
    devices: new Map(homeDevices.map(device => [
      addressKey(addressOf(device)),
      device,
    ])),
    commands: new Map(homeCommands.map(command => [command.id, command])),
    touched: new Set(),
    hourTotals: [],
  };
}

/** Addresses that are no longer, or never were, in the home are left out. */
export function devicesAt(intake: Intake, addresses: Address[]): DeviceRow[] {
  return addresses.flatMap(address => intake.devices.get(addressKey(address)) ?? []);
}
