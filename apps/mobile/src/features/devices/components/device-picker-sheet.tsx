import type { DeviceType } from '@porchlight/contract/devices';
import { useTranslation } from 'react-i18next';
import { DevicePicture } from '@/components/art/device-picture';
import { MultiPickSheet } from '@/components/ui';
import { useSnapshot } from '@/stores/home-store';
import { useRoomName } from '../use-room-name';

const collator = new Intl.Collator(undefined, { numeric: true });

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
  const devices = useSnapshot(snapshot => snapshot.devices);
  const roomName = useRoomName();
  const options = devices
    .filter(device => types.includes(device.type))
    .map(device => ({
      value: device.id,
      label: device.name,
      detail: roomName(device),
      leading: <DevicePicture type={device.type} state={device.state} size={36} />,
    }))
    .sort((first, second) => collator.compare(first.detail, second.detail) || collator.compare(first.label, second.label));
  return <MultiPickSheet {...sheet} options={options} emptyText={t('picker.empty')} />;
}

export function DevicePickerSheet({ open = true, ...props }: DevicePickerSheetProps) {
  return open && <OpenDevicePicker {...props} />;
}
