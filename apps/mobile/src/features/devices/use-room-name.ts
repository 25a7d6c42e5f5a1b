import type { Device } from '@porchlight/contract/devices';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/stores/home-store';

export function useRoomName(): (device: Device) => string {
  const { t } = useTranslation('devices');
  const rooms = useSnapshot(snapshot => snapshot.rooms);
  return device => rooms.find(room => room.id === device.roomId)?.name ?? t('room.none');
}
