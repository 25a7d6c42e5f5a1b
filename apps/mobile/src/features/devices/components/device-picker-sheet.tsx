import type { DeviceType } from '@porchlight/contract/devices';
import { useTranslation } from 'react-i18next';
import { DevicePicture } from '@/components/art/device-picture';
import { MultiPickSheet } from '@/components/ui';
import { useRoomName } from '../use-room-name';
import { useSortedDevices } from '../use-sorted-devices';

type DevicePickerSheetProps = {
  open?: boolean;
  title: string;
  types: readonly DeviceType[];
  values: readonly string[];
  onDone: (deviceIds: string[]) => void;
  onClose: () => void;
};

function OpenDevicePicker({ types, ...sheet }: DevicePickerSheetProps) {
  const { t } = useTranslation('devices');
  const devices = useSortedDevices();
  const roomName = useRoomName();
  const options = devices
    .filter(device => types.includes(device.type))
    .map(device => ({
      value: device.id,
      label: device.name,
      detail: roomName(device),
      leading: <DevicePicture type={device.type} state={device.state} size={36} />,
    }));
  return <MultiPickSheet {...sheet} options={options} emptyText={t('picker.empty')} />;
}

export function DevicePickerSheet({ open = true, ...props }: DevicePickerSheetProps) {
  return open && <OpenDevicePicker {...props} />;
}
