import type { Device } from '@porchlight/contract/devices';
import { useShallow } from 'zustand/react/shallow';
import { useSnapshot } from '@/stores/home-store';

export function useLights(): Device[] {
  return useSnapshot(useShallow(snapshot => snapshot.devices.filter(device => device.type === 'light')));
}
