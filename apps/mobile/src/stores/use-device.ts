import type { Device } from '@porchlight/contract/devices';
import { useShallow } from 'zustand/react/shallow';
import { useSnapshot } from './home-store';
import { useOverlay } from './overlay-store';
import { applyStatePatch } from './snapshot-changes';

const indexes = new WeakMap<Device[], Map<string, Device>>();

// Every tile looks its device up at every report.
function indexOf(devices: Device[]): Map<string, Device> {
  const index = indexes.get(devices) ?? new Map(devices.map(device => [device.id, device]));
  indexes.set(devices, index);
  return index;
}

export function useDevice(id: string | null | undefined): Device | undefined {
  const device = useSnapshot(snapshot => indexOf(snapshot.devices).get(id ?? ''));
  const patch = useOverlay(useShallow(overlay => overlay[id ?? '']));
  return device && patch
    ? applyStatePatch(device, patch)
    : device;
}
