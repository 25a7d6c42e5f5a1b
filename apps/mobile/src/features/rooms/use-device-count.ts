import { useSnapshot } from '@/stores/home-store';

export function useDeviceCount(roomId: string): number {
  return useSnapshot(snapshot => snapshot.devices.filter(device => device.roomId === roomId).length);
}
