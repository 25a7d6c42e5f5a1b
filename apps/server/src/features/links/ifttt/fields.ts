import type { ExposedDevice, ExposedHome } from '../exposed-home';

export type FieldOption = { label: string; value: string };

/** By slug, the fields of a trigger or action whose drop-down lists IFTTT fetches from this server. */
export type OptionLists = Record<string, (home: ExposedHome) => FieldOption[]>;

export function listDeviceOptions(home: ExposedHome, isEligible: (device: ExposedDevice) => boolean): FieldOption[] {
  return home.devices
    .filter(isEligible)
    .map(({ id, name, roomName }) => ({
      label: roomName
        ? `${name} (${roomName})`
        : name,
      value: id,
    }))
    .sort((left, right) => left.label.localeCompare(right.label));
}
