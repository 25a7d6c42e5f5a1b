import type { Device } from '@porchlight/contract/devices';
import type { StatePatch } from '@porchlight/domain/device-state';
import { useShallow } from 'zustand/react/shallow';
import { useSnapshot } from './home-store';
import { useOverlay } from './overlay-store';

const indexes = new WeakMap<Device[], Map<string, Device>>();

// Every tile looks its device up at every report.
function indexOf(devices: Device[]): Map<string, Device> {
  const index = indexes.get(devices) ?? new Map(devices.map(device => [device.id, device]));
  indexes.set(devices, index);
  return index;
}

function promised(device: Device, patch: StatePatch | undefined): Device {
  return patch
    ? {
        ...device,
        state: {
          ...device.state,
          ...patch,
        },
      }
    : device;
}

export function useDevice(id: string | null | undefined): Device | undefined {
  const device = useSnapshot(snapshot => indexOf(snapshot.devices).get(id ?? ''));
  const patch = useOverlay(useShallow(overlay => overlay[id ?? '']));
  return device && promised(device, patch);
}
