import type { PickOption } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '@/components/art/device-icons';
import { PickSheet } from '@/components/ui';
import { useRoomName } from '@/features/devices/use-room-name';
import { useSortedDevices } from '@/features/devices/use-sorted-devices';

const ALL_DEVICES = '';

type DeviceFilterSheetProps = { deviceId: string | undefined; onPick: (deviceId: string | undefined) => void; onClose: () => void };

export function DeviceFilterSheet({ deviceId = ALL_DEVICES, onPick, onClose }: DeviceFilterSheetProps) {
  const { t } = useTranslation('activity');
  const devices = useSortedDevices();
  const getRoomName = useRoomName();
  const options: PickOption<string>[] = [
    {
      value: ALL_DEVICES,
      label: t('filter.allDevices'),
      icon: 'devices',
      tone: 'neutral',
    },
    ...devices.map(device => ({
      ...DEVICE_ICONS[device.type],
      value: device.id,
      label: device.name,
      detail: getRoomName(device),
    })),
  ];
  return <PickSheet title={t('filter.device')} options={options} value={deviceId} onPick={value => onPick(value || undefined)} onClose={onClose} />;
}
